import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Stack';
import { useAppTheme } from './theme/theme';

interface FeaturedCardProps {
  overline: string;
  title: string;
  description: string;
  indicator?: ReactNode;
  /** The actions. */
  children: ReactNode;
}

/** The navy card that holds the primary action of a tab. */
export function FeaturedCard({
  overline,
  title,
  description,
  indicator,
  children,
}: FeaturedCardProps): ReactNode {
  const { hasLargeText } = useAppTheme();
  const Layout = hasLargeText ? Column : Row;
  return (
    <Card isFeatured gap="md">
      <Layout gap="md">
        <Column isFlexible={!hasLargeText} gap="xs">
          <AppText variant="badge" color="onFeaturedSecondary">
            {overline}
          </AppText>
          <AppText
            role="heading"
            aria-label={`${overline}: ${title}`}
            variant="title"
            color="onFeatured"
          >
            {title}
          </AppText>
          <AppText variant="secondary" color="onFeaturedSecondary">
            {description}
          </AppText>
        </Column>
        {indicator}
      </Layout>
      {children}
    </Card>
  );
}

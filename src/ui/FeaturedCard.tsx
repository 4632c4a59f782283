import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { useAppTheme } from './theme/theme';

interface FeaturedCardProps {
  overline: string;
  title: string;
  description: string;
  /** Decorative, and omitted when the text is large. */
  icon?: IconName;
  /** Shown beside the text, or under the actions when the text is large. */
  indicator?: ReactNode;
  /** The actions. */
  children: ReactNode;
}

/** The navy card that holds the primary action of a tab. */
export function FeaturedCard({
  overline,
  title,
  description,
  icon,
  indicator,
  children,
}: FeaturedCardProps): ReactNode {
  const { hasLargeText } = useAppTheme();
  return (
    <Card isFeatured gap="md">
      <Row gap="md">
        <Column isFlexible gap="xs">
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
        {!hasLargeText && icon && <Icon name={icon} color="featuredAccent" size={52} />}
        {!hasLargeText && indicator}
      </Row>
      {children}
      {hasLargeText && indicator}
    </Card>
  );
}

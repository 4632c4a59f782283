import type { ReactNode } from 'react';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { FeaturedCard } from '../../ui/FeaturedCard';
import type { IconName } from '../../ui/Icon';
import { Column } from '../../ui/Stack';

const OVERLINE = 'Suggested next';

interface SuggestionFrameProps {
  /** False while the plan holds the featured card. The plain card omits `icon` and `indicator`. */
  isFeatured: boolean;
  title: string;
  description: string;
  icon?: IconName;
  indicator?: ReactNode;
  children: ReactNode;
}

export function SuggestionFrame({ isFeatured, ...cardProps }: SuggestionFrameProps): ReactNode {
  if (isFeatured) return <FeaturedCard overline={OVERLINE} {...cardProps} />;
  const { title, description, children } = cardProps;
  return (
    <Card gap="md">
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {OVERLINE}: {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {description}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}

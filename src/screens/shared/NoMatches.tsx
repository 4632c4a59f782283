import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/emptyStates/EmptyState';
import { CardsIllustration } from '../../ui/emptyStates/illustrations';
import { ScreenBody } from '../../ui/layout/ScreenBody';

export function NoMatches({ onShowAll }: { onShowAll: () => void }): ReactNode {
  return (
    <ScreenBody>
      <EmptyState
        illustration={<CardsIllustration icon="magnify" />}
        title="No matches"
        message="Try fewer words or another name."
        action={{ label: 'Show everything', onPress: onShowAll }}
      />
    </ScreenBody>
  );
}

import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/emptyStates/EmptyState';
import { CardsIllustration } from '../../ui/emptyStates/illustrations';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { useAppNavigation } from '../navigation';

export function LockedContent(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScreenBody>
      <EmptyState
        illustration={<CardsIllustration icon="lock-outline" />}
        title="This is part of Premium"
        message="Your progress on it is kept."
        action={{ label: 'See Premium', onPress: () => navigation.navigate('Paywall', {}) }}
      />
    </ScreenBody>
  );
}

export function RemovedContent(): ReactNode {
  return (
    <ScreenBody>
      <EmptyState
        illustration={<CardsIllustration icon="archive-outline" />}
        title="This item was withdrawn"
        message="A content update removed it, so you can move on."
      />
    </ScreenBody>
  );
}

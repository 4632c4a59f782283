import type { ReactNode } from 'react';

import { Button } from '../../../ui/Button';
import { FeaturedCard } from '../../../ui/FeaturedCard';
import { useAppNavigation } from '../../navigation';

export function CaughtUpCard(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <FeaturedCard
      overline="Today's plan"
      title="All caught up"
      description="You have seen every item, and nothing more is due today."
      icon="check-all"
    >
      <Button
        variant="featured"
        icon="timer-outline"
        label="Choose a mock exam"
        onPress={() => navigation.navigate('MockExams')}
      />
    </FeaturedCard>
  );
}

export function FreeItemsUsedCard(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <FeaturedCard
      overline="Today's plan"
      title="No free items left today"
      description="They come back as they fall due. Premium opens the rest of the bank."
      icon="lock-open-variant-outline"
    >
      <Button
        variant="featured"
        label="Unlock the whole bank"
        onPress={() => navigation.navigate('Paywall', {})}
      />
    </FeaturedCard>
  );
}

import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/emptyStates/EmptyState';
import { CardsIllustration } from '../../ui/emptyStates/illustrations';
import { Screen } from '../../ui/layout/Screen';
import { ScreenBody } from '../../ui/layout/ScreenBody';

export function NewerDataScreen(): ReactNode {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          illustration={<CardsIllustration icon="update" tone="warning" />}
          title="Update the app to continue"
          message="Your progress was saved by a newer version. It is untouched, and opens again after you update from your app store."
        />
      </ScreenBody>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from '../../ui/emptyStates/EmptyState';
import { CardsIllustration } from '../../ui/emptyStates/illustrations';
import { Screen } from '../../ui/layout/Screen';
import { ScreenBody } from '../../ui/layout/ScreenBody';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          illustration={<CardsIllustration icon="alert-outline" tone="error" />}
          title="Something went wrong"
          message="This screen could not be shown. Your progress and purchases are safe."
          action={{ label: 'Go to Home', onPress: () => resetErrorBoundary() }}
        />
      </ScreenBody>
    </Screen>
  );
}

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

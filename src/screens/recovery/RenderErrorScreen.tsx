import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { showToast } from '../../state/feedback';
import { useAppDispatch } from '../../state/hooks';
import { exportBackup } from '../../state/userData';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/emptyStates/EmptyState';
import { CardsIllustration } from '../../ui/emptyStates/illustrations';
import { Screen } from '../../ui/layout/Screen';
import { ScreenFooter } from '../../ui/layout/ScreenBars';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { useExclusiveAction } from '../shared/useExclusiveAction';

/** Offers the export too, because an error on Home would make Settings unreachable. */
export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const dispatch = useAppDispatch();
  const runExclusively = useExclusiveAction();

  async function handleExport(): Promise<void> {
    if ((await dispatch(exportBackup())) === 'failed')
      dispatch(showToast('error', 'Could not export'));
  }

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          illustration={<CardsIllustration icon="alert-outline" tone="error" />}
          title="Something went wrong"
          message="This screen could not be shown. Nothing was deleted."
          action={{ label: 'Go to Home', onPress: () => resetErrorBoundary() }}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant="secondary"
          icon="export-variant"
          label="Export backup"
          onPress={() => runExclusively(handleExport)}
        />
      </ScreenFooter>
    </Screen>
  );
}

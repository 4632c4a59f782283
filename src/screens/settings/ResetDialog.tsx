import type { ReactNode } from 'react';

import { useAppDispatch } from '../../state/hooks';
import { resetProgress } from '../../state/userData';
import { AppDialog } from '../../ui/overlays/AppDialog';
import { useGuardedHandler } from '../shared/useGuardedHandler';
import { useBusyAction } from './useBusyAction';

export function ResetDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { isBusy, startAction } = useBusyAction(() => {
    onDismiss();
    dispatch(resetProgress());
  });
  const handleReset = useGuardedHandler(startAction);
  return (
    <AppDialog
      title="Reset all progress?"
      message="This deletes your answers, sessions, exam attempts and bookmarks, and cannot be undone. Premium and your settings stay."
      confirmation={{
        label: 'Delete my progress',
        variant: 'destructive',
        isBusy,
        onPress: handleReset,
      }}
      dismissLabel="Cancel"
      onDismiss={onDismiss}
    />
  );
}

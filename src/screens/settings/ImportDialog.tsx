import type { ReactNode } from 'react';

import { describeBackup, MAX_BACKUP_MEGABYTES, type Backup } from '../../core/backup';
import { useAppDispatch } from '../../state/hooks';
import { importBackup, type PickBackupResult } from '../../state/userData';
import { Notice } from '../../ui/Notice';
import { AppDialog } from '../../ui/overlays/AppDialog';
import { useBusyAction } from './useBusyAction';

const IMPORT_ERROR_MESSAGES = {
  empty: 'The file is empty.',
  truncated: 'The file is cut short or damaged. Export or download it again.',
  foreign: 'The file is not a backup from this app. Choose the .json file that you exported.',
  newerVersion: 'The backup is from a newer version of the app. Update the app first.',
  invalidValue: 'The backup has an invalid value. Export it again.',
  tooLarge: `The file is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
  unreadable:
    'The file could not be read as text. Save the backup to this phone and choose it again.',
};

function ImportConfirmation({
  backup,
  onDismiss,
}: {
  backup: Backup;
  onDismiss: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { isBusy, startAction } = useBusyAction(() => {
    onDismiss();
    dispatch(importBackup(backup));
  });

  return (
    <AppDialog
      title="Import this backup?"
      message={describeBackup(backup)}
      confirmation={{
        label: 'Replace my data',
        variant: 'destructive',
        isBusy,
        onPress: startAction,
      }}
      dismissLabel="Cancel"
      onDismiss={onDismiss}
    >
      <Notice
        tone="warning"
        icon="alert-outline"
        message="It replaces all progress and settings on this phone. Premium is not affected."
      />
    </AppDialog>
  );
}

/** Asks before importing a valid backup, or names the reason why the picked file was refused. */
export function ImportDialog({
  result,
  onDismiss,
}: {
  result: PickBackupResult;
  onDismiss: () => void;
}): ReactNode {
  if (result.status === 'valid')
    return <ImportConfirmation backup={result.backup} onDismiss={onDismiss} />;
  if (result.status === 'cancelled') return null;
  return (
    <AppDialog
      title="Could not import"
      message={`${IMPORT_ERROR_MESSAGES[result.status]} Nothing was changed.`}
      dismissLabel="OK"
      onDismiss={onDismiss}
    >
      {result.status === 'invalidValue' && (
        <Notice tone="warning" message={`Field: ${result.path}`} />
      )}
    </AppDialog>
  );
}

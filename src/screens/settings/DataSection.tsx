import { useState, type ReactNode } from 'react';

import { useAppDispatch } from '../../state/hooks';
import { exportBackup, pickBackup, type PickBackupResult } from '../../state/userData';
import { SectionHeading } from '../../ui/layout/Headings';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { AppDialog } from '../../ui/overlays/AppDialog';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { useGuardedHandler } from '../shared/useGuardedHandler';
import { ImportDialog } from './ImportDialog';
import { ResetDialog } from './ResetDialog';

export function DataSection(): ReactNode {
  const dispatch = useAppDispatch();
  const [dialog, setDialog] = useState<'reset' | 'exportFailed' | null>(null);
  const [pickResult, setPickResult] = useState<PickBackupResult | null>(null);
  // The platform rejects a second share sheet or picker while the first is open.
  const runExclusively = useExclusiveAction();

  async function handleImport(): Promise<void> {
    setPickResult(await dispatch(pickBackup()));
  }

  async function handleExport(): Promise<void> {
    if ((await dispatch(exportBackup())) === 'failed') setDialog('exportFailed');
  }

  const openResetDialog = useGuardedHandler(() => setDialog('reset'));

  return (
    <>
      <SectionHeading title="Your data" />
      <ListCard>
        <ListRow
          icon="export-variant"
          title="Export backup"
          subtitle="Save your progress as one file"
          onPress={() => runExclusively(handleExport)}
        />
        <ListRow
          icon="tray-arrow-down"
          title="Import backup"
          subtitle="From this or another phone"
          onPress={() => runExclusively(handleImport)}
        />
        <ListRow
          icon="delete-outline"
          tone="error"
          title="Reset progress"
          onPress={openResetDialog}
        />
      </ListCard>
      {pickResult && <ImportDialog result={pickResult} onDismiss={() => setPickResult(null)} />}
      {dialog === 'exportFailed' && (
        <AppDialog
          title="Could not export"
          message="The backup file could not be created. Free some storage space and try again."
          dismissLabel="OK"
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === 'reset' && <ResetDialog onDismiss={() => setDialog(null)} />}
    </>
  );
}

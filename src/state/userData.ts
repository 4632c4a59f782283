import {
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupParseResult,
} from '../core/backup';
import { listItemProgress } from '../core/progress/progressTable';
import { toLocalDate, toTimestamp } from '../core/time';
import { createEmptyUserData, type UserData } from '../core/userData';
import type { PickFileResult } from '../services/FileService';
import type { ShareResult } from '../services/ShareService';
import { showToast } from './feedback';
import { selectStorageStatus } from './persistence/storageStatusSlice';
import { userDataReplaced } from './sharedActions';
import type { AppThunk, RootState } from './types';

export type PickBackupResult = BackupParseResult | Exclude<PickFileResult, { status: 'picked' }>;

export function selectUserData({ study, examAttempts, bookmarks, settings }: RootState): UserData {
  const progress = Object.fromEntries(
    listItemProgress(study.progress).map((record) => [record.itemId, record]),
  );
  return { ...study, progress, examAttempts, bookmarks, settings };
}

/** Shows `successMessage` only when `userData` is saved. Otherwise the storage banner reports the failure. */
function replaceUserData(userData: UserData, successMessage: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(userDataReplaced(userData));
    if (!selectStorageStatus(getState()).hasUnsavedChanges)
      dispatch(showToast('success', successMessage));
  };
}

/** Deletes all user data except the settings. */
export function resetProgress(): AppThunk {
  return (dispatch, getState) => {
    const settings = { ...getState().settings, lastSessionId: null };
    dispatch(replaceUserData({ ...createEmptyUserData(), settings }, 'Progress reset'));
  };
}

export function importBackup(backup: Backup): AppThunk {
  return replaceUserData(backup.userData, 'Backup imported');
}

export function exportBackup(): AppThunk<Promise<ShareResult>> {
  return (_dispatch, getState, { clock, files }) => {
    const nowMs = clock.getNowMs();
    const fileName = `auditor-study-backup-${toLocalDate(nowMs)}.json`;
    return files.shareJsonFile(
      fileName,
      serializeBackup(selectUserData(getState()), toTimestamp(nowMs)),
    );
  };
}

/** Reads and validates a file that the user picks. It changes no state. */
export function pickBackup(): AppThunk<Promise<PickBackupResult>> {
  return async (_dispatch, _getState, { files }) => {
    const result = await files.pickTextFile(MAX_BACKUP_BYTES);
    return result.status === 'picked' ? parseBackup(result.text) : result;
  };
}

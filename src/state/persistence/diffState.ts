import type { UserData } from '../../core/userData';
import type { RootState } from '../types';
import { toRecordKey, type Batch } from './storageFormat';

type Collection = Partial<Record<string, unknown>>;

function getUnshardedCollections(state: RootState): Record<string, Collection> {
  const { sessions, dailyActivity, calculationProgress } = state.study;
  const { examAttempts, bookmarks, settings } = state;
  return {
    sessions,
    dailyActivity,
    calculationProgress,
    examAttempts,
    bookmarks,
    settings,
  } satisfies Omit<UserData, 'progress'>;
}

function listChangedKeys(previous: Collection, next: Collection): string[] {
  if (previous === next) return [];
  const keys = new Set([...Object.keys(previous), ...Object.keys(next)]);
  return [...keys].filter((key) => previous[key] !== next[key]);
}

/** Returns the storage writes for the records that differ, by reference, between the two states. */
export function diffState(previousState: RootState, nextState: RootState): Batch {
  const batch: Batch = {};
  function addChanges(
    collectionName: string,
    previous: Collection = {},
    next: Collection = {},
  ): void {
    for (const recordId of listChangedKeys(previous, next)) {
      batch[toRecordKey(collectionName, recordId)] =
        recordId in next ? JSON.stringify(next[recordId]) : null;
    }
  }

  const previousCollections = getUnshardedCollections(previousState);
  for (const [collectionName, collection] of Object.entries(getUnshardedCollections(nextState))) {
    addChanges(collectionName, previousCollections[collectionName], collection);
  }
  const previousShards = previousState.study.progress;
  const nextShards = nextState.study.progress;
  for (const shardIndex of listChangedKeys(previousShards, nextShards).map(Number)) {
    addChanges('progress', previousShards[shardIndex], nextShards[shardIndex]);
  }
  return batch;
}

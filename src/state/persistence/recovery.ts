import type { UserData } from '../../core/userData';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { parseRecords } from './parseRecords';
import { readSnapshotRecords, readSnapshotRevision } from './snapshot';
import {
  QUARANTINE_PREFIX,
  serializeRecords,
  type Batch,
  type Metadata,
  type RecordTexts,
} from './storageFormat';

/**
 * Combines the valid `mainRecords` with the valid records of `snapshot`. The side with the later
 * revision decides each value and each deletion. Without `metadata`, that is the main storage.
 */
export function mergeWithSnapshot(
  mainRecords: RecordTexts,
  metadata: Metadata | undefined,
  snapshot: KeyValueStorage,
): RecordTexts {
  const allSnapshotRecords = readSnapshotRecords(snapshot);
  if (allSnapshotRecords.size === 0) return mainRecords;
  const snapshotRecords = parseRecords(allSnapshotRecords).validRecords;

  const isRolledBack = metadata !== undefined && metadata.revision < readSnapshotRevision(snapshot);
  if (isRolledBack) {
    const olderRecords = [...mainRecords].filter(([key]) => allSnapshotRecords.has(key));
    return new Map([...olderRecords, ...snapshotRecords]);
  }
  const olderRecords = [...snapshotRecords].filter(([key]) => !metadata?.removedKeys.includes(key));
  return new Map([...olderRecords, ...mainRecords]);
}

/** Returns the writes that turn `previousRecords` into `nextRecords`. */
export function diffRecords(previousRecords: RecordTexts, nextRecords: RecordTexts): Batch {
  const batch: Batch = {};
  for (const key of new Set([...previousRecords.keys(), ...nextRecords.keys()])) {
    if (previousRecords.get(key) !== nextRecords.get(key))
      batch[key] = nextRecords.get(key) ?? null;
  }
  return batch;
}

/** Returns the writes that keep a copy of each of `storedRecords` that is not in `validRecords`. */
export function createQuarantineBatch(
  storedRecords: RecordTexts,
  validRecords: RecordTexts,
): Batch {
  const invalidRecords = [...storedRecords].filter(([key]) => !validRecords.has(key));
  return Object.fromEntries(invalidRecords.map(([key, text]) => [QUARANTINE_PREFIX + key, text]));
}

export function isSameUserData(first: UserData, second: UserData): boolean {
  return Object.keys(diffRecords(serializeRecords(first), serializeRecords(second))).length === 0;
}

import { SCHEMA_VERSION, type UserData } from '../../core/userData';
import type { KeyValueStorage, StorageInstances } from '../../services/KeyValueStorage';
import { parseRecords } from './parseRecords';
import { createQuarantineBatch, diffRecords, isSameUserData, mergeWithSnapshot } from './recovery';
import { readSnapshotRevision } from './snapshot';
import {
  batchSchema,
  isRecordKey,
  METADATA_KEY,
  metadataSchema,
  parseStoredValue,
  PENDING_BATCH_KEY,
  SCHEMA_VERSION_KEY,
  type Batch,
} from './storageFormat';
import type { LoadNotice } from './storageStatusSlice';

export interface LoadedUserData {
  userData: UserData;
  revision: number;
  recordKeys: string[];
  removedKeys: string[];
  /** The writes that make the main storage equal to `userData`. */
  repairBatch: Batch;
  loadNotice: LoadNotice | null;
}

function readPendingBatch(main: KeyValueStorage): Batch {
  return parseStoredValue(batchSchema, main.getString(PENDING_BATCH_KEY)) ?? {};
}

/** Returns the values of `main` as they are once `pendingBatch` is applied. */
function readValues(main: KeyValueStorage, pendingBatch: Batch): Map<string, string> {
  const values = new Map(main.getAllKeys().map((key) => [key, main.getString(key) ?? '']));
  for (const [key, value] of Object.entries(pendingBatch)) {
    if (value === null) values.delete(key);
    else values.set(key, value);
  }
  return values;
}

export function hasNewerSchemaVersion({ main, snapshot }: StorageInstances): boolean {
  const versions = [
    main.getString(SCHEMA_VERSION_KEY),
    readPendingBatch(main)[SCHEMA_VERSION_KEY],
    snapshot.getString(SCHEMA_VERSION_KEY),
  ];
  return versions.some((version) => Number(version) > SCHEMA_VERSION);
}

/** Reads the user data, taking whatever the main storage has lost from the snapshot. It writes nothing. */
export function loadUserData({ main, snapshot }: StorageInstances): LoadedUserData {
  const pendingBatch = readPendingBatch(main);
  const values = readValues(main, pendingBatch);
  const metadata = parseStoredValue(metadataSchema, values.get(METADATA_KEY));
  const storedRecords = new Map([...values].filter(([key]) => isRecordKey(key)));
  const stored = parseRecords(storedRecords);

  const mainRevision = metadata?.revision ?? 0;
  const revision = Math.max(mainRevision, readSnapshotRevision(snapshot));
  const removedKeys = metadata?.removedKeys ?? [];
  const validCount = stored.validRecords.size;
  const isIntact =
    mainRevision === revision &&
    validCount === storedRecords.size &&
    validCount >= (metadata?.recordCount ?? 0);
  if (isIntact) {
    return {
      userData: stored.userData,
      revision,
      recordKeys: [...storedRecords.keys()],
      removedKeys,
      repairBatch: pendingBatch,
      loadNotice: null,
    };
  }

  const repaired = parseRecords(mergeWithSnapshot(stored.validRecords, metadata, snapshot));
  return {
    userData: repaired.userData,
    revision,
    recordKeys: [...repaired.validRecords.keys()],
    removedKeys,
    repairBatch: {
      ...pendingBatch,
      ...diffRecords(storedRecords, repaired.validRecords),
      ...createQuarantineBatch(storedRecords, stored.validRecords),
      // A batch that is not empty makes the writer save new metadata.
      [METADATA_KEY]: null,
    },
    loadNotice: isSameUserData(stored.userData, repaired.userData) ? 'damaged' : 'recovered',
  };
}

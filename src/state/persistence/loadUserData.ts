import { SCHEMA_VERSION, type UserData } from '../../core/userData';
import type { KeyValueStorage, StorageInstances } from '../../services/KeyValueStorage';
import { parseRecords } from './parseRecords';
import { readSnapshotRecords, readSnapshotRevision } from './snapshot';
import {
  batchSchema,
  isRecordKey,
  METADATA_KEY,
  metadataSchema,
  parseStoredValue,
  PENDING_BATCH_KEY,
  QUARANTINE_PREFIX,
  SCHEMA_VERSION_KEY,
  type Batch,
} from './storageFormat';
import type { LoadNotice } from './storageStatusSlice';

export interface LoadedUserData {
  userData: UserData;
  revision: number;
  recordKeys: string[];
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

/** Returns the writes that turn `storedRecords` into `validRecords`. Each replaced value is quarantined. */
function createRepairBatch(
  storedRecords: Map<string, string>,
  validRecords: Map<string, string>,
): Batch {
  // A batch that is not empty makes the writer save new metadata.
  const batch: Batch = { [METADATA_KEY]: null };
  for (const key of new Set([...storedRecords.keys(), ...validRecords.keys()])) {
    const storedText = storedRecords.get(key);
    if (storedText === validRecords.get(key)) continue;
    batch[key] = validRecords.get(key) ?? null;
    if (storedText !== undefined) batch[QUARANTINE_PREFIX + key] = storedText;
  }
  return batch;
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
      repairBatch: pendingBatch,
      loadNotice: null,
    };
  }

  // Where both have a record, the one with the later revision wins. Without metadata that is the main storage.
  const snapshotRecords = parseRecords(readSnapshotRecords(snapshot)).validRecords;
  const isRolledBack = metadata !== undefined && mainRevision < revision;
  const { userData, validRecords } = parseRecords(
    new Map(
      isRolledBack
        ? [...stored.validRecords, ...snapshotRecords]
        : [...snapshotRecords, ...stored.validRecords],
    ),
  );
  const isRecovered =
    snapshotRecords.size > 0 && [...storedRecords.keys()].every((key) => validRecords.has(key));
  return {
    userData,
    revision,
    recordKeys: [...validRecords.keys()],
    repairBatch: { ...pendingBatch, ...createRepairBatch(storedRecords, validRecords) },
    loadNotice: isRecovered ? 'recovered' : 'damaged',
  };
}

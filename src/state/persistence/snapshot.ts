import * as z from 'zod/mini';

import { countSchema } from '../../core/schemas';
import { SCHEMA_VERSION, type UserData } from '../../core/userData';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import {
  parseStoredValue,
  SCHEMA_VERSION_KEY,
  serializeRecords,
  type RecordTexts,
} from './storageFormat';

const REVISION_KEY = 'revision';
const USER_DATA_KEY = 'userData';

/** Validates only the nesting, so that one invalid record does not discard the others. */
const collectionsSchema = z.record(z.string(), z.record(z.string(), z.unknown()));

/** Writes `revision` last, so that an interruption never labels old data as new. */
export function writeSnapshot(
  storage: KeyValueStorage,
  userData: UserData,
  revision: number,
): void {
  storage.set(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
  storage.set(USER_DATA_KEY, JSON.stringify(userData));
  storage.set(REVISION_KEY, String(revision));
}

/** Returns 0 when there is no snapshot. */
export function readSnapshotRevision(storage: KeyValueStorage): number {
  return parseStoredValue(countSchema, storage.getString(REVISION_KEY)) ?? 0;
}

/** Returns no records when the snapshot is missing or unreadable. */
export function readSnapshotRecords(storage: KeyValueStorage): RecordTexts {
  return serializeRecords(
    parseStoredValue(collectionsSchema, storage.getString(USER_DATA_KEY)) ?? {},
  );
}

import * as z from 'zod/mini';

import { parseJson } from '../../core/parseJson';
import { countSchema } from '../../core/schemas';

export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const METADATA_KEY = 'metadata';
export const PENDING_BATCH_KEY = 'pendingBatch';
export const QUARANTINE_PREFIX = 'quarantine:';
export const ENTITLEMENT_KEY = 'entitlement';

export const metadataSchema = z.object({
  /** Increases with each batch. */
  revision: countSchema,
  /** Detects records that the storage lost without an error. */
  recordCount: countSchema,
  /** The records that were deleted since the last snapshot, which recovery must not restore. */
  removedKeys: z.array(z.string()),
});
export type Metadata = z.infer<typeof metadataSchema>;

/** The JSON text of each record, by its key in the main storage. */
export type RecordTexts = Map<string, string>;

/** New values by key. Null removes the key. */
export const batchSchema = z.record(z.string(), z.nullable(z.string()));
export type Batch = z.infer<typeof batchSchema>;

export function toRecordKey(collectionName: string, recordId: string): string {
  return `${collectionName}/${recordId}`;
}

export function splitRecordKey(key: string): [collectionName: string, recordId: string] {
  const separatorIndex = key.indexOf('/');
  return [key.slice(0, separatorIndex), key.slice(separatorIndex + 1)];
}

export function isRecordKey(key: string): boolean {
  return key.includes('/') && !key.startsWith(QUARANTINE_PREFIX);
}

export function serializeRecords(collections: Record<string, object>): RecordTexts {
  const records: RecordTexts = new Map();
  for (const [collectionName, collection] of Object.entries(collections)) {
    for (const [recordId, value] of Object.entries(collection)) {
      records.set(toRecordKey(collectionName, recordId), JSON.stringify(value));
    }
  }
  return records;
}

/** Returns undefined when `text` is missing, is not JSON, or does not match `schema`. */
export function parseStoredValue<Value>(
  schema: z.ZodMiniType<Value>,
  text: string | undefined,
): Value | undefined {
  return text === undefined ? undefined : schema.safeParse(parseJson(text)).data;
}

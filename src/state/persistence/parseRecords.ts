import * as z from 'zod/mini';

import { parseJson } from '../../core/parseJson';
import { settingsSchema } from '../../core/settings';
import { createEmptyUserData, userDataSchema, type UserData } from '../../core/userData';
import { splitRecordKey } from './storageFormat';

/** Each setting is a record of its own, so the schema of that collection accepts any subset. */
const COLLECTION_SCHEMAS = { ...userDataSchema.shape, settings: z.partial(settingsSchema) };

export interface ParsedRecords {
  userData: UserData;
  /** JSON text by key. */
  validRecords: Map<string, string>;
}

function isCollectionName(name: string): name is keyof UserData {
  return Object.hasOwn(COLLECTION_SCHEMAS, name);
}

/** Validates each of `records` separately, so that an invalid value costs only that value. */
export function parseRecords(records: Map<string, string>): ParsedRecords {
  const userData = createEmptyUserData();
  const validRecords = new Map<string, string>();
  for (const [key, text] of records) {
    const [collectionName, recordId] = splitRecordKey(key);
    const value = parseJson(text);
    if (!isCollectionName(collectionName) || value === undefined) continue;
    const result = COLLECTION_SCHEMAS[collectionName].safeParse({ [recordId]: value });
    if (!result.success) continue;
    Object.assign(userData[collectionName], result.data);
    validRecords.set(key, text);
  }
  return { userData, validRecords };
}

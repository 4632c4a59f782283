import * as z from 'zod/mini';

import { parseJson } from '../../core/parseJson';
import { settingsSchema } from '../../core/settings';
import { createEmptyUserData, userDataSchema, type UserData } from '../../core/userData';
import { splitRecordKey, type RecordTexts } from './storageFormat';

/** Each setting is a record of its own, so the schema of that collection accepts any subset. */
const COLLECTION_SCHEMAS = { ...userDataSchema.shape, settings: z.partial(settingsSchema) };

export interface ParsedRecords {
  userData: UserData;
  validRecords: RecordTexts;
}

function isCollectionName(name: string): name is keyof UserData {
  return Object.hasOwn(COLLECTION_SCHEMAS, name);
}

/** Validates each of `records` separately, so that an invalid value costs only that value. */
export function parseRecords(records: RecordTexts): ParsedRecords {
  const userData = createEmptyUserData();
  const validRecords: RecordTexts = new Map();
  for (const [key, text] of records) {
    const [collectionName, recordId] = splitRecordKey(key);
    const value = parseJson(text);
    if (!isCollectionName(collectionName) || value === undefined) continue;
    const result = COLLECTION_SCHEMAS[collectionName].safeParse({ [recordId]: value });
    // The schemas drop an unknown setting and a `__proto__` key without an error.
    if (!result.success || !Object.hasOwn(result.data, recordId)) continue;
    Object.assign(userData[collectionName], result.data);
    validRecords.set(key, text);
  }
  return { userData, validRecords };
}

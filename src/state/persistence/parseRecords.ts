import * as z from 'zod/mini';

import { groupBy } from '../../core/collections';
import { parseJson } from '../../core/parseJson';
import { settingsSchema } from '../../core/settings';
import { createEmptyUserData, userDataSchema, type UserData } from '../../core/userData';
import { splitRecordKey, type RecordTexts } from './storageFormat';

/** Each setting is a record of its own, so the schema of that collection accepts any subset. */
const COLLECTION_SCHEMAS = { ...userDataSchema.shape, settings: z.partial(settingsSchema) };

interface ParsedRecords {
  userData: UserData;
  validRecords: RecordTexts;
}

type RecordEntry = [recordId: string, value: unknown];

function isCollectionName(name: string): name is keyof UserData {
  return Object.hasOwn(COLLECTION_SCHEMAS, name);
}

/** Returns the valid `entries`. Validating each one separately is slower, so it is the fallback. */
function parseCollection(schema: z.ZodMiniType<object>, entries: RecordEntry[]): object {
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const validEntries = entries.filter(
    ([recordId, value]) => schema.safeParse({ [recordId]: value }).success,
  );
  return schema.parse(Object.fromEntries(validEntries));
}

/** Omits each invalid entry of `records` and keeps the others. */
export function parseRecords(records: RecordTexts): ParsedRecords {
  const jsonRecords = [...records]
    .map(([key, text]) => {
      const [collectionName, recordId] = splitRecordKey(key);
      return { key, text, collectionName, recordId, value: parseJson(text) };
    })
    .filter(({ value }) => value !== undefined);
  const recordsByCollectionName = groupBy(jsonRecords, ({ collectionName }) => collectionName);

  const userData = createEmptyUserData();
  const validRecords: RecordTexts = new Map();
  for (const [collectionName, collectionRecords] of recordsByCollectionName) {
    if (!isCollectionName(collectionName)) continue;
    const collection = parseCollection(
      COLLECTION_SCHEMAS[collectionName],
      collectionRecords.map(({ recordId, value }) => [recordId, value]),
    );
    Object.assign(userData[collectionName], collection);
    for (const { key, text, recordId } of collectionRecords) {
      if (Object.hasOwn(collection, recordId)) validRecords.set(key, text);
    }
  }
  return { userData, validRecords };
}

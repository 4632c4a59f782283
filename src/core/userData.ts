import * as z from 'zod/mini';

import { CALCULATION_TYPES } from './calculations/types';
import { examAttemptSchema } from './exam/types';
import {
  answerTotalsSchema,
  bookmarkSchema,
  dailyActivitySchema,
  itemProgressSchema,
} from './progress/types';
import { localDateSchema } from './schemas';
import { sessionSchema } from './session/types';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';

/** The version of `UserData` in storage and in backups. */
export const SCHEMA_VERSION = 1;

/** Ids are used as object keys, where a name such as `constructor` would resolve to an inherited member. */
function isSafeId(id: string): boolean {
  return !(id in Object.prototype);
}

/** Returns the schema of a collection in which the key of each record equals its id. */
function createCollectionSchema<Value>(
  recordSchema: z.ZodMiniType<Value>,
  getId: (record: Value) => string,
): z.ZodMiniType<Record<string, Value>> {
  return z.record(z.string(), recordSchema).check(
    z.superRefine((records, context) => {
      for (const [key, record] of Object.entries(records)) {
        if (key !== getId(record) || !isSafeId(key))
          context.addIssue({ code: 'custom', path: [key] });
      }
    }),
  );
}

/** Submission turns each `itemId` into a key of `progress`, and `runningSinceMs` into a timestamp. */
const storedExamAttemptSchema = examAttemptSchema.check(
  z.refine(({ questions }) => questions.every(({ itemId }) => isSafeId(itemId))),
  z.refine(({ stopwatch }) => stopwatch.runningSinceMs === null || stopwatch.runningSinceMs >= 0),
);

/** Everything that the learner creates. It excludes the entitlement. */
export const userDataSchema = z.object({
  progress: createCollectionSchema(itemProgressSchema, ({ itemId }) => itemId),
  dailyActivity: z.record(localDateSchema, dailyActivitySchema),
  calculationProgress: z.partialRecord(z.enum(CALCULATION_TYPES), answerTotalsSchema),
  sessions: createCollectionSchema(sessionSchema, ({ id }) => id),
  examAttempts: createCollectionSchema(storedExamAttemptSchema, ({ id }) => id),
  bookmarks: createCollectionSchema(bookmarkSchema, ({ itemId }) => itemId),
  settings: settingsSchema,
});
export type UserData = z.infer<typeof userDataSchema>;

export function createEmptyUserData(): UserData {
  return {
    progress: {},
    dailyActivity: {},
    calculationProgress: {},
    sessions: {},
    examAttempts: {},
    bookmarks: {},
    settings: { ...DEFAULT_SETTINGS },
  };
}

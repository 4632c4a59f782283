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

/** Everything that the learner creates. It excludes the entitlement. */
export const userDataSchema = z.object({
  progress: z.record(z.string(), itemProgressSchema),
  dailyActivity: z.record(localDateSchema, dailyActivitySchema),
  calculationProgress: z.partialRecord(z.enum(CALCULATION_TYPES), answerTotalsSchema),
  sessions: z.record(z.string(), sessionSchema),
  examAttempts: z.record(z.string(), examAttemptSchema),
  bookmarks: z.record(z.string(), bookmarkSchema),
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

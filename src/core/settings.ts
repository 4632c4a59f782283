import * as z from 'zod/mini';

import { localDateSchema } from './schemas';

export const TEXT_SCALES = [0.85, 1, 1.15, 1.3] as const;
export const MIN_DAILY_MINUTES = 5;
export const MAX_DAILY_MINUTES = 240;
export const DAILY_MINUTES_STEP = 5;
export const SUGGESTED_DAILY_MINUTES = 25;

export const settingsSchema = z.object({
  textScale: z.number().check(z.gte(0.85), z.lte(1.3)),
  lastSessionId: z.nullable(z.string()),
  theme: z.enum(['system', 'light', 'dark']),
  areHapticsEnabled: z.boolean(),
  examDate: z.nullable(localDateSchema),
  /** Null until the learner sets up a study plan. */
  dailyMinutes: z.nullable(z.int().check(z.gte(MIN_DAILY_MINUTES), z.lte(MAX_DAILY_MINUTES))),
  isReminderEnabled: z.boolean(),
  /** Local time of day, as `HH:mm`. */
  reminderTime: z.iso.time({ precision: -1 }),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  textScale: 1,
  lastSessionId: null,
  theme: 'system',
  areHapticsEnabled: true,
  examDate: null,
  dailyMinutes: null,
  isReminderEnabled: false,
  reminderTime: '19:00',
};

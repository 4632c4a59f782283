import * as z from 'zod/mini';

import { ITEM_MODES } from '../content/contentItem';
import { countSchema, durationMsSchema, timestampSchema } from '../schemas';

export const MAX_BOX = 4;

export const answerResultSchema = z.enum(['right', 'wrong']);
export type AnswerResult = z.infer<typeof answerResultSchema>;

export const itemProgressSchema = z
  .object({
    itemId: z.string(),
    mode: z.enum(ITEM_MODES),
    seen: countSchema,
    correct: countSchema,
    lastResult: answerResultSchema,
    lastSeenAt: timestampSchema,
    box: countSchema.check(z.lte(MAX_BOX)),
    /** Null when the item was first met in an exam form and left unanswered. */
    firstResult: z.nullable(answerResultSchema),
    firstAnsweredAt: timestampSchema,
  })
  .check(z.refine(({ seen, correct }) => correct <= seen));
export type ItemProgress = z.infer<typeof itemProgressSchema>;

export const answerTotalsSchema = z.object({
  answerCount: countSchema,
  correctCount: countSchema,
  msTaken: durationMsSchema,
});
export type AnswerTotals = z.infer<typeof answerTotalsSchema>;

const activityModeSchema = z.enum([...ITEM_MODES, 'calculation', 'exam']);
export type ActivityMode = z.infer<typeof activityModeSchema>;

/** The answers of one local date. It outlives the sessions, which are pruned. */
export const dailyActivitySchema = z.partialRecord(activityModeSchema, answerTotalsSchema);
export type DailyActivity = z.infer<typeof dailyActivitySchema>;

export const bookmarkSchema = z.object({ itemId: z.string(), createdAt: timestampSchema });
export type Bookmark = z.infer<typeof bookmarkSchema>;

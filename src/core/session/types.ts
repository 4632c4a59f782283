import * as z from 'zod/mini';

import { CALCULATION_TYPES } from '../calculations/types';
import { ITEM_MODES } from '../content/contentItem';
import { DOMAIN_IDS } from '../content/types';
import { answerResultSchema, answerTotalsSchema, itemProgressSchema } from '../progress/types';
import {
  countSchema,
  durationMsSchema,
  localDateSchema,
  optionIndexSchema,
  optionOrderSchema,
  timestampSchema,
} from '../schemas';

const sessionItemSchema = z.object({
  itemId: z.string(),
  optionOrder: z.optional(optionOrderSchema),
  /** Present on a generated problem, whose `itemId` names no content record. */
  calculation: z.optional(
    z.object({ calculationType: z.enum(CALCULATION_TYPES), seed: countSchema }),
  ),
});
export type SessionItem = z.infer<typeof sessionItemSchema>;

/** Both arrays hold the same term ids, each in its display order. */
const matchingRoundSchema = z.object({
  termIds: z.array(z.string()),
  definitionIds: z.array(z.string()),
});
export type MatchingRound = z.infer<typeof matchingRoundSchema>;

const sessionAnswerSchema = z.object({
  itemId: z.string(),
  result: answerResultSchema,
  msTaken: durationMsSchema,
  /** An index into `Question.options`. */
  selectedIndex: z.optional(optionIndexSchema),
  isNewlyMastered: z.boolean(),
});
export type SessionAnswer = z.infer<typeof sessionAnswerSchema>;

/** The values that the last flashcard grade replaced. */
const undoRecordSchema = z.object({
  date: localDateSchema,
  mode: z.enum(ITEM_MODES),
  itemProgress: z.optional(itemProgressSchema),
  dailyTotals: z.optional(answerTotalsSchema),
});

export const sessionSchema = z.object({
  id: z.string(),
  /** The feature that started the session. */
  source: z.enum([
    'mode',
    'review',
    'quick',
    'topic',
    'caseStudy',
    'calculation',
    'plan',
    'readiness',
  ]),
  mode: z.enum([...ITEM_MODES, 'mixed']),
  domainFilter: z.enum([...DOMAIN_IDS, 'all']),
  items: z.array(sessionItemSchema),
  /** Empty unless `mode` is 'match'. */
  rounds: z.array(matchingRoundSchema),
  missCountByTermId: z.record(z.string(), countSchema),
  answers: z.array(sessionAnswerSchema),
  undoRecord: z.nullable(undoRecordSchema),
  startedAt: timestampSchema,
  endedAt: z.nullable(timestampSchema),
  state: z.enum(['active', 'completed', 'abandoned']),
});
export type Session = z.infer<typeof sessionSchema>;

/** The part of a session that selection decides. */
export type SessionDraft = Pick<Session, 'source' | 'mode' | 'domainFilter' | 'items' | 'rounds'>;

import * as z from 'zod/mini';

import { DOMAIN_IDS } from '../content/types';
import { answerResultSchema } from '../progress/types';
import {
  countSchema,
  durationMsSchema,
  optionIndexSchema,
  optionOrderSchema,
  timestampSchema,
} from '../schemas';
import { stopwatchSchema } from '../stopwatch';

const examAnswerSchema = z.object({
  /** An index into `Question.options`. */
  selectedIndex: optionIndexSchema,
  result: answerResultSchema,
  /** The result of the first option that was selected. */
  firstResult: answerResultSchema,
});

/** Holds its own domain, topic and result, so that a content update cannot change a past score. */
const examQuestionSchema = z.object({
  itemId: z.string(),
  domainId: z.enum(DOMAIN_IDS),
  topic: z.string(),
  isInCaseStudy: z.boolean(),
  optionOrder: optionOrderSchema,
  answer: z.nullable(examAnswerSchema),
  struckIndexes: z.array(optionIndexSchema),
  isFlagged: z.boolean(),
  msTaken: durationMsSchema,
});
export type ExamQuestion = z.infer<typeof examQuestionSchema>;

export const examAttemptSchema = z
  .object({
    id: z.string(),
    /** Null for a short mock exam. */
    examFormId: z.nullable(z.string()),
    isRetake: z.boolean(),
    questions: z.array(examQuestionSchema),
    currentIndex: countSchema,
    timeLimitMs: durationMsSchema,
    stopwatch: stopwatchSchema,
    startedAt: timestampSchema,
    /** Null while the attempt is active. */
    submittedAt: z.nullable(timestampSchema),
  })
  .check(z.refine(({ currentIndex, questions }) => currentIndex < Math.max(1, questions.length)));
export type ExamAttempt = z.infer<typeof examAttemptSchema>;

export type ExamRequest = { examFormId: string } | { questionCount: number };

import { MINUTE_MS, SECOND_MS } from '../time';

export const FULL_EXAM_QUESTION_COUNT = 165;
export const FULL_EXAM_TIME_LIMIT_MS = 318 * MINUTE_MS;
export const MS_PER_EXAM_QUESTION = FULL_EXAM_TIME_LIMIT_MS / FULL_EXAM_QUESTION_COUNT;

export const SHORT_EXAMS = [
  { questionCount: 10, isPreview: true },
  { questionCount: 25, isPreview: true },
  { questionCount: 50, isPreview: false },
];

/** Returns the full exam's time per question for `questionCount` questions, in whole seconds. */
export function getTimeLimitMs(questionCount: number): number {
  return Math.round((questionCount * MS_PER_EXAM_QUESTION) / SECOND_MS) * SECOND_MS;
}

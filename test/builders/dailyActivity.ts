import type { AnswerTotals, DailyActivity } from '../../src/core/progress/types';

/** Returns one right flashcard answer on each of `dates`, unless `overrides` changes the totals. */
export function buildDailyActivity(
  dates: string[],
  overrides: Partial<AnswerTotals> = {},
): Record<string, DailyActivity> {
  const card = { answerCount: 1, correctCount: 1, msTaken: 15_000, ...overrides };
  return Object.fromEntries(dates.map((date) => [date, { card }]));
}

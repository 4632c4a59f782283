import { sum } from 'simple-statistics';

import { DAYS_PER_WEEK, getWeekStart } from '../calendar';
import { createRange } from '../collections';
import { addLocalDays, type LocalDate } from '../time';
import type { AnswerTotals, DailyActivity } from './types';

const TREND_WEEK_COUNT = 6;

type ActivityByDate = Record<LocalDate, DailyActivity>;

interface WeekTotals extends AnswerTotals {
  weekStart: LocalDate;
}

/** Sums every mode of `activities`. An undefined element is a date without answers. */
export function sumActivity(activities: (DailyActivity | undefined)[]): AnswerTotals {
  const totals = activities.flatMap((activity) => Object.values(activity ?? {}));
  return {
    answerCount: sum(totals.map(({ answerCount }) => answerCount)),
    correctCount: sum(totals.map(({ correctCount }) => correctCount)),
    msTaken: sum(totals.map(({ msTaken }) => msTaken)),
  };
}

/**
 * Counts the consecutive study days around `today`. The run may end yesterday, since today is not
 * over, or tomorrow, after a move to an earlier time zone.
 */
export function countStreakDays(dailyActivity: ActivityByDate, today: LocalDate): number {
  const lastDate = [addLocalDays(today, 1), today, addLocalDays(today, -1)].find(
    (date) => date in dailyActivity,
  );
  if (lastDate === undefined) return 0;
  let dayCount = 1;
  while (addLocalDays(lastDate, -dayCount) in dailyActivity) dayCount += 1;
  return dayCount;
}

/** Returns the latest TREND_WEEK_COUNT calendar weeks, oldest first. */
export function listWeekTotals(dailyActivity: ActivityByDate, today: LocalDate): WeekTotals[] {
  return createRange(TREND_WEEK_COUNT)
    .reverse()
    .map((weekOffset) => {
      const weekStart = addLocalDays(getWeekStart(today), -weekOffset * DAYS_PER_WEEK);
      const activities = createRange(DAYS_PER_WEEK).map(
        (dayOffset) => dailyActivity[addLocalDays(weekStart, dayOffset)],
      );
      return { weekStart, ...sumActivity(activities) };
    });
}

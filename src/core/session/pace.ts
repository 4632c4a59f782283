import { createRecord } from '../collections';
import { getItemMode, ITEM_MODES, type ContentItem, type ItemMode } from '../content/contentItem';
import type { DailyActivity } from '../progress/types';
import { SECOND_MS, type LocalDate } from '../time';

/** Milliseconds per item. */
export type Pace = Record<ItemMode, number>;

export const DEFAULT_PACE: Pace = {
  card: 15 * SECOND_MS,
  mcq: 90 * SECOND_MS,
  tf: 20 * SECOND_MS,
  match: 15 * SECOND_MS,
};

const RECENT_STUDY_DAY_COUNT = 14;
/** DEFAULT_PACE has the weight of this many answers, so that a few answers cannot distort the pace. */
const PRIOR_ANSWER_COUNT = 10;

/** Estimates the learner's pace from the latest RECENT_STUDY_DAY_COUNT days of `dailyActivity`. */
export function estimatePace(dailyActivity: Record<LocalDate, DailyActivity>): Pace {
  const recentDates = Object.keys(dailyActivity).sort().slice(-RECENT_STUDY_DAY_COUNT);
  return createRecord(ITEM_MODES, (mode) => {
    let answerCount = PRIOR_ANSWER_COUNT;
    let msTaken = PRIOR_ANSWER_COUNT * DEFAULT_PACE[mode];
    for (const date of recentDates) {
      const totals = dailyActivity[date]?.[mode];
      answerCount += totals?.answerCount ?? 0;
      msTaken += totals?.msTaken ?? 0;
    }
    return msTaken / answerCount;
  });
}

export function estimateDurationMs(items: ContentItem[], pace: Pace): number {
  return items.reduce((durationMs, item) => durationMs + pace[getItemMode(item)], 0);
}

import { sum } from 'simple-statistics';

import { filterAccessible } from '../access';
import { createRange } from '../collections';
import { getItemMode, ITEM_MODES } from '../content/contentItem';
import { listSeenPracticeItems } from '../progress/seenItems';
import { MAX_BOX } from '../progress/types';
import type { Pace } from '../session/pace';
import { DAILY_MINUTES_STEP } from '../settings';
import type { StudyContext } from '../studyContext';
import { MINUTE_MS } from '../time';
import { wasEverMissed } from './planItems';

const MAX_FORECAST_DAY_COUNT = 365;

/** PRIOR_MISS_RATE has the weight of PRIOR_ANSWER_COUNT first answers. */
const PRIOR_MISS_RATE = 0.6;
const PRIOR_ANSWER_COUNT = 20;
/** Fitted to the model learners of `npm run simulate`, which prints the error of the forecast. */
const REVIEW_COUNT_FACTOR = 0.75;

/** The work that is left in the whole bank, locked items included. */
export interface Workload {
  itemCount: number;
  lockedCount: number;
  unseenCount: number;
  /** The time to answer each unseen item once. */
  unseenMs: number;
  /** The time to answer each ever-missed item once, indexed by box. */
  missedMsByBox: number[];
  /** The expected share of first answers that are wrong. */
  missRate: number;
}

export function computeWorkload(
  { contentIndex, progress, isPremium }: StudyContext,
  pace: Pace,
): Workload {
  const { practiceItems, practiceItemsByMode } = contentIndex;
  const seenItems = listSeenPracticeItems(contentIndex, progress);
  const missedMsByBox = createRange(MAX_BOX + 1).map(() => 0);
  let unseenMs = sum(ITEM_MODES.map((mode) => practiceItemsByMode[mode].length * pace[mode]));
  let firstMissCount = 0;
  for (const { item, itemProgress } of seenItems) {
    const itemMs = pace[getItemMode(item)];
    unseenMs -= itemMs;
    if (!wasEverMissed(itemProgress)) continue;
    missedMsByBox[itemProgress.box] = (missedMsByBox[itemProgress.box] ?? 0) + itemMs;
    if (itemProgress.firstResult === 'wrong') firstMissCount += 1;
  }
  const seenCount = seenItems.length;
  return {
    itemCount: practiceItems.length,
    lockedCount: practiceItems.length - filterAccessible(practiceItems, isPremium).length,
    unseenCount: practiceItems.length - seenCount,
    unseenMs,
    missedMsByBox,
    missRate:
      (firstMissCount + PRIOR_MISS_RATE * PRIOR_ANSWER_COUNT) / (seenCount + PRIOR_ANSWER_COUNT),
  };
}

/** Estimates how often a missed item in `box` is reviewed within `dayCount` days, lapses included. */
function estimateReviewCount(box: number, dayCount: number): number {
  return Math.max(0, REVIEW_COUNT_FACTOR * Math.sqrt(dayCount) - box);
}

/** Estimates the time that the items missed so far take within `dayCount` days. */
function estimateBacklogMs({ missedMsByBox }: Workload, dayCount: number): number {
  return sum(missedMsByBox.map((missedMs, box) => missedMs * estimateReviewCount(box, dayCount)));
}

/** Estimates the time for all unseen items, including the reviews of those that will be missed. */
function estimateLearningMs({ unseenMs, missRate }: Workload, dayCount: number): number {
  // On average, an unseen item gets its first answer halfway through the period.
  return unseenMs * (1 + missRate * estimateReviewCount(0, dayCount / 2));
}

/** Returns the number of items that have an answer after `dayCount` more study days. */
export function forecastSeenCount(
  workload: Workload,
  dailyMinutes: number,
  dayCount: number,
): number {
  const { itemCount, unseenCount } = workload;
  if (unseenCount === 0) return itemCount;
  const totalMs = dailyMinutes * MINUTE_MS * dayCount;
  const availableMs = Math.max(0, totalMs - estimateBacklogMs(workload, dayCount));
  const coveredShare = Math.min(1, availableMs / estimateLearningMs(workload, dayCount));
  return itemCount - unseenCount + Math.floor(unseenCount * coveredShare);
}

/** Returns the daily minutes that cover the bank in `dayCount` days, rounded up to a whole step. */
export function forecastRequiredMinutes(workload: Workload, dayCount: number): number {
  const totalMs = estimateBacklogMs(workload, dayCount) + estimateLearningMs(workload, dayCount);
  return Math.ceil(totalMs / dayCount / MINUTE_MS / DAILY_MINUTES_STEP) * DAILY_MINUTES_STEP;
}

/** Returns the study days that cover the bank, or undefined above MAX_FORECAST_DAY_COUNT. */
export function forecastRequiredDays(workload: Workload, dailyMinutes: number): number | undefined {
  return createRange(MAX_FORECAST_DAY_COUNT)
    .map((index) => index + 1)
    .find((dayCount) => forecastSeenCount(workload, dailyMinutes, dayCount) === workload.itemCount);
}

import fc from 'fast-check';

import { buildFlashcard, buildMany } from '../../../test/builders/content';
import { buildDueProgress, buildMissedProgress } from '../../../test/builders/itemProgress';
import { buildDraftContext } from '../../../test/builders/userData';
import { DEFAULT_PACE } from '../session/pace';
import { DAILY_MINUTES_STEP } from '../settings';
import { MINUTE_MS } from '../time';
import {
  computeWorkload,
  forecastRequiredDays,
  forecastRequiredMinutes,
  forecastSeenCount,
} from './forecast';

/** Returns 1,000 unseen items of one minute each, for a learner who misses none. */
function buildWorkload(overrides = {}) {
  return {
    itemCount: 1000,
    lockedCount: 0,
    unseenCount: 1000,
    unseenMs: 1000 * MINUTE_MS,
    missedMsByBox: [],
    missRate: 0,
    ...overrides,
  };
}

describe('computeWorkload', () => {
  const flashcards = buildMany(100, buildFlashcard);

  test('adds the time of a missed item to its box', () => {
    const context = buildDraftContext({ flashcards }, [buildMissedProgress(flashcards[0])]);

    expect(computeWorkload(context, DEFAULT_PACE).missedMsByBox).toEqual([15_000, 0, 0, 0, 0]);
  });

  test("moves the miss rate toward the learner's own", () => {
    const context = buildDraftContext({ flashcards }, flashcards.map(buildDueProgress));

    expect(computeWorkload(context, DEFAULT_PACE).missRate).toBeCloseTo(0.1);
  });
});

describe('forecastSeenCount', () => {
  test('gives all the time to unseen items when none is missed', () => {
    expect(forecastSeenCount(buildWorkload(), 25, 10)).toBe(250);
  });

  test('allows for the reviews of future misses', () => {
    expect(forecastSeenCount(buildWorkload({ missRate: 0.5 }), 25, 10)).toBeLessThan(150);
  });

  test('adds no item when the existing misses take all the time', () => {
    const workload = buildWorkload({ unseenCount: 400, missedMsByBox: [600 * MINUTE_MS] });

    expect(forecastSeenCount(workload, 25, 10)).toBe(600);
  });

  test('does not exceed the item count', () => {
    expect(forecastSeenCount(buildWorkload(), 240, 100)).toBe(1000);
  });
});

test('forecastRequiredMinutes returns the smallest step that covers the bank', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 100 }),
      fc.integer({ min: 1, max: 730 }),
      (missPercent, dayCount) => {
        const workload = buildWorkload({ missRate: missPercent / 100, missedMsByBox: [MINUTE_MS] });
        const minutes = forecastRequiredMinutes(workload, dayCount);

        expect(forecastSeenCount(workload, minutes, dayCount)).toBe(1000);
        expect(forecastSeenCount(workload, minutes - DAILY_MINUTES_STEP, dayCount)).toBeLessThan(
          1000,
        );
      },
    ),
  );
});

describe('forecastRequiredDays', () => {
  test('returns the first day count that covers the bank', () => {
    expect(forecastRequiredDays(buildWorkload(), 25)).toBe(40);
  });

  test('returns undefined beyond a year', () => {
    expect(forecastRequiredDays(buildWorkload({ missRate: 0.6 }), 5)).toBeUndefined();
  });
});

import * as fc from 'fast-check';

import { buildExamAttempt } from '../../../test/builders/exam';
import { START_TIME_MS } from '../../../test/builders/userData';
import { MINUTE_MS, SECOND_MS } from '../time';
import { clampToDeadline, getCountdownMs, getExamPace, getRemainingMs } from './examClock';
import { getTimeLimitMs } from './examFormat';

const runningAttempt = buildExamAttempt([], {
  timeLimitMs: 20 * MINUTE_MS,
  stopwatch: { accumulatedMs: 5 * MINUTE_MS, runningSinceMs: START_TIME_MS },
});
const DEADLINE_MS = START_TIME_MS + 15 * MINUTE_MS;

test.each([
  [10, 1156 * SECOND_MS],
  [25, 2891 * SECOND_MS],
  [50, 5782 * SECOND_MS],
  [165, 318 * MINUTE_MS],
])('getTimeLimitMs gives %i questions %i ms', (questionCount, expectedMs) => {
  expect(getTimeLimitMs(questionCount)).toBe(expectedMs);
});

describe('getRemainingMs', () => {
  test('subtracts the accumulated and the running time', () => {
    expect(getRemainingMs(runningAttempt, START_TIME_MS + MINUTE_MS)).toBe(14 * MINUTE_MS);
  });

  test('is never negative, and never above its value at the last checkpoint', () => {
    fc.assert(
      fc.property(fc.integer(), (offsetMs) => {
        const remainingMs = getRemainingMs(runningAttempt, START_TIME_MS + offsetMs);

        expect(remainingMs).toBeGreaterThanOrEqual(0);
        expect(remainingMs).toBeLessThanOrEqual(15 * MINUTE_MS);
      }),
    );
  });
});

describe('getCountdownMs', () => {
  test('is one second just before the deadline', () => {
    expect(getCountdownMs(runningAttempt, DEADLINE_MS - 1)).toBe(SECOND_MS);
  });

  test('is zero at the deadline', () => {
    expect(getCountdownMs(runningAttempt, DEADLINE_MS)).toBe(0);
  });
});

test('clampToDeadline returns the earlier of nowMs and the deadline', () => {
  fc.assert(
    fc.property(fc.integer(), (offsetMs) => {
      const nowMs = DEADLINE_MS + offsetMs;

      expect(clampToDeadline(runningAttempt, nowMs)).toBe(Math.min(nowMs, DEADLINE_MS));
    }),
  );
});

describe('getExamPace for 55 answers, which are allowed 106 minutes', () => {
  test.each([
    [96, 'ahead', 10],
    [103, 'onPace', 3],
    [109, 'onPace', 3],
    [110, 'behind', 4],
  ])(
    'after %i minutes is %s, with a difference of %i minutes',
    (elapsedMinutes, status, differenceMinutes) => {
      expect(getExamPace(55, elapsedMinutes * MINUTE_MS)).toEqual({
        status,
        differenceMs: expect.closeTo(differenceMinutes * MINUTE_MS),
      });
    },
  );
});

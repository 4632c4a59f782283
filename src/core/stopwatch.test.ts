import fc from 'fast-check';
import { sum } from 'simple-statistics';

import { getElapsedMs, startStopwatch, stopStopwatch, ZERO_STOPWATCH } from './stopwatch';

test('measures only the intervals in which it ran', () => {
  const intervalsArbitrary = fc.array(fc.record({ runningMs: fc.nat(), stoppedMs: fc.nat() }));
  fc.assert(
    fc.property(intervalsArbitrary, (intervals) => {
      let stopwatch = ZERO_STOPWATCH;
      let nowMs = 0;
      for (const { runningMs, stoppedMs } of intervals) {
        stopwatch = stopStopwatch(startStopwatch(stopwatch, nowMs), nowMs + runningMs);
        nowMs += runningMs + stoppedMs;
      }

      expect(getElapsedMs(stopwatch, nowMs)).toBe(sum(intervals.map(({ runningMs }) => runningMs)));
    }),
  );
});

test('loses no time when it is started twice', () => {
  const stopwatch = startStopwatch(startStopwatch(ZERO_STOPWATCH, 1000), 3000);

  expect(getElapsedMs(stopwatch, 4000)).toBe(3000);
});

test('adds no time when it is stopped twice', () => {
  const stopwatch = stopStopwatch(startStopwatch(ZERO_STOPWATCH, 1000), 3000);

  expect(stopStopwatch(stopwatch, 9000)).toEqual(stopwatch);
});

test('keeps accumulatedMs when the clock moves back to before its start', () => {
  expect(getElapsedMs({ accumulatedMs: 500, runningSinceMs: 9000 }, 1000)).toBe(500);
});

import * as fc from 'fast-check';
import { sum } from 'simple-statistics';

import { runExamEvents, type ExamEvent } from '../../../test/runExamEvents';
import { getRemainingMs } from '../../core/exam/examClock';
import { HOUR_MS, MINUTE_MS } from '../../core/time';

const forwardEvents: fc.Arbitrary<ExamEvent> = fc.oneof(
  fc.record({ type: fc.constant('shiftClock'), offsetMs: fc.nat(10 * MINUTE_MS) }),
  fc.record({ type: fc.constant('answer'), optionIndex: fc.nat(3) }),
  fc.record({ type: fc.constant('openQuestion'), questionIndex: fc.nat(9) }),
  fc.record({ type: fc.constantFrom('pause', 'resume') }),
  fc.record({ type: fc.constantFrom('tick', 'relaunch') }),
);
const backwardShifts: fc.Arbitrary<ExamEvent> = fc.record({
  type: fc.constant('shiftClock'),
  offsetMs: fc.integer({ min: -HOUR_MS, max: -1 }),
});
const SEQUENCE_LENGTH = { maxLength: 40, size: 'max' } as const;
const forwardSequences = fc.array(forwardEvents, SEQUENCE_LENGTH);
const eventSequences = fc.array(
  fc.oneof({ arbitrary: forwardEvents, weight: 9 }, backwardShifts),
  SEQUENCE_LENGTH,
);

/** Runs `checkStep` after each event of each generated sequence. */
function assertEveryStep(checkStep: (step: ReturnType<typeof runExamEvents>[number]) => void) {
  fc.assert(fc.property(eventSequences, (events) => runExamEvents(events).forEach(checkStep)));
}

function sumUnpausedMs(events: ExamEvent[]): number {
  let isRunning = true;
  let unpausedMs = 0;
  for (const event of events) {
    if (event.type === 'pause') isRunning = false;
    if (event.type === 'resume') isRunning = true;
    if (event.type === 'shiftClock' && isRunning) unpausedMs += event.offsetMs;
  }
  return unpausedMs;
}

describe('an exam under any sequence of clock changes, pauses and relaunches', () => {
  test('never reduces its used time', () => {
    assertEveryStep(({ before, after }) => {
      expect(after.stopwatch.accumulatedMs).toBeGreaterThanOrEqual(before.stopwatch.accumulatedMs);
    });
  });

  test('never uses more than its time limit', () => {
    assertEveryStep(({ after }) => {
      expect(after.stopwatch.accumulatedMs).toBeLessThanOrEqual(after.timeLimitMs);
    });
  });

  test('assigns all used time to its questions', () => {
    assertEveryStep(({ after }) => {
      expect(sum(after.questions.map(({ msTaken }) => msTaken))).toBe(
        after.stopwatch.accumulatedMs,
      );
    });
  });

  test('changes a selection only for an answer given while the clock runs with time left', () => {
    assertEveryStep(({ event, nowMs, before, after }) => {
      const expectedIndexes = before.questions.map(({ answer }) => answer?.selectedIndex);
      const isRunning =
        before.stopwatch.runningSinceMs !== null && getRemainingMs(before, nowMs) > 0;
      if (event.type === 'answer' && isRunning)
        expectedIndexes[before.currentIndex] = event.optionIndex;

      expect(after.questions.map(({ answer }) => answer?.selectedIndex)).toEqual(expectedIndexes);
    });
  });

  test('is immutable after submission', () => {
    assertEveryStep(({ before, after }) => {
      if (before.submittedAt !== null) expect(after).toEqual(before);
    });
  });

  test('is submitted by the next tick exactly when no time remains', () => {
    fc.assert(
      fc.property(eventSequences, (events) => {
        const { after, nowMs } = runExamEvents([...events, { type: 'tick' }]).at(-1);

        expect(after.submittedAt !== null).toBe(getRemainingMs(after, nowMs) === 0);
      }),
    );
  });
});

test('with a clock that only moves forward, an exam uses exactly its unpaused time', () => {
  fc.assert(
    fc.property(forwardSequences, (events) => {
      const { after, nowMs } = runExamEvents([...events, { type: 'tick' }]).at(-1);

      expect(getRemainingMs(after, nowMs)).toBe(
        Math.max(0, after.timeLimitMs - sumUnpausedMs(events)),
      );
    }),
  );
});

test('the countdown continues from the first tick after the clock moves back', () => {
  const { after, nowMs } = runExamEvents([
    { type: 'shiftClock', offsetMs: 2 * MINUTE_MS },
    { type: 'tick' },
    { type: 'shiftClock', offsetMs: -HOUR_MS },
    { type: 'tick' },
    { type: 'shiftClock', offsetMs: MINUTE_MS },
  ]).at(-1);

  expect(getRemainingMs(after, nowMs)).toBe(after.timeLimitMs - 3 * MINUTE_MS);
});

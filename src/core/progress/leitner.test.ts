import fc from 'fast-check';

import { getPastTimestamp } from '../../../test/builders/itemProgress';
import { buildItemProgress, START_TIME_MS } from '../../../test/builders/userData';
import { toLocalDate, toTimestamp } from '../time';
import { applyAnswer, createDuePredicate, getNextBox, isMastered, isMissed } from './leitner';
import { itemProgressSchema, type AnswerResult, type ItemProgress } from './types';

describe('getNextBox', () => {
  const boxes = [0, 1, 2, 3, 4];

  test('increments the box, up to 4, after a right answer', () => {
    expect(boxes.map((box) => getNextBox(box, 'right'))).toEqual([1, 2, 3, 4, 4]);
  });

  test('resets the box after a wrong answer', () => {
    expect(boxes.map((box) => getNextBox(box, 'wrong'))).toEqual([0, 0, 0, 0, 0]);
  });
});

describe('after any sequence of answers, the progress of an item', () => {
  /** The answer at `index` has the timestamp of `index` ms. */
  function assertForAnyAnswers(
    assertProgress: (progress: ItemProgress, results: AnswerResult[]) => void,
  ) {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('right', 'wrong'), { minLength: 1 }), (results) => {
        let progress: ItemProgress;
        for (const [index, result] of results.entries()) {
          progress = applyAnswer(progress, {
            itemId: 'F1',
            mode: 'card',
            result,
            answeredAt: toTimestamp(index),
          });
        }
        assertProgress(progress, results);
      }),
    );
  }

  test('counts the answers and the right ones', () => {
    assertForAnyAnswers((progress, results) => {
      const correctCount = results.filter((result) => result === 'right').length;
      expect(progress).toMatchObject({ seen: results.length, correct: correctCount });
    });
  });

  test('keeps the first answer', () => {
    assertForAnyAnswers((progress, results) => {
      expect(progress).toMatchObject({ firstResult: results[0], firstAnsweredAt: toTimestamp(0) });
    });
  });

  test('has the time of the last answer', () => {
    assertForAnyAnswers((progress, results) => {
      expect(progress.lastSeenAt).toBe(toTimestamp(results.length - 1));
    });
  });

  test('is mastered exactly when the last three answers are right', () => {
    assertForAnyAnswers((progress, results) => {
      expect(isMastered(progress)).toBe(results.join().endsWith('right,right,right'));
    });
  });

  test('is missed exactly when the last answer is wrong', () => {
    assertForAnyAnswers((progress, results) => {
      expect(isMissed(progress)).toBe(results.at(-1) === 'wrong');
    });
  });

  test('satisfies the storage schema', () => {
    assertForAnyAnswers((progress) => {
      expect(itemProgressSchema.parse(progress)).toEqual(progress);
    });
  });
});

describe('createDuePredicate', () => {
  const isDue = createDuePredicate(toLocalDate(START_TIME_MS));

  test.each([
    [0, 1],
    [1, 4],
    [2, 10],
    [3, 21],
    [4, 45],
  ])('an item in box %i is first due after %i days', (box, intervalDays) => {
    const isDueAfter = (dayCount: number) =>
      isDue(buildItemProgress('F1', { box, lastSeenAt: getPastTimestamp(dayCount) }));

    expect(isDueAfter(intervalDays - 1)).toBe(false);
    expect(isDueAfter(intervalDays)).toBe(true);
  });

  test.each([
    ['just before', new Date(2027, 1, 28, 23, 59), true],
    ['at', new Date(2027, 2, 1, 0, 0), false],
  ])(
    'counts calendar days for an answer %s local midnight',
    (_description, answerTime, expected) => {
      expect(isDue(buildItemProgress('F1', { box: 0, lastSeenAt: answerTime.toISOString() }))).toBe(
        expected,
      );
    },
  );

  test('an unseen item is not due', () => {
    expect(isDue(undefined)).toBe(false);
  });
});

import fc from 'fast-check';

import { buildStudySession } from '../../../test/builders/studySession';
import { createRange } from '../../core/collections';
import { listItemProgress } from '../../core/progress/progressTable';
import type { AnswerResult } from '../../core/progress/types';
import { toTimestamp } from '../../core/time';
import { answerSubmitted, gradeUndone, sessionStarted, studySlice } from './studySlice';

const ITEM_COUNT = 3;

function buildStartAction(sessionIndex: number) {
  const records = createRange(ITEM_COUNT).map((index) => ({ id: `F${index}` }));
  return sessionStarted(
    buildStudySession(records, { id: `S${sessionIndex}`, startedAt: toTimestamp(sessionIndex) }),
  );
}

function buildGradeAction(sessionIndex: number, itemIndex: number, result: AnswerResult) {
  return answerSubmitted({
    sessionId: `S${sessionIndex}`,
    sessionItem: { itemId: `F${itemIndex}` },
    mode: 'card',
    result,
    msTaken: 1000,
    answeredAt: toTimestamp(sessionIndex),
    date: '2027-03-01',
    isSelfGraded: true,
  });
}

function reduceActions(actions) {
  return actions.reduce(studySlice.reducer, studySlice.getInitialState());
}

test('ignores a second answer to the same item', () => {
  const actions = [buildStartAction(0), buildGradeAction(0, 0, 'right')];

  expect(reduceActions([...actions, buildGradeAction(0, 0, 'wrong')])).toEqual(
    reduceActions(actions),
  );
});

test('ignores an answer to an abandoned session', () => {
  const actions = [buildStartAction(0), buildStartAction(1)];

  expect(reduceActions([...actions, buildGradeAction(0, 0, 'right')])).toEqual(
    reduceActions(actions),
  );
});

test('an undo restores the progress and the daily activity after any grades', () => {
  const resultsArbitrary = fc.array(fc.constantFrom('right', 'wrong'), { minLength: 1 });
  fc.assert(
    fc.property(resultsArbitrary, (results) => {
      const actions = results.flatMap((result, index) => [
        buildStartAction(index),
        buildGradeAction(index, 0, result),
      ]);
      const expectedState = reduceActions(actions.slice(0, -1));

      const state = reduceActions([
        ...actions,
        gradeUndone({ sessionId: `S${results.length - 1}` }),
      ]);

      expect(listItemProgress(state.progress)).toEqual(listItemProgress(expectedState.progress));
      expect(state.dailyActivity).toEqual(expectedState.dailyActivity);
    }),
  );
});

describe('after 60 sessions', () => {
  const state = reduceActions(
    createRange(60).flatMap((index) => [
      buildStartAction(index),
      buildGradeAction(index, 0, 'right'),
    ]),
  );

  test('only the latest 50 are kept', () => {
    expect(Object.keys(state.sessions)).toEqual(createRange(50).map((index) => `S${index + 10}`));
  });

  test('the totals include the pruned ones', () => {
    expect(state.dailyActivity['2027-03-01'].card.answerCount).toBe(60);
  });
});

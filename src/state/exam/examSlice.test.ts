import { buildExamAttempt, buildExamQuestion, RIGHT_ANSWER } from '../../../test/builders/exam';
import { examOptionSelected, examQuestionOpened, examSlice, examStrikeToggled } from './examSlice';

const attemptId = 'attempt1';
const selection = { attemptId, itemId: 'current', selectedIndex: 1, result: 'wrong' } as const;

/** Applies `action` to a running attempt of one question, which has `questionFields`. */
function reduceAttempt(questionFields, action) {
  const attempt = buildExamAttempt([buildExamQuestion({ itemId: 'current', ...questionFields })], {
    id: attemptId,
    stopwatch: { accumulatedMs: 0, runningSinceMs: 0 },
  });
  return examSlice.reducer({ [attemptId]: attempt }, action)[attemptId];
}

test('a changed answer keeps the result of the first selection', () => {
  const { questions } = reduceAttempt({ answer: RIGHT_ANSWER }, examOptionSelected(selection));

  expect(questions[0].answer).toEqual({ selectedIndex: 1, result: 'wrong', firstResult: 'right' });
});

test('a selection for another question than the current one is ignored', () => {
  const { questions } = reduceAttempt({}, examOptionSelected({ ...selection, itemId: 'previous' }));

  expect(questions[0].answer).toBeNull();
});

test('selecting a struck option restores it', () => {
  const { questions } = reduceAttempt({ struckIndexes: [1, 2] }, examOptionSelected(selection));

  expect(questions[0].struckIndexes).toEqual([2]);
});

test('the selected option cannot be struck out', () => {
  const action = examStrikeToggled({
    attemptId,
    itemId: 'current',
    optionIndex: RIGHT_ANSWER.selectedIndex,
  });

  expect(reduceAttempt({ answer: RIGHT_ANSWER }, action).questions[0].struckIndexes).toEqual([]);
});

test.each([-1, 1])('opening the out-of-range index %i is ignored', (questionIndex) => {
  expect(
    reduceAttempt({}, examQuestionOpened({ attemptId, questionIndex, nowMs: 0 })).currentIndex,
  ).toBe(0);
});

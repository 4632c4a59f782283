import { buildDrill, buildFlashcard, buildQuestion } from '../../../test/builders/content';
import { describeResult, gradeResponse } from './grading';

const ITEMS = {
  question: {
    ...buildQuestion({ options: ['a', 'b', 'c', 'd'], correctIndex: 2 }),
    type: 'question',
  },
  drill: { ...buildDrill({ answer: false }), type: 'drill' },
  flashcard: { ...buildFlashcard(), type: 'flashcard' },
} as const;

test.each([
  ['question', 2, 'right'],
  ['question', 0, 'wrong'],
  ['drill', false, 'right'],
  ['drill', true, 'wrong'],
  ['flashcard', 'right', 'right'],
  ['flashcard', 'wrong', 'wrong'],
] as const)(
  'gradeResponse grades the %s response %p as %s',
  (itemType, response, expectedResult) => {
    expect(gradeResponse(ITEMS[itemType], response)).toBe(expectedResult);
  },
);

test.each([
  ['right', 'question', 'Correct.'],
  ['wrong', 'question', 'Wrong. The best answer is: c'],
  ['wrong', 'drill', 'Wrong. The statement is false.'],
  ['right', 'flashcard', 'Marked as known.'],
  ['wrong', 'flashcard', 'Marked to review again.'],
] as const)(
  'describeResult describes a %s answer to a %s as "%s"',
  (result, itemType, expectedText) => {
    expect(describeResult(ITEMS[itemType], result)).toBe(expectedText);
  },
);

import * as fc from 'fast-check';
import { sum } from 'simple-statistics';

import { buildContentPack, buildQuestion } from '../../../test/builders/content';
import { buildExamQuestion, RIGHT_ANSWER, WRONG_ANSWER } from '../../../test/builders/exam';
import { createContentIndex } from '../content/contentIndex';
import {
  countChangedAnswers,
  getMeanMsTaken,
  listScoredQuestions,
  matchesReviewFilter,
  scoreDomains,
  scoreQuestions,
  scoreTopics,
  splitByFormat,
} from './examResults';

const contentIndex = createContentIndex(
  buildContentPack({ questions: [buildQuestion({ id: 'current' })] }),
);

const examQuestionLists = fc.array(
  fc
    .record({
      topic: fc.constantFrom(...contentIndex.pack.topics),
      answer: fc.constantFrom(null, RIGHT_ANSWER, WRONG_ANSWER),
      isInCaseStudy: fc.boolean(),
    })
    .map(({ topic, ...fields }) =>
      buildExamQuestion({ ...fields, topic: topic.code, domainId: topic.domainId }),
    ),
  { maxLength: 165, size: 'max' },
);

test('scoreQuestions gives a point only for a right answer, and counts every question', () => {
  const questions = [RIGHT_ANSWER, WRONG_ANSWER, null].map((answer) =>
    buildExamQuestion({ answer }),
  );

  expect(scoreQuestions(questions)).toEqual({ correctCount: 1, totalCount: 3 });
});

test.each([
  ['domain', (questions) => scoreDomains(contentIndex, questions)],
  ['topic', (questions) => scoreTopics(contentIndex, questions)],
  ['format', (questions) => Object.values(splitByFormat(questions)).map(scoreQuestions)],
])('the scores by %s add up to the overall score', (_grouping, listScores) => {
  fc.assert(
    fc.property(examQuestionLists, (questions) => {
      const scores = listScores(questions);

      expect({
        correctCount: sum(scores.map(({ correctCount }) => correctCount)),
        totalCount: sum(scores.map(({ totalCount }) => totalCount)),
      }).toEqual(scoreQuestions(questions));
    }),
  );
});

test('scoreDomains omits a domain without questions', () => {
  const scores = scoreDomains(contentIndex, [buildExamQuestion({ domainId: 'D4' })]);

  expect(scores.map(({ domain }) => domain.id)).toEqual(['D4']);
});

test('scoreTopics lists the most lost points first', () => {
  fc.assert(
    fc.property(examQuestionLists, (questions) => {
      const lostPoints = scoreTopics(contentIndex, questions).map(
        ({ correctCount, totalCount }) => totalCount - correctCount,
      );

      expect(lostPoints).toEqual([...lostPoints].sort((first, second) => second - first));
    }),
  );
});

test('the missed filter matches one question for each lost point', () => {
  fc.assert(
    fc.property(examQuestionLists, (questions) => {
      const { correctCount, totalCount } = scoreQuestions(questions);

      expect(questions.filter((question) => matchesReviewFilter(question, 'missed'))).toHaveLength(
        totalCount - correctCount,
      );
    }),
  );
});

describe('countChangedAnswers', () => {
  const questions = [
    buildExamQuestion({ answer: { ...RIGHT_ANSWER, firstResult: 'wrong' } }),
    buildExamQuestion({ answer: { ...RIGHT_ANSWER, firstResult: 'wrong' } }),
    buildExamQuestion({ answer: { ...WRONG_ANSWER, firstResult: 'right' } }),
    buildExamQuestion({ answer: RIGHT_ANSWER }),
    buildExamQuestion({ answer: WRONG_ANSWER }),
    buildExamQuestion({ answer: null }),
  ];

  test('counts changes from wrong to right', () => {
    expect(countChangedAnswers(questions, 'wrong')).toBe(2);
  });

  test('counts changes from right to wrong', () => {
    expect(countChangedAnswers(questions, 'right')).toBe(1);
  });
});

describe('getMeanMsTaken', () => {
  test('ignores a question that was never opened', () => {
    const questions = [1000, 3000, 0].map((msTaken) => buildExamQuestion({ msTaken }));

    expect(getMeanMsTaken(questions)).toBe(2000);
  });

  test('is undefined when no question was opened', () => {
    expect(getMeanMsTaken([buildExamQuestion({ msTaken: 0 })])).toBeUndefined();
  });
});

describe('listScoredQuestions', () => {
  test.each([
    ['keeps an unanswered question of the pack', { itemId: 'current' }, 1],
    [
      'keeps a withdrawn question that was answered',
      { itemId: 'withdrawn', answer: RIGHT_ANSWER },
      1,
    ],
    ['omits a withdrawn question without an answer', { itemId: 'withdrawn' }, 0],
  ])('%s', (_description, overrides, expectedCount) => {
    expect(listScoredQuestions(contentIndex, [buildExamQuestion(overrides)])).toHaveLength(
      expectedCount,
    );
  });
});

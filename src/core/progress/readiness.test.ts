import fc from 'fast-check';

import {
  buildDrill,
  buildFlashcard,
  buildMany,
  buildQuestion,
  buildTerm,
} from '../../../test/builders/content';
import { buildQuestionBank } from '../../../test/builders/exam';
import {
  buildMasteredProgress,
  buildMissedProgress,
  getPastTimestamp,
} from '../../../test/builders/itemProgress';
import { buildDraftContext, buildItemProgress } from '../../../test/builders/userData';
import { createReadinessDraft, estimateReadiness } from './readiness';

function buildRightProgress({ id }) {
  return buildItemProgress(id);
}

function getReadiness(content, records) {
  const { contentIndex, progress } = buildDraftContext(content, records);
  return estimateReadiness(contentIndex, progress);
}

describe('with too few attempts', () => {
  test('counts the questions that are missing to 25', () => {
    const questions = buildQuestionBank(4);

    expect(getReadiness({ questions }, questions.map(buildRightProgress)).missingCount).toBe(5);
  });

  test('needs one question for each untried domain', () => {
    const questions = buildMany(30, buildQuestion);

    expect(getReadiness({ questions }, questions.map(buildRightProgress)).missingCount).toBe(4);
  });

  test('ignores flashcards, drills and terms', () => {
    const content = {
      flashcards: [buildFlashcard()],
      drills: [buildDrill()],
      terms: [buildTerm()],
    };
    const records = Object.values(content).flat().map(buildRightProgress);

    expect(getReadiness(content, records).attemptCount).toBe(0);
  });

  test('counts questions of exam forms and case studies', () => {
    const questions = [
      buildQuestion({ examFormId: 'form' }),
      buildQuestion({ caseStudyId: 'case' }),
    ];

    expect(getReadiness({ questions }, questions.map(buildRightProgress)).attemptCount).toBe(2);
  });
});

describe('the estimate', () => {
  const questions = buildQuestionBank(40);

  test('weights each domain by its share of the exam', () => {
    const records = questions.map((question) =>
      question.domainId === 'D2' ? buildRightProgress(question) : buildMissedProgress(question),
    );

    expect(getReadiness({ questions }, records).score).toBeCloseTo(0.3, 2);
  });

  test('is not raised by right repeats', () => {
    const repeated = questions.map((question) => ({
      ...buildMasteredProgress(question),
      firstResult: 'wrong',
    }));

    expect(getReadiness({ questions }, repeated)).toEqual(
      getReadiness({ questions }, questions.map(buildMissedProgress)),
    );
  });

  test('ignores attempts before the latest 200', () => {
    const earlierQuestions = buildQuestionBank(10);
    const content = { questions: [...questions, ...earlierQuestions] };
    const latestRecords = questions.map(buildRightProgress);
    const earlierRecords = earlierQuestions.map((question) => ({
      ...buildMissedProgress(question),
      firstAnsweredAt: getPastTimestamp(9),
    }));

    expect(getReadiness(content, [...latestRecords, ...earlierRecords])).toEqual(
      getReadiness(content, latestRecords),
    );
  });

  test('lies strictly inside a range within 0..1', () => {
    const fewQuestions = buildQuestionBank(5);
    fc.assert(
      fc.property(fc.subarray(fewQuestions), (missedQuestions) => {
        const records = [
          ...fewQuestions.map(buildRightProgress),
          ...missedQuestions.map(buildMissedProgress),
        ];
        const { lowerBound, score, upperBound } = getReadiness(
          { questions: fewQuestions },
          records,
        );

        expect(lowerBound).toBeGreaterThanOrEqual(0);
        expect(score).toBeGreaterThan(lowerBound);
        expect(score).toBeLessThan(upperBound);
        expect(upperBound).toBeLessThanOrEqual(1);
      }),
    );
  });
});

test('answering a readiness draft always gives an estimate', () => {
  const questions = [...buildMany(30, buildQuestion), ...buildQuestionBank(5)];
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 50 }), (answeredCount) => {
      const records = questions.slice(0, answeredCount).map(buildRightProgress);
      const draft = createReadinessDraft(
        buildDraftContext({ questions }, records),
        getReadiness({ questions }, records),
      );
      const newRecords = draft.items.map(({ itemId }) => buildItemProgress(itemId));

      expect(getReadiness({ questions }, [...records, ...newRecords]).status).toBe('estimated');
    }),
  );
});

test('keeps its estimate when the latest 200 attempts are all in one domain', () => {
  const earlierQuestions = buildQuestionBank(5);
  const laterQuestions = buildMany(200, buildQuestion, { domainId: 'D2' });
  const records = [
    ...earlierQuestions.map(({ id }) =>
      buildItemProgress(id, { firstAnsweredAt: getPastTimestamp(1) }),
    ),
    ...laterQuestions.map(buildRightProgress),
  ];

  const readiness = getReadiness({ questions: [...earlierQuestions, ...laterQuestions] }, records);

  expect(readiness).toMatchObject({ status: 'estimated', attemptCount: 200 });
});

test('ignores a question that was first left unanswered in an exam', () => {
  const question = buildQuestion();

  const readiness = getReadiness({ questions: [question] }, [
    buildItemProgress(question.id, { firstResult: null }),
  ]);

  expect(readiness.attemptCount).toBe(0);
});

import { createRange } from '../../src/core/collections';
import { DOMAIN_IDS, type Question } from '../../src/core/content/types';
import { getTimeLimitMs } from '../../src/core/exam/examFormat';
import type { ExamAttempt, ExamQuestion } from '../../src/core/exam/types';
import { ZERO_STOPWATCH } from '../../src/core/stopwatch';
import { toTimestamp } from '../../src/core/time';
import { buildCaseStudy, buildMany, buildQuestion } from './content';
import { START_TIME_MS } from './userData';

type ExamAnswer = ExamQuestion['answer'];

export const RIGHT_ANSWER: ExamAnswer = { selectedIndex: 0, result: 'right', firstResult: 'right' };
export const WRONG_ANSWER: ExamAnswer = { selectedIndex: 1, result: 'wrong', firstResult: 'wrong' };

/** The fields of a question or a case study of 'Mock exam A'. */
export const FORM_FIELDS = { examFormId: 'form-a', isPreview: false };

const FORM_QUESTION_COUNTS = { D1: 41, D2: 49, D3: 33, D4: 25, D5: 17 };
const FORM_CASE_STUDY_COUNT = 3;
const QUESTIONS_PER_CASE_STUDY = 6;

export function buildQuestionBank(countPerDomain: number, overrides: Partial<Question> = {}) {
  return DOMAIN_IDS.flatMap((domainId) =>
    buildMany(countPerDomain, buildQuestion, { domainId, ...overrides }),
  );
}

/** Returns a form of 165 questions. 18 of them, all in D2, belong to its three case studies. */
export function buildFullForm() {
  const caseStudies = buildMany(FORM_CASE_STUDY_COUNT, buildCaseStudy, FORM_FIELDS);
  const questions = DOMAIN_IDS.flatMap((domainId) =>
    createRange(FORM_QUESTION_COUNTS[domainId]).map((index) => {
      const caseStudy =
        domainId === 'D2' ? caseStudies[Math.floor(index / QUESTIONS_PER_CASE_STUDY)] : undefined;
      return buildQuestion({ ...FORM_FIELDS, domainId, caseStudyId: caseStudy?.id });
    }),
  );
  return { questions, caseStudies };
}

export function buildExamQuestion(
  overrides: Partial<ExamQuestion> = {},
  question = buildQuestion(),
): ExamQuestion {
  return {
    itemId: question.id,
    domainId: question.domainId,
    topic: question.topic,
    isInCaseStudy: question.caseStudyId !== undefined,
    optionOrder: [0, 1, 2, 3],
    answer: null,
    struckIndexes: [],
    isFlagged: false,
    msTaken: 0,
    ...overrides,
  };
}

/** Returns a short exam that is paused at its first question, with no time used. */
export function buildExamAttempt(
  questions: ExamQuestion[],
  overrides: Partial<ExamAttempt> = {},
): ExamAttempt {
  return {
    id: 'attempt1',
    examFormId: null,
    isRetake: false,
    questions,
    currentIndex: 0,
    timeLimitMs: getTimeLimitMs(questions.length),
    stopwatch: ZERO_STOPWATCH,
    startedAt: toTimestamp(START_TIME_MS),
    submittedAt: null,
    ...overrides,
  };
}

import { shuffle, sum } from 'simple-statistics';

import { filterAccessible } from '../access';
import { groupBy, sortBy } from '../collections';
import { filterByDomain, type ContentIndex } from '../content/contentIndex';
import type { QuestionItem } from '../content/contentItem';
import type { Domain } from '../content/types';
import { getItemProgress } from '../progress/progressTable';
import type { RandomSource } from '../random';
import type { DraftContext } from '../session/sessionDrafts';
import { drawOptionOrder } from '../session/sessionItems';
import { canAccessExam } from './examRequest';
import type { ExamQuestion, ExamRequest } from './types';

function listFormQuestions(contentIndex: ContentIndex, examFormId: string): QuestionItem[] {
  return contentIndex.questions.filter((question) => question.examFormId === examFormId);
}

/** Splits `questionCount` by domain weight, with the largest remainder method. Ties follow the order of `domains`. */
function apportionQuestions(
  domains: Domain[],
  questionCount: number,
): { domain: Domain; count: number }[] {
  const quotas = domains.map((domain) => ({
    domain,
    quota: (Math.round(domain.weight * 100) * questionCount) / 100,
  }));
  const remainderCount = questionCount - sum(quotas.map(({ quota }) => Math.floor(quota)));
  return sortBy(quotas, ({ quota }) => -(quota % 1)).map(({ domain, quota }, rank) => ({
    domain,
    count: Math.floor(quota) + (rank < remainderCount ? 1 : 0),
  }));
}

/**
 * Draws practice questions by domain weight: unseen first, then the least recently seen. When a
 * domain has fewer questions than its quota, the other domains supply the difference.
 */
function drawShortExam(
  { contentIndex, progress, isPremium, random }: DraftContext,
  questionCount: number,
): QuestionItem[] {
  const pool = shuffle(filterAccessible(contentIndex.practiceItemsByMode.mcq, isPremium), random);
  const orderedPool = sortBy(pool, ({ id }) => getItemProgress(progress, id)?.lastSeenAt ?? '');
  const quotaQuestions = apportionQuestions(
    shuffle(contentIndex.domains, random),
    questionCount,
  ).flatMap(({ domain, count }) => filterByDomain(orderedPool, domain.id).slice(0, count));
  const questions = [...new Set([...quotaQuestions, ...orderedPool])].slice(0, questionCount);
  return shuffle(questions, random);
}

/** Mixes the standalone questions, and ends with the case studies, each in its own order. */
function orderFormQuestions(
  { contentIndex, random }: DraftContext,
  examFormId: string,
): QuestionItem[] {
  const questions = listFormQuestions(contentIndex, examFormId);
  const standaloneQuestions = questions.filter(({ caseStudyId }) => caseStudyId === undefined);
  const caseQuestions = questions.filter(({ caseStudyId }) => caseStudyId !== undefined);
  const caseStudies = [...groupBy(caseQuestions, ({ caseStudyId }) => caseStudyId).values()];
  return [...shuffle(standaloneQuestions, random), ...caseStudies.flat()];
}

function createExamQuestion(question: QuestionItem, random: RandomSource): ExamQuestion {
  return {
    itemId: question.id,
    domainId: question.domainId,
    topic: question.topic,
    isInCaseStudy: question.caseStudyId !== undefined,
    optionOrder: drawOptionOrder(random),
    answer: null,
    struckIndexes: [],
    isFlagged: false,
    msTaken: 0,
  };
}

/** Returns no questions when `request` is locked. */
export function drawExamQuestions(context: DraftContext, request: ExamRequest): ExamQuestion[] {
  if (!canAccessExam(request, context.isPremium)) return [];
  const questions =
    'examFormId' in request
      ? orderFormQuestions(context, request.examFormId)
      : drawShortExam(context, request.questionCount);
  return questions.map((question) => createExamQuestion(question, context.random));
}

export function countExamQuestions(contentIndex: ContentIndex, request: ExamRequest): number {
  return 'examFormId' in request
    ? listFormQuestions(contentIndex, request.examFormId).length
    : request.questionCount;
}

import { mean } from 'simple-statistics';

import { groupBy, sortBy } from '../collections';
import { filterByDomain, type ContentIndex } from '../content/contentIndex';
import type { Domain, Topic } from '../content/types';
import type { AnswerResult } from '../progress/types';
import type { ExamQuestion } from './types';

/** An unanswered question counts in `totalCount` and earns no point. */
interface ExamScore {
  correctCount: number;
  totalCount: number;
}

export type ExamReviewFilter = 'all' | 'missed' | 'flagged';

export function isAnsweredCorrectly({ answer }: ExamQuestion): boolean {
  return answer?.result === 'right';
}

export function countAnswered(questions: ExamQuestion[]): number {
  return questions.filter(({ answer }) => answer !== null).length;
}

export function countFlagged(questions: ExamQuestion[]): number {
  return questions.filter(({ isFlagged }) => isFlagged).length;
}

/** Omits each unanswered question that a content update removed from the pack. */
export function listScoredQuestions(
  { itemById }: ContentIndex,
  questions: ExamQuestion[],
): ExamQuestion[] {
  return questions.filter(({ itemId, answer }) => answer !== null || itemById.has(itemId));
}

/** Returns the mean `msTaken` of the questions that were opened, or undefined when none was. */
export function getMeanMsTaken(questions: ExamQuestion[]): number | undefined {
  const durationsMs = questions.map(({ msTaken }) => msTaken).filter((msTaken) => msTaken > 0);
  return durationsMs.length === 0 ? undefined : mean(durationsMs);
}

export function splitByFormat(
  questions: ExamQuestion[],
): Record<'standaloneQuestions' | 'caseQuestions', ExamQuestion[]> {
  return {
    standaloneQuestions: questions.filter(({ isInCaseStudy }) => !isInCaseStudy),
    caseQuestions: questions.filter(({ isInCaseStudy }) => isInCaseStudy),
  };
}

export function scoreQuestions(questions: ExamQuestion[]): ExamScore {
  return {
    correctCount: questions.filter(isAnsweredCorrectly).length,
    totalCount: questions.length,
  };
}

export function scoreDomains(
  contentIndex: ContentIndex,
  questions: ExamQuestion[],
): (ExamScore & { domain: Domain })[] {
  return contentIndex.domains
    .map((domain) => ({ domain, ...scoreQuestions(filterByDomain(questions, domain.id)) }))
    .filter(({ totalCount }) => totalCount > 0);
}

/** Returns the topics of `questions`, with the most lost points first. */
export function scoreTopics(
  contentIndex: ContentIndex,
  questions: ExamQuestion[],
): (ExamScore & { topic: Topic })[] {
  const questionsByTopic = groupBy(questions, ({ topic }) => topic);
  const scores = contentIndex.pack.topics
    .map((topic) => ({ topic, ...scoreQuestions(questionsByTopic.get(topic.code) ?? []) }))
    .filter(({ totalCount }) => totalCount > 0);
  return sortBy(scores, ({ correctCount, totalCount }) => correctCount - totalCount);
}

/** Counts the questions whose first selection had `firstResult` and whose final one had the other result. */
export function countChangedAnswers(questions: ExamQuestion[], firstResult: AnswerResult): number {
  return questions.filter(
    ({ answer }) => answer?.firstResult === firstResult && answer.result !== firstResult,
  ).length;
}

export function matchesReviewFilter(question: ExamQuestion, filter: ExamReviewFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'missed':
      return !isAnsweredCorrectly(question);
    case 'flagged':
      return question.isFlagged;
  }
}

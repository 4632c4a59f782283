import { sum } from 'simple-statistics';

import { sortBy } from '../collections';
import { filterByDomain, type ContentIndex } from '../content/contentIndex';
import { getItemPrompt } from '../content/contentItem';
import type { DomainId } from '../content/types';
import { createItemsDraft, orderForStudy, type DraftContext } from '../session/sessionDrafts';
import type { SessionDraft } from '../session/types';
import { getItemProgress, type ProgressTable } from './progressTable';
import { listSeenItems } from './seenItems';

export const MIN_ATTEMPT_COUNT = 25;
export const MAX_ATTEMPT_COUNT = 200;
/** Keeps a domain in the estimate after the learner has finished it and moved on to others. */
const RESERVED_COUNT_PER_DOMAIN = 10;

/** The standard normal quantile of a two-sided 90% interval. */
const Z_SCORE = 1.645;
/** The adjusted Wald interval adds two right and two wrong answers, split among the five domains. */
const PSEUDO_COUNT = 2 / 5;

/** Scores are in 0..1. */
export interface ReadinessEstimate {
  status: 'estimated';
  attemptCount: number;
  score: number;
  lowerBound: number;
  upperBound: number;
}

export interface InsufficientAttempts {
  status: 'insufficient';
  attemptCount: number;
  missingCount: number;
  untriedDomainIds: DomainId[];
}

type Readiness = ReadinessEstimate | InsufficientAttempts;

interface FirstAttempt {
  domainId: DomainId;
  isCorrect: boolean;
}

function listLatestFirstAttempts(
  contentIndex: ContentIndex,
  progress: ProgressTable,
): FirstAttempt[] {
  const seenQuestions = listSeenItems(contentIndex, progress).filter(
    ({ item, itemProgress }) => item.type === 'question' && itemProgress.firstResult !== null,
  );
  // The answers of one exam share a timestamp. Their stems order them without regard to domain.
  const attempts = sortBy(
    seenQuestions,
    ({ item, itemProgress }) => itemProgress.firstAnsweredAt + getItemPrompt(item),
  )
    .reverse()
    .map(({ item, itemProgress }) => ({
      domainId: item.domainId,
      isCorrect: itemProgress.firstResult === 'right',
    }));
  const reservedAttempts = contentIndex.domains.flatMap(({ id }) =>
    filterByDomain(attempts, id).slice(0, RESERVED_COUNT_PER_DOMAIN),
  );
  return [...new Set([...reservedAttempts, ...attempts])].slice(0, MAX_ATTEMPT_COUNT);
}

function estimateScore(contentIndex: ContentIndex, attempts: FirstAttempt[]): ReadinessEstimate {
  const domainEstimates = contentIndex.domains.map(({ id, weight }) => {
    const domainAttempts = filterByDomain(attempts, id);
    const correctCount = domainAttempts.filter(({ isCorrect }) => isCorrect).length;
    const sampleSize = domainAttempts.length + 2 * PSEUDO_COUNT;
    const accuracy = (correctCount + PSEUDO_COUNT) / sampleSize;
    return {
      mean: weight * accuracy,
      variance: (weight ** 2 * accuracy * (1 - accuracy)) / sampleSize,
    };
  });
  const score = sum(domainEstimates.map(({ mean }) => mean));
  const margin = Z_SCORE * Math.sqrt(sum(domainEstimates.map(({ variance }) => variance)));
  return {
    status: 'estimated',
    attemptCount: attempts.length,
    score,
    lowerBound: Math.max(0, score - margin),
    upperBound: Math.min(1, score + margin),
  };
}

/** Estimates the expected mock exam score from the latest first attempts at questions. */
export function estimateReadiness(contentIndex: ContentIndex, progress: ProgressTable): Readiness {
  const attempts = listLatestFirstAttempts(contentIndex, progress);
  const untriedDomainIds = contentIndex.domains
    .map(({ id }) => id)
    .filter((domainId) => filterByDomain(attempts, domainId).length === 0);
  const missingCount = Math.max(MIN_ATTEMPT_COUNT - attempts.length, untriedDomainIds.length);
  return missingCount > 0
    ? { status: 'insufficient', attemptCount: attempts.length, missingCount, untriedDomainIds }
    : estimateScore(contentIndex, attempts);
}

/** Draws `missingCount` unseen questions, starting with one from each of `untriedDomainIds`. */
export function createReadinessDraft(
  context: DraftContext,
  { missingCount, untriedDomainIds }: InsufficientAttempts,
): SessionDraft {
  const { contentIndex, progress } = context;
  const unseenQuestions = orderForStudy(
    context,
    contentIndex.practiceItemsByMode.mcq.filter(({ id }) => !getItemProgress(progress, id)),
  );
  const requiredQuestions = untriedDomainIds.flatMap((domainId) =>
    filterByDomain(unseenQuestions, domainId).slice(0, 1),
  );
  const questions = [...new Set([...requiredQuestions, ...unseenQuestions])].slice(0, missingCount);
  return { ...createItemsDraft(context, 'readiness', questions), mode: 'mcq' };
}

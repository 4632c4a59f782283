import { mean, sum } from 'simple-statistics';

import { createRange, createRecord } from '../../src/core/collections';
import type { ContentIndex } from '../../src/core/content/contentIndex';
import { DOMAIN_IDS } from '../../src/core/content/types';
import { applyAnswer } from '../../src/core/progress/leitner';
import { createProgressTable } from '../../src/core/progress/progressTable';
import {
  estimateReadiness,
  MAX_ATTEMPT_COUNT,
  MIN_ATTEMPT_COUNT,
} from '../../src/core/progress/readiness';
import { toAnswerResult } from '../../src/core/session/grading';
import { orderForStudy } from '../../src/core/session/sessionDrafts';
import { toTimestamp } from '../../src/core/time';
import { createInitialContext } from './StudySimulation';
import { toPercent } from './toPercent';

const LEARNER_COUNT = 1000;
const ATTEMPT_COUNTS = [MIN_ATTEMPT_COUNT, 50, 100, MAX_ATTEMPT_COUNT];
const MIN_COVERAGE = 0.85;
const MAX_COVERAGE = 0.95;

const MIN_BASE_ABILITY = 0.4;
const MAX_BASE_ABILITY = 0.85;
const MAX_DOMAIN_DEVIATION = 0.15;

/** Draws a learner with a fixed ability per domain, who answers `attemptCount` unseen questions. */
function simulateEstimate(
  contentIndex: ContentIndex,
  attemptCount: number,
  seed: number,
): { isCovered: boolean; width: number } {
  const context = createInitialContext(contentIndex, seed);
  const { random } = context;
  const baseAbility = MIN_BASE_ABILITY + random() * (MAX_BASE_ABILITY - MIN_BASE_ABILITY);
  const abilities = createRecord(
    DOMAIN_IDS,
    () => baseAbility + (2 * random() - 1) * MAX_DOMAIN_DEVIATION,
  );
  const trueScore = sum(contentIndex.domains.map(({ id, weight }) => weight * abilities[id]));

  const records = orderForStudy(context, contentIndex.practiceItemsByMode.mcq)
    .slice(0, attemptCount)
    .map(({ id, domainId }, index) =>
      applyAnswer(undefined, {
        itemId: id,
        mode: 'mcq',
        result: toAnswerResult(random() < abilities[domainId]),
        answeredAt: toTimestamp(index),
      }),
    );
  const readiness = estimateReadiness(contentIndex, createProgressTable(records));
  if (readiness.status !== 'estimated')
    throw new Error(`attemptCount ${attemptCount} gave no estimate (seed ${seed})`);
  const { lowerBound, upperBound } = readiness;
  return {
    isCovered: lowerBound <= trueScore && trueScore <= upperBound,
    width: upperBound - lowerBound,
  };
}

/** Prints how often the 90% range contains the true expected score. Returns the errors. */
export function checkReadinessRange(contentIndex: ContentIndex): string[] {
  return ATTEMPT_COUNTS.flatMap((attemptCount) => {
    const results = createRange(LEARNER_COUNT).map((seed) =>
      simulateEstimate(contentIndex, attemptCount, seed),
    );
    const coverage = mean(results.map(({ isCovered }) => Number(isCovered)));
    const margin = mean(results.map(({ width }) => width / 2));
    const message = `After ${attemptCount} first attempts, the range (±${toPercent(margin)} points) held the true score of ${toPercent(coverage)}% of ${LEARNER_COUNT} learners (limits: ${toPercent(MIN_COVERAGE)}..${toPercent(MAX_COVERAGE)}%).`;
    console.log(message);
    return coverage >= MIN_COVERAGE && coverage <= MAX_COVERAGE ? [] : [message];
  });
}

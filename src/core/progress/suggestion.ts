import { canAccess } from '../access';
import type { DomainId } from '../content/types';
import type { StudyContext } from '../studyContext';
import { isMastered } from './leitner';
import { getItemProgress } from './progressTable';
import type { DomainStats } from './stats';

function hasUnmasteredItem(
  { contentIndex, progress, isPremium }: StudyContext,
  domainId: DomainId,
): boolean {
  return contentIndex.practiceItemsByDomain[domainId].some(
    (item) => canAccess(item, isPremium) && !isMastered(getItemProgress(progress, item.id)),
  );
}

/** Returns `weight × (1 − mastery)` multiplied by `100 × itemCount`, which is an integer. */
function getScoreNumerator({ domain, itemCount, masteredCount }: DomainStats): number {
  return Math.round(domain.weight * 100) * (itemCount - masteredCount);
}

/** Cross-multiplies the scores, because floating-point division breaks exact ties. */
function compareByScore(first: DomainStats, second: DomainStats): number {
  const scoreDifference =
    getScoreNumerator(second) * first.itemCount - getScoreNumerator(first) * second.itemCount;
  return scoreDifference || first.domain.order - second.domain.order;
}

/**
 * Returns the domain with the highest `weight × (1 − mastery)` that has an accessible item left to
 * master, or undefined when no domain has one.
 */
export function findSuggestedDomain(
  context: StudyContext,
  domainStats: DomainStats[],
): DomainStats | undefined {
  return domainStats
    .filter(({ itemCount }) => itemCount > 0)
    .sort(compareByScore)
    .find(({ domain }) => hasUnmasteredItem(context, domain.id));
}

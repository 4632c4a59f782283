import { groupBy } from '../collections';
import type { ContentIndex } from '../content/contentIndex';
import { isPracticeCaseQuestion, isPracticeItem } from '../content/contentItem';
import type { Domain } from '../content/types';
import { isMastered } from './leitner';
import type { ProgressTable } from './progressTable';
import { listSeenItems, type SeenItem } from './seenItems';

export interface ItemStats {
  itemCount: number;
  masteredCount: number;
  /** Items that were answered and are not mastered. */
  learningCount: number;
  answerCount: number;
  correctCount: number;
}

export interface DomainStats extends ItemStats {
  domain: Domain;
}

/** A question of a practice case counts toward accuracy only, and one of an exam form toward nothing. */
export function computeItemStats(itemCount: number, seenItems: SeenItem[] = []): ItemStats {
  const stats = { itemCount, masteredCount: 0, learningCount: 0, answerCount: 0, correctCount: 0 };
  for (const { item, itemProgress } of seenItems) {
    if (isPracticeItem(item))
      stats[isMastered(itemProgress) ? 'masteredCount' : 'learningCount'] += 1;
    else if (!isPracticeCaseQuestion(item)) continue;
    stats.answerCount += itemProgress.seen;
    stats.correctCount += itemProgress.correct;
  }
  return stats;
}

/** Returns one element per domain, in domain order. */
export function computeDomainStats(
  contentIndex: ContentIndex,
  progress: ProgressTable,
): DomainStats[] {
  const seenItemsByDomain = groupBy(
    listSeenItems(contentIndex, progress),
    ({ item }) => item.domainId,
  );
  return contentIndex.domains.map((domain) => ({
    domain,
    ...computeItemStats(
      contentIndex.practiceItemsByDomain[domain.id].length,
      seenItemsByDomain.get(domain.id),
    ),
  }));
}

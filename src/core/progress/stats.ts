import { filterByDomain, type ContentIndex } from '../content/contentIndex';
import type { ContentItem } from '../content/contentItem';
import type { Domain } from '../content/types';
import { isMastered } from './leitner';
import { getItemProgress, type ProgressTable } from './progressTable';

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

function sumItemProgress(items: ContentItem[], progress: ProgressTable): ItemStats {
  const stats = {
    itemCount: items.length,
    masteredCount: 0,
    learningCount: 0,
    answerCount: 0,
    correctCount: 0,
  };
  for (const item of items) {
    const itemProgress = getItemProgress(progress, item.id);
    if (!itemProgress) continue;
    if (isMastered(itemProgress)) stats.masteredCount += 1;
    else stats.learningCount += 1;
    stats.answerCount += itemProgress.seen;
    stats.correctCount += itemProgress.correct;
  }
  return stats;
}

/** `caseQuestions` count toward accuracy but not toward mastery. */
export function computeItemStats(
  practiceItems: ContentItem[],
  caseQuestions: ContentItem[],
  progress: ProgressTable,
): ItemStats {
  const practiceStats = sumItemProgress(practiceItems, progress);
  const caseStats = sumItemProgress(caseQuestions, progress);
  return {
    ...practiceStats,
    answerCount: practiceStats.answerCount + caseStats.answerCount,
    correctCount: practiceStats.correctCount + caseStats.correctCount,
  };
}

/** Returns one element per domain, in domain order. */
export function computeDomainStats(
  contentIndex: ContentIndex,
  progress: ProgressTable,
): DomainStats[] {
  return contentIndex.domains.map((domain) => ({
    domain,
    ...computeItemStats(
      filterByDomain(contentIndex.practiceItems, domain.id),
      filterByDomain(contentIndex.practiceCaseQuestions, domain.id),
      progress,
    ),
  }));
}

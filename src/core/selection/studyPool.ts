import { filterByDomain } from '../content/contentIndex';
import { ITEM_MODES, type ContentItem } from '../content/contentItem';
import type { DomainFilter } from '../content/types';
import { listReviewItems } from '../progress/reviewItems';
import { MIN_ROUND_SIZE } from '../session/matchingRounds';
import type { StudyContext } from '../studyContext';

export const STUDY_MODES = [...ITEM_MODES, 'review'] as const;
export type StudyMode = (typeof STUDY_MODES)[number];

/** Returns the items of `mode` in `domainFilter`, including locked ones. */
export function listStudyPool(
  context: StudyContext,
  mode: StudyMode,
  domainFilter: DomainFilter,
): ContentItem[] {
  const items =
    mode === 'review' ? listReviewItems(context) : context.contentIndex.practiceItemsByMode[mode];
  return filterByDomain(items, domainFilter);
}

export function getMinimumPoolSize(mode: StudyMode): number {
  return mode === 'match' ? MIN_ROUND_SIZE : 1;
}

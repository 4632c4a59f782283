import { sortBy } from '../collections';
import { findItems } from '../content/contentIndex';
import type { ContentItem } from '../content/contentItem';
import type { StudyContext } from '../studyContext';
import { createDuePredicate, isMissed } from './leitner';
import { listItemProgress } from './progressTable';
import { listSeenPracticeItems } from './seenItems';

/** Returns the missed items, latest first. */
export function listMissedItems({ contentIndex, progress }: StudyContext): ContentItem[] {
  const misses = sortBy(
    listItemProgress(progress).filter(isMissed),
    ({ lastSeenAt }) => lastSeenAt,
  ).reverse();
  return findItems(
    contentIndex,
    misses.map(({ itemId }) => itemId),
  );
}

/** Returns the bookmarked items, latest first. */
export function listBookmarkedItems({ contentIndex, bookmarks }: StudyContext): ContentItem[] {
  const sortedBookmarks = sortBy(Object.values(bookmarks), ({ createdAt }) => createdAt).reverse();
  return findItems(
    contentIndex,
    sortedBookmarks.map(({ itemId }) => itemId),
  );
}

export function listDueItems({ contentIndex, progress, today }: StudyContext): ContentItem[] {
  const isDue = createDuePredicate(today);
  return listSeenPracticeItems(contentIndex, progress)
    .filter(({ itemProgress }) => isDue(itemProgress))
    .map(({ item }) => item);
}

/** Returns each missed, due or bookmarked item once, including locked ones. */
export function listReviewItems(context: StudyContext): ContentItem[] {
  return [
    ...new Set([
      ...listMissedItems(context),
      ...listDueItems(context),
      ...listBookmarkedItems(context),
    ]),
  ];
}

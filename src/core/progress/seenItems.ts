import type { ContentIndex } from '../content/contentIndex';
import { isPracticeItem, type ContentItem } from '../content/contentItem';
import { listItemProgress, type ProgressTable } from './progressTable';
import type { ItemProgress } from './types';

export interface SeenItem {
  item: ContentItem;
  itemProgress: ItemProgress;
}

/** Returns the answered items that the pack contains. Linear in the size of `progress`. */
export function listSeenItems(contentIndex: ContentIndex, progress: ProgressTable): SeenItem[] {
  const seenItems: SeenItem[] = [];
  for (const itemProgress of listItemProgress(progress)) {
    const item = contentIndex.itemById.get(itemProgress.itemId);
    if (item) seenItems.push({ item, itemProgress });
  }
  return seenItems;
}

export function listSeenPracticeItems(
  contentIndex: ContentIndex,
  progress: ProgressTable,
): SeenItem[] {
  return listSeenItems(contentIndex, progress).filter(({ item }) => isPracticeItem(item));
}

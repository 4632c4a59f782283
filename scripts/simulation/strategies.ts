import { shuffle } from 'simple-statistics';

import { findItems } from '../../src/core/content/contentIndex';
import type { ContentItem } from '../../src/core/content/contentItem';
import { listPlanItems } from '../../src/core/plan/planItems';
import { DEFAULT_PACE, estimateDurationMs } from '../../src/core/session/pace';
import { createQuickDraft, type DraftContext } from '../../src/core/session/sessionDrafts';

/** Yields the items of one day. Each answer is in `context.progress` before the next item is read. */
export type Strategy = (context: DraftContext, budgetMs: number) => Iterable<ContentItem>;

export function createPlanStrategy(): Strategy {
  return (context, budgetMs) => listPlanItems(context, DEFAULT_PACE, budgetMs);
}

/** Runs one session after another. An unfinished session and any overtime carry over to the next day. */
function createSessionStrategy(
  listSessionItems: (context: DraftContext) => ContentItem[],
): Strategy {
  let pendingItems: ContentItem[] = [];
  let remainingMs = 0;
  return function* generateItems(context, budgetMs) {
    remainingMs += budgetMs;
    while (remainingMs > 0) {
      if (pendingItems.length === 0) pendingItems = listSessionItems(context);
      const item = pendingItems.shift();
      if (!item) return;
      remainingMs -= estimateDurationMs([item], DEFAULT_PACE);
      yield item;
    }
  };
}

export function createQuickSessionStrategy(): Strategy {
  return createSessionStrategy((context) => {
    const itemIds = createQuickDraft(context).items.map(({ itemId }) => itemId);
    return findItems(context.contentIndex, itemIds);
  });
}

/** Passes through the whole bank in random order, and then shuffles it again. */
export function createRandomOrderStrategy(): Strategy {
  return createSessionStrategy(({ contentIndex, random }) =>
    shuffle(contentIndex.practiceItems, random),
  );
}

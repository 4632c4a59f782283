import { shuffle } from 'simple-statistics';

import { canAccess } from '../access';
import { sortBy } from '../collections';
import { getItemMode, type ContentItem } from '../content/contentItem';
import type { DomainId } from '../content/types';
import { createDuePredicate } from '../progress/leitner';
import { getItemProgress } from '../progress/progressTable';
import { listSeenPracticeItems } from '../progress/seenItems';
import { computeDomainStats } from '../progress/stats';
import type { ItemProgress } from '../progress/types';
import { createSeededRandom, drawSample } from '../random';
import { interleaveDomains } from '../selection/ordering';
import { estimateDurationMs, type Pace } from '../session/pace';
import { createItemsDraft, type DraftContext } from '../session/sessionDrafts';
import type { SessionDraft } from '../session/types';
import type { StudyContext } from '../studyContext';

/** The share of the time budget that is reserved for topics without an answer, while any exist. */
const NEW_TOPIC_BUDGET_SHARE = 0.4;

export function wasEverMissed({ seen, correct }: ItemProgress): boolean {
  return correct < seen;
}

/** Returns whether any accessible item is unseen or due. */
export function hasPlanItems({ contentIndex, progress, isPremium, today }: StudyContext): boolean {
  const isDue = createDuePredicate(today);
  return contentIndex.practiceItems.some((item) => {
    const itemProgress = getItemProgress(progress, item.id);
    return canAccess(item, isPremium) && (!itemProgress || isDue(itemProgress));
  });
}

function drawUnseenItems(
  { progress, isPremium, random }: DraftContext,
  items: ContentItem[],
  count: number,
): ContentItem[] {
  return drawSample(
    random,
    items,
    count,
    (item) => canAccess(item, isPremium) && !getItemProgress(progress, item.id),
  );
}

/** Draws one unseen item from each topic that has no answered item. */
function drawNewTopicItems(context: DraftContext): ContentItem[] {
  const { contentIndex, progress, random } = context;
  const seenTopics = new Set(
    listSeenPracticeItems(contentIndex, progress).map(({ item }) => item.topic),
  );
  const newTopics = drawSample(
    random,
    [...contentIndex.practiceItemsByTopic],
    Infinity,
    ([topic]) => !seenTopics.has(topic),
  );
  return newTopics.flatMap(([, items]) => drawUnseenItems(context, items, 1));
}

/** Returns the accessible due items, least recently seen first, by whether they were ever missed. */
function listDueItemsByHistory({
  contentIndex,
  progress,
  isPremium,
  today,
}: StudyContext): Record<'missedItems' | 'otherItems', ContentItem[]> {
  const isDue = createDuePredicate(today);
  const dueItems = sortBy(
    listSeenPracticeItems(contentIndex, progress).filter(
      ({ item, itemProgress }) => isDue(itemProgress) && canAccess(item, isPremium),
    ),
    ({ itemProgress }) => itemProgress.lastSeenAt,
  );
  return {
    missedItems: dueItems
      .filter(({ itemProgress }) => wasEverMissed(itemProgress))
      .map(({ item }) => item),
    otherItems: dueItems
      .filter(({ itemProgress }) => !wasEverMissed(itemProgress))
      .map(({ item }) => item),
  };
}

/** Returns `weight × (1 − mastery)` for each domain. */
function computeDomainShares({ contentIndex, progress }: StudyContext): Map<DomainId, number> {
  return new Map(
    computeDomainStats(contentIndex, progress).map(({ domain, masteredCount, itemCount }) => [
      domain.id,
      domain.weight * (1 - masteredCount / Math.max(itemCount, 1)),
    ]),
  );
}

/** Takes `items` in order, skipping each one that would exceed `budgetMs`. */
function takeWithinBudget(items: ContentItem[], pace: Pace, budgetMs: number): ContentItem[] {
  const takenItems: ContentItem[] = [];
  let remainingMs = budgetMs;
  for (const item of items) {
    const itemMs = pace[getItemMode(item)];
    if (itemMs > remainingMs) continue;
    takenItems.push(item);
    remainingMs -= itemMs;
  }
  return takenItems;
}

/**
 * Returns the items of a plan session that takes at most `budgetMs` at `pace`. The draw is seeded
 * by `context.today`, so equal arguments give equal items.
 */
export function listPlanItems(context: StudyContext, pace: Pace, budgetMs: number): ContentItem[] {
  const random = createSeededRandom(Number(context.today.replaceAll('-', '')));
  const draftContext = { ...context, random };
  const domainShares = computeDomainShares(context);
  const maxItemCount = Math.floor(budgetMs / Math.min(...Object.values(pace)));

  function takeByDomainShare(items: ContentItem[], limitMs: number): ContentItem[] {
    const mixedItems = interleaveDomains(items, (id) => domainShares.get(id) ?? 0, random);
    return takeWithinBudget(mixedItems, pace, limitMs);
  }

  const reservedItems = takeByDomainShare(
    drawNewTopicItems(draftContext),
    budgetMs * NEW_TOPIC_BUDGET_SHARE,
  );
  const { missedItems, otherItems } = listDueItemsByHistory(context);
  const drawnItems = Object.values(context.contentIndex.practiceItemsByDomain).flatMap((items) =>
    drawUnseenItems(draftContext, items, maxItemCount),
  );
  const unseenItems = shuffle([...new Set([...reservedItems, ...drawnItems])], random);
  const candidates = [...missedItems, ...unseenItems, ...otherItems];

  const sharedItems = takeByDomainShare(
    candidates.filter((item) => !reservedItems.includes(item)),
    budgetMs - estimateDurationMs(reservedItems, pace),
  );
  const planItems = new Set([...reservedItems, ...sharedItems]);
  return candidates.filter((item) => planItems.has(item));
}

export function createPlanDraft(context: DraftContext, pace: Pace, budgetMs: number): SessionDraft {
  return createItemsDraft(context, 'plan', listPlanItems(context, pace, budgetMs));
}

import { shuffle } from 'simple-statistics';

import { canAccess, filterAccessible } from '../access';
import { groupBy, sortBy } from '../collections';
import { getItemMode, type ContentItem } from '../content/contentItem';
import type { DomainId } from '../content/types';
import { createDuePredicate } from '../progress/leitner';
import { getItemProgress } from '../progress/progressTable';
import { computeDomainStats } from '../progress/stats';
import type { ItemProgress } from '../progress/types';
import { createSeededRandom, type RandomSource } from '../random';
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

/** Returns the due items that were ever missed, then the unseen items, then the other due items. */
function listCandidates(context: StudyContext, random: RandomSource): ContentItem[] {
  const isDue = createDuePredicate(context.today);
  const unseenItems: ContentItem[] = [];
  const dueEntries: { item: ContentItem; itemProgress: ItemProgress }[] = [];
  for (const item of filterAccessible(context.contentIndex.practiceItems, context.isPremium)) {
    const itemProgress = getItemProgress(context.progress, item.id);
    if (!itemProgress) unseenItems.push(item);
    else if (isDue(itemProgress)) dueEntries.push({ item, itemProgress });
  }
  const entries = sortBy(dueEntries, ({ itemProgress }) => itemProgress.lastSeenAt);
  return [
    ...entries.filter(({ itemProgress }) => wasEverMissed(itemProgress)).map(({ item }) => item),
    ...shuffle(unseenItems, random),
    ...entries.filter(({ itemProgress }) => !wasEverMissed(itemProgress)).map(({ item }) => item),
  ];
}

/** Returns the first of `candidates` from each topic that has no answered item. */
function listNewTopicItems(
  { contentIndex, progress }: StudyContext,
  candidates: ContentItem[],
): ContentItem[] {
  const seenTopics = new Set<string>();
  for (const { id, topic } of contentIndex.practiceItems) {
    if (!seenTopics.has(topic) && getItemProgress(progress, id)) seenTopics.add(topic);
  }
  const itemsByTopic = groupBy(
    candidates.filter(({ topic }) => !seenTopics.has(topic)),
    ({ topic }) => topic,
  );
  return [...itemsByTopic.values()].flatMap((topicItems) => topicItems.slice(0, 1));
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
  const domainShares = computeDomainShares(context);

  function drawItems(items: ContentItem[], limitMs: number): ContentItem[] {
    // Interleaving sorts its input, so each domain is first cut to the most items that can fit.
    const maxItemCount = Math.floor(limitMs / Math.min(...Object.values(pace)));
    const leadingItems = [...groupBy(items, ({ domainId }) => domainId).values()].flatMap(
      (domainItems) => domainItems.slice(0, maxItemCount),
    );
    const mixedItems = interleaveDomains(leadingItems, (id) => domainShares.get(id) ?? 0, random);
    return takeWithinBudget(mixedItems, pace, limitMs);
  }

  const candidates = listCandidates(context, random);
  const reservedItems = new Set(
    drawItems(listNewTopicItems(context, candidates), budgetMs * NEW_TOPIC_BUDGET_SHARE),
  );
  const otherItems = new Set(
    drawItems(
      candidates.filter((item) => !reservedItems.has(item)),
      budgetMs - estimateDurationMs([...reservedItems], pace),
    ),
  );
  return candidates.filter((item) => reservedItems.has(item) || otherItems.has(item));
}

export function createPlanDraft(context: DraftContext, pace: Pace, budgetMs: number): SessionDraft {
  return createItemsDraft(context, 'plan', listPlanItems(context, pace, budgetMs));
}

import { groupBy, sortBy } from '../collections';
import type { DomainId } from '../content/types';
import { getItemProgress, type ProgressTable } from '../progress/progressTable';
import { drawSample, type RandomSource } from '../random';

/**
 * Returns the first `count` of `items` in this order: missed, unseen at random, then the rest. Seen
 * items go least recently seen first.
 */
export function orderByPriority<Item extends { id: string }>(
  items: Item[],
  progress: ProgressTable,
  random: RandomSource,
  count = Infinity,
): Item[] {
  const unseenItems: Item[] = [];
  const seenEntries: { item: Item; box: number; lastSeenAt: string }[] = [];
  for (const item of items) {
    const itemProgress = getItemProgress(progress, item.id);
    if (itemProgress)
      seenEntries.push({ item, box: itemProgress.box, lastSeenAt: itemProgress.lastSeenAt });
    else unseenItems.push(item);
  }
  const sortedEntries = sortBy(seenEntries, ({ lastSeenAt }) => lastSeenAt);
  return [
    ...sortedEntries.filter(({ box }) => box === 0).map(({ item }) => item),
    ...drawSample(random, unseenItems, count),
    ...sortedEntries.filter(({ box }) => box > 0).map(({ item }) => item),
  ].slice(0, count);
}

/**
 * Merges the domains of `items` so that every prefix of the result holds them in proportion to
 * `getWeight`, until a domain runs out. The order within a domain is kept.
 */
export function interleaveDomains<Item extends { domainId: DomainId }>(
  items: Item[],
  getWeight: (domainId: DomainId) => number,
  random: RandomSource,
): Item[] {
  const positionedItems = [...groupBy(items, ({ domainId }) => domainId)].flatMap(
    ([domainId, domainItems]) => {
      const offset = random();
      const weight = getWeight(domainId);
      return domainItems.map((item, index) => ({ item, position: (index + offset) / weight }));
    },
  );
  return sortBy(positionedItems, ({ position }) => position).map(({ item }) => item);
}

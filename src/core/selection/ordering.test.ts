import fc from 'fast-check';

import { getPastTimestamp } from '../../../test/builders/itemProgress';
import { buildItemProgress } from '../../../test/builders/userData';
import { createRange, sortBy } from '../collections';
import { filterByDomain } from '../content/contentIndex';
import { DOMAIN_IDS, type DomainId } from '../content/types';
import { createProgressTable } from '../progress/progressTable';
import { createSeededRandom } from '../random';
import { interleaveDomains, orderByPriority } from './ordering';

describe('orderByPriority', () => {
  const progress = createProgressTable([
    buildItemProgress('missedToday', { box: 0 }),
    buildItemProgress('missedEarlier', { box: 0, lastSeenAt: getPastTimestamp(1) }),
    buildItemProgress('knownToday', { box: 1 }),
    buildItemProgress('knownEarlier', { box: 4, lastSeenAt: getPastTimestamp(2) }),
  ]);

  function orderIds(itemIds: string[], seed = 1) {
    const items = itemIds.map((id) => ({ id }));
    return orderByPriority(items, progress, createSeededRandom(seed)).map(({ id }) => id);
  }

  test('returns missed, unseen and then known items, each least recently seen first', () => {
    const expectedIds = ['missedEarlier', 'missedToday', 'unseen', 'knownEarlier', 'knownToday'];
    fc.assert(
      fc.property(fc.shuffledSubarray(expectedIds, { minLength: 5 }), (itemIds) => {
        expect(orderIds(itemIds)).toEqual(expectedIds);
      }),
    );
  });

  test('shuffles the unseen items', () => {
    const itemIds = createRange(10).map(String);

    expect(orderIds(itemIds, 1)).not.toEqual(orderIds(itemIds, 2));
  });
});

describe('interleaveDomains', () => {
  const WEIGHTS = { D1: 0.25, D2: 0.3, D3: 0.2, D4: 0.15, D5: 0.1 };
  const items = DOMAIN_IDS.flatMap((domainId) => createRange(20).map((id) => ({ id, domainId })));

  function interleaveItems(domainItems: { domainId: DomainId }[], seed: number) {
    return interleaveDomains(
      domainItems,
      (domainId) => WEIGHTS[domainId],
      createSeededRandom(seed),
    );
  }

  test('splits the first 20 items by weight', () => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const prefix = interleaveItems(items, seed).slice(0, 20);

        expect(DOMAIN_IDS.map((domainId) => filterByDomain(prefix, domainId).length)).toEqual([
          5, 6, 4, 3, 2,
        ]);
      }),
    );
  });

  test('gives the domain of the lowest weight its share of many 5-item sessions', () => {
    const drawnItems = createRange(400).flatMap((seed) => interleaveItems(items, seed).slice(0, 5));

    const share = filterByDomain(drawnItems, 'D5').length / drawnItems.length;

    expect(Math.abs(share - WEIGHTS.D5)).toBeLessThan(0.02);
  });

  test('keeps every item, and the order within each domain', () => {
    const itemsArbitrary = fc.array(
      fc.record({ id: fc.nat(), domainId: fc.constantFrom(...DOMAIN_IDS) }),
    );
    const getDomainId = ({ domainId }) => domainId;
    fc.assert(
      fc.property(itemsArbitrary, fc.nat(), (anyItems, seed) => {
        expect(sortBy(interleaveItems(anyItems, seed), getDomainId)).toEqual(
          sortBy(anyItems, getDomainId),
        );
      }),
    );
  });
});

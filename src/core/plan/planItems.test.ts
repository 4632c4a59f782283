import fc from 'fast-check';

import { buildFlashcard, buildMany, buildQuestion } from '../../../test/builders/content';
import {
  buildDueProgress,
  buildMasteredProgress,
  buildMissedProgress,
  getPastTimestamp,
} from '../../../test/builders/itemProgress';
import { buildDraftContext, buildItemProgress } from '../../../test/builders/userData';
import { filterByDomain } from '../content/contentIndex';
import { DOMAIN_IDS } from '../content/types';
import { DEFAULT_PACE, estimateDurationMs } from '../session/pace';
import { MINUTE_MS } from '../time';
import { listPlanItems } from './planItems';

function buildDueMiss(record, dayCount = 1) {
  return { ...buildMissedProgress(record), lastSeenAt: getPastTimestamp(dayCount) };
}

/** Returns the items of a plan whose budget is the time of `cardCount` flashcards. */
function listPlannedCards(context, cardCount: number) {
  return listPlanItems(context, DEFAULT_PACE, cardCount * DEFAULT_PACE.card);
}

function listIds(records: { id: string }[]) {
  return records.map(({ id }) => id);
}

test('orders due misses, then unseen items, then other due items', () => {
  const [due, unseen, missed] = buildMany(3, buildFlashcard);
  const context = buildDraftContext({ flashcards: [due, unseen, missed] }, [
    buildDueProgress(due),
    buildDueMiss(missed),
  ]);

  expect(listIds(listPlannedCards(context, 3))).toEqual(listIds([missed, unseen, due]));
});

test('prefers a due item that was missed once and then corrected to an unseen item', () => {
  const [unseen, corrected] = buildMany(2, buildFlashcard);
  const context = buildDraftContext({ flashcards: [unseen, corrected] }, [
    { ...buildDueProgress(corrected), seen: 2, correct: 1 },
  ]);

  expect(listIds(listPlannedCards(context, 1))).toEqual([corrected.id]);
});

test('omits an item that is not due', () => {
  const card = buildFlashcard();

  expect(
    listPlannedCards(buildDraftContext({ flashcards: [card] }, [buildItemProgress(card.id)]), 5),
  ).toEqual([]);
});

test('omits a locked item', () => {
  const context = buildDraftContext({ flashcards: [buildFlashcard({ isPreview: false })] });

  expect(listPlannedCards(context, 5)).toEqual([]);
});

test('draws on the domains in proportion to their weights', () => {
  const flashcards = DOMAIN_IDS.flatMap((domainId) => buildMany(50, buildFlashcard, { domainId }));
  const items = listPlannedCards(
    buildDraftContext({ flashcards }, flashcards.map(buildDueProgress)),
    100,
  );

  expect(DOMAIN_IDS.map((id) => filterByDomain(items, id).length)).toEqual([25, 30, 20, 15, 10]);
});

test('halves the share of a domain that is half mastered', () => {
  const processCards = buildMany(40, buildFlashcard, { domainId: 'D2' });
  const programCards = buildMany(20, buildFlashcard, { domainId: 'D4' });
  const context = buildDraftContext({ flashcards: [...processCards, ...programCards] }, [
    ...processCards.slice(0, 20).map(buildMasteredProgress),
    ...programCards.map(buildDueProgress),
  ]);

  // 0.30 × 0.5 equals 0.15 × 1.
  expect(filterByDomain(listPlannedCards(context, 20), 'D2')).toHaveLength(10);
});

test('reaches a new topic although due misses could fill the day', () => {
  const missedCards = buildMany(30, buildFlashcard);
  const newTopicCard = buildFlashcard({ topic: 'II.B.1' });
  const context = buildDraftContext(
    { flashcards: [...missedCards, newTopicCard] },
    missedCards.map((card) => buildDueMiss(card)),
  );

  expect(listIds(listPlannedCards(context, 10))).toContain(newTopicCard.id);
});

test('holds more items at a faster pace', () => {
  const context = buildDraftContext({ flashcards: buildMany(30, buildFlashcard) });

  expect(listPlanItems(context, { ...DEFAULT_PACE, card: 5000 }, MINUTE_MS)).toHaveLength(12);
});

test('returns the same items twice on the same date', () => {
  const context = buildDraftContext({ flashcards: buildMany(30, buildFlashcard) });

  expect(listPlannedCards(context, 10)).toEqual(listPlannedCards(context, 10));
});

describe('for any backlog, absence and daily minutes', () => {
  const flashcards = DOMAIN_IDS.flatMap((domainId) => buildMany(20, buildFlashcard, { domainId }));
  const questions = DOMAIN_IDS.flatMap((domainId) => buildMany(20, buildQuestion, { domainId }));
  const planArbitrary = fc
    .tuple(
      fc.subarray([...flashcards, ...questions]),
      fc.integer({ min: 1, max: 400 }),
      fc.integer({ min: 5, max: 240 }),
    )
    .map(([missedRecords, absentDayCount, dailyMinutes]) => {
      const progress = missedRecords.map((record) => buildDueMiss(record, absentDayCount));
      const context = buildDraftContext({ flashcards, questions }, progress);
      const budgetMs = dailyMinutes * MINUTE_MS;
      return { budgetMs, items: listPlanItems(context, DEFAULT_PACE, budgetMs) };
    });

  test('fits the budget', () => {
    fc.assert(
      fc.property(planArbitrary, ({ items, budgetMs }) => {
        expect(estimateDurationMs(items, DEFAULT_PACE)).toBeLessThanOrEqual(budgetMs);
      }),
    );
  });

  test('holds no item twice', () => {
    fc.assert(
      fc.property(planArbitrary, ({ items }) => {
        expect(new Set(listIds(items)).size).toBe(items.length);
      }),
    );
  });
});

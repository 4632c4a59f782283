import fc from 'fast-check';

import { buildFlashcard, buildMany } from '../../../test/builders/content';
import { buildMasteredProgress } from '../../../test/builders/itemProgress';
import { buildDraftContext } from '../../../test/builders/userData';
import { DOMAIN_IDS, type DomainId, type Flashcard } from '../content/types';
import { computeDomainStats, type DomainStats } from './stats';
import { findSuggestedDomain } from './suggestion';

function buildCards(domainId: DomainId, count: number) {
  return buildMany(count, buildFlashcard, { domainId });
}

function computeSuggestion(
  unseenCards: Flashcard[],
  masteredCards: Flashcard[],
  { isPremium = false } = {},
) {
  const context = buildDraftContext(
    { flashcards: [...unseenCards, ...masteredCards] },
    masteredCards.map(buildMasteredProgress),
    { isPremium },
  );
  const domainStats = computeDomainStats(context.contentIndex, context.progress);
  return { domainStats, suggestion: findSuggestedDomain(context, domainStats) };
}

test('suggests the domain with the highest weight × (1 − mastery)', () => {
  const cardsArbitrary = fc.array(
    fc.constantFrom(...DOMAIN_IDS).map((domainId) => buildFlashcard({ domainId })),
    { minLength: 1 },
  );
  const getScore = ({ domain, masteredCount, itemCount }: DomainStats) =>
    itemCount === 0 ? 0 : domain.weight * (1 - masteredCount / itemCount);

  fc.assert(
    fc.property(cardsArbitrary, cardsArbitrary, (unseenCards, masteredCards) => {
      const { domainStats, suggestion } = computeSuggestion(unseenCards, masteredCards);

      expect(getScore(suggestion)).toBeCloseTo(Math.max(...domainStats.map(getScore)), 10);
    }),
  );
});

test('breaks the exact tie of D1 at 34% and D2 at 45% by domain order', () => {
  const { suggestion } = computeSuggestion(
    [...buildCards('D1', 66), ...buildCards('D2', 55)],
    [...buildCards('D1', 34), ...buildCards('D2', 45)],
  );

  expect(suggestion.domain.id).toBe('D1');
});

describe('a domain whose preview items are all mastered', () => {
  const unseenCards = [
    ...buildMany(9, buildFlashcard, { domainId: 'D2', isPreview: false }),
    ...buildCards('D5', 1),
  ];
  const masteredCards = buildCards('D2', 1);

  test('is skipped for a free user', () => {
    expect(computeSuggestion(unseenCards, masteredCards).suggestion.domain.id).toBe('D5');
  });

  test('is suggested to a premium user', () => {
    expect(
      computeSuggestion(unseenCards, masteredCards, { isPremium: true }).suggestion.domain.id,
    ).toBe('D2');
  });
});

test('suggests no domain when every accessible item is mastered', () => {
  const { suggestion } = computeSuggestion(
    [buildFlashcard({ isPreview: false })],
    buildCards('D2', 1),
  );

  expect(suggestion).toBeUndefined();
});

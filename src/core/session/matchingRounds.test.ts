import fc from 'fast-check';

import { buildMany, buildTerm } from '../../../test/builders/content';
import { createSeededRandom } from '../random';
import { createMatchingRounds, getRoundSizes } from './matchingRounds';

test.each([
  [1, []],
  [2, [2]],
  [5, [5]],
  [6, [4, 2]],
  [10, [5, 5]],
  [11, [5, 4, 2]],
])('getRoundSizes splits %i terms into %j', (termCount, expectedSizes) => {
  expect(getRoundSizes(termCount)).toEqual(expectedSizes);
});

describe('createMatchingRounds', () => {
  function listTermIds(terms, termCount: number) {
    const rounds = createMatchingRounds(terms, termCount, createSeededRandom(1));
    return rounds.flatMap(({ termIds }) => termIds).sort();
  }

  test('uses each of the first termCount candidates once', () => {
    const terms = buildMany(30, buildTerm);
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 40 }), (termCount) => {
        const expectedIds = terms.slice(0, termCount).map(({ id }) => id);

        expect(listTermIds(terms, termCount)).toEqual(expectedIds.sort());
      }),
    );
  });

  test('replaces a synonym with the next candidate', () => {
    const terms = [
      buildTerm({ id: 'a', synonymIds: ['b'] }),
      buildTerm({ id: 'b' }),
      buildTerm({ id: 'c' }),
    ];

    expect(listTermIds(terms, 2)).toEqual(['a', 'c']);
  });

  test('shuffles the definitions independently of the terms', () => {
    const [round] = createMatchingRounds(buildMany(5, buildTerm), 5, createSeededRandom(1));

    expect(round.definitionIds).not.toEqual(round.termIds);
  });
});

describe('with any synonyms, every round', () => {
  const synonymIdsArbitrary = fc.array(fc.nat(11).map(String), { maxLength: 3 });
  const termsArbitrary = fc
    .array(synonymIdsArbitrary, { maxLength: 12 })
    .map((synonymLists) =>
      synonymLists.map((synonymIds, index) => buildTerm({ id: String(index), synonymIds })),
    );

  function assertForEveryRound(assertRound) {
    fc.assert(
      fc.property(termsArbitrary, fc.constantFrom(5, 10, Infinity), (terms, termCount) => {
        for (const round of createMatchingRounds(terms, termCount, createSeededRandom(1))) {
          assertRound(round, terms);
        }
      }),
    );
  }

  test('has 2 to 5 terms', () => {
    assertForEveryRound(({ termIds }) => {
      expect([2, 3, 4, 5]).toContain(termIds.length);
    });
  });

  test('has the definitions of its terms', () => {
    assertForEveryRound(({ termIds, definitionIds }) => {
      expect(definitionIds.toSorted()).toEqual(termIds.toSorted());
    });
  });

  test('has no pair of synonyms', () => {
    assertForEveryRound(({ termIds }, terms) => {
      for (const { id, synonymIds } of terms.filter((term) => termIds.includes(term.id))) {
        expect(termIds.filter((termId) => termId !== id && synonymIds.includes(termId))).toEqual(
          [],
        );
      }
    });
  });
});

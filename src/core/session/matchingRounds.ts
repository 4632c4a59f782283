import { shuffle } from 'simple-statistics';

import { sortBy } from '../collections';
import type { GlossaryTerm } from '../content/types';
import type { RandomSource } from '../random';
import type { MatchingRound } from './types';

const MAX_ROUND_SIZE = 5;
export const MIN_ROUND_SIZE = 2;

/** Splits `termCount` into rounds of MAX_ROUND_SIZE, leaving no round of one: 11 gives [5, 4, 2]. */
export function getRoundSizes(termCount: number): number[] {
  const sizes: number[] = [];
  let remainingCount = termCount;
  while (remainingCount >= MIN_ROUND_SIZE) {
    const size =
      remainingCount === MAX_ROUND_SIZE + 1
        ? MAX_ROUND_SIZE - 1
        : Math.min(remainingCount, MAX_ROUND_SIZE);
    sizes.push(size);
    remainingCount -= size;
  }
  return sizes;
}

function areSynonyms(first: GlossaryTerm, second: GlossaryTerm): boolean {
  return (
    (first.synonymIds ?? []).includes(second.id) || (second.synonymIds ?? []).includes(first.id)
  );
}

/**
 * Assigns the first `termCount` of `candidates` to rounds. A term that has a synonym in every
 * round with free capacity is replaced by the next candidate.
 */
export function createMatchingRounds(
  candidates: GlossaryTerm[],
  termCount: number,
  random: RandomSource,
): MatchingRound[] {
  const groups = getRoundSizes(Math.min(termCount, candidates.length)).map((size) => ({
    size,
    terms: [] as GlossaryTerm[],
  }));
  // Terms with the most synonyms are assigned first, while the most rounds have free capacity.
  const preferredTerms = sortBy(
    candidates.slice(0, termCount),
    ({ synonymIds = [] }) => -synonymIds.length,
  );
  for (const candidate of [...preferredTerms, ...candidates.slice(termCount)]) {
    const group = groups.find(
      ({ size, terms }) =>
        terms.length < size && !terms.some((term) => areSynonyms(term, candidate)),
    );
    group?.terms.push(candidate);
  }
  return groups
    .map(({ terms }) => terms.map(({ id }) => id))
    .filter((termIds) => termIds.length >= MIN_ROUND_SIZE)
    .map((termIds) => ({
      termIds: shuffle(termIds, random),
      definitionIds: shuffle(termIds, random),
    }));
}

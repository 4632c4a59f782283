import { createRange } from '../collections';
import { findItemIndexes } from './itemMatches';
import type { ParsedQuery } from './parsedQuery';
import {
  findWordsByForm,
  findWordsByPrefix,
  type IndexedWord,
  type Vocabulary,
} from './vocabulary';

/** How a name or alias matches a query. A lower rank is listed first. */
const RANK = {
  identical: 0,
  /** Differs only in word forms, as "5 why" and "Five whys". */
  equivalent: 2,
  prefix: 4,
  containsAllWords: 6,
  none: 8,
} as const;

/** Lists an alias after a name of the same rank, and before the next rank. */
const RANK_OFFSET_BY_FIELD = { name: 0, alias: 1 } as const;

/** Compares `phrase` with the concatenated word forms of `name`, from `wordIndex` on. */
function getPhraseRank(name: IndexedWord[], phrase: string, wordIndex = 0): number {
  const nameWord = name[wordIndex];
  if (phrase === '') return nameWord ? RANK.prefix : RANK.identical;
  if (!nameWord) return RANK.none;

  let bestRank: number = RANK.none;
  for (const form of nameWord.forms) {
    if (phrase.startsWith(form)) {
      const wordRank = form === nameWord.word ? RANK.identical : RANK.equivalent;
      const remainderRank = getPhraseRank(name, phrase.slice(form.length), wordIndex + 1);
      bestRank = Math.min(bestRank, Math.max(wordRank, remainderRank));
    } else if (form.startsWith(phrase)) {
      bestRank = Math.min(bestRank, RANK.prefix);
    }
  }
  return bestRank;
}

/** Returns the words with a form that starts with `phrase`, or that `phrase` starts with. */
function findFirstWords(vocabulary: Vocabulary, phrase: string): Set<IndexedWord> {
  const shorterWords = createRange(phrase.length).flatMap((length) =>
    findWordsByForm(vocabulary, phrase.slice(0, length)),
  );
  return new Set([...shorterWords, ...findWordsByPrefix(vocabulary, phrase)]);
}

/** Returns, for each item index, the best rank of the item's name and aliases for `query`. */
export function computeRanks(
  vocabulary: Vocabulary,
  query: ParsedQuery,
  itemCount: number,
): Uint8Array {
  const ranks = new Uint8Array(itemCount).fill(RANK.none);
  const improveRank = (itemIndex: number, rank: number): void => {
    ranks[itemIndex] = Math.min(ranks[itemIndex] ?? RANK.none, rank);
  };

  for (const phrase of query.phrases) {
    for (const { names } of findFirstWords(vocabulary, phrase)) {
      for (const { itemIndex, field, words } of names) {
        improveRank(itemIndex, getPhraseRank(words, phrase) + RANK_OFFSET_BY_FIELD[field]);
      }
    }
  }
  for (const field of ['name', 'alias'] as const) {
    for (const itemIndex of findItemIndexes(query.queryWords, field, itemCount)) {
      improveRank(itemIndex, RANK.containsAllWords + RANK_OFFSET_BY_FIELD[field]);
    }
  }
  return ranks;
}

/** Returns `itemIndexes` in ascending order of `ranks`. The bucket sort is stable and linear. */
export function sortByRank(itemIndexes: number[], ranks: Uint8Array): number[] {
  const buckets = createRange(RANK.none + 1).map((): number[] => []);
  for (const itemIndex of itemIndexes) buckets[ranks[itemIndex] ?? RANK.none]?.push(itemIndex);
  return buckets.flat();
}

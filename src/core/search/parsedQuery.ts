import { matchQueryWords, type QueryWord } from './queryWords';
import { findCorrections, splitAtMissingSpace } from './typos';
import { findWordsByPrefix, type Vocabulary } from './vocabulary';

/** Limits the cost of a long query, such as a pasted sentence. */
const MAX_CORRECTED_WORD_COUNT = 3;

export interface ParsedQuery {
  queryWords: QueryWord[];
  /** The concatenated words that ranking compares with names: one string, or one per correction. */
  phrases: string[];
}

export function parseQuery(vocabulary: Vocabulary, words: string[]): ParsedQuery {
  return { queryWords: matchQueryWords(vocabulary, words), phrases: [words.join('')] };
}

/** Returns the words without a match, or all `queryWords` if each has one ("audit trial"). */
function selectWordsToCorrect(queryWords: QueryWord[]): QueryWord[] {
  const unmatchedWords = queryWords.filter(({ matches }) => matches.size === 0);
  const candidates = unmatchedWords.length > 0 ? unmatchedWords : queryWords;
  return candidates.length <= MAX_CORRECTED_WORD_COUNT ? candidates : [];
}

/** Returns a query whose words also match their one-typo corrections. */
export function correctTypos(vocabulary: Vocabulary, { queryWords }: ParsedQuery): ParsedQuery {
  const correctedWords = queryWords.map(({ word, matches }) => ({
    word,
    matches: new Set(matches),
  }));
  const phrases: string[] = [];
  for (const { word: typedWord, matches } of selectWordsToCorrect(correctedWords)) {
    for (const correction of findCorrections(vocabulary, typedWord)) {
      for (const match of findWordsByPrefix(vocabulary, correction)) matches.add(match);
      phrases.push(queryWords.map(({ word }) => (word === typedWord ? correction : word)).join(''));
    }
  }
  return { queryWords: correctedWords, phrases };
}

/** Returns a query in which each word without a match is split in two, where possible. */
export function insertMissingSpaces(vocabulary: Vocabulary, query: ParsedQuery): ParsedQuery {
  const words = query.queryWords.flatMap(({ word, matches }) =>
    matches.size === 0 ? splitAtMissingSpace(vocabulary, word) : [word],
  );
  return words.length > query.queryWords.length ? parseQuery(vocabulary, words) : query;
}

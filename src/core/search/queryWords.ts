import {
  findWordsByForm,
  findWordsByPrefix,
  type IndexedWord,
  type Vocabulary,
} from './vocabulary';

export interface QueryWord {
  word: string;
  /** An item satisfies `word` if it contains at least one of these. */
  matches: Set<IndexedWord>;
}

/** Adds the matches of concatenated adjacent words, so that "non conformity" finds nonconformity. */
function addCompoundMatches(vocabulary: Vocabulary, queryWords: QueryWord[]): void {
  for (let startIndex = 0; startIndex < queryWords.length; startIndex++) {
    for (let endIndex = startIndex + 2; endIndex <= queryWords.length; endIndex++) {
      const parts = queryWords.slice(startIndex, endIndex);
      const compounds = findWordsByPrefix(vocabulary, parts.map(({ word }) => word).join(''));
      if (compounds.length === 0) break;
      for (const { matches } of parts) compounds.forEach((compound) => matches.add(compound));
    }
  }
}

/** Matches each word as a prefix, except a single character before another word (p in "p chart"). */
export function matchQueryWords(vocabulary: Vocabulary, words: string[]): QueryWord[] {
  const queryWords = words.map((word, index): QueryWord => {
    const isWholeWord = word.length === 1 && index < words.length - 1;
    const findWords = isWholeWord ? findWordsByForm : findWordsByPrefix;
    return { word, matches: new Set(findWords(vocabulary, word)) };
  });
  addCompoundMatches(vocabulary, queryWords);
  // A repeated word would only repeat the same intersection.
  return queryWords.filter(({ word }, index) => words.indexOf(word) === index);
}

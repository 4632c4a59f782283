import { MAX_QUERY_LENGTH, type SearchResult } from './searchIndex';
import { normalizeWord, splitWords, tokenizeText, type Token } from './tokens';
import { listWordForms } from './wordForms';

export interface HighlightPart {
  text: string;
  isMatch: boolean;
}

/** A code point with the combining marks that follow it. */
const CHARACTER_PATTERN = /[^\p{M}]\p{M}*/gu;

/** Returns the shortest sequence of `tokens` from `firstIndex` that is in `matchedWords`, as one token. */
function findMatchAt(
  tokens: Token[],
  firstIndex: number,
  matchedWords: string[],
): Token | undefined {
  let startIndex: number | undefined;
  let word = '';
  for (const token of tokens.slice(firstIndex)) {
    startIndex ??= token.startIndex;
    word += token.word;
    if (matchedWords.includes(word)) return { word, startIndex, endIndex: token.endIndex };
    if (!matchedWords.some((matchedWord) => matchedWord.startsWith(word))) break;
  }
  return undefined;
}

/** Returns the longest concatenation of adjacent `queryWords` that starts a form of `word`, or ''. */
function findTypedPrefix(word: string, queryWords: string[]): string {
  const forms = listWordForms(word);
  let longestPrefix = '';
  for (let startIndex = 0; startIndex < queryWords.length; startIndex++) {
    let prefix = '';
    for (const queryWord of queryWords.slice(startIndex)) {
      if (!forms.some((form) => form.startsWith(prefix + queryWord))) break;
      prefix += queryWord;
    }
    if (prefix.length > longestPrefix.length) longestPrefix = prefix;
  }
  return longestPrefix;
}

/** Returns the index in `text` after the typed prefix of `match`, or after all of `match`. */
function getHighlightEndIndex(text: string, match: Token, queryWords: string[]): number {
  const typedPrefix = findTypedPrefix(match.word, queryWords);
  if (typedPrefix === '' || !match.word.startsWith(typedPrefix)) return match.endIndex;

  // Normalization changes lengths, so `typedPrefix.length` is not an offset in `text`.
  let highlightedText = '';
  for (const [character] of text
    .slice(match.startIndex, match.endIndex)
    .matchAll(CHARACTER_PATTERN)) {
    highlightedText += character;
    if (normalizeWord(highlightedText).startsWith(typedPrefix)) break;
  }
  return match.startIndex + highlightedText.length;
}

/**
 * Splits `text`, a field of `result.item`, into parts that concatenate to `text`. A prefix match
 * highlights the typed prefix, and any other match highlights the whole word.
 */
export function splitHighlights(
  text: string,
  result: SearchResult,
  query: string,
): HighlightPart[] {
  if (result.matchedWords.length === 0) return [{ text, isMatch: false }];

  const queryWords = splitWords(query.slice(0, MAX_QUERY_LENGTH));
  const tokens = tokenizeText(text);
  const parts: HighlightPart[] = [];
  let textIndex = 0;
  for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex++) {
    const match = findMatchAt(tokens, tokenIndex, result.matchedWords);
    if (!match || match.startIndex < textIndex) continue;
    const endIndex = getHighlightEndIndex(text, match, queryWords);
    parts.push(
      { text: text.slice(textIndex, match.startIndex), isMatch: false },
      { text: text.slice(match.startIndex, endIndex), isMatch: true },
    );
    textIndex = endIndex;
  }
  parts.push({ text: text.slice(textIndex), isMatch: false });
  return parts.filter((part) => part.text !== '');
}

export interface Token {
  /** The result of `normalizeWord` for `text.slice(startIndex, endIndex)`. */
  word: string;
  startIndex: number;
  endIndex: number;
}

/** A combining mark, a Latin letter or a digit (also superscript or subscript). */
const WORD_CHARACTER = '[\\u0300-\\u036fa-zA-Z0-9À-ÖØ-öø-ɏḀ-ỿ¹²³₀-₉]';
const TOKEN_PATTERN = new RegExp(
  [
    `[a-zA-Z](?:\\.[a-zA-Z])+(?!${WORD_CHARACTER})`, // R.P.N
    `[a-zA-Z]{1,2}&[a-zA-Z]{0,2}(?!${WORD_CHARACTER})`, // R&R, M&TE
    '\\d+(?:[.,]\\d+)+', // 1.33, 1,000
    `${WORD_CHARACTER}+(?:['‘’ʼ]${WORD_CHARACTER}+)*`, // audit, auditor's, 5S
    '[\\p{L}%&√]', // σ, %
  ].join('|'),
  'gu',
);

const ASCII_WORD_PATTERN = /^[a-zA-Z0-9]*$/;
const TRAILING_OVERBAR_PATTERN = /[\u0304\u0305]$/;
/** Accents, whitespace and punctuation, except for a decimal point. */
const IGNORED_CHARACTER_PATTERN = /[^\p{L}\d%&√.]|ʼ|\.(?!\d)/gu;

/** Returns `text` in lowercase, without accents, whitespace or punctuation. x̄ becomes xbar. */
export function normalizeWord(text: string): string {
  // Most words are ASCII, and `normalize` is the slowest step of indexing.
  if (ASCII_WORD_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(TRAILING_OVERBAR_PATTERN, 'bar')
    .replace(IGNORED_CHARACTER_PATTERN, '');
}

export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    word: normalizeWord(match[0]),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  })).filter(({ word }) => word !== '');
}

export function splitWords(text: string): string[] {
  return tokenizeText(text).map(({ word }) => word);
}

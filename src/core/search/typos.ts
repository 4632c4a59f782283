import { createRange } from '../collections';
import { findWordsByForm, hasPrefix, type Vocabulary } from './vocabulary';

/** Below these lengths, a correction matches too many unrelated words. */
const MIN_LENGTH_FOR_TRANSPOSITION = 3;
const MIN_LENGTH_FOR_WORD_EDIT = 4;
const MIN_LENGTH_FOR_PREFIX_EDIT = 6;
const MIN_LENGTH_BEFORE_MISSING_SPACE = 3;

/** The number of leading characters that must be correct in a partly typed word. */
const FIXED_PREFIX_LENGTH = 2;

const NUMBER_PATTERN = /^[\d.]+$/;

function findTranspositions(vocabulary: Vocabulary, word: string): string[] {
  if (word.length < MIN_LENGTH_FOR_TRANSPOSITION) return [];
  return createRange(word.length - 1)
    .map(
      (index) =>
        word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
    )
    .filter((candidate) => hasPrefix(vocabulary, candidate));
}

/** Returns the forms that are one insertion, deletion or substitution away from `word`. */
function findWordEdits(vocabulary: Vocabulary, word: string): string[] {
  if (word.length < MIN_LENGTH_FOR_WORD_EDIT) return [];
  return [...vocabulary.indexedWordsByForm.fuzzyGet(word, 1).keys()];
}

/** Returns the prefix of `form` that is one substitution, insertion or deletion away from `word`. */
function findEditedPrefix(form: string, word: string): string | undefined {
  let index = 0;
  while (index < word.length && word[index] === form[index]) index++;
  return [
    form.slice(0, index + 1) + word.slice(index + 1),
    form.slice(0, index + 1) + word.slice(index),
    form.slice(0, index) + word.slice(index + 1),
  ].find((candidate) => form.startsWith(candidate));
}

/** Corrects a partly typed `word`, which `fuzzyGet` cannot do because it compares whole keys. */
function findPrefixEdits(vocabulary: Vocabulary, word: string): string[] {
  if (word.length < MIN_LENGTH_FOR_PREFIX_EDIT) return [];
  const forms = vocabulary.indexedWordsByForm.atPrefix(word.slice(0, FIXED_PREFIX_LENGTH)).keys();
  return Array.from(forms, (form) => findEditedPrefix(form, word)).filter(
    (prefix) => prefix !== undefined,
  );
}

/** Returns the indexed forms and prefixes that differ from `word` by one typo. A number has none. */
export function findCorrections(vocabulary: Vocabulary, word: string): string[] {
  if (NUMBER_PATTERN.test(word)) return [];
  const corrections = new Set([
    ...findTranspositions(vocabulary, word),
    ...findWordEdits(vocabulary, word),
    ...findPrefixEdits(vocabulary, word),
  ]);
  return [...corrections].filter((correction) => correction !== word);
}

/** Splits `word` into an indexed form and a prefix (root, cause). Returns `[word]` if none fit. */
export function splitAtMissingSpace(vocabulary: Vocabulary, word: string): string[] {
  for (let index = word.length - 1; index >= MIN_LENGTH_BEFORE_MISSING_SPACE; index--) {
    const firstWord = word.slice(0, index);
    const secondWord = word.slice(index);
    if (findWordsByForm(vocabulary, firstWord).length > 0 && hasPrefix(vocabulary, secondWord)) {
      return [firstWord, secondWord];
    }
  }
  return [word];
}

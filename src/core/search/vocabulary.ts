import SearchableMap from 'minisearch/SearchableMap';

import { listWordForms } from './wordForms';

/** The part of an item in which a word occurs. 'all' includes the other two. */
export type SearchField = 'name' | 'alias' | 'all';

export interface IndexedWord {
  word: string;
  /** The result of `listWordForms(word)`. */
  forms: string[];
  /** The indexes of the items that contain `word`, ascending. */
  itemIndexesByField: Record<SearchField, number[]>;
  /** The names and aliases whose first word is `word`. */
  names: IndexedName[];
}

export interface IndexedName {
  itemIndex: number;
  field: 'name' | 'alias';
  words: IndexedWord[];
}

/**
 * An inverted index on MiniSearch's radix tree. The `MiniSearch` class is not used, because it
 * scores and sorts every match, which is too slow for a one-letter query.
 */
export interface Vocabulary {
  indexedWordByWord: Map<string, IndexedWord>;
  /** Every form is a key, so a prefix lookup also finds a partly typed plural or British spelling. */
  indexedWordsByForm: SearchableMap<IndexedWord[]>;
  /** The matches of each one-character prefix, whose subtree is too large to traverse per keystroke. */
  indexedWordsByInitial: Map<string, Set<IndexedWord>>;
}

export function createVocabulary(): Vocabulary {
  return {
    indexedWordByWord: new Map(),
    indexedWordsByForm: new SearchableMap(),
    indexedWordsByInitial: new Map(),
  };
}

export function getOrAddWord(vocabulary: Vocabulary, word: string): IndexedWord {
  const existingWord = vocabulary.indexedWordByWord.get(word);
  if (existingWord) return existingWord;

  const indexedWord: IndexedWord = {
    word,
    forms: listWordForms(word),
    itemIndexesByField: { name: [], alias: [], all: [] },
    names: [],
  };
  vocabulary.indexedWordByWord.set(word, indexedWord);
  for (const form of indexedWord.forms) {
    vocabulary.indexedWordsByForm.fetch(form, () => []).push(indexedWord);
    const initial = form.charAt(0);
    const wordsWithInitial = vocabulary.indexedWordsByInitial.get(initial) ?? new Set();
    vocabulary.indexedWordsByInitial.set(initial, wordsWithInitial.add(indexedWord));
  }
  return indexedWord;
}

export function findWordsByForm(vocabulary: Vocabulary, form: string): IndexedWord[] {
  return vocabulary.indexedWordsByForm.get(form) ?? [];
}

export function findWordsByPrefix(vocabulary: Vocabulary, prefix: string): IndexedWord[] {
  if (prefix.length === 1) return [...(vocabulary.indexedWordsByInitial.get(prefix) ?? [])];

  const matches: IndexedWord[] = [];
  for (const indexedWords of vocabulary.indexedWordsByForm.atPrefix(prefix).values()) {
    matches.push(...indexedWords);
  }
  return matches;
}

export function hasPrefix(vocabulary: Vocabulary, prefix: string): boolean {
  return !vocabulary.indexedWordsByForm.atPrefix(prefix).values().next().done;
}

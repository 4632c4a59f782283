import type { ContentItem } from '../content/contentItem';
import { extractItemWords } from './itemWords';
import {
  getOrAddWord,
  type IndexedName,
  type IndexedWord,
  type SearchField,
  type Vocabulary,
} from './vocabulary';

function addOccurrence(indexedWord: IndexedWord, field: SearchField, itemIndex: number): void {
  const itemIndexes = indexedWord.itemIndexesByField[field];
  if (itemIndexes.at(-1) !== itemIndex) itemIndexes.push(itemIndex);
}

function addName(name: IndexedName): void {
  name.words[0]?.names.push(name);
  for (const indexedWord of name.words) {
    addOccurrence(indexedWord, name.field, name.itemIndex);
    addOccurrence(indexedWord, 'all', name.itemIndex);
  }
}

/** Adds the searchable words of `item` to `vocabulary`. `itemIndex` must increase between calls. */
export function indexItem(vocabulary: Vocabulary, item: ContentItem, itemIndex: number): void {
  const addWord = (word: string): IndexedWord => getOrAddWord(vocabulary, word);
  const { name, aliases, otherWords } = extractItemWords(item);

  addName({ itemIndex, field: 'name', words: name.map(addWord) });
  for (const alias of aliases) addName({ itemIndex, field: 'alias', words: alias.map(addWord) });
  for (const word of otherWords) addOccurrence(addWord(word), 'all', itemIndex);
}

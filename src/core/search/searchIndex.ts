import type { ContentItem } from '../content/contentItem';
import { indexItem } from './indexItem';
import { collectMatchedWords, findItemIndexes } from './itemMatches';
import { correctTypos, insertMissingSpaces, parseQuery, type ParsedQuery } from './parsedQuery';
import { computeRanks, sortByRank } from './ranking';
import { splitWords } from './tokens';
import { createVocabulary } from './vocabulary';

/** `searchItems` ignores the characters of `query` beyond this length. */
export const MAX_QUERY_LENGTH = 200;

/** A chunk ends at either limit. The first chunks reach the word limit, as most words are new. */
const MAX_ITEMS_PER_CHUNK = 10;
const MAX_NEW_WORDS_PER_CHUNK = 50;

export interface SearchResult<Item extends ContentItem = ContentItem> {
  item: Item;
  /** The normalized words of `item` that matched, for `splitHighlights`. Not for display. */
  matchedWords: string[];
}

export interface SearchIndex<Item extends ContentItem = ContentItem> {
  /** Indexes a few more items, and returns whether any remain. */
  indexNextChunk: () => boolean;
  /**
   * Indexes the remaining items and returns those that match every word of `query`: exact names and
   * aliases, then their prefixes, then the rest. Ties keep the order of `items`. A blank `query`
   * returns every item.
   */
  searchItems: (query: string) => SearchResult<Item>[];
}

/** Returns an index of `items` without indexing any of them yet. */
export function createSearchIndex<Item extends ContentItem>(items: Item[]): SearchIndex<Item> {
  const vocabulary = createVocabulary();
  let indexedItemCount = 0;

  function indexNextChunk(): boolean {
    const maxWordCount = vocabulary.indexedWordByWord.size + MAX_NEW_WORDS_PER_CHUNK;
    for (const item of items.slice(indexedItemCount, indexedItemCount + MAX_ITEMS_PER_CHUNK)) {
      indexItem(vocabulary, item, indexedItemCount);
      indexedItemCount++;
      if (vocabulary.indexedWordByWord.size >= maxWordCount) break;
    }
    return indexedItemCount < items.length;
  }

  function findResults(query: ParsedQuery): SearchResult<Item>[] {
    const itemIndexes = findItemIndexes(query.queryWords, 'all', items.length);
    if (itemIndexes.length === 0) return [];

    const ranks = computeRanks(vocabulary, query, items.length);
    const matchedWordsByItemIndex = collectMatchedWords(query.queryWords, items.length);
    const results: SearchResult<Item>[] = [];
    for (const itemIndex of sortByRank(itemIndexes, ranks)) {
      const item = items[itemIndex];
      if (item) results.push({ item, matchedWords: matchedWordsByItemIndex[itemIndex] ?? [] });
    }
    return results;
  }

  function searchItems(query: string): SearchResult<Item>[] {
    // The first render of a list has a blank query, and must not wait for indexing.
    if (query.trim() === '') return items.map((item) => ({ item, matchedWords: [] }));
    while (indexedItemCount < items.length) indexNextChunk();

    const words = splitWords(query.slice(0, MAX_QUERY_LENGTH));
    if (words.length === 0) return [];

    // A correction runs only when nothing was found, so it never adds to real matches.
    const typedQuery = parseQuery(vocabulary, words);
    let results = findResults(typedQuery);
    if (results.length === 0) results = findResults(correctTypos(vocabulary, typedQuery));
    if (results.length === 0) results = findResults(insertMissingSpaces(vocabulary, typedQuery));
    return results;
  }

  return { indexNextChunk, searchItems };
}

import { useEffect, useState } from 'react';

import type { ContentItem } from '../../core/content/contentItem';
import type { SearchIndex, SearchResult } from '../../core/search/searchIndex';

/** Lets the screen's opening transition finish before indexing starts. */
const FIRST_CHUNK_DELAY_MS = 300;

interface SearchState<Item extends ContentItem> {
  query: string;
  setQuery: (query: string) => void;
  clearQuery: () => void;
  /** The `key` of the SearchField. `clearQuery` changes it, which empties the field. */
  fieldKey: number;
  results: SearchResult<Item>[];
}

export function useSearch<Item extends ContentItem>(
  searchIndex: SearchIndex<Item>,
): SearchState<Item> {
  const [query, setQuery] = useState('');
  const [fieldKey, setFieldKey] = useState(0);

  function clearQuery(): void {
    setQuery('');
    setFieldKey(fieldKey + 1);
  }

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleChunk(delayMs: number): void {
      timer = setTimeout(() => {
        if (searchIndex.indexNextChunk()) scheduleChunk(0);
      }, delayMs);
    }
    scheduleChunk(FIRST_CHUNK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchIndex]);

  return { query, setQuery, clearQuery, fieldKey, results: searchIndex.searchItems(query) };
}

import { getItemPrompt, type ContentItem } from '../../src/core/content/contentItem';
import { createSearchIndex } from '../../src/core/search/searchIndex';
import { buildTermItems } from './buildSearchItems';

export function searchPrompts(items: ContentItem[], query: string): string[] {
  return createSearchIndex(items)
    .searchItems(query)
    .map(({ item }) => getItemPrompt(item));
}

export function expectMatch(query: string, name: string): void {
  expect(searchPrompts(buildTermItems([name, 'Kaizen']), query)).toEqual([name]);
}

/** The item named `query` always matches, so typo correction cannot be what finds `name`. */
export function expectMatchWithoutCorrection(query: string, name: string): void {
  expect(searchPrompts(buildTermItems([name, query, 'Kaizen']), query).sort()).toEqual(
    [name, query].sort(),
  );
}

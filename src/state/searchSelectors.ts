import { createSelector } from '@reduxjs/toolkit';

import { sortEntriesByName } from '../core/content/alphabet';
import { sortByTopic } from '../core/content/contentIndex';
import type { ContentItem } from '../core/content/contentItem';
import { createSearchIndex } from '../core/search/searchIndex';
import { selectContentIndex } from './study/studySelectors';

export const selectReferenceSearchIndex = createSelector(
  [selectContentIndex],
  ({ terms, metrics }) => createSearchIndex(sortEntriesByName([...terms, ...metrics])),
);

export const selectBrowseSearchIndexes = createSelector([selectContentIndex], (contentIndex) => {
  const { card, mcq, tf } = contentIndex.practiceItemsByMode;
  return {
    card: createSearchIndex<ContentItem>(sortByTopic(contentIndex, card)),
    mcq: createSearchIndex<ContentItem>(sortByTopic(contentIndex, mcq)),
    tf: createSearchIndex<ContentItem>(sortByTopic(contentIndex, tf)),
  };
});

import { useState, type ReactNode } from 'react';

import { canAccess } from '../../core/access';
import { getItemPrompt } from '../../core/content/contentItem';
import { formatCount } from '../../core/format';
import { splitHighlights } from '../../core/search/highlights';
import type { SearchResult } from '../../core/search/searchIndex';
import { selectIsPremium } from '../../state/entitlement/entitlementSlice';
import { useAppSelector, useContentIndex, useContentSelector } from '../../state/hooks';
import { selectBrowseSearchIndexes } from '../../state/searchSelectors';
import { AppText } from '../../ui/AppText';
import { SearchField } from '../../ui/controls/SearchField';
import { Screen } from '../../ui/layout/Screen';
import { ScreenControls } from '../../ui/layout/ScreenBars';
import { VirtualList } from '../../ui/lists/VirtualList';
import { TextButton } from '../../ui/TextButton';
import type { ScreenProps } from '../navigation';
import { BackHeader } from '../shared/BackHeader';
import { ItemRow } from '../shared/ItemRow';
import { NoMatches } from '../shared/NoMatches';
import { STUDY_MODE_DETAILS } from '../shared/studyModes';
import { useSearch } from '../shared/useSearch';
import {
  ALL_TOPICS,
  describeTopicFilter,
  matchesTopicFilter,
  type TopicFilter,
} from './topicFilter';
import { TopicFilterSheet } from './TopicFilterSheet';

/** Lists what a free user can open first, under headings. */
function groupByAccess(results: SearchResult[], isPremium: boolean): (SearchResult | string)[] {
  const lockedResults = results.filter(({ item }) => !canAccess(item, isPremium));
  if (lockedResults.length === 0 || lockedResults.length === results.length) return results;
  return [
    'Free',
    ...results.filter(({ item }) => canAccess(item, isPremium)),
    'Premium',
    ...lockedResults,
  ];
}

export function BrowseScreen({ route }: ScreenProps<'Browse'>): ReactNode {
  const { mode, domainFilter } = route.params;
  const { title, itemNoun } = STUDY_MODE_DETAILS[mode];
  const contentIndex = useContentIndex();
  const isPremium = useAppSelector(selectIsPremium);
  const { query, setQuery, clearQuery, fieldKey, results } = useSearch(
    useContentSelector(selectBrowseSearchIndexes)[mode],
  );
  const [filter, setFilter] = useState<TopicFilter>({ ...ALL_TOPICS, domainFilter });
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const filterText = describeTopicFilter(contentIndex, filter);
  const filteredResults = results.filter(({ item }) => matchesTopicFilter(item, filter));

  function showAll(): void {
    clearQuery();
    setFilter(ALL_TOPICS);
  }

  return (
    <Screen>
      <BackHeader title={title}>
        <TextButton icon="filter-variant" label="Topics" onPress={() => setIsFilterOpen(true)} />
      </BackHeader>
      <ScreenControls>
        <SearchField key={fieldKey} label={`Search ${itemNoun}s`} onSearch={setQuery} />
        <AppText variant="toolbar" color="secondaryText">
          {formatCount(filteredResults.length, itemNoun)} · {filterText}
        </AppText>
      </ScreenControls>
      {filteredResults.length === 0 ? (
        <NoMatches onShowAll={showAll} />
      ) : (
        <VirtualList
          rows={groupByAccess(filteredResults, isPremium)}
          getRowKey={({ item }) => item.id}
          renderRow={(result) => (
            <ItemRow
              item={result.item}
              promptParts={splitHighlights(getItemPrompt(result.item), result, query)}
            />
          )}
          scrollResetKey={query + filterText}
        />
      )}
      {isFilterOpen && (
        <TopicFilterSheet
          filter={filter}
          onChange={setFilter}
          onDismiss={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}

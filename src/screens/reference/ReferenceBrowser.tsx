import { useRef, useState, type ReactNode } from 'react';

import { groupBy } from '../../core/collections';
import { getEntryInitial } from '../../core/content/alphabet';
import { isInDomain } from '../../core/content/contentIndex';
import { getItemPrompt, type ReferenceEntry } from '../../core/content/contentItem';
import type { DomainFilter } from '../../core/content/types';
import { useContentSelector } from '../../state/hooks';
import { selectReferenceSearchIndex } from '../../state/searchSelectors';
import { SearchField } from '../../ui/controls/SearchField';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { IconButton } from '../../ui/IconButton';
import { ScreenControls } from '../../ui/layout/ScreenBars';
import { VirtualList, type VirtualListHandle } from '../../ui/lists/VirtualList';
import { Column, Row } from '../../ui/Stack';
import { useAppTheme } from '../../ui/theme/theme';
import { NoMatches } from '../shared/NoMatches';
import { useSearch } from '../shared/useSearch';
import { EntryRow } from './EntryRow';
import { LetterIndexSheet } from './LetterIndexSheet';

type EntryType = ReferenceEntry['type'];

const SEGMENTS: { value: EntryType; title: string }[] = [
  { value: 'term', title: 'Glossary' },
  { value: 'metric', title: 'Models & Metrics' },
];

/** The search field, the two segments and the list: A–Z without a query, by relevance with one. */
export function ReferenceBrowser({ domainFilter }: { domainFilter: DomainFilter }): ReactNode {
  const { query, setQuery, clearQuery, fieldKey, results } = useSearch(
    useContentSelector(selectReferenceSearchIndex),
  );
  const [selection, setSelection] = useState<{ type: EntryType; query: string }>({
    type: 'term',
    query,
  });
  const [isLetterIndexOpen, setIsLetterIndexOpen] = useState(false);
  const { hasLargeText } = useAppTheme();
  const listRef = useRef<VirtualListHandle>(null);

  const domainResults = results.filter(({ item }) => isInDomain(item, domainFilter));
  const resultsByType = groupBy(domainResults, ({ item }) => item.type);
  // An entry with exactly the typed name decides the segment, until the user picks one for this query.
  const bestEntry = domainResults[0]?.item;
  const isExactName = bestEntry && getItemPrompt(bestEntry).toLowerCase() === query.toLowerCase();
  const preferredType = isExactName && selection.query !== query ? bestEntry.type : selection.type;
  // When only the other segment has results, it is the one shown.
  const shownType = resultsByType.has(preferredType)
    ? preferredType
    : (bestEntry?.type ?? preferredType);
  const shownResults = resultsByType.get(shownType) ?? [];
  const isSearching = query !== '';
  const letterGroups = isSearching
    ? []
    : [...groupBy(shownResults, ({ item }) => getEntryInitial(item))];
  const countSeparator = hasLargeText ? '\n' : ' · ';
  const choices = SEGMENTS.map(({ value, title }) => ({
    value,
    label: `${title}${countSeparator}${resultsByType.get(value)?.length ?? 0}`,
  }));

  function scrollToLetter(letter: string): void {
    setIsLetterIndexOpen(false);
    listRef.current?.scrollToHeading(letter);
  }

  return (
    <>
      <ScreenControls>
        <Row>
          <Column isFlexible>
            <SearchField key={fieldKey} label="Search reference" onSearch={setQuery} />
          </Column>
          {!isSearching && (
            <IconButton
              isFilled
              icon="sort-alphabetical-variant"
              label="Jump to a letter"
              onPress={() => setIsLetterIndexOpen(true)}
            />
          )}
        </Row>
        <SegmentedControl
          label="Reference section"
          choices={choices}
          selectedValue={shownType}
          onSelect={(type) => setSelection({ type, query })}
        />
      </ScreenControls>
      {shownResults.length === 0 ? (
        <NoMatches onShowAll={clearQuery} />
      ) : (
        <VirtualList
          ref={listRef}
          rows={isSearching ? shownResults : letterGroups.flat(2)}
          getRowKey={({ item }) => item.id}
          renderRow={(result) => <EntryRow result={result} query={query} />}
          scrollResetKey={shownType + query}
        />
      )}
      {isLetterIndexOpen && (
        <LetterIndexSheet
          letters={letterGroups.map(([letter]) => letter)}
          onSelect={scrollToLetter}
          onDismiss={() => setIsLetterIndexOpen(false)}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';

import { getItemPrompt, type ReferenceEntry } from '../../core/content/contentItem';
import { splitHighlights } from '../../core/search/highlights';
import type { SearchResult } from '../../core/search/searchIndex';
import { useContentIndex } from '../../state/hooks';
import { AppText } from '../../ui/AppText';
import { HighlightedText } from '../../ui/HighlightedText';
import { RowFrame } from '../../ui/lists/RowFrame';
import { useIsLocked } from '../shared/useIsLocked';
import { useOpenContent } from '../shared/useOpenContent';

const MAX_DEFINITION_LINES = 2;

export function EntryRow({
  result,
  query,
}: {
  result: SearchResult<ReferenceEntry>;
  query: string;
}): ReactNode {
  const entry = result.item;
  const { domainById } = useContentIndex();
  const openContent = useOpenContent();
  const isLocked = useIsLocked(entry);
  const name = getItemPrompt(entry);
  const lockedText = `${domainById[entry.domainId].shortName} · Premium`;
  return (
    <RowFrame
      label={`${name}, ${isLocked ? lockedText : entry.definition}`}
      isLocked={isLocked}
      onPress={() => openContent({ type: 'item', sessionItem: { itemId: entry.id } }, isLocked)}
    >
      <AppText variant="heading">
        <HighlightedText parts={splitHighlights(name, result, query)} />
      </AppText>
      <AppText
        variant="secondary"
        color="secondaryText"
        numberOfLines={query === '' ? MAX_DEFINITION_LINES : undefined}
      >
        {isLocked ? (
          lockedText
        ) : (
          <HighlightedText parts={splitHighlights(entry.definition, result, query)} />
        )}
      </AppText>
    </RowFrame>
  );
}

import type { ReactNode } from 'react';

import { findItems } from '../../core/content/contentIndex';
import { getItemPrompt, type ContentItem } from '../../core/content/contentItem';
import { useContentIndex } from '../../state/hooks';
import { LinkChip } from '../../ui/LinkChip';
import { Row } from '../../ui/Stack';
import { useIsLocked } from './useIsLocked';
import { useOpenContent } from './useOpenContent';

function EntryLink({ entry }: { entry: ContentItem }): ReactNode {
  const openContent = useOpenContent();
  const isLocked = useIsLocked(entry);
  return (
    <LinkChip
      label={getItemPrompt(entry)}
      isLocked={isLocked}
      onPress={() => openContent({ type: 'item', sessionItem: { itemId: entry.id } }, isLocked)}
    />
  );
}

export function RelatedEntries({ entryIds }: { entryIds: string[] }): ReactNode {
  const entries = findItems(useContentIndex(), entryIds);
  if (entries.length === 0) return null;
  // Each chip is taller than it looks, for its touch target, so the rows need no spacing.
  return (
    <Row canWrap style={{ rowGap: 0, marginVertical: -4 }}>
      {entries.map((entry) => (
        <EntryLink key={entry.id} entry={entry} />
      ))}
    </Row>
  );
}

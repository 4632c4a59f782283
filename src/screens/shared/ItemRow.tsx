import type { ReactNode } from 'react';

import { getItemPrompt, type ContentItem } from '../../core/content/contentItem';
import type { HighlightPart } from '../../core/search/highlights';
import type { SessionItem } from '../../core/session/types';
import { useContentIndex } from '../../state/hooks';
import { AppText } from '../../ui/AppText';
import { HighlightedText } from '../../ui/HighlightedText';
import { RowFrame } from '../../ui/lists/RowFrame';
import { useAppTheme } from '../../ui/theme/theme';
import { formatItemTopic } from './ItemBadges';
import { useIsLocked } from './useIsLocked';
import { useOpenContent } from './useOpenContent';

const MAX_PROMPT_LINES = 3;
const MAX_LARGE_PROMPT_LINES = 6;

interface ItemRowProps {
  item: ContentItem;
  /** The option order or the generated problem to show on opening. */
  sessionItem?: SessionItem;
  selectedIndex?: number;
  promptParts?: HighlightPart[];
  leading?: ReactNode;
}

/** Shows only the prompt of `item`, so it is safe for a locked one. */
export function ItemRow({
  item,
  sessionItem,
  selectedIndex,
  promptParts,
  leading,
}: ItemRowProps): ReactNode {
  const contentIndex = useContentIndex();
  const openContent = useOpenContent();
  const isLocked = useIsLocked(item);
  const { hasLargeText } = useAppTheme();
  const prompt = getItemPrompt(item);
  const topicText = formatItemTopic(contentIndex, item);
  return (
    <RowFrame
      label={`${prompt}, ${topicText}`}
      leading={leading}
      isLocked={isLocked}
      onPress={() =>
        openContent(
          { type: 'item', sessionItem: sessionItem ?? { itemId: item.id }, selectedIndex },
          isLocked,
        )
      }
    >
      <AppText numberOfLines={hasLargeText ? MAX_LARGE_PROMPT_LINES : MAX_PROMPT_LINES}>
        {promptParts ? <HighlightedText parts={promptParts} /> : prompt}
      </AppText>
      <AppText variant="caption" color={item.domainId}>
        {topicText}
      </AppText>
    </RowFrame>
  );
}

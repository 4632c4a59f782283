import type { ReactNode } from 'react';

import { selectIsBookmarked, toggleBookmark } from '../../state/bookmarks';
import { useAppDispatch, useAppSelector, useContentIndex } from '../../state/hooks';
import { IconButton } from '../../ui/IconButton';
import { useGuardedHandler } from './useGuardedHandler';

/** Renders nothing for a generated problem, whose `itemId` is not in the pack. */
export function BookmarkButton({ itemId }: { itemId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const contentIndex = useContentIndex();
  const isBookmarked = useAppSelector((state) => selectIsBookmarked(state, itemId));
  const handlePress = useGuardedHandler(() => dispatch(toggleBookmark(itemId)));
  if (!contentIndex.itemById.has(itemId)) return null;
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={isBookmarked ? 'Remove bookmark' : 'Add bookmark'}
      color={isBookmarked ? 'primary' : 'text'}
      onPress={handlePress}
    />
  );
}

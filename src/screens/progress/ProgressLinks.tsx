import type { ReactNode } from 'react';

import { useContentSelector } from '../../state/hooks';
import { selectBookmarkedItems, selectMissedItems } from '../../state/study/studySelectors';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { useAppNavigation } from '../navigation';

export function ProgressLinks(): ReactNode {
  const navigation = useAppNavigation();
  const missedCount = useContentSelector(selectMissedItems).length;
  const bookmarkCount = useContentSelector(selectBookmarkedItems).length;
  return (
    <ListCard>
      <ListRow
        icon="close-circle-outline"
        tone="error"
        title="Missed items"
        subtitle={missedCount === 0 ? 'None' : `${missedCount} to put right`}
        onPress={() => navigation.navigate('MissedItems')}
      />
      <ListRow
        icon="bookmark-outline"
        title="Bookmarks"
        subtitle={bookmarkCount === 0 ? 'None' : `${bookmarkCount} saved`}
        onPress={() => navigation.navigate('Bookmarks')}
      />
    </ListCard>
  );
}

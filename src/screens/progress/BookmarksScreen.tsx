import type { ReactNode } from 'react';

import { useContentSelector } from '../../state/hooks';
import { selectBookmarkedItems } from '../../state/study/studySelectors';
import { EmptyState } from '../../ui/emptyStates/EmptyState';
import { CardsIllustration } from '../../ui/emptyStates/illustrations';
import { useAppNavigation } from '../navigation';
import { ItemList } from './ItemList';

export function BookmarksScreen(): ReactNode {
  const navigation = useAppNavigation();
  const emptyState = (
    <EmptyState
      illustration={<CardsIllustration icon="bookmark-outline" />}
      title="No bookmarks yet"
      message="Tap the bookmark at the top of any card, question or entry to keep it here."
      action={{
        label: 'Browse the reference',
        onPress: () => navigation.popTo('Tabs', { screen: 'Reference' }),
      }}
    />
  );
  return (
    <ItemList
      title="Bookmarks"
      items={useContentSelector(selectBookmarkedItems)}
      emptyState={emptyState}
    />
  );
}

import type { ReactNode } from 'react';

import { filterAccessible } from '../../core/access';
import type { ContentItem } from '../../core/content/contentItem';
import { formatCount } from '../../core/format';
import {
  createItemsDraft,
  createQuickDraft,
  orderForStudy,
} from '../../core/session/sessionDrafts';
import { selectIsPremium } from '../../state/entitlement/entitlementSlice';
import { useAppSelector, useContentSelector } from '../../state/hooks';
import { selectBookmarkedItems, selectMissedItems } from '../../state/study/studySelectors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/emptyStates/EmptyState';
import { CardsIllustration } from '../../ui/emptyStates/illustrations';
import { PageTitle } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { ScreenFooter } from '../../ui/layout/ScreenBars';
import { VirtualList } from '../../ui/lists/VirtualList';
import { useAppNavigation } from '../navigation';
import { BackHeader } from '../shared/BackHeader';
import { ItemRow } from '../shared/ItemRow';
import { Page } from '../shared/Page';
import { useStartSession } from '../shared/useStartSession';

interface ItemListProps {
  title: string;
  items: ContentItem[];
  emptyState: ReactNode;
}

function ItemList({ title, items, emptyState }: ItemListProps): ReactNode {
  const startSession = useStartSession();
  const accessibleCount = filterAccessible(items, useAppSelector(selectIsPremium)).length;
  if (items.length === 0) return <Page title={title}>{emptyState}</Page>;
  return (
    <Screen>
      <BackHeader />
      <VirtualList
        header={<PageTitle title={title} />}
        rows={items}
        getRowKey={({ id }) => id}
        renderRow={(item) => <ItemRow item={item} />}
      />
      {accessibleCount > 0 && (
        <ScreenFooter>
          <Button
            label={`Review ${formatCount(accessibleCount, 'item')}`}
            onPress={() =>
              startSession((context) =>
                createItemsDraft(context, 'review', orderForStudy(context, items)),
              )
            }
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function MissedItemsScreen(): ReactNode {
  const startSession = useStartSession();
  const emptyState = (
    <EmptyState
      illustration={<CardsIllustration icon="check" tone="success" />}
      title="No missed items"
      message="An item that you get wrong stays here until you get it right."
      action={{ label: 'Start a quick session', onPress: () => startSession(createQuickDraft) }}
    />
  );
  return (
    <ItemList
      title="Missed items"
      items={useContentSelector(selectMissedItems)}
      emptyState={emptyState}
    />
  );
}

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

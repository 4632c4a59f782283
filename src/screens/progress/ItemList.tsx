import type { ReactNode } from 'react';

import { filterAccessible } from '../../core/access';
import type { ContentItem } from '../../core/content/contentItem';
import { formatCount } from '../../core/format';
import { createItemsDraft, orderForStudy } from '../../core/session/sessionDrafts';
import { selectIsPremium } from '../../state/entitlement/entitlementSlice';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { PageTitle } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { ScreenFooter } from '../../ui/layout/ScreenBars';
import { VirtualList } from '../../ui/lists/VirtualList';
import { BackHeader } from '../shared/BackHeader';
import { ItemRow } from '../shared/ItemRow';
import { Page } from '../shared/Page';
import { useStartSession } from '../shared/useStartSession';

interface ItemListProps {
  title: string;
  items: ContentItem[];
  emptyState: ReactNode;
}

export function ItemList({ title, items, emptyState }: ItemListProps): ReactNode {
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

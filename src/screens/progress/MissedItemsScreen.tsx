import type { ReactNode } from 'react';

import { createQuickDraft } from '../../core/session/sessionDrafts';
import { useContentSelector } from '../../state/hooks';
import { selectMissedItems } from '../../state/study/studySelectors';
import { EmptyState } from '../../ui/emptyStates/EmptyState';
import { CardsIllustration } from '../../ui/emptyStates/illustrations';
import { useStartSession } from '../shared/useStartSession';
import { ItemList } from './ItemList';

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

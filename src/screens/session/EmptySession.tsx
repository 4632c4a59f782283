import type { ReactNode } from 'react';

import { createQuickDraft } from '../../core/session/sessionDrafts';
import { EmptyState } from '../../ui/emptyStates/EmptyState';
import { CardsIllustration } from '../../ui/emptyStates/illustrations';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { BackHeader } from '../shared/BackHeader';
import { useStartSession } from '../shared/useStartSession';

/** Replaces the Summary when Resume dropped every item of a session that has no answers. */
export function EmptySession(): ReactNode {
  const startSession = useStartSession();
  return (
    <>
      <BackHeader isModal />
      <ScreenBody>
        <EmptyState
          illustration={<CardsIllustration icon="archive-outline" />}
          title="Nothing left in this session"
          message="Its items are no longer available."
          action={{ label: 'Start a quick session', onPress: () => startSession(createQuickDraft) }}
        />
      </ScreenBody>
    </>
  );
}

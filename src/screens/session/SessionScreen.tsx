import type { ReactNode } from 'react';

import { formatCount } from '../../core/format';
import { resolveSessionItem } from '../../core/session/sessionItems';
import { useAppSelector, useContentIndex } from '../../state/hooks';
import { selectSkippedItemCount } from '../../state/study/sessionViewSlice';
import { selectCurrentSessionItem, selectLastSession } from '../../state/study/studySelectors';
import { Screen } from '../../ui/layout/Screen';
import { ScreenControls } from '../../ui/layout/ScreenBars';
import { Notice } from '../../ui/Notice';
import { EmptySession } from './EmptySession';
import { ItemStep } from './ItemStep';
import { MatchingStep } from './MatchingStep';
import { SessionSummary } from './SessionSummary';

function CurrentStep(): ReactNode {
  const contentIndex = useContentIndex();
  const session = useAppSelector(selectLastSession);
  const sessionItem = useAppSelector(selectCurrentSessionItem);
  const item = sessionItem && resolveSessionItem(contentIndex, sessionItem);
  if (!session || session.items.length === 0) return <EmptySession />;
  if (!sessionItem || !item) return <SessionSummary session={session} />;

  const round = session.rounds.find(({ termIds }) => termIds.includes(item.id));
  if (round) {
    return (
      <MatchingStep
        key={`${session.id}/${session.rounds.indexOf(round)}`}
        session={session}
        round={round}
        sessionItem={sessionItem}
        item={item}
      />
    );
  }
  return <ItemStep key={session.id} session={session} sessionItem={sessionItem} item={item} />;
}

export function SessionScreen(): ReactNode {
  const skippedItemCount = useAppSelector(selectSkippedItemCount);
  return (
    <Screen>
      {skippedItemCount > 0 && (
        <ScreenControls>
          <Notice
            isBanner
            tone="warning"
            icon="lock-outline"
            message={`Premium is not active. Skipped ${formatCount(skippedItemCount, 'locked item')}.`}
          />
        </ScreenControls>
      )}
      <CurrentStep />
    </Screen>
  );
}

import type { ReactNode } from 'react';

import { formatCount, formatDuration, formatPercent } from '../../core/format';
import {
  createMissesDraft,
  createRepeatDraft,
  listReviewableMisses,
} from '../../core/session/derivedDrafts';
import { summarizeSession } from '../../core/session/sessionSummary';
import type { Session } from '../../core/session/types';
import { useContentIndex, useContentSelector } from '../../state/hooks';
import { selectStudyContext } from '../../state/study/studySelectors';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ScoreBar } from '../../ui/indicators/ScoreBar';
import { ScoreHeader } from '../../ui/indicators/ScoreHeader';
import { StatsCard } from '../../ui/indicators/StatsCard';
import { SectionHeading } from '../../ui/layout/Headings';
import { ScreenFooter } from '../../ui/layout/ScreenBars';
import { VirtualList } from '../../ui/lists/VirtualList';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { useAppNavigation } from '../navigation';
import { BackHeader } from '../shared/BackHeader';
import { ItemRow } from '../shared/ItemRow';
import { useGuardedHandler } from '../shared/useGuardedHandler';
import { useStartSession } from '../shared/useStartSession';
import { UndoButton } from './UndoButton';

function SummaryActions({ session }: { session: Session }): ReactNode {
  const navigation = useAppNavigation();
  const startSession = useStartSession();
  const missCount = listReviewableMisses(useContentSelector(selectStudyContext), session).length;
  const showHome = useGuardedHandler(() => navigation.popTo('Tabs', { screen: 'Home' }));
  return (
    <ScreenFooter>
      {missCount > 0 && (
        <Button
          label={`Review ${formatCount(missCount, 'miss', 'misses')}`}
          onPress={() => startSession((context) => createMissesDraft(context, session))}
        />
      )}
      <Row>
        <Button
          isFlexible
          variant="secondary"
          label="Repeat"
          onPress={() => startSession((context) => createRepeatDraft(context, session))}
        />
        <Button
          isFlexible
          variant={missCount > 0 ? 'secondary' : 'primary'}
          label="Home"
          onPress={showHome}
        />
      </Row>
    </ScreenFooter>
  );
}

export function SessionSummary({ session }: { session: Session }): ReactNode {
  const { answerCount, correctCount, msTaken, newlyMasteredCount, domainTotals, misses } =
    summarizeSession(useContentIndex(), session);
  const affectsMastery = newlyMasteredCount !== null;
  const header = (
    <>
      <ScoreHeader
        title="Session complete"
        tone="success"
        correctCount={correctCount}
        totalCount={answerCount}
      />
      <StatsCard
        stats={[
          { label: 'Time', value: formatDuration(msTaken) },
          { label: 'Accuracy', value: formatPercent(correctCount, answerCount) },
          ...(affectsMastery ? [{ label: 'Mastered', value: `+${newlyMasteredCount}` }] : []),
        ]}
      />
      {domainTotals.length > 0 && (
        <Card gap="md">
          {domainTotals.map(({ domain, ...totals }) => (
            <ScoreBar
              key={domain.id}
              label={domain.shortName}
              tone={domain.id}
              correctCount={totals.correctCount}
              totalCount={totals.answerCount}
            />
          ))}
        </Card>
      )}
      {misses.length > 0 && <SectionHeading title="Missed" />}
      {answerCount > 0 && correctCount === answerCount && (
        <Notice
          tone="success"
          icon="check-circle"
          message={
            affectsMastery
              ? 'No misses. Three right answers in a row master an item.'
              : 'No misses.'
          }
        />
      )}
    </>
  );
  return (
    <>
      <BackHeader isModal>
        <UndoButton />
      </BackHeader>
      <VirtualList
        header={header}
        rows={misses}
        getRowKey={({ itemId }) => itemId}
        renderRow={({ item, sessionItem, selectedIndex }) => (
          <ItemRow
            item={item}
            sessionItem={sessionItem}
            selectedIndex={selectedIndex}
            leading={<Icon name="close-circle" color="error" size={20} />}
          />
        )}
      />
      <SummaryActions session={session} />
    </>
  );
}

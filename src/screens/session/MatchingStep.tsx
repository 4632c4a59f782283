import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sum } from 'simple-statistics';

import { formatCount } from '../../core/format';
import { findAnswer } from '../../core/session/sessionProgress';
import type { MatchingRound } from '../../core/session/types';
import { useAppDispatch } from '../../state/hooks';
import { finishSessionEarly, showNextItem } from '../../state/study/answerThunks';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ScreenFooter } from '../../ui/layout/ScreenBars';
import { Row } from '../../ui/Stack';
import { SPACING } from '../../ui/theme/tokens';
import { MatchingBoard } from './MatchingBoard';
import { SessionHeader } from './SessionHeader';
import type { StepProps } from './stepProps';

export function MatchingStep({
  session,
  round,
  sessionItem,
  item,
}: StepProps & { round: MatchingRound }): ReactNode {
  const dispatch = useAppDispatch();
  const matchedIds = round.termIds.filter((termId) => findAnswer(session, termId));
  const missCount = sum(round.termIds.map((termId) => session.missCountByTermId[termId] ?? 0));
  const hasNextRound = session.state === 'active';

  function showSummary(): void {
    if (dispatch(showNextItem(sessionItem, item))) dispatch(finishSessionEarly());
  }

  return (
    <>
      <SessionHeader position={matchedIds.length} total={round.termIds.length}>
        <View style={styles.missCount}>
          <Badge
            variant="toolbar"
            tone={missCount > 0 ? 'error' : 'primary'}
            label={formatCount(missCount, 'miss', 'misses')}
          />
        </View>
      </SessionHeader>
      <MatchingBoard
        round={round}
        matchedIds={matchedIds}
        caption={`Round ${session.rounds.indexOf(round) + 1} of ${session.rounds.length}`}
      />
      {matchedIds.length === round.termIds.length && (
        <ScreenFooter>
          <Row gap="md">
            <Button
              isFlexible
              variant={hasNextRound ? 'secondary' : 'primary'}
              label="Summary"
              onPress={showSummary}
            />
            {hasNextRound && (
              <Button
                isFlexible
                label="Next round"
                onPress={() => dispatch(showNextItem(sessionItem, item))}
              />
            )}
          </Row>
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  missCount: { marginRight: SPACING.md },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount, formatPercent } from '../../core/format';
import {
  createReadinessDraft,
  MIN_ATTEMPT_COUNT,
  type InsufficientAttempts,
  type ReadinessEstimate,
} from '../../core/progress/readiness';
import { useContentSelector } from '../../state/hooks';
import { selectReadiness } from '../../state/progressSelectors';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/indicators/ProgressBar';
import { RangeBar } from '../../ui/indicators/RangeBar';
import { Row } from '../../ui/Stack';
import { useStartSession } from '../shared/useStartSession';

function EstimatedScore({ estimate }: { estimate: ReadinessEstimate }): ReactNode {
  const { score, lowerBound, upperBound, attemptCount } = estimate;
  const scoreText = formatPercent(score, 1);
  const lowerPercent = Math.round(100 * lowerBound);
  const upperPercent = Math.round(100 * upperBound);
  return (
    <>
      <Row
        canWrap
        accessible
        role="group"
        aria-label={`Expected score ${scoreText}, likely between ${lowerPercent}% and ${upperPercent}%`}
        style={styles.score}
      >
        <AppText variant="display">{scoreText}</AppText>
        <AppText color="secondaryText">
          likely {lowerPercent}–{upperPercent}%
        </AppText>
      </Row>
      <RangeBar value={score} lowerBound={lowerBound} upperBound={upperBound} />
      <AppText variant="caption" color="secondaryText">
        From your first try at your latest {attemptCount} questions, weighted by domain, with a 90%
        range. It applies to this app’s mock exams, and is not your chance of passing.
      </AppText>
    </>
  );
}

function MissingAttempts({ readiness }: { readiness: InsufficientAttempts }): ReactNode {
  const startSession = useStartSession();
  const { attemptCount, missingCount } = readiness;
  return (
    <>
      <AppText variant="title">{formatCount(missingCount, 'more question')} needed</AppText>
      <ProgressBar part={attemptCount} total={attemptCount + missingCount} />
      <AppText variant="caption" color="secondaryText">
        An estimate takes your first try at {MIN_ATTEMPT_COUNT} questions, with one from every
        domain. Repeats, cards, drills and matching do not count.
      </AppText>
      <Button
        label={`Answer ${formatCount(missingCount, 'question')}`}
        onPress={() => startSession((context) => createReadinessDraft(context, readiness))}
      />
    </>
  );
}

export function ReadinessCard(): ReactNode {
  const readiness = useContentSelector(selectReadiness);
  return (
    <Card>
      <AppText role="heading" variant="badge" color="secondaryText">
        Expected score on a mock exam
      </AppText>
      {readiness.status === 'estimated' ? (
        <EstimatedScore estimate={readiness} />
      ) : (
        <MissingAttempts readiness={readiness} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ score: { alignItems: 'baseline' } });

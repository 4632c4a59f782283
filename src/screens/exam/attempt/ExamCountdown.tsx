import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCountdownMs } from '../../../core/exam/examClock';
import type { ExamAttempt } from '../../../core/exam/types';
import { formatDuration, formatMinutes } from '../../../core/format';
import { MINUTE_MS } from '../../../core/time';
import { selectNowMs } from '../../../state/clock';
import { useAppSelector } from '../../../state/hooks';
import { Badge } from '../../../ui/Badge';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';

const LOW_TIME_MS = 5 * MINUTE_MS;

interface ExamCountdownProps {
  attempt: ExamAttempt;
  /** Makes the countdown the Pause button. */
  onPause?: () => void;
}

export function ExamCountdown({ attempt, onPause }: ExamCountdownProps): ReactNode {
  const countdownMs = useAppSelector((state) => getCountdownMs(attempt, selectNowMs(state)));
  return (
    <View style={[styles.frame, !onPause && styles.inset]}>
      <View accessible role="timer" aria-label={`${formatMinutes(countdownMs)} left`}>
        <Badge
          variant="toolbar"
          tone={countdownMs < LOW_TIME_MS ? 'error' : 'primary'}
          icon={onPause ? 'pause' : 'timer-outline'}
          label={formatDuration(countdownMs)}
        />
      </View>
      {/* A sibling of the timer, so that the name of the button does not change with the time. */}
      {onPause && <Touchable aria-label="Pause" onPress={onPause} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  inset: { marginRight: SPACING.md },
  button: { position: 'absolute', inset: 0, borderRadius: RADIUS.control },
});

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
  const timeLabel = `${formatMinutes(countdownMs)} left`;
  const badge = (
    <Badge
      variant="toolbar"
      tone={countdownMs < LOW_TIME_MS ? 'error' : 'primary'}
      icon={onPause ? 'pause' : 'timer-outline'}
      label={formatDuration(countdownMs)}
    />
  );
  return onPause ? (
    <Touchable aria-label={`Pause, ${timeLabel}`} onPress={onPause} style={styles.button}>
      {badge}
    </Touchable>
  ) : (
    <View accessible role="timer" aria-label={timeLabel} style={styles.timer}>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', borderRadius: RADIUS.control },
  timer: { marginRight: SPACING.md },
});

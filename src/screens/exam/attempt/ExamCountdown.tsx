import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getRemainingMs } from '../../../core/exam/examClock';
import type { ExamAttempt } from '../../../core/exam/types';
import { formatDuration, formatMinutes } from '../../../core/format';
import { MINUTE_MS } from '../../../core/time';
import { selectNowMs } from '../../../state/clock';
import { useAppSelector } from '../../../state/hooks';
import { Badge } from '../../../ui/Badge';

const LOW_TIME_MS = 5 * MINUTE_MS;

export function ExamCountdown({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const remainingMs = useAppSelector((state) => getRemainingMs(attempt, selectNowMs(state)));
  const isLow = remainingMs < LOW_TIME_MS;
  return (
    <View accessible role="timer" aria-label={`${formatMinutes(remainingMs)} left`}>
      <Badge
        variant="toolbar"
        tone={isLow ? 'error' : 'primary'}
        icon={isLow ? 'timer-alert-outline' : 'timer-outline'}
        label={formatDuration(remainingMs)}
      />
    </View>
  );
}

import type { ReactNode } from 'react';

import { getExamPace } from '../../../core/exam/examClock';
import { countAnswered } from '../../../core/exam/examResults';
import type { ExamAttempt } from '../../../core/exam/types';
import { formatMinutes } from '../../../core/format';
import { getElapsedMs } from '../../../core/stopwatch';
import { selectNowMs } from '../../../state/clock';
import { useAppSelector } from '../../../state/hooks';
import { Badge } from '../../../ui/Badge';

export function ExamPaceBadge({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const elapsedMs = useAppSelector((state) => getElapsedMs(attempt.stopwatch, selectNowMs(state)));
  const { status, differenceMs } = getExamPace(countAnswered(attempt.questions), elapsedMs);
  const label = status === 'onPace' ? 'On pace' : `${formatMinutes(differenceMs)} ${status}`;
  return (
    <Badge icon="speedometer" tone={status === 'behind' ? 'warning' : 'success'} label={label} />
  );
}

import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { getExamPace } from '../../../core/exam/examClock';
import { countAnswered } from '../../../core/exam/examResults';
import { formatMinutes } from '../../../core/format';
import { getElapsedMs } from '../../../core/stopwatch';
import { selectNowMs } from '../../../state/clock';
import { selectActiveExam } from '../../../state/exam/examSelectors';
import { useAppSelector } from '../../../state/hooks';
import type { RootState } from '../../../state/types';
import { Badge } from '../../../ui/Badge';

function selectPaceBadge(state: RootState): { label: string; tone: 'warning' | 'success' } | null {
  const attempt = selectActiveExam(state);
  if (!attempt) return null;
  const elapsedMs = getElapsedMs(attempt.stopwatch, selectNowMs(state));
  const { status, differenceMs } = getExamPace(countAnswered(attempt.questions), elapsedMs);
  return {
    label: status === 'onPace' ? 'On pace' : `${formatMinutes(differenceMs)} ${status}`,
    tone: status === 'behind' ? 'warning' : 'success',
  };
}

export function ExamPaceBadge(): ReactNode {
  const badge = useAppSelector(selectPaceBadge, shallowEqual);
  return badge && <Badge icon="speedometer" {...badge} />;
}

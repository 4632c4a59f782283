import type { ReactNode } from 'react';

import { getCountdownMs, isPaused } from '../../core/exam/examClock';
import { canContinueExam } from '../../core/exam/examRequest';
import type { ExamAttempt } from '../../core/exam/types';
import { formatDuration } from '../../core/format';
import { selectNowMs } from '../../state/clock';
import { selectIsPremium } from '../../state/entitlement/entitlementSlice';
import { useAppSelector, useContentIndex } from '../../state/hooks';
import { ListRow } from '../../ui/lists/ListRow';
import { useOpenContent } from '../shared/useOpenContent';
import { getExamTitle } from './examTitle';

export function ActiveExamRow({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const openContent = useOpenContent();
  const contentIndex = useContentIndex();
  const title = getExamTitle(contentIndex, attempt.examFormId);
  const remainingMs = useAppSelector((state) => getCountdownMs(attempt, selectNowMs(state)));
  const isLocked = !canContinueExam(contentIndex, attempt, useAppSelector(selectIsPremium));
  return (
    <ListRow
      icon={isPaused(attempt) ? 'timer-pause-outline' : 'timer-outline'}
      tone="warning"
      title="Continue exam"
      subtitle={`${title} · ${formatDuration(remainingMs)} left, ${isPaused(attempt) ? 'paused' : 'running'}`}
      isLocked={isLocked}
      onPress={() => openContent({ type: 'examAttempt', attemptId: attempt.id }, isLocked)}
    />
  );
}

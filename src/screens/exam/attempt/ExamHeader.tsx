import type { ReactNode } from 'react';

import type { ExamAttempt } from '../../../core/exam/types';
import { examFlagToggled } from '../../../state/exam/examSlice';
import { pauseExam } from '../../../state/exam/examThunks';
import { useAppDispatch } from '../../../state/hooks';
import { IconButton } from '../../../ui/IconButton';
import { BackHeader } from '../../shared/BackHeader';
import { useGuardedHandler } from '../../shared/useGuardedHandler';
import { ExamCountdown } from './ExamCountdown';
import { useHasCompactToolbar } from './useHasCompactToolbar';

interface ExamHeaderProps {
  attempt: ExamAttempt;
  onOpenGrid: () => void;
}

export function ExamHeader({ attempt, onOpenGrid }: ExamHeaderProps): ReactNode {
  const { id: attemptId, currentIndex, questions } = attempt;
  const dispatch = useAppDispatch();
  const isCompact = useHasCompactToolbar();
  const toggleFlag = useGuardedHandler(() => dispatch(examFlagToggled({ attemptId })));
  const isFlagged = questions[currentIndex]?.isFlagged ?? false;
  const separator = isCompact ? '/' : ' of ';
  return (
    <BackHeader isModal title={`${currentIndex + 1}${separator}${questions.length}`}>
      <ExamCountdown attempt={attempt} onPause={() => dispatch(pauseExam(attemptId))} />
      <IconButton
        icon={isFlagged ? 'flag' : 'flag-outline'}
        label={isFlagged ? 'Remove flag' : 'Flag question'}
        color={isFlagged ? 'warning' : 'text'}
        onPress={toggleFlag}
      />
      {!isCompact && (
        <IconButton icon="view-grid-outline" label="All questions" onPress={onOpenGrid} />
      )}
    </BackHeader>
  );
}

import type { ReactNode } from 'react';

import type { ExamAttempt } from '../../../core/exam/types';
import { pauseExam } from '../../../state/exam/examThunks';
import { useAppDispatch } from '../../../state/hooks';
import { IconButton } from '../../../ui/IconButton';
import { BackHeader } from '../../shared/BackHeader';
import { ExamCountdown } from './ExamCountdown';

export function ExamHeader({
  attempt,
  onOpenGrid,
}: {
  attempt: ExamAttempt;
  onOpenGrid: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <BackHeader isModal>
      <ExamCountdown attempt={attempt} />
      <IconButton icon="pause" label="Pause" onPress={() => dispatch(pauseExam(attempt.id))} />
      <IconButton icon="view-grid-outline" label="All questions" onPress={onOpenGrid} />
    </BackHeader>
  );
}

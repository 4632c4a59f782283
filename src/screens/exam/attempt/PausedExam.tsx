import type { ReactNode } from 'react';

import { countAnswered } from '../../../core/exam/examResults';
import type { ExamAttempt } from '../../../core/exam/types';
import { resumeExam } from '../../../state/exam/examThunks';
import { useAppDispatch } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/emptyStates/EmptyState';
import { CardsIllustration } from '../../../ui/emptyStates/illustrations';
import { ScreenFooter } from '../../../ui/layout/ScreenBars';
import { ScreenBody } from '../../../ui/layout/ScreenBody';
import { BackHeader } from '../../shared/BackHeader';
import { useGuardedHandler } from '../../shared/useGuardedHandler';
import { ExamCountdown } from './ExamCountdown';

export function PausedExam({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const dispatch = useAppDispatch();
  const handleResume = useGuardedHandler(() => dispatch(resumeExam(attempt.id)));
  return (
    <>
      <BackHeader isModal>
        <ExamCountdown attempt={attempt} />
      </BackHeader>
      <ScreenBody>
        <EmptyState
          illustration={<CardsIllustration icon="pause" />}
          title="Exam paused"
          message={`The clock is stopped. You have answered ${countAnswered(attempt.questions)} of ${attempt.questions.length} questions.`}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button icon="play" label="Resume exam" onPress={handleResume} />
      </ScreenFooter>
    </>
  );
}

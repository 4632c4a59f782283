import type { ReactNode } from 'react';

import { selectExamAttempt } from '../../state/exam/examSelectors';
import { useAppSelector } from '../../state/hooks';
import { Screen } from '../../ui/layout/Screen';
import type { ScreenProps } from '../navigation';
import { ActiveExam } from './attempt/ActiveExam';
import { ExamResults } from './results/ExamResults';

function AttemptView({ attemptId }: { attemptId: string }): ReactNode {
  const attempt = useAppSelector((state) => selectExamAttempt(state, attemptId));
  if (!attempt) return null;
  return attempt.submittedAt === null ? (
    <ActiveExam attempt={attempt} />
  ) : (
    <ExamResults attempt={attempt} />
  );
}

/** Shows an attempt: its questions while it is active, and its results once it is submitted. */
export function ExamScreen({ route }: ScreenProps<'Exam'>): ReactNode {
  return (
    <Screen>
      <AttemptView attemptId={route.params.attemptId} />
    </Screen>
  );
}

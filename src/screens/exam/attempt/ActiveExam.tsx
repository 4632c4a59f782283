import { useEffect, useState, type ReactNode } from 'react';

import { isPaused } from '../../../core/exam/examClock';
import type { ExamAttempt } from '../../../core/exam/types';
import { openExamQuestion, pauseExam } from '../../../state/exam/examThunks';
import { useAppDispatch } from '../../../state/hooks';
import { useAppNavigation } from '../../navigation';
import { useGuardedHandler } from '../../shared/useGuardedHandler';
import { ExamFooter } from './ExamFooter';
import { ExamGridSheet } from './ExamGridSheet';
import { ExamHeader } from './ExamHeader';
import { ExamQuestionView } from './ExamQuestionView';
import { PausedExam } from './PausedExam';
import { SubmitExamDialog } from './SubmitExamDialog';

export function ActiveExam({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const attemptId = attempt.id;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [overlay, setOverlay] = useState<'grid' | 'submitDialog' | null>(null);

  // Close and Android Back both remove the screen.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(pauseExam(attemptId))),
    [navigation, dispatch, attemptId],
  );

  const openGrid = useGuardedHandler(() => setOverlay('grid'));
  const openSubmitDialog = useGuardedHandler(() => setOverlay('submitDialog'));
  const openQuestion = useGuardedHandler((questionIndex: number) => {
    setOverlay(null);
    dispatch(openExamQuestion(attemptId, questionIndex));
  });

  if (isPaused(attempt)) return <PausedExam attempt={attempt} />;
  return (
    <>
      <ExamHeader attempt={attempt} onOpenGrid={openGrid} />
      <ExamQuestionView attempt={attempt} />
      <ExamFooter attempt={attempt} onOpenQuestion={openQuestion} onOpenGrid={openGrid} />
      {overlay === 'grid' && (
        <ExamGridSheet
          attempt={attempt}
          onOpenQuestion={openQuestion}
          onSubmit={openSubmitDialog}
          onDismiss={() => setOverlay(null)}
        />
      )}
      {overlay === 'submitDialog' && <SubmitExamDialog attempt={attempt} onDismiss={openGrid} />}
    </>
  );
}

import type { ReactNode } from 'react';

import { countAnswered, countFlagged, listScoredQuestions } from '../../../core/exam/examResults';
import type { ExamAttempt } from '../../../core/exam/types';
import { formatCount } from '../../../core/format';
import { submitExam } from '../../../state/exam/examThunks';
import { useAppDispatch, useContentIndex } from '../../../state/hooks';
import { Notice } from '../../../ui/Notice';
import { AppDialog } from '../../../ui/overlays/AppDialog';

export function SubmitExamDialog({
  attempt,
  onDismiss,
}: {
  attempt: ExamAttempt;
  onDismiss: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const questions = listScoredQuestions(useContentIndex(), attempt.questions);
  const unansweredCount = questions.length - countAnswered(questions);
  const flaggedCount = countFlagged(questions);
  return (
    <AppDialog
      title="Submit the exam?"
      message="You cannot change an answer afterward."
      confirmation={{
        label: unansweredCount > 0 ? 'Submit anyway' : 'Submit',
        onPress: () => dispatch(submitExam()),
      }}
      dismissLabel="Not yet"
      onDismiss={onDismiss}
    >
      {unansweredCount > 0 && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={`${formatCount(unansweredCount, 'question is', 'questions are')} unanswered. A guess can only help.`}
        />
      )}
      {flaggedCount > 0 && (
        <Notice
          tone="warning"
          icon="flag"
          message={`${formatCount(flaggedCount, 'question is', 'questions are')} still flagged.`}
        />
      )}
    </AppDialog>
  );
}

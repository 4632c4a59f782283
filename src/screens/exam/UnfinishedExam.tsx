import { useState, type ReactNode } from 'react';

import type { ExamAttempt } from '../../core/exam/types';
import { examDiscarded } from '../../state/exam/examSlice';
import { useAppDispatch } from '../../state/hooks';
import { ListCard } from '../../ui/lists/ListCard';
import { Notice } from '../../ui/Notice';
import { AppDialog } from '../../ui/overlays/AppDialog';
import { Row } from '../../ui/Stack';
import { TextButton } from '../../ui/TextButton';
import { useGuardedHandler } from '../shared/useGuardedHandler';
import { ActiveExamRow } from './ActiveExamRow';
import { SubmitExamDialog } from './attempt/SubmitExamDialog';

/** Offers the three ways to end `attempt`, which blocks the start of another exam. */
export function UnfinishedExam({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const dispatch = useAppDispatch();
  const [dialog, setDialog] = useState<'submit' | 'discard' | null>(null);
  const openDialog = useGuardedHandler(setDialog);
  const discardExam = useGuardedHandler(() => dispatch(examDiscarded({ attemptId: attempt.id })));
  return (
    <>
      <Notice tone="warning" message="You have an unfinished exam." />
      <ListCard>
        <ActiveExamRow attempt={attempt} />
        <Row canWrap justify="center">
          <TextButton label="Submit it" onPress={() => openDialog('submit')} />
          <TextButton label="Discard it" color="error" onPress={() => openDialog('discard')} />
        </Row>
      </ListCard>
      {dialog === 'submit' && (
        <SubmitExamDialog attempt={attempt} onDismiss={() => setDialog(null)} />
      )}
      {dialog === 'discard' && (
        <AppDialog
          title="Discard the exam?"
          message="Its answers are deleted and not scored. This cannot be undone."
          confirmation={{ label: 'Discard', variant: 'destructive', onPress: discardExam }}
          dismissLabel="Cancel"
          onDismiss={() => setDialog(null)}
        />
      )}
    </>
  );
}

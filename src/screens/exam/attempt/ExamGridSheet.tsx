import type { ReactNode } from 'react';

import { countAnswered, countFlagged } from '../../../core/exam/examResults';
import type { ExamAttempt } from '../../../core/exam/types';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { Row } from '../../../ui/Stack';
import { QuestionGrid, type GridCell } from '../../../ui/study/QuestionGrid';
import { ExamCountdown } from './ExamCountdown';
import { useHasCompactToolbar } from './useHasCompactToolbar';

interface ExamGridSheetProps {
  attempt: ExamAttempt;
  onOpenQuestion: (questionIndex: number) => void;
  onSubmit: () => void;
  onDismiss: () => void;
}

export function ExamGridSheet({
  attempt,
  onOpenQuestion,
  onSubmit,
  onDismiss,
}: ExamGridSheetProps): ReactNode {
  const { questions, currentIndex } = attempt;
  const isCompact = useHasCompactToolbar();
  const answeredCount = countAnswered(questions);
  const cells = questions.map(({ answer, isFlagged }, questionIndex): GridCell => ({
    questionIndex,
    isFlagged,
    status: answer ? 'answered' : 'open',
  }));
  return (
    <BottomSheet
      title="All questions"
      accessory={!isCompact && <ExamCountdown attempt={attempt} />}
      footer={<Button label="Submit exam" onPress={onSubmit} />}
      onDismiss={onDismiss}
    >
      <Row canWrap>
        <Badge icon="circle-medium" label={`${answeredCount} answered`} />
        <Badge icon="square-rounded-outline" label={`${questions.length - answeredCount} open`} />
        <Badge icon="flag" tone="warning" label={`${countFlagged(questions)} flagged`} />
      </Row>
      <QuestionGrid cells={cells} currentIndex={currentIndex} onSelect={onOpenQuestion} />
    </BottomSheet>
  );
}

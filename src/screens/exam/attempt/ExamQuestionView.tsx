import type { ReactNode } from 'react';

import type { ExamAttempt } from '../../../core/exam/types';
import { examFlagToggled, examStrikeToggled } from '../../../state/exam/examSlice';
import { chooseExamOption } from '../../../state/exam/examThunks';
import { useAppDispatch, useContentIndex } from '../../../state/hooks';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Stack';
import { QuestionView } from '../../question/QuestionView';
import { RemovedContent } from '../../shared/UnavailableContent';
import { ExamPaceBadge } from './ExamPaceBadge';

export function ExamQuestionView({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const { id: attemptId, currentIndex, questions } = attempt;
  const dispatch = useAppDispatch();
  const { itemById } = useContentIndex();
  const examQuestion = questions[currentIndex];
  const question = examQuestion && itemById.get(examQuestion.itemId);
  if (!examQuestion || question?.type !== 'question') return <RemovedContent />;

  const { isFlagged, optionOrder, answer, struckIndexes } = examQuestion;
  const header = (
    <Row>
      <Row isFlexible canWrap>
        <AppText variant="button">
          {currentIndex + 1} of {questions.length}
        </AppText>
        <ExamPaceBadge attempt={attempt} />
      </Row>
      <IconButton
        icon={isFlagged ? 'flag' : 'flag-outline'}
        label={isFlagged ? 'Remove flag' : 'Flag question'}
        color={isFlagged ? 'warning' : 'text'}
        onPress={() => dispatch(examFlagToggled({ attemptId }))}
      />
    </Row>
  );
  return (
    <QuestionView
      header={header}
      question={question}
      optionOrder={optionOrder}
      selectedIndex={answer?.selectedIndex}
      struckIndexes={struckIndexes}
      isGraded={false}
      onSelect={(optionIndex) => dispatch(chooseExamOption(attemptId, question, optionIndex))}
      onToggleStrike={(optionIndex) => dispatch(examStrikeToggled({ attemptId, optionIndex }))}
    />
  );
}

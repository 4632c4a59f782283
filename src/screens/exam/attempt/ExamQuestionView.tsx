import type { ReactNode } from 'react';

import type { QuestionItem } from '../../../core/content/contentItem';
import type { ExamAttempt } from '../../../core/exam/types';
import { examStrikeToggled } from '../../../state/exam/examSlice';
import { chooseExamOption } from '../../../state/exam/examThunks';
import { useAppDispatch, useContentIndex } from '../../../state/hooks';
import { QuestionView } from '../../question/QuestionView';
import { RemovedContent } from '../../shared/UnavailableContent';
import { usePromptAnnouncement } from '../../shared/usePromptAnnouncement';
import { useGuardedHandler } from '../../shared/useGuardedHandler';
import { ExamPaceBadge } from './ExamPaceBadge';

export function ExamQuestionView({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const { id: attemptId, currentIndex, questions } = attempt;
  const dispatch = useAppDispatch();
  const { itemById } = useContentIndex();
  const chooseOption = useGuardedHandler((question: QuestionItem, optionIndex: number) =>
    dispatch(chooseExamOption(attemptId, question, optionIndex)),
  );
  const examQuestion = questions[currentIndex];
  const question = examQuestion && itemById.get(examQuestion.itemId);
  usePromptAnnouncement(question);
  if (!examQuestion || question?.type !== 'question') return <RemovedContent />;

  return (
    <QuestionView
      header={<ExamPaceBadge attempt={attempt} />}
      question={question}
      optionOrder={examQuestion.optionOrder}
      selectedIndex={examQuestion.answer?.selectedIndex}
      struckIndexes={examQuestion.struckIndexes}
      isGraded={false}
      onSelect={(optionIndex) => chooseOption(question, optionIndex)}
      onToggleStrike={(optionIndex) => dispatch(examStrikeToggled({ attemptId, optionIndex }))}
    />
  );
}

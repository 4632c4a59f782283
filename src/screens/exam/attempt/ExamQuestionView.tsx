import type { ReactNode } from 'react';

import type { QuestionItem } from '../../../core/content/contentItem';
import type { ExamAttempt, ExamQuestion } from '../../../core/exam/types';
import { examStrikeToggled } from '../../../state/exam/examSlice';
import { chooseExamOption } from '../../../state/exam/examThunks';
import { useAppDispatch, useContentIndex } from '../../../state/hooks';
import { StepStack, type Step } from '../../../ui/layout/StepStack';
import { QuestionView } from '../../question/QuestionView';
import { getStepKey } from '../../shared/stepKey';
import { RemovedContent } from '../../shared/UnavailableContent';
import { useGuardedHandler } from '../../shared/useGuardedHandler';
import { usePromptAnnouncement } from '../../shared/usePromptAnnouncement';
import { ExamPaceBadge } from './ExamPaceBadge';

interface ExamQuestionStepProps {
  attemptId: string;
  examQuestion: ExamQuestion;
  question: QuestionItem;
}

function ExamQuestionStep({ attemptId, examQuestion, question }: ExamQuestionStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const chooseOption = useGuardedHandler((optionIndex: number) =>
    dispatch(chooseExamOption(attemptId, question, optionIndex)),
  );
  const toggleStrike = useGuardedHandler((optionIndex: number) =>
    dispatch(examStrikeToggled({ attemptId, itemId: question.id, optionIndex })),
  );
  return (
    <QuestionView
      header={<ExamPaceBadge />}
      question={question}
      optionOrder={examQuestion.optionOrder}
      selectedIndex={examQuestion.answer?.selectedIndex}
      struckIndexes={examQuestion.struckIndexes}
      isGraded={false}
      onSelect={chooseOption}
      onToggleStrike={toggleStrike}
    />
  );
}

export function ExamQuestionView({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const { id: attemptId, currentIndex, questions } = attempt;
  const { itemById } = useContentIndex();
  const currentQuestion = questions[currentIndex];
  usePromptAnnouncement(currentQuestion && itemById.get(currentQuestion.itemId));

  function createStep(examQuestion: ExamQuestion | undefined): Step | undefined {
    const question = examQuestion && itemById.get(examQuestion.itemId);
    if (!examQuestion || question?.type !== 'question') return undefined;
    return {
      key: getStepKey(question),
      content: (
        <ExamQuestionStep attemptId={attemptId} examQuestion={examQuestion} question={question} />
      ),
    };
  }

  const currentStep = createStep(currentQuestion);
  if (!currentStep) return <RemovedContent />;
  return (
    <StepStack
      previous={createStep(questions[currentIndex - 1])}
      current={currentStep}
      next={createStep(questions[currentIndex + 1])}
    />
  );
}

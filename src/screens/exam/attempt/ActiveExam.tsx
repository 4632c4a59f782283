import { useEffect, useState, type ReactNode } from 'react';

import { isPaused } from '../../../core/exam/examClock';
import type { ExamAttempt } from '../../../core/exam/types';
import { openExamQuestion, pauseExam } from '../../../state/exam/examThunks';
import { useAppDispatch } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { ScreenFooter } from '../../../ui/layout/ScreenBars';
import { Row } from '../../../ui/Stack';
import { useAppNavigation } from '../../navigation';
import { useGuardedHandler } from '../../shared/useGuardedHandler';
import { ExamGridSheet } from './ExamGridSheet';
import { ExamHeader } from './ExamHeader';
import { ExamQuestionView } from './ExamQuestionView';
import { PausedExam } from './PausedExam';
import { SubmitExamDialog } from './SubmitExamDialog';

export function ActiveExam({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const { id: attemptId, currentIndex, questions } = attempt;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [overlay, setOverlay] = useState<'grid' | 'submitDialog' | null>(null);

  // Close and Android Back both remove the screen.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(pauseExam(attemptId))),
    [navigation, dispatch, attemptId],
  );

  function openQuestion(questionIndex: number): void {
    setOverlay(null);
    dispatch(openExamQuestion(attemptId, questionIndex));
  }

  const isLastQuestion = currentIndex === questions.length - 1;
  const handleNext = useGuardedHandler(() => {
    if (isLastQuestion) setOverlay('grid');
    else openQuestion(currentIndex + 1);
  });

  if (isPaused(attempt)) return <PausedExam attempt={attempt} />;
  return (
    <>
      <ExamHeader attempt={attempt} onOpenGrid={() => setOverlay('grid')} />
      <ExamQuestionView attempt={attempt} />
      <ScreenFooter>
        <Row>
          <IconButton
            isFilled
            icon="chevron-left"
            label="Previous question"
            isDisabled={currentIndex === 0}
            onPress={() => openQuestion(currentIndex - 1)}
          />
          <Button
            isFlexible
            variant="secondary"
            icon="book-open-page-variant-outline"
            label="Look up"
            onPress={() => navigation.navigate('ReferenceLookup', { domainFilter: 'all' })}
          />
          <Button isFlexible label={isLastQuestion ? 'Finish' : 'Next'} onPress={handleNext} />
        </Row>
      </ScreenFooter>
      {overlay === 'grid' && (
        <ExamGridSheet
          attempt={attempt}
          onOpenQuestion={openQuestion}
          onSubmit={() => setOverlay('submitDialog')}
          onDismiss={() => setOverlay(null)}
        />
      )}
      {overlay === 'submitDialog' && (
        <SubmitExamDialog attempt={attempt} onDismiss={() => setOverlay(null)} />
      )}
    </>
  );
}

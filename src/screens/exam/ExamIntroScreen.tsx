import { useState, type ReactNode } from 'react';

import { getTimeLimitMs, MS_PER_EXAM_QUESTION } from '../../core/exam/examFormat';
import { getExamFormId } from '../../core/exam/examRequest';
import { countExamQuestions } from '../../core/exam/examSelection';
import { formatDuration } from '../../core/format';
import { MINUTE_MS } from '../../core/time';
import { selectActiveExam, selectIsRetake } from '../../state/exam/examSelectors';
import { startExam } from '../../state/exam/examThunks';
import { useAppDispatch, useAppSelector, useContentIndex } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { StatsCard } from '../../ui/indicators/StatsCard';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { Notice } from '../../ui/Notice';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { Page } from '../shared/Page';
import { useGuardedHandler } from '../shared/useGuardedHandler';
import { getExamTitle } from './examTitle';
import { UnfinishedExam } from './UnfinishedExam';

export function ExamIntroScreen({ route }: ScreenProps<'ExamIntro'>): ReactNode {
  const { request } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const contentIndex = useContentIndex();
  const activeExam = useAppSelector(selectActiveExam);
  const isRetake = useAppSelector((state) => selectIsRetake(state, getExamFormId(request)));
  // During the transition, the exam that this screen started must not be shown as unfinished.
  const [startedAttemptId, setStartedAttemptId] = useState<string>();
  const unfinishedExam = activeExam?.id === startedAttemptId ? undefined : activeExam;
  const questionCount = countExamQuestions(contentIndex, request);

  const handleStart = useGuardedHandler(() => {
    const attemptId = dispatch(startExam(request));
    setStartedAttemptId(attemptId);
    if (attemptId === undefined) navigation.navigate('Paywall', {});
    else navigation.replace('Exam', { attemptId });
  });

  return (
    <Page
      title={getExamTitle(contentIndex, getExamFormId(request))}
      footer={
        <Button
          label="Start exam"
          isDisabled={unfinishedExam !== undefined}
          onPress={handleStart}
        />
      }
    >
      {unfinishedExam && <UnfinishedExam attempt={unfinishedExam} />}
      {isRetake && (
        <Notice message="You have seen these questions, so this attempt is marked as a retake." />
      )}
      <StatsCard
        stats={[
          { label: 'Questions', value: questionCount },
          { label: 'Minutes', value: Math.round(getTimeLimitMs(questionCount) / MINUTE_MS) },
          { label: 'Per question', value: formatDuration(MS_PER_EXAM_QUESTION) },
        ]}
      />
      <ListCard>
        <ListRow
          icon="eye-off-outline"
          title="No feedback until the end"
          subtitle="Change answers, flag questions and strike out options as you go."
        />
        <ListRow
          icon="book-open-page-variant-outline"
          title="Open book"
          subtitle="Use the reference or your own books while the clock runs."
        />
        <ListRow
          icon="timer-outline"
          title="Pause or Close stops the clock"
          subtitle="Tap the clock to pause. It runs while the phone is locked, and at zero the exam is submitted."
        />
        <ListRow
          icon="check-all"
          title="Answer everything"
          subtitle="A wrong answer costs no more than a blank one."
        />
      </ListCard>
    </Page>
  );
}

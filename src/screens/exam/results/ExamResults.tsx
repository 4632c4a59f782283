import type { ReactNode } from 'react';

import { hasTimedOut } from '../../../core/exam/examClock';
import { countAnswered, scoreQuestions } from '../../../core/exam/examResults';
import type { ExamAttempt } from '../../../core/exam/types';
import { formatCount, formatDuration, formatPercent } from '../../../core/format';
import { useContentIndex } from '../../../state/hooks';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Deferred } from '../../../ui/Deferred';
import { ScoreHeader } from '../../../ui/indicators/ScoreHeader';
import { StatsCard } from '../../../ui/indicators/StatsCard';
import { ScreenFooter } from '../../../ui/layout/ScreenBars';
import { ScreenBody } from '../../../ui/layout/ScreenBody';
import { Notice } from '../../../ui/Notice';
import { useAppNavigation } from '../../navigation';
import { BackHeader } from '../../shared/BackHeader';
import { useGuardedHandler } from '../../shared/useGuardedHandler';
import { getExamTitle } from '../examTitle';
import {
  ChangedAnswers,
  DomainScores,
  FormatScores,
  QuestionTimes,
  TopicScores,
} from './ResultSections';

export function ExamResults({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const navigation = useAppNavigation();
  const title = getExamTitle(useContentIndex(), attempt.examFormId);
  const { questions, stopwatch } = attempt;
  const { correctCount, totalCount } = scoreQuestions(questions);
  const unansweredCount = totalCount - countAnswered(questions);
  const openReview = useGuardedHandler(() =>
    navigation.navigate('ExamReview', {
      attemptId: attempt.id,
      filter: correctCount < totalCount ? 'missed' : 'all',
    }),
  );
  return (
    <>
      <BackHeader isModal />
      <ScreenBody>
        <ScoreHeader
          title={`${title} results`}
          tone="primary"
          correctCount={correctCount}
          totalCount={totalCount}
        />
        {hasTimedOut(attempt) && (
          <Notice
            tone="warning"
            icon="timer-alert-outline"
            message="Time ran out, so the exam was submitted for you."
          />
        )}
        {attempt.isRetake && (
          <Notice message="This was a retake. Familiar questions raise a score." />
        )}
        <StatsCard
          stats={[
            { label: 'Score', value: formatPercent(correctCount, totalCount) },
            { label: 'Time used', value: formatDuration(stopwatch.accumulatedMs) },
          ]}
        />
        {unansweredCount > 0 && (
          <AppText variant="secondary" color="secondaryText" align="center">
            You left {formatCount(unansweredCount, 'question')} unanswered.
          </AppText>
        )}
        <Deferred>
          <DomainScores questions={questions} />
          {/* These sections start lower on the screen, so they mount one render later. */}
          <Deferred>
            <FormatScores questions={questions} />
            <QuestionTimes questions={questions} />
            <ChangedAnswers questions={questions} />
            <TopicScores questions={questions} />
            <AppText variant="caption" color="secondaryText" align="center">
              The real exam reports a scaled score, so no percentage here is a pass or a fail.
            </AppText>
          </Deferred>
        </Deferred>
      </ScreenBody>
      <ScreenFooter>
        <Button label="Review answers" onPress={openReview} />
      </ScreenFooter>
    </>
  );
}

import type { ReactNode } from 'react';

import { selectActiveExam, selectTimedOutExam } from '../../state/exam/examSelectors';
import { useAppSelector, useContentSelector } from '../../state/hooks';
import { selectTodayPlan } from '../../state/plan/planSelectors';
import { selectActiveSession } from '../../state/study/studySelectors';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { ActiveExamRow } from '../exam/ActiveExamRow';
import { useAppNavigation } from '../navigation';
import { getSessionTitle } from '../shared/studyModes';
import { useResumeSession } from '../shared/useResumeSession';

/** Renders nothing without an unfinished session, or an unfinished or timed-out exam. */
export function ResumeCard(): ReactNode {
  const navigation = useAppNavigation();
  const resumeSession = useResumeSession();
  const session = useAppSelector(selectActiveSession);
  const exam = useAppSelector(selectActiveExam);
  const timedOutExam = useAppSelector(selectTimedOutExam);
  const isSessionOnPlanCard = useContentSelector(selectTodayPlan)?.status === 'inProgress';
  return (
    <ListCard>
      {exam && <ActiveExamRow attempt={exam} />}
      {timedOutExam && (
        <ListRow
          icon="timer-alert-outline"
          tone="warning"
          title="Your exam ran out of time"
          subtitle="See the results"
          onPress={() => navigation.navigate('Exam', { attemptId: timedOutExam.id })}
        />
      )}
      {session && !isSessionOnPlanCard && (
        <ListRow
          icon="history"
          title="Resume"
          subtitle={`${session.source === 'plan' ? 'Earlier plan' : getSessionTitle(session)} · ${session.answers.length} of ${session.items.length} answered`}
          onPress={resumeSession}
        />
      )}
    </ListCard>
  );
}

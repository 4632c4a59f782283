import type { ReactNode } from 'react';

import { selectActiveExam } from '../../state/exam/examSelectors';
import { useAppSelector, useContentSelector } from '../../state/hooks';
import { selectTodayPlan } from '../../state/plan/planSelectors';
import { selectActiveSession } from '../../state/study/studySelectors';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { ActiveExamRow } from '../exam/ActiveExamRow';
import { getSessionTitle } from '../shared/studyModes';
import { useResumeSession } from '../shared/useResumeSession';

/** Renders nothing without an unfinished session or exam. */
export function ResumeCard(): ReactNode {
  const resumeSession = useResumeSession();
  const session = useAppSelector(selectActiveSession);
  const exam = useAppSelector(selectActiveExam);
  const isSessionOnPlanCard = useContentSelector(selectTodayPlan)?.status === 'inProgress';
  return (
    <ListCard>
      {exam && <ActiveExamRow attempt={exam} />}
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

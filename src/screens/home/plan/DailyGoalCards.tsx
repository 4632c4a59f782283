import type { ReactNode } from 'react';

import { formatCount, formatMinutes } from '../../../core/format';
import { createPlanDraft } from '../../../core/plan/planItems';
import type { DailyGoal, ReadyPlan } from '../../../core/plan/todayPlan';
import { createItemsDraft } from '../../../core/session/sessionDrafts';
import type { Session } from '../../../core/session/types';
import { MINUTE_MS } from '../../../core/time';
import { useAppSelector } from '../../../state/hooks';
import { selectStreakDayCount } from '../../../state/progressSelectors';
import { selectPace } from '../../../state/study/studySelectors';
import { Button } from '../../../ui/Button';
import { FeaturedCard } from '../../../ui/FeaturedCard';
import { ProgressRing } from '../../../ui/indicators/ProgressRing';
import { useResumeSession } from '../../shared/useResumeSession';
import { useStartSession } from '../../shared/useStartSession';

const EXTRA_MINUTES = 10;
const NO_BREAK_SPACE = '\u00A0';

function GoalRing({ goal: { studiedMs, goalMs } }: { goal: DailyGoal }): ReactNode {
  return (
    <ProgressRing
      size="small"
      tone="featured"
      part={Math.min(studiedMs, goalMs)}
      total={goalMs}
      value={String(Math.floor(studiedMs / MINUTE_MS))}
      caption={`of ${goalMs / MINUTE_MS} min`}
    />
  );
}

export function ReadyPlanCard({ goal, plan }: { goal: DailyGoal; plan: ReadyPlan }): ReactNode {
  const startSession = useStartSession();
  const { items, reviewCount, newCount, durationMs } = plan;
  const countTexts = [
    reviewCount > 0 && `${reviewCount} to review`,
    newCount > 0 && `${newCount}${NO_BREAK_SPACE}new`,
  ];
  return (
    <FeaturedCard
      overline="Today's plan"
      title={formatCount(items.length, 'item')}
      description={`${countTexts.filter(Boolean).join(', ')}\nAbout ${formatMinutes(durationMs)}`}
      indicator={<GoalRing goal={goal} />}
    >
      <Button
        variant="featured"
        icon="play"
        label="Start today's plan"
        onPress={() => startSession((context) => createItemsDraft(context, 'plan', items))}
      />
    </FeaturedCard>
  );
}

export function InProgressPlanCard({
  goal,
  session,
}: {
  goal: DailyGoal;
  session: Session;
}): ReactNode {
  const resumeSession = useResumeSession();
  const { items, answers } = session;
  return (
    <FeaturedCard
      overline="Today's plan"
      title={`${formatCount(items.length - answers.length, 'item')} to go`}
      description={`${answers.length} of ${items.length} answered`}
      indicator={<GoalRing goal={goal} />}
    >
      <Button variant="featured" icon="play" label="Resume today's plan" onPress={resumeSession} />
    </FeaturedCard>
  );
}

export function DonePlanCard({ goal }: { goal: DailyGoal }): ReactNode {
  const startSession = useStartSession();
  const pace = useAppSelector(selectPace);
  const streakDayCount = useAppSelector(selectStreakDayCount);
  const streakText =
    streakDayCount > 1 ? `That makes ${streakDayCount} days in a row.` : 'See you tomorrow.';
  return (
    <FeaturedCard
      overline="Today's plan"
      title="Done for today"
      description={`You studied for ${formatMinutes(goal.studiedMs)}. ${streakText}`}
      icon="check-circle-outline"
    >
      <Button
        variant="featured"
        icon="plus"
        label={`Study ${EXTRA_MINUTES} more minutes`}
        onPress={() =>
          startSession((context) => createPlanDraft(context, pace, EXTRA_MINUTES * MINUTE_MS))
        }
      />
    </FeaturedCard>
  );
}

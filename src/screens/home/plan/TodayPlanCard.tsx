import type { ReactNode } from 'react';

import { useAppSelector, useContentSelector } from '../../../state/hooks';
import { selectDailyGoal, selectTodayPlan } from '../../../state/plan/planSelectors';
import { DonePlanCard, InProgressPlanCard, ReadyPlanCard } from './DailyGoalCards';
import { CaughtUpCard, FreeItemsUsedCard } from './EmptyPlanCards';
import { ExamDayCard, ExamDatePassedCard } from './ExamDateCards';

/** Renders nothing until a plan is set up. */
export function TodayPlanCard(): ReactNode {
  const goal = useAppSelector(selectDailyGoal);
  const plan = useContentSelector(selectTodayPlan);
  if (!goal || !plan) return null;
  switch (plan.status) {
    case 'ready':
      return <ReadyPlanCard goal={goal} plan={plan} />;
    case 'inProgress':
      return <InProgressPlanCard goal={goal} session={plan.session} />;
    case 'done':
      return <DonePlanCard goal={goal} />;
    case 'caughtUp':
      return <CaughtUpCard />;
    case 'freeItemsUsed':
      return <FreeItemsUsedCard />;
    case 'examDay':
      return <ExamDayCard />;
    case 'examDatePassed':
      return <ExamDatePassedCard />;
  }
}

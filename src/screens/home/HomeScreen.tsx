import type { ReactNode } from 'react';

import { formatDayOffset } from '../../core/calendar';
import { isFinalWeek } from '../../core/plan/todayPlan';
import { useAppSelector, useContentSelector } from '../../state/hooks';
import { selectDailyMinutes, selectDaysUntilExam } from '../../state/plan/planSelectors';
import { selectDomainStats } from '../../state/study/studySelectors';
import { Badge } from '../../ui/Badge';
import { SectionHeading, TabTitle } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { ListCard } from '../../ui/lists/ListCard';
import { DomainRow } from './DomainRow';
import { FinalWeekSection } from './plan/FinalWeekSection';
import { PlanForecastCard, PlanSetupCard } from './plan/PlanLinkCards';
import { TodayPlanCard } from './plan/TodayPlanCard';
import { ResumeCard } from './ResumeCard';
import { SessionShortcuts } from './SessionShortcuts';
import { SuggestionCard } from './SuggestionCard';

function ActionsWithoutPlan(): ReactNode {
  return (
    <>
      <SuggestionCard isFeatured />
      <ResumeCard />
      <SessionShortcuts />
      <PlanSetupCard />
    </>
  );
}

function ActionsWithPlan({ dailyMinutes }: { dailyMinutes: number }): ReactNode {
  const daysUntilExam = useAppSelector(selectDaysUntilExam);
  return (
    <>
      <TodayPlanCard />
      <ResumeCard />
      {isFinalWeek(daysUntilExam) && <FinalWeekSection />}
      <PlanForecastCard dailyMinutes={dailyMinutes} />
      <SuggestionCard isFeatured={false} />
      <SessionShortcuts />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const domainStats = useContentSelector(selectDomainStats);
  const dailyMinutes = useAppSelector(selectDailyMinutes);
  const daysUntilExam = useAppSelector(selectDaysUntilExam);
  return (
    <Screen hasTabBar>
      <ScreenBody>
        <TabTitle title="Today">
          {daysUntilExam !== null && daysUntilExam >= 0 && (
            <Badge icon="calendar-blank-outline" label={`Exam ${formatDayOffset(daysUntilExam)}`} />
          )}
        </TabTitle>
        {dailyMinutes === null ? (
          <ActionsWithoutPlan />
        ) : (
          <ActionsWithPlan dailyMinutes={dailyMinutes} />
        )}
        <SectionHeading title="Exam domains" caption="Accuracy" />
        <ListCard>
          {domainStats.map((stats) => (
            <DomainRow key={stats.domain.id} stats={stats} />
          ))}
        </ListCard>
      </ScreenBody>
    </Screen>
  );
}

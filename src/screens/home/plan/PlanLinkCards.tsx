import type { ReactNode } from 'react';

import { useAppSelector, useContentSelector } from '../../../state/hooks';
import {
  selectDaysUntilExam,
  selectRemainingStudyDayCount,
  selectWorkload,
} from '../../../state/plan/planSelectors';
import { ListCard } from '../../../ui/lists/ListCard';
import { ListRow } from '../../../ui/lists/ListRow';
import { useAppNavigation } from '../../navigation';
import { describeForecast, formatDailyMinutes } from '../../plan/forecastText';

function PlanLinkCard({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        icon="calendar-check-outline"
        tone="success"
        title={title}
        subtitle={subtitle}
        onPress={() => navigation.navigate('StudyPlan')}
      />
    </ListCard>
  );
}

export function PlanSetupCard(): ReactNode {
  return (
    <PlanLinkCard
      title="Set up a study plan"
      subtitle="When is your exam, and how many minutes do you have a day?"
    />
  );
}

export function PlanForecastCard({ dailyMinutes }: { dailyMinutes: number }): ReactNode {
  const workload = useContentSelector(selectWorkload);
  const daysUntilExam = useAppSelector(selectDaysUntilExam);
  const studyDayCount = useAppSelector(selectRemainingStudyDayCount);
  if (daysUntilExam !== null && daysUntilExam <= 0) return null;

  const { summary } = describeForecast(workload, dailyMinutes, studyDayCount);
  const minutesText = formatDailyMinutes(dailyMinutes);
  return (
    <PlanLinkCard
      title={daysUntilExam === null ? `${minutesText} · no exam date` : minutesText}
      subtitle={summary}
    />
  );
}

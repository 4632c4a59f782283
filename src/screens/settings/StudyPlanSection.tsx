import type { ReactNode } from 'react';

import { formatDate } from '../../core/format';
import type { Settings } from '../../core/settings';
import { parseLocalDate } from '../../core/time';
import { useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/settings';
import { SectionHeading } from '../../ui/layout/Headings';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { useAppNavigation } from '../navigation';
import { formatDailyMinutes } from '../plan/forecastText';
import { ReminderCard } from '../plan/ReminderCard';

function describePlan({ examDate, dailyMinutes }: Settings): string {
  if (dailyMinutes === null) return 'Not set up';
  const dateText = examDate === null ? 'No date' : formatDate(parseLocalDate(examDate));
  return `${dateText} · ${formatDailyMinutes(dailyMinutes)}`;
}

export function StudyPlanSection(): ReactNode {
  const navigation = useAppNavigation();
  const settings = useAppSelector(selectSettings);
  return (
    <>
      <SectionHeading title="Study plan" />
      <ListCard>
        <ListRow
          icon="calendar-check-outline"
          title="Exam date and minutes"
          subtitle={describePlan(settings)}
          onPress={() => navigation.navigate('StudyPlan')}
        />
      </ListCard>
      <ReminderCard />
    </>
  );
}

import { useState, type ReactNode } from 'react';

import { SUGGESTED_DAILY_MINUTES, type Settings } from '../../core/settings';
import { giveFeedback } from '../../state/feedback';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectDailyMinutes, selectExamDate } from '../../state/plan/planSelectors';
import { settingsChanged } from '../../state/settings';
import { Button } from '../../ui/Button';
import { TextButton } from '../../ui/TextButton';
import { useAppNavigation } from '../navigation';
import { Page } from '../shared/Page';
import { useGuardedHandler } from '../shared/useGuardedHandler';
import { DailyMinutesCard } from './DailyMinutesCard';
import { ExamDateCard } from './ExamDateCard';
import { ForecastCard } from './ForecastCard';
import { formatDailyMinutes } from './forecastText';
import { ReminderCard } from './ReminderCard';

/** Saves each change at once, as Settings does, so that Back loses nothing. */
export function StudyPlanScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const examDate = useAppSelector(selectExamDate);
  const savedMinutes = useAppSelector(selectDailyMinutes);
  const [isFirstSetup] = useState(savedMinutes === null);
  const dailyMinutes = savedMinutes ?? SUGGESTED_DAILY_MINUTES;

  function changeMinutes(minutes: number): void {
    dispatch(settingsChanged({ dailyMinutes: minutes }));
    dispatch(giveFeedback('selection', formatDailyMinutes(minutes)));
  }

  const saveAndClose = useGuardedHandler((changes: Partial<Settings>) => {
    dispatch(settingsChanged(changes));
    navigation.goBack();
  });

  return (
    <Page
      title="Study plan"
      description="One mixed session a day, sized to your time."
      footer={
        <Button
          label={isFirstSetup ? 'Use this plan' : 'Done'}
          onPress={() => saveAndClose({ dailyMinutes })}
        />
      }
    >
      <ExamDateCard
        examDate={examDate}
        onChange={(date) => dispatch(settingsChanged({ examDate: date, dailyMinutes }))}
      />
      <DailyMinutesCard dailyMinutes={dailyMinutes} onChange={changeMinutes} />
      <ForecastCard dailyMinutes={dailyMinutes} onSelectMinutes={changeMinutes} />
      <ReminderCard />
      {!isFirstSetup && (
        <TextButton
          label="Turn off the plan"
          onPress={() =>
            saveAndClose({ dailyMinutes: null, examDate: null, isReminderEnabled: false })
          }
        />
      )}
    </Page>
  );
}

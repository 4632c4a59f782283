import { useState, type ReactNode } from 'react';

import { formatTimeOfDay, type TimeOfDay } from '../../core/timeOfDay';
import { giveFeedback } from '../../state/feedback';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectDaysUntilExam } from '../../state/plan/planSelectors';
import { selectSettings, settingsChanged } from '../../state/settings';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { SwitchRow } from '../../ui/lists/SwitchRow';
import { Notice } from '../../ui/Notice';
import { ReminderTimeSheet } from './ReminderTimeSheet';
import { useReminderSwitch } from './useReminderSwitch';

export function ReminderCard(): ReactNode {
  const dispatch = useAppDispatch();
  const { isOn, setIsOn, notice } = useReminderSwitch();
  const time = useAppSelector((state) => selectSettings(state).reminderTime);
  const daysUntilExam = useAppSelector(selectDaysUntilExam);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeTime(reminderTime: TimeOfDay): void {
    dispatch(settingsChanged({ reminderTime }));
    dispatch(giveFeedback('selection', formatTimeOfDay(reminderTime)));
  }

  const hasEnded = daysUntilExam !== null && daysUntilExam <= 0;
  return (
    <>
      <ListCard>
        <SwitchRow
          icon="bell-outline"
          title="Daily reminder"
          subtitle={
            hasEnded ? 'Paused until you change the exam date' : 'Skipped once the plan is done'
          }
          isOn={isOn}
          onChange={setIsOn}
        />
        {isOn && (
          <ListRow
            icon="clock-outline"
            title="Reminder time"
            subtitle={formatTimeOfDay(time)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListCard>
      {notice && <Notice tone="warning" icon="bell-off-outline" {...notice} />}
      {isSheetOpen && (
        <ReminderTimeSheet
          time={time}
          onChange={changeTime}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

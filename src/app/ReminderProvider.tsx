import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../state/hooks';
import { subscribeToForegroundEntry } from '../state/lifecycle';
import {
  rescheduleReminders,
  selectReminderOptions,
  type ReminderStatus,
} from '../state/plan/reminder';
import { ReminderContext } from '../state/plan/ReminderContext';

/**
 * Reschedules the reminders at launch and when their options change: through a setting, the daily
 * goal, an import or a reset. It also does so on foreground, since the time zone or the permission
 * can have changed.
 */
export function ReminderProvider({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectReminderOptions);
  const [status, setStatus] = useState<ReminderStatus>('updated');

  function updateSchedule(): void {
    void dispatch(rescheduleReminders()).then(setStatus);
  }

  const handleChange = useEffectEvent(updateSchedule);
  useEffect(() => handleChange(), [options]);
  useEffect(() => dispatch(subscribeToForegroundEntry(() => handleChange())), [dispatch]);

  return <ReminderContext value={{ status, updateSchedule }}>{children}</ReminderContext>;
}

import { createSelector } from '@reduxjs/toolkit';

import { listReminderTimesMs, type ReminderOptions } from '../../core/plan/reminderSchedule';
import type { LocalDate } from '../../core/time';
import { selectToday } from '../clock';
import { showToast } from '../feedback';
import { selectSettings } from '../settings';
import type { AppThunk, RootState } from '../types';
import { selectDailyGoal, selectExamDate } from './planSelectors';

const REMINDER_TEXT = { title: 'Time to study', body: 'A short session today keeps you on track.' };

/** The result of rescheduling. `requestable` and `blocked` name a missing permission. */
export type ReminderStatus = 'updated' | 'requestable' | 'blocked' | 'failed';

function selectCompletedDate(state: RootState): LocalDate | null {
  return selectDailyGoal(state)?.isMet ? selectToday(state) : null;
}

/** Selects null while the reminder is off. The result keeps its identity until a field changes. */
export const selectReminderOptions = createSelector(
  [
    (state: RootState) => selectSettings(state).isReminderEnabled,
    (state: RootState) => selectSettings(state).reminderTime,
    selectExamDate,
    selectCompletedDate,
  ],
  (isReminderEnabled, reminderTime, examDate, completedDate): ReminderOptions | null =>
    isReminderEnabled ? { reminderTime, examDate, completedDate } : null,
);

/** Makes the scheduled reminders match the state. It never prompts for permission. */
export function rescheduleReminders(): AppThunk<Promise<ReminderStatus>> {
  return async (_dispatch, getState, { clock, reminders }) => {
    const permission = await reminders.getPermission();
    // The state is read after the await, so that an overlapping call cannot restore older options.
    const options = selectReminderOptions(getState());
    if (!options) return reminders.replaceReminders([]);
    if (permission !== 'granted') {
      await reminders.replaceReminders([]);
      return permission;
    }
    const timesMs = listReminderTimesMs(options, clock.getNowMs());
    return reminders.replaceReminders(timesMs.map((timeMs) => ({ timeMs, ...REMINDER_TEXT })));
  };
}

/** Shows the system prompt if it is still available. Resolves to whether permission is granted. */
export function requestReminderPermission(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { reminders }) =>
    (await reminders.requestPermission()) === 'granted';
}

export function openNotificationSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { reminders }) => {
    if ((await reminders.openSystemSettings()) === 'failed')
      dispatch(showToast('error', 'Could not open settings'));
  };
}

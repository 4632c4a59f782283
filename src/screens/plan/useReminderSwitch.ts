import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { openNotificationSettings, requestReminderPermission } from '../../state/plan/reminder';
import { useReminderScheduler } from '../../state/plan/ReminderContext';
import { selectSettings, settingsChanged } from '../../state/settings';
import type { NoticeProps } from '../../ui/Notice';

interface ReminderSwitch {
  isOn: boolean;
  setIsOn: (isOn: boolean) => void;
  /** Present while the reminder is on and cannot be delivered. */
  notice: NoticeProps | undefined;
}

export function useReminderSwitch(): ReminderSwitch {
  const dispatch = useAppDispatch();
  const { status, updateSchedule } = useReminderScheduler();
  const isEnabled = useAppSelector((state) => selectSettings(state).isReminderEnabled);
  const [requestState, setRequestState] = useState<'idle' | 'pending' | 'refused'>('idle');

  async function enableReminder(): Promise<void> {
    setRequestState('pending');
    const isGranted = await dispatch(requestReminderPermission());
    dispatch(settingsChanged({ isReminderEnabled: true }));
    setRequestState(isGranted ? 'idle' : 'refused');
  }

  function setIsOn(isOn: boolean): void {
    if (isOn) void enableReminder();
    else dispatch(settingsChanged({ isReminderEnabled: false }));
  }

  function getNotice(): NoticeProps | undefined {
    if (!isEnabled || status === 'updated') return undefined;
    if (status === 'failed') {
      return {
        message: 'The reminder could not be scheduled.',
        action: { label: 'Try again', onPress: updateSchedule },
      };
    }
    // Android still reports `requestable` after the first refusal.
    if (status === 'blocked' || requestState === 'refused') {
      return {
        message: 'Notifications are off for this app.',
        action: {
          label: 'Open settings',
          onPress: () => void dispatch(openNotificationSettings()),
        },
      };
    }
    return {
      message: 'Reminders need your permission on this phone.',
      action: { label: 'Allow', onPress: () => void enableReminder().then(updateSchedule) },
    };
  }

  return { isOn: isEnabled || requestState === 'pending', setIsOn, notice: getNotice() };
}

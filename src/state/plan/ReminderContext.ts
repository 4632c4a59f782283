import { createContext, use } from 'react';

import type { ReminderStatus } from './reminder';

interface ReminderScheduler {
  /** The result of the latest rescheduling. */
  status: ReminderStatus;
  updateSchedule: () => void;
}

export const ReminderContext = createContext<ReminderScheduler | null>(null);

export function useReminderScheduler(): ReminderScheduler {
  const scheduler = use(ReminderContext);
  if (!scheduler) throw new Error('useReminderScheduler requires a ReminderContext provider');
  return scheduler;
}

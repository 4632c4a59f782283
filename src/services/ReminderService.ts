/** `requestable`: the system can still show its prompt. `blocked`: only its settings can grant it. */
export type ReminderPermission = 'granted' | 'requestable' | 'blocked';

export interface Reminder {
  timeMs: number;
  title: string;
  body: string;
}

/** Local notifications. No method rejects. */
export interface ReminderService {
  /** Reads the permission without a prompt. */
  getPermission: () => Promise<ReminderPermission | 'failed'>;
  requestPermission: () => Promise<ReminderPermission | 'failed'>;
  /** Replaces all scheduled reminders. Overlapping calls take effect in call order. */
  replaceReminders: (reminders: Reminder[]) => Promise<'updated' | 'failed'>;
  openSystemSettings: () => Promise<'opened' | 'failed'>;
}

import type { ReminderService } from '../../src/services/ReminderService';

/** A browser cannot schedule a notification, so this stand-in logs the schedule to the console. */
export const browserReminderService: ReminderService = {
  getPermission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve('granted'),
  replaceReminders(reminders) {
    const times = reminders.map(({ timeMs }) => new Date(timeMs).toLocaleString());
    if (times.length > 0) console.info('Scheduled reminders:', times);
    return Promise.resolve('updated');
  },
  openSystemSettings: () => Promise.resolve('failed'),
};

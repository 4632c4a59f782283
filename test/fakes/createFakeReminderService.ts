import type { Reminder, ReminderPermission } from '../../src/services/ReminderService';

/** `state.promptResult` is the permission after the user answers the system prompt. */
export function createFakeReminderService() {
  const state = {
    permission: 'requestable' as ReminderPermission,
    promptResult: 'granted' as ReminderPermission,
    scheduledTimes: [] as Date[],
  };
  return {
    state,
    getPermission: async () => state.permission,
    requestPermission: jest.fn(async () => {
      if (state.permission === 'requestable') state.permission = state.promptResult;
      return state.permission;
    }),
    replaceReminders: jest.fn(async (reminders: Reminder[]): Promise<'updated' | 'failed'> => {
      state.scheduledTimes = reminders.map(({ timeMs }) => new Date(timeMs));
      return 'updated';
    }),
    openSystemSettings: jest.fn().mockResolvedValue('opened'),
  };
}

import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createExpoReminderService } from './createExpoReminderService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
let scheduledTimesMs: number[];

function buildReminders(...timesMs: number[]) {
  return timesMs.map((timeMs) => ({ timeMs, title: 'Title', body: 'Body' }));
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduledTimesMs = [];
  library.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  library.scheduleNotificationAsync.mockImplementation(async ({ trigger }) => {
    scheduledTimesMs.push(trigger.date);
  });
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledTimesMs = [];
  });
});

describe('getPermission', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  ])('maps %j to %p', async (response, expected) => {
    library.getPermissionsAsync.mockResolvedValueOnce(response);

    await expect(createExpoReminderService().getPermission()).resolves.toBe(expected);
  });

  test('reports a native error as failed', async () => {
    library.getPermissionsAsync.mockRejectedValueOnce(new Error('native error'));

    await expect(createExpoReminderService().getPermission()).resolves.toBe('failed');
  });
});

describe('requestPermission', () => {
  test('asks for alerts and sound, but not for badges', async () => {
    await createExpoReminderService().requestPermission();

    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  test('creates the channel before the prompt, on Android only', async () => {
    let channelCount;
    library.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelCount = library.setNotificationChannelAsync.mock.calls.length;
      return { status: 'granted' };
    });

    await createExpoReminderService().requestPermission();

    expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('replaceReminders', () => {
  test('schedules a reminder with a date trigger', async () => {
    await createExpoReminderService().replaceReminders(buildReminders(1000));

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'date', date: 1000, channelId: 'daily-reminder' },
    });
  });

  test('cancels every reminder for an empty list', async () => {
    const service = createExpoReminderService();
    await service.replaceReminders(buildReminders(1000));

    await service.replaceReminders([]);

    expect(scheduledTimesMs).toEqual([]);
  });

  test('keeps only the last of two overlapping calls', async () => {
    const service = createExpoReminderService();

    await Promise.all([
      service.replaceReminders(buildReminders(1000, 2000, 3000)),
      service.replaceReminders(buildReminders(4000)),
    ]);

    expect(scheduledTimesMs).toEqual([4000]);
  });

  test('reports a native error as failed', async () => {
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('native error'));

    await expect(createExpoReminderService().replaceReminders(buildReminders(1000))).resolves.toBe(
      'failed',
    );
  });

  test('works again after a failure', async () => {
    const service = createExpoReminderService();
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('native error'));
    await service.replaceReminders(buildReminders(1000));

    await service.replaceReminders(buildReminders(2000));

    expect(scheduledTimesMs).toEqual([2000]);
  });
});

test("openSystemSettings opens the app's page in the system settings", async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValueOnce();

  await createExpoReminderService().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

import { PermissionStatus, type PermissionResponse } from 'expo';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminder, ReminderPermission, ReminderService } from '../services/ReminderService';

const CHANNEL_ID = 'daily-reminder';

/** Reads `status`, because on Android `granted` ignores the app's notification switch. */
function toReminderPermission({ status, canAskAgain }: PermissionResponse): ReminderPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/** Android needs a channel before it shows the permission prompt or a notification. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
  });
}

async function requestPermission(): Promise<ReminderPermission> {
  await createChannel();
  return toReminderPermission(
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

async function replaceNotifications(reminders: Reminder[]): Promise<'updated'> {
  await cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) await createChannel();
  for (const { timeMs, title, body } of reminders) {
    await scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: timeMs, channelId: CHANNEL_ID },
    });
  }
  return 'updated';
}

function catchFailure<Result>(promise: Promise<Result>): Promise<Result | 'failed'> {
  return promise.catch(() => 'failed');
}

/** Sets no notification handler, so a reminder does not appear while the app is in the foreground. */
export function createExpoReminderService(): ReminderService {
  let lastReplacement: Promise<'updated' | 'failed'> = Promise.resolve('updated');
  return {
    getPermission: () => catchFailure(getPermissionsAsync().then(toReminderPermission)),
    requestPermission: () => catchFailure(requestPermission()),
    replaceReminders(reminders) {
      lastReplacement = catchFailure(lastReplacement.then(() => replaceNotifications(reminders)));
      return lastReplacement;
    },
    openSystemSettings: () => catchFailure(Linking.openSettings().then(() => 'opened' as const)),
  };
}

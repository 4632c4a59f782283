import { screen } from '@testing-library/react-native';

import { SCHEDULED_DAY_COUNT } from '../../src/core/plan/reminderSchedule';
import { MINUTE_MS } from '../../src/core/time';
import { buildBackupText, buildCompleteUserData } from '../builders/backup';
import { renderApp } from '../renderApp';
import { suspendApp } from '../renderedApp';
import { pressButton, pressSwitch, pressTab } from '../userActions';

async function openSettings(reminderState = {}) {
  const app = await renderApp();
  Object.assign(app.services.reminders.state, reminderState);
  await pressTab('Settings');
  return { app, reminders: app.services.reminders };
}

async function toggleReminder() {
  await pressSwitch(/^Daily reminder/);
}

test('the reminder is off by default', async () => {
  const { app } = await openSettings();

  expect(app.readSavedData().settings.isReminderEnabled).toBe(false);
});

test('no permission is requested while the reminder is off', async () => {
  const { reminders } = await openSettings();

  expect(reminders.requestPermission).not.toHaveBeenCalled();
});

test('turning it on and granting permission schedules reminders', async () => {
  const { reminders } = await openSettings();

  await toggleReminder();

  expect(reminders.state.scheduledTimes).toHaveLength(SCHEDULED_DAY_COUNT);
});

test('turning it off cancels the reminders', async () => {
  const { reminders } = await openSettings();
  await toggleReminder();

  await toggleReminder();

  expect(reminders.state.scheduledTimes).toEqual([]);
});

test.each(['blocked', 'requestable'])(
  'a refusal that leaves the permission %s links to the system settings',
  async (promptResult) => {
    const { reminders } = await openSettings({ promptResult });
    await toggleReminder();

    await pressButton('Open settings');

    expect(reminders.openSystemSettings).toHaveBeenCalledTimes(1);
  },
);

test('permission granted in the system settings takes effect on foreground', async () => {
  const { app, reminders } = await openSettings({ promptResult: 'blocked' });
  await toggleReminder();

  reminders.state.permission = 'granted';
  await suspendApp(app, MINUTE_MS);

  expect(reminders.state.scheduledTimes).toHaveLength(SCHEDULED_DAY_COUNT);
});

test('permission revoked in the system settings is shown on foreground', async () => {
  const { app, reminders } = await openSettings();
  await toggleReminder();

  reminders.state.permission = 'blocked';
  await suspendApp(app, MINUTE_MS);

  expect(screen.getByText('Notifications are off for this app.')).toBeOnTheScreen();
});

test('a scheduling failure can be retried', async () => {
  const { reminders } = await openSettings();
  reminders.replaceReminders.mockResolvedValueOnce('failed');
  await toggleReminder();

  await pressButton('Try again');

  expect(reminders.state.scheduledTimes).toHaveLength(SCHEDULED_DAY_COUNT);
});

describe('importing a backup whose reminder is on', () => {
  async function importBackup(reminderState = {}) {
    const { app, reminders } = await openSettings(reminderState);
    const userData = buildCompleteUserData();
    Object.assign(userData.settings, { isReminderEnabled: true, reminderTime: '07:30' });
    app.services.files.pickTextFile.mockResolvedValue({
      status: 'picked',
      text: buildBackupText(userData),
    });
    await pressButton(/^Import backup/);
    await pressButton('Replace my data');
    return reminders;
  }

  test('does not request permission', async () => {
    const reminders = await importBackup();

    expect(reminders.requestPermission).not.toHaveBeenCalled();
  });

  test('shows that permission is missing', async () => {
    await importBackup();

    expect(screen.getByText('Reminders need your permission on this phone.')).toBeOnTheScreen();
  });

  test('schedules once the learner allows it', async () => {
    const reminders = await importBackup();

    await pressButton('Allow');

    expect(reminders.state.scheduledTimes[0]).toEqual(new Date('2027-03-02T07:30'));
  });

  test('schedules at once when permission exists', async () => {
    const reminders = await importBackup({ permission: 'granted' });

    expect(reminders.state.scheduledTimes[0]).toEqual(new Date('2027-03-02T07:30'));
  });
});

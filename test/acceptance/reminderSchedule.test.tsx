import { HOUR_MS } from '../../src/core/time';
import { buildFlashcard, buildMany } from '../builders/content';
import { createTestServices } from '../createTestServices';
import { renderApp } from '../renderApp';
import { suspendApp } from '../renderedApp';
import { gradeCards, resetProgress } from '../studyActions';
import { pressButton, pressRadio, pressTab } from '../userActions';

const TODAY_REMINDER = new Date('2027-03-01T07:30');
const TOMORROW_REMINDER = new Date('2027-03-02T07:30');

/** Launches the app at 07:00, with a plan of three cards, a reminder at 07:30 and an exam on March 4. */
async function renderAppBeforeReminder() {
  const services = createTestServices();
  services.clock.setNowMs(new Date('2027-03-01T07:00').getTime());
  services.reminders.state.permission = 'granted';
  const settings = {
    dailyMinutes: 5,
    examDate: '2027-03-04',
    isReminderEnabled: true,
    reminderTime: '07:30',
  };
  const app = await renderApp({
    services,
    content: { flashcards: buildMany(3, buildFlashcard) },
    userData: { settings },
  });
  return { app, reminders: services.reminders };
}

async function answerPlanItems(itemCount: number) {
  await pressButton("Start today's plan");
  await gradeCards(itemCount, 'Knew it');
}

test('schedules each day before the exam, and none after it', async () => {
  const { reminders } = await renderAppBeforeReminder();

  expect(reminders.state.scheduledTimes).toEqual([
    TODAY_REMINDER,
    TOMORROW_REMINDER,
    new Date('2027-03-03T07:30'),
  ]);
});

test("finishing the plan before the reminder cancels only that day's", async () => {
  const { reminders } = await renderAppBeforeReminder();

  await answerPlanItems(3);

  expect(reminders.state.scheduledTimes[0]).toEqual(TOMORROW_REMINDER);
});

test('a relaunch does not restore the reminder of a finished day', async () => {
  const { app, reminders } = await renderAppBeforeReminder();
  await answerPlanItems(3);

  await app.relaunchApp();

  expect(reminders.state.scheduledTimes[0]).toEqual(TOMORROW_REMINDER);
});

test('a progress reset restores the reminder of a finished day', async () => {
  const { reminders } = await renderAppBeforeReminder();
  await answerPlanItems(3);
  await pressButton('Home');

  await resetProgress();

  expect(reminders.state.scheduledTimes[0]).toEqual(TODAY_REMINDER);
});

test('an answer that does not finish the plan does not reschedule', async () => {
  const { reminders } = await renderAppBeforeReminder();
  reminders.replaceReminders.mockClear();

  await answerPlanItems(2);

  expect(reminders.replaceReminders).not.toHaveBeenCalled();
});

test('a new reminder time reschedules', async () => {
  const { reminders } = await renderAppBeforeReminder();

  await pressTab('Settings');
  await pressButton(/^Reminder time/);
  await pressRadio('9 PM');
  await pressButton('15 minutes earlier');

  expect(reminders.state.scheduledTimes[0]).toEqual(new Date('2027-03-01T20:45'));
});

test('a new exam date reschedules', async () => {
  const { reminders } = await renderAppBeforeReminder();

  await pressButton(/^5 min a day/);
  await pressButton(/^Exam date,/);
  await pressButton('March 2');

  expect(reminders.state.scheduledTimes).toEqual([TODAY_REMINDER]);
});

test('returning to the app after the exam schedules nothing', async () => {
  const { app, reminders } = await renderAppBeforeReminder();

  await suspendApp(app, 4 * 24 * HOUR_MS);

  expect(reminders.state.scheduledTimes).toEqual([]);
});

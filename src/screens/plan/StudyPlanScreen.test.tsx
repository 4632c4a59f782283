import { screen } from '@testing-library/react-native';

import { buildMany, buildQuestion } from '../../../test/builders/content';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressRadio, pressTab } from '../../../test/userActions';

async function openPlanFromHome() {
  const app = await renderApp();
  await pressButton(/^Set up a study plan/);
  return app;
}

async function openPlanFromSettings(settings, content = {}) {
  const app = await renderApp({ content, userData: { settings } });
  await pressTab('Settings');
  await pressButton(/^Exam date and minutes/);
  return app;
}

test('sets up a plan without an exam date', async () => {
  const { readSavedData } = await openPlanFromHome();

  await pressButton('Use this plan');

  expect(readSavedData().settings).toMatchObject({ dailyMinutes: 25, examDate: null });
});

test('sets up no plan on Back without a change', async () => {
  const { readSavedData } = await openPlanFromHome();

  await pressButton('Back');

  expect(readSavedData().settings.dailyMinutes).toBeNull();
});

test('shows the countdown to the picked date on Home', async () => {
  await openPlanFromHome();

  await pressButton(/^Exam date,/);
  await pressButton('Next month');
  await pressButton('April 11');
  await pressButton('Use this plan');

  expect(screen.getByText('Exam in 41 days')).toBeOnTheScreen();
});

test('announces the month that paging opens', async () => {
  const { services } = await openPlanFromHome();
  await pressButton(/^Exam date,/);

  await pressButton('Next month');

  expect(services.feedback.queueAnnouncement).toHaveBeenLastCalledWith('April 2027');
});

test('disables a past day', async () => {
  const { services } = await renderApp();
  services.clock.setNowMs(new Date('2027-03-10T12:00').getTime());

  await pressButton(/^Set up a study plan/);
  await pressButton(/^Exam date,/);

  expect(screen.getByRole('button', { name: 'March 9' })).toBeDisabled();
});

test('clears the exam date', async () => {
  const { readSavedData } = await openPlanFromSettings({
    dailyMinutes: 25,
    examDate: '2027-04-11',
  });

  await pressButton(/^Exam date,/);
  await pressButton('Clear');

  expect(readSavedData().settings.examDate).toBeNull();
});

test('steps the minutes from a preset', async () => {
  const { readSavedData } = await openPlanFromSettings({ dailyMinutes: 25 });

  await pressRadio('45');
  await pressButton('5 minutes more');

  expect(readSavedData().settings.dailyMinutes).toBe(50);
});

test.each([
  [5, '5 minutes less'],
  [240, '5 minutes more'],
])('at %i minutes, disables %p', async (dailyMinutes, name) => {
  await openPlanFromSettings({ dailyMinutes });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('switches to the minutes that cover the bank', async () => {
  await openPlanFromSettings(
    { dailyMinutes: 5, examDate: '2027-03-11' },
    { questions: buildMany(100, buildQuestion) },
  );

  await pressButton(/^Switch to/);

  expect(screen.getByText('This pace should cover the whole bank by your exam.')).toBeOnTheScreen();
});

test('announces a changed forecast', async () => {
  const { services } = await openPlanFromSettings(
    { dailyMinutes: 5, examDate: '2027-03-11' },
    { questions: buildMany(100, buildQuestion) },
  );

  await pressButton(/^Switch to/);

  expect(services.feedback.queueAnnouncement.mock.calls).toEqual([
    ['This pace should cover the whole bank by your exam.'],
  ]);
});

test('turns off the plan together with its reminder', async () => {
  const { readSavedData } = await openPlanFromSettings({
    dailyMinutes: 25,
    examDate: '2027-04-11',
    isReminderEnabled: true,
  });

  await pressButton('Turn off the plan');

  expect(readSavedData().settings).toMatchObject({
    dailyMinutes: null,
    examDate: null,
    isReminderEnabled: false,
  });
});

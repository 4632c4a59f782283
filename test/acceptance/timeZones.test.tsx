/** @jest-environment ./test/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/core/time';
import { buildFlashcard } from '../builders/content';
import { createTestServices } from '../createTestServices';
import { renderApp } from '../renderApp';
import { suspendApp } from '../renderedApp';
import { setTimeZone } from '../setTimeZone';
import { gradeCard } from '../studyActions';
import { pressButton, pressTab } from '../userActions';

const CHICAGO = 'America/Chicago';
const SHANGHAI = 'Asia/Shanghai';
/** 20:00 on March 1 in Chicago, and 10:00 on March 2 in Shanghai. */
const LAUNCH_TIME = '2027-03-02T02:00Z';

async function missCard(startButtonName: string) {
  await pressButton(startButtonName);
  await gradeCard('Review again');
  await pressButton('Home');
}

async function completePlanInChicago() {
  setTimeZone(CHICAGO);
  const services = createTestServices();
  services.clock.setNowMs(Date.parse(LAUNCH_TIME));
  services.reminders.state.permission = 'granted';
  const settings = {
    dailyMinutes: 25,
    examDate: '2027-03-11',
    isReminderEnabled: true,
    reminderTime: '21:00',
  };
  const app = await renderApp({
    services,
    content: { flashcards: [buildFlashcard()] },
    userData: { settings },
  });
  await missCard("Start today's plan");
  return app;
}

async function changeTimeZone(app, timeZone: string) {
  setTimeZone(timeZone);
  await suspendApp(app, MINUTE_MS);
}

test.each([
  [CHICAGO, 20],
  [SHANGHAI, 10],
])('the test environment gives Date the local time of %s', (timeZone, expectedHour) => {
  setTimeZone(timeZone);

  expect(new Date(LAUNCH_TIME).getHours()).toBe(expectedHour);
});

describe('after a move from Chicago to Shanghai', () => {
  async function moveToShanghai() {
    const app = await completePlanInChicago();
    await changeTimeZone(app, SHANGHAI);
    return app;
  }

  test('the countdown follows the local date', async () => {
    await moveToShanghai();

    expect(screen.getByText('Exam in 9 days')).toBeOnTheScreen();
  });

  test('one evening of study is still one study day', async () => {
    await moveToShanghai();

    await pressTab('Progress');

    expect(screen.getAllByRole('img', { name: /studied$/ })).toHaveLength(1);
  });

  test('the completed plan does not count for a second date', async () => {
    const { services } = await moveToShanghai();

    expect(services.reminders.state.scheduledTimes[0].getDate()).toBe(2);
  });

  test('reminders move to the new local time', async () => {
    const { services } = await moveToShanghai();

    expect(services.reminders.state.scheduledTimes.at(-1)).toEqual(
      new Date('2027-03-10T21:00+08:00'),
    );
  });
});

describe('after studying in Shanghai and moving back to the earlier date in Chicago', () => {
  async function completeRoundTrip() {
    const app = await completePlanInChicago();
    await changeTimeZone(app, SHANGHAI);
    await missCard('10 flashcards');
    await changeTimeZone(app, CHICAGO);
    return app;
  }

  test('each answer counts once, on the local date when it was given', async () => {
    const { readSavedData } = await completeRoundTrip();

    await missCard('10 flashcards');

    expect(readSavedData().dailyActivity).toEqual({
      '2027-03-01': { card: expect.objectContaining({ answerCount: 2 }) },
      '2027-03-02': { card: expect.objectContaining({ answerCount: 1 }) },
    });
  });

  test('the repeated date does not lengthen the streak', async () => {
    await completeRoundTrip();

    await missCard('10 flashcards');
    await pressTab('Progress');

    expect(screen.getByText('2-day streak')).toBeOnTheScreen();
  });

  test.each([
    ['2027-03-01T23:58-06:00', 0],
    ['2027-03-02T00:01-06:00', 1],
  ])(
    'the missed card keeps its one-day interval: at %s, the due count is %i',
    async (time, dueCount) => {
      const { services } = await completeRoundTrip();

      services.clock.setNowMs(Date.parse(time));
      await pressTab('Progress');

      expect(screen.getByRole('group', { name: `Due: ${dueCount}` })).toBeOnTheScreen();
    },
  );
});

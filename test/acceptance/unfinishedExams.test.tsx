import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../src/core/time';
import { buildQuestion } from '../builders/content';
import { openMockExams, renderRunningExam } from '../examActions';
import { advanceTime, pressButton, pressRadio } from '../userActions';

const content = { questions: [buildQuestion()] };

test('a discarded exam leaves no attempt', async () => {
  const { readSavedData } = await renderRunningExam(content);
  await pressButton('Close');
  await openMockExams();
  await pressButton(/^10 questions/);
  await pressButton('Discard it');

  await pressButton('Discard');

  expect(readSavedData().examAttempts).toEqual({});
});

describe('an exam that timed out while the app was closed', () => {
  async function launchAfterTimeout() {
    const app = await renderRunningExam(content);
    await pressRadio(/Key/);
    await app.killApp();
    await advanceTime(HOUR_MS);
    await app.launchApp();
    return app;
  }

  test('offers its results on Home', async () => {
    await launchAfterTimeout();

    await pressButton(/^Your exam ran out of time/);

    expect(screen.getByText('Short mock exam results')).toBeOnTheScreen();
  });

  test('counts at most 5 minutes of study time per answer', async () => {
    const { readSavedData } = await launchAfterTimeout();

    expect(Object.values(readSavedData().dailyActivity)).toMatchObject([
      { exam: { msTaken: 5 * MINUTE_MS } },
    ]);
  });
});

import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS, toLocalDate } from '../../src/core/time';
import { buildMany, buildQuestion, buildTerm } from '../builders/content';
import { START_TIME_MS } from '../builders/userData';
import {
  answerExamQuestions,
  EXAM_TIME_LIMIT_MS,
  openExamResults,
  renderRunningExam,
} from '../examActions';
import { shiftClock, suspendApp } from '../renderedApp';
import { advanceTime, pressButton, pressRadio } from '../userActions';

const content = { questions: buildMany(4, buildQuestion), terms: [buildTerm()] };
const TIMEOUT_MESSAGE = 'Time ran out, so the exam was submitted for you.';

describe('the exam clock', () => {
  test('counts down each second', async () => {
    await renderRunningExam(content);

    await advanceTime(3 * SECOND_MS);

    expect(screen.getByText('19:57')).toBeOnTheScreen();
  });

  test('runs through a screen lock', async () => {
    const app = await renderRunningExam(content);

    await suspendApp(app, 8 * MINUTE_MS);

    expect(screen.getByRole('timer', { name: '12 min left' })).toBeOnTheScreen();
  });

  test('runs during a reference look-up', async () => {
    await renderRunningExam(content);
    await pressButton('Look up');

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('timer', { name: '19 min left' })).toBeOnTheScreen();
  });

  test('stops on Pause', async () => {
    const app = await renderRunningExam(content);
    await pressButton(/^Pause/);

    await suspendApp(app, HOUR_MS);
    await pressButton('Resume exam');

    expect(screen.getByRole('timer', { name: '20 min left' })).toBeOnTheScreen();
  });

  test('stops on Close', async () => {
    const app = await renderRunningExam(content);

    await pressButton('Close');
    await suspendApp(app, HOUR_MS);

    expect(
      screen.getByRole('button', { name: /^Continue exam.*20:00 left, paused/ }),
    ).toBeOnTheScreen();
  });

  test('keeps its used time when the device clock moves back', async () => {
    const app = await renderRunningExam(content);
    await suspendApp(app, 8 * MINUTE_MS);

    await suspendApp(app, -HOUR_MS);

    expect(screen.getByRole('timer', { name: '12 min left' })).toBeOnTheScreen();
  });
});

test('Pause hides the question', async () => {
  await renderRunningExam(content);

  await pressButton(/^Pause/);

  expect(screen.queryByText(content.questions[0].stem, { includeHiddenElements: true })).toBeNull();
});

describe('the pace indicator', () => {
  test('starts on pace', async () => {
    await renderRunningExam(content);

    expect(screen.getByText('On pace')).toBeOnTheScreen();
  });

  test('shows the lead after fast answers', async () => {
    await renderRunningExam(content);

    await answerExamQuestions(3, /Key/);

    expect(screen.getByText('6 min ahead')).toBeOnTheScreen();
  });

  test('shows the delay after time without an answer', async () => {
    const app = await renderRunningExam(content);

    await suspendApp(app, 8 * MINUTE_MS);

    expect(screen.getByText('8 min behind')).toBeOnTheScreen();
  });
});

describe('a timeout', () => {
  test('submits the exam, also while the grid is open', async () => {
    const app = await renderRunningExam(content);
    await pressButton('All questions');

    shiftClock(app, EXAM_TIME_LIMIT_MS);
    await advanceTime(SECOND_MS);

    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  });

  test('during a look-up shows the results on return', async () => {
    const app = await renderRunningExam(content);
    await pressButton('Look up');

    await suspendApp(app, HOUR_MS);
    await pressButton('Back');

    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  });

  test('rejects an answer that arrives before the next timer tick', async () => {
    const app = await renderRunningExam(content);
    shiftClock(app, EXAM_TIME_LIMIT_MS);

    await pressRadio(/Key/);

    expect(screen.getByRole('img', { name: '0 / 4 correct' })).toBeOnTheScreen();
  });

  test('takes precedence over a Pause that arrives before the next timer tick', async () => {
    const app = await renderRunningExam(content);
    shiftClock(app, EXAM_TIME_LIMIT_MS);

    await pressButton(/^Pause/);

    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a timeout while the app is closed', () => {
  async function relaunchAfterTimeout() {
    const app = await renderRunningExam(content);
    await pressRadio(/Key/);
    await app.killApp();
    shiftClock(app, 72 * HOUR_MS);
    await app.launchApp();
    return app;
  }

  test('is announced at the next launch', async () => {
    const { services } = await relaunchAfterTimeout();

    expect(services.feedback.showToast).toHaveBeenCalledWith('info', 'Time is up. Exam submitted');
  });

  test('scores the saved answers', async () => {
    await relaunchAfterTimeout();

    await openExamResults();

    expect(screen.getByRole('img', { name: '1 / 4 correct' })).toBeOnTheScreen();
  });

  test('records the answers on the date of the deadline', async () => {
    const { readSavedData } = await relaunchAfterTimeout();

    expect(Object.keys(readSavedData().dailyActivity)).toEqual([toLocalDate(START_TIME_MS)]);
  });

  test('counts each answer once across further launches', async () => {
    const { relaunchApp, readSavedData } = await relaunchAfterTimeout();

    await relaunchApp();

    expect(readSavedData().progress[content.questions[0].id].seen).toBe(1);
  });
});

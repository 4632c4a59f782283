import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/core/time';
import { buildFlashcard, buildMany } from '../builders/content';
import {
  buildDueProgress,
  buildMasteredProgress,
  buildMissedProgress,
} from '../builders/itemProgress';
import { renderApp } from '../renderApp';
import { readLastSession, suspendApp } from '../renderedApp';
import { gradeCards } from '../studyActions';
import { pressButton } from '../userActions';
import { buildDailyActivity } from '../builders/dailyActivity';

const cards = buildMany(30, buildFlashcard);
/** At this pace, five minutes hold two flashcards. */
const SLOW_ACTIVITY = buildDailyActivity(['2027-02-01'], { answerCount: 100, msTaken: 14_000_000 });

/** Launches the app on March 1 with a plan of five minutes a day. */
function renderPlan({ flashcards = cards, examDate = null, ...userData } = {}) {
  return renderApp({
    content: { flashcards },
    userData: { ...userData, settings: { dailyMinutes: 5, examDate } },
  });
}

async function completePlan() {
  const app = await renderPlan({ dailyActivity: SLOW_ACTIVITY });
  await pressButton("Start today's plan");
  await gradeCards(2, 'Knew it');
  await pressButton('Home');
  return app;
}

async function leavePlanUnfinished() {
  const app = await renderPlan();
  await pressButton("Start today's plan");
  await gradeCards(1, 'Knew it');
  await pressButton('Close');
  return app;
}

test('one tap starts a session that fits the minutes', async () => {
  const app = await renderPlan();

  await pressButton("Start today's plan");

  expect(readLastSession(app).items).toHaveLength(20);
});

test("the session is sized by the learner's own pace", async () => {
  await renderPlan({ dailyActivity: SLOW_ACTIVITY });

  expect(screen.getByRole('heading', { name: "Today's plan: 2 items" })).toBeOnTheScreen();
});

test('the card counts reviews and new items', async () => {
  await renderPlan({
    flashcards: cards.slice(0, 8),
    progress: cards.slice(0, 3).map(buildDueProgress),
  });

  expect(screen.getByText('3 to review, 5 new About 2 min')).toBeOnTheScreen();
});

test('Quick session stays on Home', async () => {
  const app = await renderPlan();

  await pressButton('Quick session · 10 items');

  expect(readLastSession(app).source).toBe('quick');
});

describe('an unfinished plan', () => {
  test('continues with its answers', async () => {
    const app = await leavePlanUnfinished();

    await pressButton("Resume today's plan");

    expect(readLastSession(app).answers).toHaveLength(1);
  });

  test('has no second Resume row', async () => {
    await leavePlanUnfinished();

    expect(screen.getAllByRole('button', { name: /^Resume/ })).toHaveLength(1);
  });

  test('is replaced by a new plan on the next day', async () => {
    await suspendApp(await leavePlanUnfinished(), 24 * HOUR_MS);

    expect(screen.getByRole('button', { name: "Start today's plan" })).toBeOnTheScreen();
  });
});

describe('a completed plan', () => {
  test('is done for today', async () => {
    await completePlan();

    expect(screen.getByRole('heading', { name: /Done for today/ })).toBeOnTheScreen();
  });

  test('offers another session', async () => {
    const app = await completePlan();

    await pressButton('Study 10 more minutes');

    expect(readLastSession(app)).toMatchObject({ source: 'plan', state: 'active' });
  });

  test('is followed by a new plan on the next day', async () => {
    await suspendApp(await completePlan(), 24 * HOUR_MS);

    expect(screen.getByRole('button', { name: "Start today's plan" })).toBeOnTheScreen();
  });
});

describe('the final week', () => {
  const examDate = '2027-03-08';

  test('suggests a mock exam', async () => {
    await renderPlan({ examDate });

    await pressButton(/^Take a mock exam/);

    expect(screen.getByRole('heading', { name: 'Mock exams' })).toBeOnTheScreen();
  });

  test('suggests the misses', async () => {
    await renderPlan({ examDate, progress: [buildMissedProgress(cards[0])] });

    await pressButton(/^Go over your misses/);

    expect(screen.getByRole('heading', { name: 'Missed items' })).toBeOnTheScreen();
  });
});

test('without a date, Home forecasts the days to cover the bank', async () => {
  await renderPlan();

  expect(
    screen.getByRole('button', { name: /no exam date.*whole bank in about 3 days/ }),
  ).toBeOnTheScreen();
});

test('exam day offers a short warm-up', async () => {
  const app = await renderPlan({ examDate: '2027-03-01' });

  await pressButton(/^Warm up/);

  expect(readLastSession(app).items).toHaveLength(5);
});

test('after the exam date, the plan can continue without a date', async () => {
  await renderPlan({ examDate: '2027-02-28' });

  await pressButton('Study without a date');

  expect(screen.getByRole('button', { name: "Start today's plan" })).toBeOnTheScreen();
});

test('a free user without due or unseen items is offered Premium', async () => {
  await renderPlan({
    flashcards: [cards[0], buildFlashcard({ isPreview: false })],
    progress: [buildMasteredProgress(cards[0])],
  });

  await pressButton('Unlock the whole bank');

  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('a learner without due, unseen or locked items is caught up', async () => {
  await renderPlan({ progress: cards.map(buildMasteredProgress) });

  expect(screen.getByRole('heading', { name: /All caught up/ })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { DOMAIN_IDS } from '../../src/core/content/types';
import { buildFlashcard, buildMany, buildQuestion } from '../builders/content';
import { buildDailyActivity } from '../builders/dailyActivity';
import { buildDueProgress, buildMissedProgress } from '../builders/itemProgress';
import { renderApp } from '../renderApp';
import { readLastSession } from '../renderedApp';
import { answerQuestions } from '../studyActions';
import { pressButton, pressTab } from '../userActions';

async function openProgress(options) {
  const app = await renderApp(options);
  await pressTab('Progress');
  return app;
}

describe('readiness', () => {
  const questions = DOMAIN_IDS.flatMap((domainId) => buildMany(5, buildQuestion, { domainId }));
  const options = {
    content: { questions },
    userData: { progress: questions.slice(2).map(buildDueProgress) },
  };

  test('says how many more questions it needs', async () => {
    await openProgress(options);

    expect(screen.getByText('2 more questions needed')).toBeOnTheScreen();
  });

  test('shows a score and its range after those questions', async () => {
    await openProgress(options);

    await pressButton('Answer 2 questions');
    await answerQuestions(2, /Key/);
    await pressButton('Home');
    await pressTab('Progress');

    expect(
      screen.getByRole('group', { name: 'Expected score 93%, likely between 85% and 100%' }),
    ).toBeOnTheScreen();
  });
});

describe('topics', () => {
  const weakCards = buildMany(4, buildFlashcard);
  const lockedCard = buildFlashcard({ topic: 'II.A.2', isPreview: false });
  const otherCard = buildFlashcard({ domainId: 'D1' });
  const options = {
    content: { flashcards: [...weakCards, lockedCard, otherCard] },
    userData: {
      progress: [buildDueProgress(weakCards[0]), ...weakCards.slice(1, 3).map(buildMissedProgress)],
    },
  };

  test('Domain Detail shows the coverage and accuracy of a topic', async () => {
    await renderApp(options);

    await pressButton(/^Audit Process,/);

    expect(screen.getByRole('button', { name: /3 of 4 seen, 33% accuracy$/ })).toBeOnTheScreen();
  });

  test('a topic without a free item opens the Paywall', async () => {
    await renderApp(options);
    await pressButton(/^Audit Process,/);

    await pressButton(/0 of 1 seen, no answers yet, locked$/);

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  test('one tap on a weakest topic starts a session of its items', async () => {
    const app = await openProgress(options);

    await pressButton(/1 of 3 right/);

    const itemIds = readLastSession(app).items.map(({ itemId }) => itemId);
    expect(new Set(itemIds)).toEqual(new Set(weakCards.map(({ id }) => id)));
  });
});

describe('study history', () => {
  const dailyActivity = {
    ...buildDailyActivity(['2027-02-22'], { answerCount: 2 }),
    ...buildDailyActivity(['2027-02-28', '2027-03-01']),
  };
  const options = { userData: { dailyActivity } };

  test('shows the streak', async () => {
    await openProgress(options);

    expect(screen.getByText('2-day streak')).toBeOnTheScreen();
  });

  test('marks the study days of an earlier month', async () => {
    await openProgress(options);

    await pressButton('Previous month');

    expect(screen.getByRole('img', { name: 'February 22, studied' })).toBeOnTheScreen();
  });

  test('gives the weekly trend a text equivalent', async () => {
    await openProgress(options);

    expect(
      screen.getByRole('img', {
        name: /^Accuracy by week:.*Feb 14 no answers, Feb 21 50%, Feb 28 100%$/,
      }),
    ).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { MINUTE_MS } from '../../src/core/time';
import { buildDrill, buildFlashcard, buildQuestion, buildTerm } from '../builders/content';
import { buildMasteredProgress } from '../builders/itemProgress';
import { buildBookmarks, buildResumableData, buildStudySession } from '../builders/studySession';
import { START_TIME_MS } from '../builders/userData';
import { renderSubscriberApp, SUBSCRIPTION_EXPIRY_MS } from '../purchases/subscription';
import { getItemRowLabel } from '../getItemRowLabel';
import { renderApp } from '../renderApp';
import { suspendApp } from '../renderedApp';
import { listButtonLabels } from '../screenQueries';
import { openBrowseList, resetProgress } from '../studyActions';
import { pressButton, pressTab } from '../userActions';

const card = buildFlashcard({ front: 'Paid card', isPreview: false });
const question = buildQuestion({ stem: 'Paid question', isPreview: false });
const drill = buildDrill({ statement: 'Paid drill', isPreview: false });
const LOCKED_CARD_LABEL = `${getItemRowLabel(card)}, locked`;
const content = {
  flashcards: [card],
  questions: [question],
  drills: [drill],
  terms: [buildTerm({ term: 'Paid term', definition: 'its definition', isPreview: false })],
};

test('a tap by a free user on a non-preview card opens the Paywall', async () => {
  await renderApp({ content });
  await openBrowseList('Flashcards');

  await pressButton(LOCKED_CARD_LABEL);

  expect(screen.getByRole('button', { name: 'Unlock for $39.99' })).toBeOnTheScreen();
});

describe('a lifetime purchase', () => {
  const UNLOCKED_LABELS = [
    ...[card, question, drill].map(getItemRowLabel),
    'Paid term, its definition',
  ];

  async function buyLifetime() {
    const app = await renderApp({ content });
    await pressTab('Settings');
    await pressButton('See Premium');
    await pressButton('Unlock for $39.99');
    return app;
  }

  async function collectRowLabels() {
    const labels = [];
    for (const modeTitle of ['Flashcards', 'Practice questions', 'True or false']) {
      await openBrowseList(modeTitle);
      labels.push(...listButtonLabels(/^Paid/));
      await pressButton('Back');
    }
    await pressTab('Reference');
    return [...labels, ...listButtonLabels(/^Paid/)];
  }

  test('removes every lock', async () => {
    await buyLifetime();

    expect(await collectRowLabels()).toEqual(UNLOCKED_LABELS);
  });

  test('still applies after a relaunch offline, when the store reports no purchase', async () => {
    const { services, relaunchApp } = await buyLifetime();

    services.purchases.updateState({ isOnline: false, ownsLifetime: false });
    await relaunchApp();

    expect(await collectRowLabels()).toEqual(UNLOCKED_LABELS);
  });
});

describe('an expired monthly subscription', () => {
  const GRACE_PERIOD_MS = 7 * millisecondsInDay;

  async function relaunchAfterExpiry(elapsedMs: number, { isOnline = false } = {}) {
    const app = await renderSubscriberApp({ content });
    app.services.purchases.updateState({ isOnline });
    app.services.clock.setNowMs(SUBSCRIPTION_EXPIRY_MS + elapsedMs);
    await app.relaunchApp();
    await openBrowseList('Flashcards');
    return app;
  }

  test('keeps content unlocked offline until 7 days have passed', async () => {
    await relaunchAfterExpiry(GRACE_PERIOD_MS - MINUTE_MS);

    expect(listButtonLabels(/^Paid/)).toEqual([getItemRowLabel(card)]);
  });

  test.each([7, 8])('locks content offline after %i days', async (dayCount) => {
    await relaunchAfterExpiry(dayCount * millisecondsInDay);

    expect(screen.getByRole('button', { name: LOCKED_CARD_LABEL })).toBeOnTheScreen();
  });

  test('locks content when the grace period ends in the background', async () => {
    const app = await relaunchAfterExpiry(GRACE_PERIOD_MS - MINUTE_MS);

    await suspendApp(app, MINUTE_MS);

    expect(screen.getByRole('button', { name: LOCKED_CARD_LABEL })).toBeOnTheScreen();
  });

  test('has no grace period once the store confirms the end online', async () => {
    await relaunchAfterExpiry(MINUTE_MS, { isOnline: true });

    expect(screen.getByRole('button', { name: LOCKED_CARD_LABEL })).toBeOnTheScreen();
  });

  test('stays locked when the clock is moved back', async () => {
    const app = await relaunchAfterExpiry(8 * millisecondsInDay);

    app.services.clock.setNowMs(START_TIME_MS);
    await suspendApp(app, 0);

    expect(screen.getByRole('button', { name: LOCKED_CARD_LABEL })).toBeOnTheScreen();
  });
});

describe('a confirmed progress reset', () => {
  async function renderAppAfterReset() {
    const app = await renderApp({
      content,
      isPremium: true,
      userData: {
        ...buildResumableData(buildStudySession([card])),
        progress: [buildMasteredProgress(card)],
        bookmarks: buildBookmarks([card]),
      },
    });
    await resetProgress();
    return app;
  }

  test('returns Progress to its empty state', async () => {
    await renderAppAfterReset();

    await pressTab('Progress');

    expect(screen.getByText('Answer your first question to see progress')).toBeOnTheScreen();
  });

  test('deletes the saved progress, sessions and bookmarks', async () => {
    const { readSavedData } = await renderAppAfterReset();

    expect(readSavedData()).toEqual(
      expect.objectContaining({ progress: {}, sessions: {}, bookmarks: {} }),
    );
  });

  test('keeps premium active', async () => {
    await renderAppAfterReset();

    expect(
      screen.getByRole('heading', { name: 'Your access: Premium, lifetime' }),
    ).toBeOnTheScreen();
  });
});

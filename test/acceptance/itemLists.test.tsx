import { screen } from '@testing-library/react-native';

import { buildDrill, buildFlashcard, buildMetric, buildQuestion } from '../builders/content';
import { buildMasteredProgress, buildMissedProgress } from '../builders/itemProgress';
import { buildBookmarks } from '../builders/studySession';
import { getItemRowLabel } from '../getItemRowLabel';
import { renderApp } from '../renderApp';
import { readLastSession } from '../renderedApp';
import { listButtonLabels } from '../screenQueries';
import { gradeCard, openProgressList, startModeSession } from '../studyActions';
import { pressButton, pressTab } from '../userActions';

const ITEM_ROW_PATTERN = /^(Front of|Stem of|Statement of|Metric) /;
const card = buildFlashcard();
const lockedCard = buildFlashcard({ isPreview: false });
const question = buildQuestion();
const drill = buildDrill();
const metric = buildMetric();
const content = {
  flashcards: [card, lockedCard],
  questions: [question],
  drills: [drill],
  metrics: [metric],
};

describe('Bookmarks', () => {
  async function openBookmarks(records: { id: string }[]) {
    const app = await renderApp({ content, userData: { bookmarks: buildBookmarks(records) } });
    await openProgressList('Bookmarks');
    return app;
  }

  test('explains how to add one when it is empty', async () => {
    await openBookmarks([]);

    expect(screen.getByText(/^Tap the bookmark at the top/)).toBeOnTheScreen();
  });

  test('links to Reference when it is empty', async () => {
    await openBookmarks([]);

    await pressButton('Browse the reference');

    expect(screen.getByRole('tab', { name: 'Reference' })).toBeSelected();
  });

  test.each([
    ['Flashcards', card],
    ['Practice questions', question],
    ['True or false', drill],
  ])('lists an item bookmarked in a session of %s, after a relaunch', async (modeTitle, record) => {
    const { relaunchApp } = await renderApp({ content });
    await startModeSession(modeTitle);
    await pressButton('Add bookmark');

    await relaunchApp();
    await openProgressList('Bookmarks');

    expect(listButtonLabels(ITEM_ROW_PATTERN)).toEqual([getItemRowLabel(record)]);
  });

  test('lists an entry bookmarked in Entry Detail', async () => {
    await renderApp({ content });
    await pressTab('Reference');
    await pressButton(`${metric.name}, ${metric.definition}`);
    await pressButton('Add bookmark');

    await pressButton('Back');
    await openProgressList('Bookmarks');

    expect(listButtonLabels(ITEM_ROW_PATTERN)).toEqual([getItemRowLabel(metric)]);
  });

  test('omits an item after its bookmark is removed', async () => {
    await openBookmarks([card, drill]);
    await pressButton(getItemRowLabel(card));

    await pressButton('Remove bookmark');
    await pressButton('Back');

    expect(listButtonLabels(ITEM_ROW_PATTERN)).toEqual([getItemRowLabel(drill)]);
  });

  test('starts a review of its unlocked items', async () => {
    const app = await openBookmarks([card, lockedCard]);

    await pressButton('Review 1 item');

    expect(readLastSession(app).items).toEqual([{ itemId: card.id }]);
  });
});

describe('Missed items', () => {
  test('explains how items get there when it is empty', async () => {
    await renderApp({ content });

    await openProgressList('Missed items');

    expect(screen.getByText(/^An item that you get wrong stays here/)).toBeOnTheScreen();
  });

  test('lists a mastered card after "Review again"', async () => {
    await renderApp({ content, userData: { progress: [card, drill].map(buildMasteredProgress) } });
    await startModeSession('Flashcards');
    await gradeCard('Review again');

    await pressButton('Home');
    await openProgressList('Missed items');

    expect(listButtonLabels(ITEM_ROW_PATTERN)).toEqual([getItemRowLabel(card)]);
  });

  test('omits an item after a right answer', async () => {
    await renderApp({ content, userData: { progress: [buildMissedProgress(card)] } });
    await openProgressList('Missed items');
    await pressButton('Review 1 item');

    await gradeCard('Knew it');
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'No missed items' })).toBeOnTheScreen();
  });

  test('opens the Paywall for a locked item', async () => {
    await renderApp({ content, userData: { progress: [buildMissedProgress(lockedCard)] } });
    await openProgressList('Missed items');

    await pressButton(`${getItemRowLabel(lockedCard)}, locked`);

    expect(screen.getByRole('button', { name: 'Unlock for $39.99' })).toBeOnTheScreen();
  });
});

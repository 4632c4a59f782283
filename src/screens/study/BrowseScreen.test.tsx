import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildDrill, buildFlashcard, buildQuestion } from '../../../test/builders/content';
import { getItemRowLabel } from '../../../test/getItemRowLabel';
import { renderApp } from '../../../test/renderApp';
import { listButtonLabels } from '../../../test/screenQueries';
import { openBrowseList, openSetupSheet } from '../../../test/studyActions';
import { pressButton, pressRadio, typeSearchQuery } from '../../../test/userActions';

const CARD_ROW_PATTERN = /^Define/;
const ethicsCard = buildFlashcard({ domainId: 'D1', front: 'Define ethics', isPreview: false });
const scopeCard = buildFlashcard({ topic: 'II.A.1', front: 'Define scope' });
const competenceCard = buildFlashcard({ topic: 'II.A.2', front: 'Define competence' });
const question = buildQuestion();
const drill = buildDrill();
const content = {
  flashcards: [competenceCard, scopeCard, ethicsCard],
  questions: [question],
  drills: [drill],
};

async function openPremiumBrowseList(modeTitle = 'Flashcards') {
  const app = await renderApp({ content, isPremium: true });
  await openBrowseList(modeTitle);
  return app;
}

test('lists the items in the order of the topic outline', async () => {
  await openPremiumBrowseList();

  expect(listButtonLabels(CARD_ROW_PATTERN)).toEqual([
    getItemRowLabel(ethicsCard),
    getItemRowLabel(scopeCard),
    getItemRowLabel(competenceCard),
  ]);
});

test('lists the locked items last for a free user', async () => {
  await renderApp({ content });

  await openBrowseList('Flashcards');

  expect(listButtonLabels(CARD_ROW_PATTERN)).toEqual([
    getItemRowLabel(scopeCard),
    getItemRowLabel(competenceCard),
    `${getItemRowLabel(ethicsCard)}, locked`,
  ]);
});

describe('search', () => {
  test('keeps only the matching items', async () => {
    await openPremiumBrowseList();

    await typeSearchQuery('scope');

    expect(listButtonLabels(CARD_ROW_PATTERN)).toEqual([getItemRowLabel(scopeCard)]);
  });

  test('without a result shows "No matches"', async () => {
    await openPremiumBrowseList();

    await typeSearchQuery('zzzq');

    expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
  });

  test('is cleared by "Show everything"', async () => {
    await openPremiumBrowseList();
    await typeSearchQuery('zzzq');

    await pressButton('Show everything');

    expect(screen.getByText('3 cards · All topics')).toBeOnTheScreen();
  });
});

describe('the topic filter', () => {
  async function selectAuditorSelectionTopic() {
    await pressButton('Topics');
    await pressRadio('Process');
    await pressRadio('Auditor selection');
    await pressButton('Done');
  }

  test('starts with the domain of the setup sheet', async () => {
    await renderApp({ content, isPremium: true });
    await openSetupSheet('Flashcards');
    await pressRadio('Fundamentals');

    await pressButton('Browse cards');

    expect(listButtonLabels(CARD_ROW_PATTERN)).toEqual([getItemRowLabel(ethicsCard)]);
  });

  test('keeps only the items of the selected topic', async () => {
    await openPremiumBrowseList();

    await selectAuditorSelectionTopic();

    expect(listButtonLabels(CARD_ROW_PATTERN)).toEqual([getItemRowLabel(competenceCard)]);
  });

  test('is named beside the item count', async () => {
    await openPremiumBrowseList();

    await selectAuditorSelectionTopic();

    expect(screen.getByText('1 card · Auditor selection')).toBeOnTheScreen();
  });

  test('dismisses the keyboard, which would cover its sheet', async () => {
    await openPremiumBrowseList();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Topics');

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe.each([
  ['Flashcards', scopeCard, scopeCard.back],
  ['Practice questions', question, question.explanation],
  ['True or false', drill, drill.explanation],
])('an item opened from the list of %s', (modeTitle, record, answerText) => {
  test('shows its answer', async () => {
    await openPremiumBrowseList(modeTitle);

    await pressButton(getItemRowLabel(record));

    expect(screen.getByText(answerText)).toBeOnTheScreen();
  });

  test('records no progress', async () => {
    const { readSavedData } = await openPremiumBrowseList(modeTitle);
    const expectedData = readSavedData();

    await pressButton(getItemRowLabel(record));

    expect(readSavedData()).toEqual(expectedData);
  });
});

import { screen } from '@testing-library/react-native';

import { DOMAIN_IDS } from '../../src/core/content/types';
import { buildMany, buildTerm } from '../builders/content';
import { renderApp } from '../renderApp';
import { readLastSession } from '../renderedApp';
import { readMatchingBoard } from '../screenQueries';
import { completeRound, pairTerm, resumeSession, startModeSession } from '../studyActions';
import { pressButton } from '../userActions';

const fiveTerms = buildMany(5, buildTerm);
const [firstTerm, secondTerm, thirdTerm] = fiveTerms;

async function startMatching(terms = fiveTerms) {
  const app = await renderApp({ content: { terms } });
  await startModeSession('Term matching');
  return app;
}

test('a round with the filter All shows exactly 5 terms and 5 definitions', async () => {
  await startMatching(DOMAIN_IDS.flatMap((domainId) => buildMany(3, buildTerm, { domainId })));

  const { termLabels, definitionLabels } = readMatchingBoard();

  expect(termLabels).toHaveLength(5);
  expect(definitionLabels).toHaveLength(5);
});

test('a tap on a definition without a selected term asks for a term', async () => {
  const { services } = await startMatching();

  await pressButton(firstTerm.definition);

  expect(services.feedback.showToast).toHaveBeenCalledWith('info', 'Tap a term first');
});

test('a correct pair locks', async () => {
  await startMatching();

  await pairTerm(firstTerm);

  expect(screen.getByRole('radio', { name: `${firstTerm.term}, matched` })).toBeDisabled();
  expect(screen.getByRole('button', { name: /Matched with/ })).toBeDisabled();
});

describe('a wrong pair', () => {
  test('increments the misses', async () => {
    await startMatching();

    await pairTerm(firstTerm, secondTerm);
    await pairTerm(firstTerm, thirdTerm);

    expect(screen.getByText('2 misses')).toBeOnTheScreen();
  });

  test('does not end the round', async () => {
    await startMatching();
    const expectedLabels = readMatchingBoard().termLabels;

    await pairTerm(firstTerm, secondTerm);

    expect(readMatchingBoard().termLabels).toEqual(expectedLabels);
  });

  test('is marked in words', async () => {
    await startMatching();

    await pairTerm(firstTerm, secondTerm);

    expect(screen.getByText('Not a match')).toBeOnTheScreen();
  });

  test('gives the selected term one wrong result, however often it is missed', async () => {
    const { readSavedData } = await startMatching();

    await pairTerm(firstTerm, secondTerm);
    await pairTerm(firstTerm, thirdTerm);
    await pairTerm(firstTerm);

    expect(readSavedData().progress[firstTerm.id]).toMatchObject({ seen: 1, lastResult: 'wrong' });
  });

  test('does not count against the term of the tapped definition', async () => {
    const { readSavedData } = await startMatching();

    await pairTerm(firstTerm, secondTerm);
    await pairTerm(secondTerm);

    expect(readSavedData().progress[secondTerm.id].lastResult).toBe('right');
  });
});

describe('a relaunch in the middle of a round', () => {
  test('restores the layout and the matched pairs', async () => {
    const { relaunchApp } = await startMatching();
    await pairTerm(firstTerm);
    const expectedBoard = readMatchingBoard();

    await relaunchApp();
    await resumeSession();

    expect(readMatchingBoard()).toEqual(expectedBoard);
  });

  test('restores the misses', async () => {
    const { relaunchApp } = await startMatching();
    await pairTerm(firstTerm, secondTerm);

    await relaunchApp();
    await resumeSession();

    expect(screen.getByText('1 miss')).toBeOnTheScreen();
  });
});

describe('a completed round', () => {
  const tenTerms = buildMany(10, buildTerm);

  test('leads to the next round', async () => {
    await startMatching(tenTerms);
    await completeRound(tenTerms);

    await pressButton('Next round');

    expect(screen.getByText('Round 2 of 2')).toBeOnTheScreen();
  });

  test('leads to an early Summary of the terms played', async () => {
    await startMatching(tenTerms);
    await completeRound(tenTerms);

    await pressButton('Summary');

    expect(screen.getByRole('img', { name: '5 / 5 correct' })).toBeOnTheScreen();
  });

  test('completes the session on an early Summary', async () => {
    const app = await startMatching(tenTerms);
    await completeRound(tenTerms);

    await pressButton('Summary');

    expect(readLastSession(app).state).toBe('completed');
  });

  test('offers only the Summary when it is the last', async () => {
    await startMatching();

    await completeRound(fiveTerms);

    expect(screen.getByRole('button', { name: /Summary|Next round/ })).toHaveAccessibleName(
      'Summary',
    );
  });
});

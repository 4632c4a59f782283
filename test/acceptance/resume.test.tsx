import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/core/time';
import { buildDrill, buildFlashcard, buildMany, buildQuestion } from '../builders/content';
import { buildResumableData, buildStudySession } from '../builders/studySession';
import { renderApp } from '../renderApp';
import { readLastSession, suspendApp } from '../renderedApp';
import { listButtonLabels, listOptionLabels } from '../screenQueries';
import {
  answerQuestions,
  gradeCard,
  gradeCards,
  openProgressList,
  resumeSession,
  startModeSession,
} from '../studyActions';
import { advanceTime, pressButton, pressButtonAfter } from '../userActions';

describe('a relaunch halfway through a 10-item session', () => {
  async function relaunchHalfway() {
    const app = await renderApp({ content: { flashcards: buildMany(10, buildFlashcard) } });
    await startModeSession('Flashcards');
    await gradeCards(5, 'Knew it');
    await app.relaunchApp();
    return app;
  }

  test('offers Resume on Home', async () => {
    await relaunchHalfway();

    expect(
      screen.getByRole('button', { name: 'Resume, Flashcards · 5 of 10 answered' }),
    ).toBeOnTheScreen();
  });

  test('continues at the next unanswered item', async () => {
    const app = await relaunchHalfway();
    const sixthItemId = readLastSession(app).items[5].itemId;

    await resumeSession();

    expect(screen.getByText(`Front of ${sixthItemId}.`)).toBeOnTheScreen();
  });
});

describe('a kill while the explanation of question 4 shows', () => {
  async function killAndResume() {
    const app = await renderApp({ content: { questions: buildMany(10, buildQuestion) } });
    await startModeSession('Practice questions');
    const itemIds = readLastSession(app).items.map(({ itemId }) => itemId);
    await answerQuestions(3, /Key/);
    await pressButton(/Key/);
    await app.relaunchApp();
    await resumeSession();
    return { ...app, itemIds };
  }

  test('resumes at question 5', async () => {
    const { itemIds } = await killAndResume();

    expect(screen.getByRole('heading', { name: `Stem of ${itemIds[4]}?` })).toBeOnTheScreen();
  });

  test('counts question 4 once', async () => {
    const { itemIds, readSavedData } = await killAndResume();

    expect(readSavedData().progress[itemIds[3]]).toMatchObject({ seen: 1, correct: 1 });
  });
});

describe('a pack that rewords one item, reorders others and removes one of the active session', () => {
  const [rewordedCard, removedCard, keptCard] = buildMany(3, buildFlashcard);

  async function missFirstCardAndUpdate() {
    const flashcards = [rewordedCard, removedCard, keptCard];
    const app = await renderApp({
      content: { flashcards },
      userData: buildResumableData(buildStudySession(flashcards)),
    });
    await resumeSession();
    await gradeCard('Review again');
    await app.relaunchApp({
      flashcards: [keptCard, { ...rewordedCard, front: 'Front, reworded.' }],
    });
    return app;
  }

  test('keeps progress with the id of the reworded item', async () => {
    await missFirstCardAndUpdate();

    await openProgressList('Missed items');

    expect(listButtonLabels(/^Front/)).toEqual([expect.stringMatching(/^Front, reworded\./)]);
  });

  test('skips the removed item on Resume', async () => {
    await missFirstCardAndUpdate();

    await resumeSession();

    expect(screen.getByText(keptCard.front)).toBeOnTheScreen();
  });

  test('keeps the saved progress of an item that a later pack removes', async () => {
    const app = await missFirstCardAndUpdate();

    await app.relaunchApp({ flashcards: [keptCard] });
    await resumeSession();
    await gradeCard('Knew it');

    expect(app.readSavedData().progress).toHaveProperty(rewordedCard.id);
  });
});

test('Resume restores the option order', async () => {
  const app = await renderApp({ content: { questions: [buildQuestion()] } });
  await startModeSession('Practice questions');
  const expectedLabels = listOptionLabels();

  await app.relaunchApp();
  await resumeSession();

  expect(listOptionLabels()).toEqual(expectedLabels);
});

describe('the time taken', () => {
  async function startDrillSession() {
    const app = await renderApp({ content: { drills: [buildDrill()] } });
    await startModeSession('True or false');
    return app;
  }

  test('is 30 s after 20 s of practice, 8 h in the background and 10 s more', async () => {
    const app = await startDrillSession();

    await advanceTime(20 * SECOND_MS);
    await suspendApp(app, 8 * HOUR_MS);
    await pressButtonAfter(4 * SECOND_MS, 'True');
    await pressButtonAfter(6 * SECOND_MS, 'Next');

    expect(screen.getByRole('group', { name: 'Time: 0:30' })).toBeOnTheScreen();
  });

  test('excludes the time between Close and Resume', async () => {
    await startDrillSession();
    await pressButton('Close');

    await advanceTime(MINUTE_MS);
    await resumeSession();
    await pressButtonAfter(4 * SECOND_MS, 'True');
    await pressButtonAfter(6 * SECOND_MS, 'Next');

    expect(screen.getByRole('group', { name: 'Time: 0:10' })).toBeOnTheScreen();
  });

  test('is at most 5 minutes for an item and its explanation', async () => {
    await startDrillSession();

    await pressButtonAfter(4 * MINUTE_MS, 'True');
    await pressButtonAfter(4 * MINUTE_MS, 'Next');

    expect(screen.getByRole('group', { name: 'Time: 5:00' })).toBeOnTheScreen();
  });
});

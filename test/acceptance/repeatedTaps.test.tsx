import { screen } from '@testing-library/react-native';

import { buildDrill, buildFlashcard, buildMany, buildQuestion } from '../builders/content';
import { buildItemProgress } from '../builders/userData';
import { renderApp } from '../renderApp';
import { readLastSession } from '../renderedApp';
import { gradeCard, startModeSession } from '../studyActions';
import { pressButton, pressButtonAfter, pressTab, TAP_INTERVAL_MS } from '../userActions';

/** `secondName` is the button that takes the position of `firstName` after the first tap. */
async function doubleTapButton(firstName: string | RegExp, secondName = firstName) {
  await pressButtonAfter(TAP_INTERVAL_MS, firstName);
  await pressButtonAfter(80, secondName);
}

async function startSession(modeTitle: string, itemCount: number) {
  const app = await renderApp({
    content: {
      flashcards: buildMany(itemCount, buildFlashcard),
      questions: buildMany(itemCount, buildQuestion),
      drills: buildMany(itemCount, buildDrill),
    },
  });
  await startModeSession(modeTitle);
  return app;
}

describe('two taps 80 ms apart', () => {
  test('on "Reset progress" do not confirm it', async () => {
    const { readSavedData } = await renderApp({
      userData: { progress: [buildItemProgress('F1')] },
    });
    await pressTab('Settings');

    await doubleTapButton('Reset progress', 'Delete my progress');

    expect(readSavedData().progress).toHaveProperty('F1');
  });

  test('on an option count one answer', async () => {
    const app = await startSession('Practice questions', 3);

    await doubleTapButton(/Key/);

    expect(readLastSession(app).answers).toHaveLength(1);
  });

  test('on "Next" leave the next question unanswered', async () => {
    await startSession('Practice questions', 3);
    await pressButton(/Key/);

    await doubleTapButton('Next', /Key/);

    expect(screen.getByRole('progressbar', { name: '2 of 3' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Key/ })).toBeEnabled();
  });

  test('on "Next" do not answer the next drill', async () => {
    const app = await startSession('True or false', 3);
    await pressButton('True');

    await doubleTapButton('Next', 'True');

    expect(readLastSession(app).answers).toHaveLength(1);
  });

  test('on "True" do not skip the explanation', async () => {
    await startSession('True or false', 3);

    await doubleTapButton('True', 'Next');

    expect(screen.getByText(/^Explanation of/)).toBeOnTheScreen();
  });

  test('on "Knew it" do not flip the next card', async () => {
    await startSession('Flashcards', 3);
    await pressButton('Show answer');

    await doubleTapButton('Knew it', 'Show answer');

    expect(screen.getByRole('button', { name: /^Card front/ })).toBeOnTheScreen();
  });

  test('on the last "Knew it" do not leave the Summary', async () => {
    await startSession('Flashcards', 1);
    await pressButton('Show answer');

    await doubleTapButton('Knew it', 'Home');

    expect(screen.getByRole('heading', { name: 'Session complete' })).toBeOnTheScreen();
  });

  test('on "Show answer" do not grade the card', async () => {
    const app = await startSession('Flashcards', 3);

    await doubleTapButton('Show answer', 'Knew it');

    expect(readLastSession(app).answers).toEqual([]);
  });

  test('on "Tap to flip" do not report a problem', async () => {
    const { services } = await startSession('Flashcards', 1);

    await doubleTapButton('Tap to flip', 'Report a problem');

    expect(services.share.shareText).not.toHaveBeenCalled();
  });

  test('on "Undo last" of the Summary do not bookmark the card', async () => {
    const { readSavedData } = await startSession('Flashcards', 1);
    await gradeCard('Knew it');

    await doubleTapButton('Undo last', 'Add bookmark');

    expect(readSavedData().bookmarks).toEqual({});
  });

  test('on "Quick session" do not answer the first item', async () => {
    const app = await renderApp({ content: { questions: [buildQuestion()] } });

    await doubleTapButton(/^Quick session/, /Key/);

    expect(readLastSession(app).answers).toEqual([]);
  });
});

test('a tap every 150 ms for 2 s is accepted every second time', async () => {
  const app = await startSession('True or false', 10);

  for (let elapsedMs = 0; elapsedMs < 2000; elapsedMs += 150) {
    await pressButtonAfter(150, /^(True|Next)$/);
  }

  // 7 of the 14 taps are accepted: 4 on "True" and 3 on "Next".
  expect(readLastSession(app).answers).toHaveLength(4);
});

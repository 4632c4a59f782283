import { screen } from '@testing-library/react-native';

import {
  buildDrill,
  buildFlashcard,
  buildMany,
  buildQuestion,
  buildTerm,
} from '../builders/content';
import { renderApp } from '../renderApp';
import { answerQuestions, completeRound, gradeCard, startModeSession } from '../studyActions';
import { pressButton, pressTab, typeSearchQuery } from '../userActions';

const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

/** Replaces each network API with a stub. Returns an array that receives the name of each one that is called. */
function recordNetworkCalls() {
  const calledApiNames = [];
  for (const apiName of NETWORK_API_NAMES) {
    globalThis[apiName] = jest.fn(() => calledApiNames.push(apiName));
  }
  return calledApiNames;
}

async function completeSession(modeTitle: string, answerItems: () => Promise<void>) {
  await startModeSession(modeTitle);
  await answerItems();
  expect(screen.getByText('Session complete')).toBeOnTheScreen();
  await pressButton('Home');
}

async function completeShortExam() {
  await pressTab('Study');
  for (const name of [
    /^Mock exams/,
    /^10 questions/,
    'Start exam',
    'Finish',
    /^Submit/,
    'Submit anyway',
  ]) {
    await pressButton(name);
  }
}

test('a full study flow makes no network request', async () => {
  const calledApiNames = recordNetworkCalls();
  const terms = buildMany(2, buildTerm);
  const { relaunchApp } = await renderApp({
    content: {
      flashcards: [buildFlashcard()],
      questions: [buildQuestion()],
      drills: [buildDrill()],
      terms,
    },
  });

  await completeSession('Flashcards', () => gradeCard('Knew it'));
  await completeSession('Practice questions', () => answerQuestions(1, /Key/));
  await completeSession('True or false', () => answerQuestions(1, /^True$/));
  await completeSession('Term matching', async () => {
    await completeRound(terms);
    await pressButton(/summary/i);
  });
  await completeShortExam();
  await relaunchApp();
  await pressTab('Reference');
  await typeSearchQuery('term');
  await pressTab('Progress');
  await pressTab('Settings');
  await pressButton(/^Export backup/);

  expect(calledApiNames).toEqual([]);
});

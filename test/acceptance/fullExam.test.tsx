import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../src/core/time';
import { buildFullForm } from '../builders/exam';
import { answerExamQuestions, continueExam, startMockExam } from '../examActions';
import { renderApp } from '../renderApp';
import { shiftClock, suspendApp } from '../renderedApp';
import { advanceTime, pressButton, pressRadio, pressTab } from '../userActions';

test('a full form starts with 165 questions and 318 minutes', async () => {
  await renderApp({ content: buildFullForm(), isPremium: true });

  await startMockExam('Mock exam A');

  expect(screen.getByRole('heading', { name: '1 of 165' })).toBeOnTheScreen();
  expect(screen.getByText('5:18:00')).toBeOnTheScreen();
});

test('the grid of a full form opens on the page of the current question', async () => {
  await renderApp({ content: buildFullForm(), isPremium: true });
  await startMockExam('Mock exam A');
  await pressButton('All questions');
  await pressRadio('121–165');
  await pressButton('Question 142, open');

  await pressButton('All questions');

  expect(screen.getByRole('button', { name: 'Question 142, open, current' })).toBeOnTheScreen();
});

test('a full form taken across a kill, a pause and a timeout has the expected score', async () => {
  const app = await renderApp({ content: buildFullForm(), isPremium: true });
  await startMockExam('Mock exam A');
  await answerExamQuestions(20, /Key/);

  await app.killApp();
  shiftClock(app, 2 * HOUR_MS);
  await app.launchApp();
  await continueExam();
  await answerExamQuestions(40, /Distractor 1/);

  await pressButton(/^Pause/);
  await suspendApp(app, 24 * HOUR_MS);
  await pressButton('Resume exam');
  await answerExamQuestions(87, /Key/);

  // The 147 standalone questions are answered. Each case study opens on its brief.
  await pressTab('Question');
  await answerExamQuestions(6, /Key/);

  await suspendApp(app, 3 * HOUR_MS + 13 * MINUTE_MS);
  await pressTab('Question');
  await answerExamQuestions(2, /Key/);
  await advanceTime(5 * MINUTE_MS);

  expect(screen.getByRole('img', { name: '115 of 165 correct' })).toBeOnTheScreen();
  expect(screen.getByRole('group', { name: 'Case studies: 8 of 18 correct' })).toBeOnTheScreen();
  expect(screen.getByRole('group', { name: 'Time used: 5:18:00' })).toBeOnTheScreen();
});

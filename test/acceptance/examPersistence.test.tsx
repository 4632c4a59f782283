import { screen } from '@testing-library/react-native';

import { buildFlashcard, buildMany, buildQuestion } from '../builders/content';
import {
  answerExamQuestions,
  continueExam,
  openExamResults,
  openSubmitDialog,
  renderRunningExam,
  submitExam,
} from '../examActions';
import { renderApp } from '../renderApp';
import { gradeCard, resetProgress, startModeSession } from '../studyActions';
import { pressButton, pressRadio, pressTab } from '../userActions';

const questions = buildMany(3, buildQuestion);

test('an exam continues from Home after a kill, as it was left', async () => {
  const { relaunchApp } = await renderRunningExam({ questions });
  await pressButton('Next');
  await pressRadio(/Distractor 2/);
  await pressButton('Strike out option A');
  await pressButton('Flag question');

  await relaunchApp();
  await continueExam();

  expect(screen.getByRole('heading', { name: '2 of 3' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'C. Distractor 2' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'A. Key, struck out' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove flag' })).toBeOnTheScreen();
});

test('a study session does not abandon an exam', async () => {
  await renderRunningExam({ questions, flashcards: buildMany(2, buildFlashcard) });
  await pressRadio(/Key/);
  await pressButton('Close');

  await startModeSession('Flashcards');
  await gradeCard('Knew it');
  await pressButton('Close');
  await continueExam();
  await pressButton('Resume exam');

  expect(screen.getByRole('radio', { name: 'A. Key' })).toBeChecked();
});

describe('a question that a content update withdraws during an exam', () => {
  async function withdrawSecondQuestion() {
    const { relaunchApp } = await renderRunningExam({ questions });
    await answerExamQuestions(1, /Key/);
    await relaunchApp({ questions: [questions[0], questions[2]] });
    await continueExam();
  }

  test('is replaced by a notice', async () => {
    await withdrawSecondQuestion();

    expect(screen.getByText('This item was withdrawn')).toBeOnTheScreen();
  });

  test('is not counted in the warning about unanswered questions', async () => {
    await withdrawSecondQuestion();

    await openSubmitDialog();

    expect(screen.getByText(/^1 question is unanswered/)).toBeOnTheScreen();
  });

  test('is not scored', async () => {
    await withdrawSecondQuestion();
    await pressButton('Next');
    await pressRadio(/Key/);

    await submitExam();

    expect(screen.getByRole('img', { name: '2 / 2 correct' })).toBeOnTheScreen();
  });
});

test('a question withdrawn after submission does not change the score', async () => {
  const { relaunchApp } = await renderRunningExam({ questions });
  await pressRadio(/Key/);
  await submitExam();

  await relaunchApp({ questions: questions.slice(1) });
  await openExamResults();

  expect(screen.getByRole('img', { name: '1 / 3 correct' })).toBeOnTheScreen();
});

describe('Reset progress', () => {
  test('deletes a running exam', async () => {
    const { relaunchApp, readSavedData } = await renderRunningExam({ questions });
    await relaunchApp();

    await resetProgress();

    expect(readSavedData().examAttempts).toEqual({});
  });

  test('deletes a submitted exam', async () => {
    const { readSavedData } = await renderRunningExam({ questions });
    await submitExam();
    await pressButton('Close');

    await resetProgress();

    expect(readSavedData().examAttempts).toEqual({});
  });
});

test('a backup restores an exam result on a clean install', async () => {
  const sourceApp = await renderRunningExam({ questions });
  await pressRadio(/Key/);
  await submitExam();
  await pressButton('Close');
  await pressTab('Settings');
  await pressButton(/^Export backup/);
  const [, text] = sourceApp.services.files.shareJsonFile.mock.lastCall;
  await sourceApp.killApp();

  const { services } = await renderApp({ content: { questions } });
  services.files.pickTextFile.mockResolvedValue({ status: 'picked', text });
  await pressTab('Settings');
  await pressButton(/^Import backup/);
  await pressButton('Replace my data');
  await openExamResults();

  expect(screen.getByRole('img', { name: '1 / 3 correct' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildMany, buildQuestion } from '../builders/content';
import { buildQuestionBank, FORM_FIELDS } from '../builders/exam';
import { openMockExams, readExamAttempt, startMockExam, submitExam } from '../examActions';
import { endSubscription, renderSubscriberApp } from '../purchases/subscription';
import { renderApp } from '../renderApp';
import { pressButton, pressRadio } from '../userActions';

const previewQuestions = buildQuestionBank(5);
const content = {
  questions: [
    ...previewQuestions,
    ...buildQuestionBank(10, { isPreview: false }),
    ...buildMany(3, buildQuestion, FORM_FIELDS),
  ],
};

describe('a free user', () => {
  test.each([10, 25])('can take an exam of %i preview questions', async (questionCount) => {
    const app = await renderApp({ content });

    await startMockExam(`${questionCount} questions`);

    const itemIds = readExamAttempt(app).questions.map(({ itemId }) => itemId);
    expect(previewQuestions.filter(({ id }) => itemIds.includes(id))).toHaveLength(questionCount);
  });

  test.each(['50 questions', 'Mock exam A'])('gets the Paywall for "%s"', async (title) => {
    await renderApp({ content });
    await openMockExams();

    await pressButton(new RegExp(`^${title},.*locked$`));

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  test('can start the tapped exam after a purchase', async () => {
    await renderApp({ content });
    await openMockExams();
    await pressButton(/^50 questions/);

    await pressButton(/^Unlock for/);
    await pressButton('Start exam');

    expect(screen.getByRole('heading', { name: '1 of 50' })).toBeOnTheScreen();
  });
});

describe('when premium ends during a paused exam', () => {
  async function endPremiumDuringPause(title: string) {
    const app = await renderSubscriberApp({ content });
    await startMockExam(title);
    await pressRadio(/Key/);
    await pressButton('Close');
    await endSubscription(app);
    return app;
  }

  test.each(['Mock exam A', '25 questions'])('continuing "%s" opens the Paywall', async (title) => {
    await endPremiumDuringPause(title);

    await pressButton(/^Continue exam/);

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  test('a purchase continues the exam with its answers', async () => {
    await endPremiumDuringPause('Mock exam A');
    await pressButton(/^Continue exam/);

    await pressButton(/^Unlock for/);
    await pressButton('Resume exam');

    expect(screen.getByRole('radio', { name: /Key/ })).toBeChecked();
  });

  test('a free exam can start once the locked one is submitted', async () => {
    await endPremiumDuringPause('Mock exam A');
    await pressButton(/^10 questions/);

    await pressButton('Submit it');
    await pressButton('Submit anyway');
    await pressButton('Start exam');

    expect(screen.getByRole('heading', { name: '1 of 10' })).toBeOnTheScreen();
  });
});

describe('when premium ends with the exam on screen', () => {
  async function finishExamWithoutPremium() {
    const app = await renderSubscriberApp({ content });
    await startMockExam('Mock exam A');
    await endSubscription(app);
    await pressRadio(/Key/);
    await submitExam();
  }

  test('the exam can be finished', async () => {
    await finishExamWithoutPremium();

    expect(screen.getByRole('img', { name: '1 / 3 correct' })).toBeOnTheScreen();
  });

  test('its review is locked', async () => {
    await finishExamWithoutPremium();

    await pressButton('Review answers');

    expect(screen.getByText('This is part of Premium')).toBeOnTheScreen();
  });
});

test('a second exam cannot start while one is active', async () => {
  await renderApp({ content });
  await startMockExam('10 questions');
  await pressButton('Close');

  await pressButton(/^25 questions/);

  expect(screen.getByRole('button', { name: 'Start exam' })).toBeDisabled();
});

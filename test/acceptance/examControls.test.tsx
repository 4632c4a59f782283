import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildMany, buildQuestion } from '../builders/content';
import {
  answerExamQuestions,
  openSubmitDialog,
  readExamAttempt,
  renderRunningExam,
} from '../examActions';
import { listButtonLabels } from '../screenQueries';
import { pressButton, pressButtonAfter, pressRadio, TAP_INTERVAL_MS } from '../userActions';

const questions = buildMany(3, buildQuestion);

describe('an answer during an exam', () => {
  test('can be changed', async () => {
    await renderRunningExam({ questions });
    await pressRadio(/Key/);

    await pressRadio(/Distractor 1/);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('B. Distractor 1');
  });

  test('is still selected on return to its question', async () => {
    await renderRunningExam({ questions });
    await answerExamQuestions(1, /Key/);

    await pressButton('Previous question');

    expect(screen.getByRole('radio', { name: 'A. Key' })).toBeChecked();
  });

  test('gets no feedback', async () => {
    const { services } = await renderRunningExam({ questions });

    await pressRadio(/Distractor 1/);

    expect(screen.queryByText(/Explanation of|Rationale/)).toBeNull();
    expect(screen.queryByLabelText(/(correct|wrong) answer/)).toBeNull();
    expect(services.feedback.playHaptic).not.toHaveBeenCalled();
  });

  test('records no progress before submission', async () => {
    const { readSavedData } = await renderRunningExam({ questions });

    await answerExamQuestions(1, /Distractor 1/);

    expect(readSavedData().progress).toEqual({});
  });
});

describe('striking out', () => {
  test('marks the option', async () => {
    await renderRunningExam({ questions });

    await pressButton('Strike out option B');

    expect(screen.getByRole('radio', { name: 'B. Distractor 1, struck out' })).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await renderRunningExam({ questions });
    await pressButton('Strike out option B');

    await pressButton('Restore option B');

    expect(screen.getByRole('radio', { name: 'B. Distractor 1' })).toBeOnTheScreen();
  });
});

describe('the question grid', () => {
  test('shows answered, flagged and open questions', async () => {
    await renderRunningExam({ questions });
    await answerExamQuestions(1, /Key/);
    await pressButton('Flag question');

    await pressButton('All questions');

    expect(listButtonLabels(/^Question \d/)).toEqual([
      'Question 1, answered',
      'Question 2, open, flagged, current',
      'Question 3, open',
    ]);
  });

  test('opens the selected question', async () => {
    await renderRunningExam({ questions });
    await pressButton('All questions');

    await pressButton('Question 3, open');

    expect(screen.getByRole('heading', { name: questions[2].stem })).toBeOnTheScreen();
  });

  test('opens from Finish on the last question', async () => {
    await renderRunningExam({ questions });
    await answerExamQuestions(2, /Key/);

    await pressButton('Finish');

    expect(screen.getByRole('heading', { name: 'All questions' })).toBeOnTheScreen();
  });
});

describe('the submit dialog', () => {
  test('warns about unanswered questions', async () => {
    await renderRunningExam({ questions });
    await pressRadio(/Key/);

    await openSubmitDialog();

    expect(screen.getByText(/^2 questions are unanswered/)).toBeOnTheScreen();
  });

  test('has no warning when every question is answered', async () => {
    await renderRunningExam({ questions: [questions[0]] });
    await pressRadio(/Key/);

    await openSubmitDialog();

    expect(screen.queryByText(/unanswered/)).toBeNull();
  });

  test('returns to the grid on "Not yet"', async () => {
    await renderRunningExam({ questions });
    await openSubmitDialog();

    await pressButton('Not yet');

    expect(screen.getByRole('heading', { name: 'All questions' })).toBeOnTheScreen();
  });
});

describe('in a window 320 dp wide', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, width: 320 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test('the position is abbreviated', async () => {
    await renderRunningExam({ questions });

    expect(screen.getByRole('heading', { name: '1/3' })).toBeOnTheScreen();
  });

  test.each(['Flag question', 'All questions', 'Look up'])('"%s" is available', async (name) => {
    await renderRunningExam({ questions });

    expect(screen.getByRole('button', { name })).toBeEnabled();
  });
});

describe('a double tap', () => {
  test('on Next advances by one question', async () => {
    await renderRunningExam({ questions });

    await pressButtonAfter(TAP_INTERVAL_MS, 'Next');
    await pressButtonAfter(80, 'Next');

    expect(screen.getByRole('heading', { name: '2 of 3' })).toBeOnTheScreen();
  });

  test.each([
    ['Flag question', 'Remove flag'],
    ['Strike out option B', 'Restore option B'],
  ])('on "%s" does not undo it', async (name, undoName) => {
    await renderRunningExam({ questions });

    await pressButtonAfter(TAP_INTERVAL_MS, name);
    await pressButtonAfter(80, undoName);

    expect(screen.getByRole('button', { name: undoName })).toBeOnTheScreen();
  });

  test('on a grid cell does not select the option that appears under it', async () => {
    const app = await renderRunningExam({ questions });
    await pressButton('All questions');

    await pressButtonAfter(TAP_INTERVAL_MS, 'Question 2, open');
    await fireEvent.press(screen.getByRole('radio', { name: 'A. Key' }));

    expect(readExamAttempt(app).questions[1].answer).toBeNull();
  });
});

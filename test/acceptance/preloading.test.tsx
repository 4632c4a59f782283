import { act, screen } from '@testing-library/react-native';

import { buildFlashcard, buildMany, buildQuestion } from '../builders/content';
import { buildResumableData, buildStudySession } from '../builders/studySession';
import { readExamAttempt, renderRunningExam } from '../examActions';
import { renderApp } from '../renderApp';
import { readLastSession } from '../renderedApp';
import { gradeCard, resumeSession } from '../studyActions';
import { advanceTime, pressButton, TAP_INTERVAL_MS } from '../userActions';

/** Activates the last match as a hardware keyboard does, which ignores `pointerEvents`. */
async function activateHiddenButton(name: string | RegExp) {
  await advanceTime(TAP_INTERVAL_MS);
  const button = screen.getAllByRole('button', { name, includeHiddenElements: true }).at(-1);
  await act(() => button.props.onClick({ nativeEvent: {}, currentTarget: button, target: button }));
}

describe('the next card of a session', () => {
  const flashcards = buildMany(2, buildFlashcard);
  const nextCard = flashcards[1];

  async function openFirstCard() {
    const app = await renderApp({
      content: { flashcards },
      userData: buildResumableData(buildStudySession(flashcards)),
    });
    await resumeSession();
    await advanceTime(TAP_INTERVAL_MS);
    return app;
  }

  test('mounts before it is shown', async () => {
    await openFirstCard();

    expect(screen.getByText(nextCard.back, { includeHiddenElements: true })).not.toBeVisible();
  });

  test('is hidden from a screen reader', async () => {
    await openFirstCard();

    expect(screen.getAllByRole('button', { name: /^Card front/ })).toHaveLength(1);
  });

  test('is not announced', async () => {
    const { services } = await openFirstCard();

    expect(services.feedback.queueAnnouncement).not.toHaveBeenCalledWith(nextCard.front);
  });

  test('cannot be flipped with a keyboard', async () => {
    await openFirstCard();

    await activateHiddenButton('Show answer');

    expect(screen.queryByRole('button', { name: 'Knew it' })).toBeNull();
  });

  test('shows its front again after it was flipped and the previous grade was redone', async () => {
    await openFirstCard();
    await gradeCard('Knew it');
    await pressButton('Show answer');
    await pressButton('Undo last');

    await pressButton('Knew it');

    expect(screen.getByRole('button', { name: `Card front: ${nextCard.front}` })).toBeOnTheScreen();
  });
});

test('the next question of a session cannot be answered with a keyboard', async () => {
  const questions = buildMany(2, buildQuestion);
  const app = await renderApp({
    content: { questions },
    userData: buildResumableData(buildStudySession(questions)),
  });
  await resumeSession();

  await activateHiddenButton(/Key/);

  expect(readLastSession(app).answers).toEqual([]);
});

test('the previous question of an exam stays mounted, hidden', async () => {
  const questions = buildMany(2, buildQuestion);
  await renderRunningExam({ questions });

  await pressButton('Next');

  expect(screen.getByText(questions[0].stem, { includeHiddenElements: true })).not.toBeVisible();
});

describe('the next question of an exam', () => {
  const questions = buildMany(2, buildQuestion);

  test('is hidden from a screen reader', async () => {
    await renderRunningExam({ questions });

    await advanceTime(TAP_INTERVAL_MS);

    expect(screen.getAllByRole('radio')).toHaveLength(4);
  });

  test('cannot be struck out with a keyboard', async () => {
    const app = await renderRunningExam({ questions });

    await activateHiddenButton('Strike out option B');

    expect(readExamAttempt(app).questions.map(({ struckIndexes }) => struckIndexes)).toEqual([
      [],
      [],
    ]);
  });

  test('is unmounted during a pause', async () => {
    await renderRunningExam({ questions });

    await pressButton('Pause');

    expect(screen.queryByText(questions[1].stem, { includeHiddenElements: true })).toBeNull();
  });
});

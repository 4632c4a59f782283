import { screen } from '@testing-library/react-native';

import { buildFlashcard, buildMany, buildQuestion } from '../builders/content';
import { buildResumableData, buildStudySession } from '../builders/studySession';
import { renderRunningExam } from '../examActions';
import { renderApp } from '../renderApp';
import { gradeCard, resumeSession } from '../studyActions';
import { advanceTime, pressButton, TAP_INTERVAL_MS } from '../userActions';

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

  test('shows its front again after it was flipped and the previous grade was redone', async () => {
    await openFirstCard();
    await gradeCard('Knew it');
    await pressButton('Show answer');
    await pressButton('Undo last');

    await pressButton('Knew it');

    expect(screen.getByRole('button', { name: `Card front: ${nextCard.front}` })).toBeOnTheScreen();
  });
});

describe('the next question of an exam', () => {
  const questions = buildMany(2, buildQuestion);

  test('is hidden from a screen reader', async () => {
    await renderRunningExam({ questions });

    await advanceTime(TAP_INTERVAL_MS);

    expect(screen.getAllByRole('radio')).toHaveLength(4);
  });

  test('is unmounted during a pause', async () => {
    await renderRunningExam({ questions });

    await pressButton('Pause');

    expect(screen.queryByText(questions[1].stem, { includeHiddenElements: true })).toBeNull();
  });
});

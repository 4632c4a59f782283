import { screen } from '@testing-library/react-native';

import { buildFlashcard } from '../../../test/builders/content';
import { buildResumableData, buildStudySession } from '../../../test/builders/studySession';
import { buildItemProgress } from '../../../test/builders/userData';
import { getItemRowLabel } from '../../../test/getItemRowLabel';
import { renderApp } from '../../../test/renderApp';
import { readLastSession } from '../../../test/renderedApp';
import { listButtonLabels } from '../../../test/screenQueries';
import { gradeCard, gradeCards, resumeSession } from '../../../test/studyActions';
import { pressButton } from '../../../test/userActions';

const flashcards = [
  buildFlashcard({ domainId: 'D1' }),
  buildFlashcard({ domainId: 'D2' }),
  buildFlashcard({ domainId: 'D2' }),
];
const [firstCard, , lastCard] = flashcards;

/** Grades two cards as known, of which the first was in box 2, and the last one as `lastGrade`. */
async function completeSession(lastGrade: 'Knew it' | 'Review again') {
  const app = await renderApp({
    content: { flashcards },
    userData: {
      ...buildResumableData(buildStudySession(flashcards)),
      progress: [buildItemProgress(firstCard.id, { box: 2 })],
    },
  });
  await resumeSession();
  await gradeCards(2, 'Knew it');
  await gradeCard(lastGrade);
  return app;
}

describe('the Summary of a session with a miss', () => {
  test('shows the score', async () => {
    await completeSession('Review again');

    expect(screen.getByRole('img', { name: '2 / 3 correct' })).toBeOnTheScreen();
  });

  test('shows the accuracy of each domain', async () => {
    await completeSession('Review again');

    expect(screen.getByRole('group', { name: 'Fundamentals: 1 of 1 correct' })).toBeOnTheScreen();
    expect(screen.getByRole('group', { name: 'Process: 1 of 2 correct' })).toBeOnTheScreen();
  });

  test('counts the items that reached box 3', async () => {
    await completeSession('Review again');

    expect(screen.getByRole('group', { name: 'Mastered: +1' })).toBeOnTheScreen();
  });

  test('lists only the miss', async () => {
    await completeSession('Review again');

    expect(listButtonLabels(/^Front of/)).toEqual([getItemRowLabel(lastCard)]);
  });

  test('opens the miss with its answer', async () => {
    await completeSession('Review again');

    await pressButton(getItemRowLabel(lastCard));

    expect(screen.getByText(lastCard.back)).toBeOnTheScreen();
  });

  test('starts a session of the misses', async () => {
    const app = await completeSession('Review again');

    await pressButton('Review 1 miss');

    expect(readLastSession(app)).toMatchObject({
      state: 'active',
      items: [{ itemId: lastCard.id }],
    });
  });

  test('repeats the whole session', async () => {
    await completeSession('Review again');

    await pressButton('Repeat');

    expect(screen.getByRole('progressbar', { name: '1 of 3' })).toBeOnTheScreen();
  });
});

describe('the Summary of a session without a miss', () => {
  test('says so instead of offering a review', async () => {
    await completeSession('Knew it');

    expect(screen.getByText(/^No misses/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Review/ })).not.toBeOnTheScreen();
  });

  test('leads to a Home without Resume', async () => {
    await completeSession('Knew it');

    await pressButton('Home');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen.queryByRole('button', { name: /^Resume/ })).not.toBeOnTheScreen();
  });
});

test('the Summary shows no score when Resume skipped every item', async () => {
  await renderApp({ userData: buildResumableData(buildStudySession([{ id: 'removed' }])) });

  await resumeSession();

  expect(screen.getByRole('heading', { name: 'Nothing left in this session' })).toBeOnTheScreen();
});

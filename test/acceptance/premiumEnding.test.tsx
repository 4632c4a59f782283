import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { buildFlashcard, buildMany, buildTerm } from '../builders/content';
import { buildResumableData, buildStudySession } from '../builders/studySession';
import { getItemRowLabel } from '../getItemRowLabel';
import {
  endSubscription,
  renderSubscriberApp,
  SUBSCRIPTION_EXPIRY_MS,
} from '../purchases/subscription';
import { readLastSession } from '../renderedApp';
import { listButtonLabels, readMatchingBoard } from '../screenQueries';
import { gradeCard, gradeCards, pairTerm, resumeSession, startModeSession } from '../studyActions';
import { pressButton } from '../userActions';

const [firstPaidCard, secondPaidCard] = buildMany(2, buildFlashcard, { isPreview: false });
const freeCard = buildFlashcard();
const flashcards = [firstPaidCard, secondPaidCard, freeCard];

describe('when premium ends after the first card of a session', () => {
  async function endPremiumMidSession() {
    const app = await renderSubscriberApp({
      content: { flashcards },
      userData: buildResumableData(buildStudySession(flashcards)),
    });
    await resumeSession();
    await gradeCard('Review again');
    await endSubscription(app);
    return app;
  }

  test('the session on screen finishes', async () => {
    await endPremiumMidSession();

    await gradeCards(2, 'Knew it');

    expect(screen.getByRole('img', { name: '2 / 3 correct' })).toBeOnTheScreen();
  });

  test('the Summary locks a paid miss and offers no review of it', async () => {
    await endPremiumMidSession();

    await gradeCards(2, 'Knew it');

    expect(listButtonLabels(/^(Front of|Review)/)).toEqual([
      `${getItemRowLabel(firstPaidCard)}, locked`,
    ]);
  });

  test('Repeat keeps only the free card', async () => {
    const app = await endPremiumMidSession();
    await gradeCards(2, 'Knew it');

    await pressButton('Repeat');

    expect(readLastSession(app).items).toEqual([{ itemId: freeCard.id }]);
  });

  describe('a later Resume', () => {
    async function resumeWithoutPremium() {
      const app = await endPremiumMidSession();
      await pressButton('Close');
      await resumeSession();
      return app;
    }

    test('skips the locked card', async () => {
      await resumeWithoutPremium();

      expect(screen.getByText(freeCard.front)).toBeOnTheScreen();
    });

    test('says how many items it skipped', async () => {
      await resumeWithoutPremium();

      expect(screen.getByText('Premium is not active. Skipped 1 locked item.')).toBeOnTheScreen();
    });

    test('offers no undo, which would show a locked card', async () => {
      await resumeWithoutPremium();

      expect(screen.queryByRole('button', { name: 'Undo last' })).not.toBeOnTheScreen();
    });

    test('deletes no progress', async () => {
      const { readSavedData } = await resumeWithoutPremium();

      expect(readSavedData().progress[firstPaidCard.id].seen).toBe(1);
    });
  });
});

test('a matching round resumed without premium has no paid term, even a matched one', async () => {
  const freeTerms = buildMany(3, buildTerm);
  const paidTerms = buildMany(2, buildTerm, { isPreview: false });
  const app = await renderSubscriberApp({ content: { terms: [...freeTerms, ...paidTerms] } });
  await startModeSession('Term matching');
  await pairTerm(paidTerms[0]);
  await endSubscription(app);

  await pressButton('Close');
  await resumeSession();

  expect(readMatchingBoard().definitionLabels.sort()).toEqual(
    freeTerms.map(({ definition }) => definition).sort(),
  );
});

test('a session start applies a grace period that ended while the app stayed open', async () => {
  const app = await renderSubscriberApp({ content: { flashcards } });
  app.services.clock.setNowMs(SUBSCRIPTION_EXPIRY_MS + 8 * millisecondsInDay);

  await startModeSession('Flashcards');

  expect(readLastSession(app).items).toEqual([{ itemId: freeCard.id }]);
});

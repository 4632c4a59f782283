import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { buildFlashcard, buildMany } from '../builders/content';
import { renderApp } from '../renderApp';
import { readLastSession } from '../renderedApp';
import { dragCard, startModeSession } from '../studyActions';
import { pressButton } from '../userActions';

const card = buildFlashcard({
  domainId: 'D2',
  front: 'Who audits a supplier?',
  back: 'A customer.',
});

async function startCardSession(flashcards = [card]) {
  const app = await renderApp({ content: { flashcards } });
  await startModeSession('Flashcards', 'Process');
  return app;
}

describe('a flashcard session filtered to one domain', () => {
  test('holds only the cards of that domain', async () => {
    const app = await startCardSession([buildFlashcard({ domainId: 'D1' }), card]);

    expect(readLastSession(app).items).toEqual([{ itemId: card.id }]);
  });

  test('flips the card on a tap', async () => {
    await startCardSession();

    await pressButton('Card front: Who audits a supplier?');

    expect(screen.getByText('A customer.')).toBeOnTheScreen();
  });

  test('moves the card to box 1 on "Knew it"', async () => {
    const { readSavedData } = await startCardSession();
    await pressButton(/^Card front/);

    await pressButton('Knew it');

    expect(readSavedData().progress[card.id].box).toBe(1);
  });

  test('offers no grade before the flip', async () => {
    await startCardSession();

    expect(screen.queryByRole('button', { name: /Knew it|Review again/ })).not.toBeOnTheScreen();
  });
});

describe('dragging a card', () => {
  test.each([
    ['a swipe to the right', 'right', { translationX: 160 }],
    ['a swipe to the left', 'wrong', { translationX: -160 }],
    ['a short, fast swipe to the right', 'right', { translationX: 40, velocityX: 1500 }],
  ])('grades %s as one %s answer', async (_description, result, drag) => {
    const app = await startCardSession(buildMany(2, buildFlashcard));
    await pressButton('Show answer');

    await dragCard(drag);

    expect(readLastSession(app).answers).toMatchObject([{ result }]);
  });

  test.each([
    ['200 px down and 40 px sideways', { translationX: 40, translationY: 200 }],
    ['60 px sideways', { translationX: 60 }],
  ])('gives no grade for %s', async (_description, drag) => {
    const app = await startCardSession();
    await pressButton('Show answer');

    await dragCard(drag);

    expect(readLastSession(app).answers).toEqual([]);
  });

  test('does not flip it when the drag is vertical', async () => {
    await startCardSession();
    await pressButton('Show answer');

    await dragCard({ translationX: 40, translationY: 200 });

    expect(screen.getByRole('button', { name: /^Card back/ })).toBeOnTheScreen();
  });

  test('gives no grade before the flip', async () => {
    const app = await startCardSession();

    await dragCard({ translationX: 160 }, 'disabledCardSwipe');

    expect(readLastSession(app).answers).toEqual([]);
  });

  test('stays in the session after a swipe to the right', async () => {
    await startCardSession(buildMany(2, buildFlashcard));
    await pressButton('Show answer');

    await dragCard({ translationX: 160 });

    expect(screen.getByRole('progressbar', { name: '2 of 2' })).toBeOnTheScreen();
  });
});

describe('the native views around a card', () => {
  function getCardAncestor(hostType: string) {
    let element = screen.getByRole('button', { name: /^Card front/ });
    while (element && element.type !== hostType) element = element.parent;
    return element;
  }

  test('scroll a long text', async () => {
    await startCardSession();

    expect(getCardAncestor('RCTScrollView')).toBeOnTheScreen();
  });

  test('have the back gesture turned off', async () => {
    await startCardSession();

    expect(getCardAncestor('RNSScreen').props).toMatchObject({
      gestureEnabled: false,
      // The native prop is an enum of 'true', 'false' and 'undefined'.
      fullScreenSwipeEnabled: 'false',
    });
  });
});

test('Close leaves the session', async () => {
  await startCardSession();

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Study' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Android Back leaves the session', async () => {
    await startCardSession();

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('heading', { name: 'Study' })).toBeOnTheScreen();
  });
}

describe('a card under a screen reader', () => {
  test('exposes only the front before the flip', async () => {
    await startCardSession();

    expect(screen.getByRole('button', { name: /^Card/ })).toHaveAccessibleName(
      'Card front: Who audits a supplier?',
    );
  });

  test('exposes only the back after the flip', async () => {
    await startCardSession();

    await pressButton(/^Card front/);

    expect(screen.getByRole('button', { name: /^Card/ })).toHaveAccessibleName(
      'Card back: Who audits a supplier? A customer.',
    );
  });

  test('exposes only the front after a second flip', async () => {
    await startCardSession();
    await pressButton(/^Card front/);

    await pressButton(/^Card back/);

    expect(screen.getByRole('button', { name: /^Card/ })).toHaveAccessibleName(/^Card front/);
  });

  test('announces the answer on the flip', async () => {
    const { services } = await startCardSession();

    await pressButton(/^Card front/);

    expect(services.feedback.announceMessage).toHaveBeenLastCalledWith('A customer.');
  });

  test('can be graded without a swipe', async () => {
    const { readSavedData } = await startCardSession();
    await pressButton('Show answer');

    await pressButton('Review again');

    expect(readSavedData().progress[card.id].lastResult).toBe('wrong');
  });
});

import { screen } from '@testing-library/react-native';

import {
  buildDrill,
  buildFlashcard,
  buildMany,
  buildQuestion,
} from '../../../test/builders/content';
import { renderSubscriberApp } from '../../../test/purchases/subscription';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressTab } from '../../../test/userActions';
import { LIFETIME_UPGRADE_NOTE, RENEWAL_TERMS } from '../documents/legalTexts';

const UNAVAILABLE_MESSAGE = 'Store unavailable — try again online';
const content = {
  flashcards: buildMany(2, buildFlashcard),
  questions: [...buildMany(3, buildQuestion), buildQuestion({ examFormId: 'form-a' })],
  drills: [buildDrill()],
};

async function openPaywall(storeState = {}) {
  const app = await renderApp({ content });
  app.services.purchases.updateState(storeState);
  await pressTab('Settings');
  await pressButton('See Premium');
  return app;
}

describe('the offer', () => {
  test('has both products, with their store prices', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: /^Lifetime, \$39\.99,/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Monthly, \$9\.99 \/ month,/ })).toBeOnTheScreen();
  });

  test('has counts computed from the pack', async () => {
    await openPaywall();

    expect(screen.getByText('3 explained questions')).toBeOnTheScreen();
    expect(screen.getByText('With 2 flashcards and 1 drill')).toBeOnTheScreen();
  });

  test('states the renewal terms', async () => {
    await openPaywall();

    expect(screen.getByText(RENEWAL_TERMS)).toBeOnTheScreen();
  });

  test.each([
    ['lifetime', 'Subscribe for $9.99 / month'],
    ['monthly', 'Unlock for $39.99'],
  ])('has only the other product when the store lacks %s', async (missingKind, name) => {
    await openPaywall({ missingKind });

    expect(screen.getAllByRole('radio')).toHaveLength(1);
    expect(screen.getByRole('button', { name })).toBeEnabled();
  });

  test('shows a busy button until the prices load', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.purchases, 'getProducts').mockReturnValue(Promise.withResolvers().promise);
    await pressTab('Settings');

    await pressButton('See Premium');

    expect(screen.getByRole('button', { name: 'Loading prices' })).toBeBusy();
  });

  test('is replaced by an explanation when payments are disabled', async () => {
    await openPaywall({ nextOutcome: 'paymentsDisabled' });

    expect(screen.getByText(/^This device cannot make purchases/)).toBeOnTheScreen();
  });

  test('is dismissed by Close', async () => {
    await openPaywall();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('the Paywall offline', () => {
  test('says that the store is unavailable', async () => {
    await openPaywall({ isOnline: false });

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('loads the prices on "Try again" once online', async () => {
    const { services } = await openPaywall({ isOnline: false });
    services.purchases.updateState({ isOnline: true });

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Unlock for $39.99' })).toBeOnTheScreen();
  });

  test('removes the error of an earlier restore on "Try again"', async () => {
    const { services } = await openPaywall({ isOnline: false });
    await pressButton('Restore purchases');
    services.purchases.updateState({ isOnline: true });

    await pressButton('Try again');

    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).not.toBeOnTheScreen();
  });

  test.each(['Terms of use', 'Privacy policy'])('opens "%s"', async (name) => {
    await openPaywall({ isOnline: false });

    await pressButton(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });
});

describe('the lifetime upgrade of a subscriber', () => {
  async function openUpgrade() {
    await renderSubscriberApp();
    await pressTab('Settings');
    await pressButton('Upgrade to lifetime');
  }

  test('offers only lifetime', async () => {
    await openUpgrade();

    expect(screen.getByRole('radio')).toHaveAccessibleName(/^Lifetime/);
  });

  test('says that it does not cancel the subscription', async () => {
    await openUpgrade();

    expect(screen.getByText(LIFETIME_UPGRADE_NOTE)).toBeOnTheScreen();
  });

  test('returns to Settings with lifetime access', async () => {
    await openUpgrade();

    await pressButton('Unlock for $39.99');

    expect(
      screen.getByRole('heading', { name: 'Your access: Premium, lifetime' }),
    ).toBeOnTheScreen();
  });

  test('keeps "Manage subscription" available', async () => {
    await openUpgrade();

    await pressButton('Unlock for $39.99');

    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
  });
});

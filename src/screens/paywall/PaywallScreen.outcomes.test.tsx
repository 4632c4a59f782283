import { act, screen } from '@testing-library/react-native';

import { buildFlashcard, buildTerm } from '../../../test/builders/content';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, pressButton, pressRadio, pressTab } from '../../../test/userActions';
import { STORE_QUERY_TIMEOUT_MS } from '../../services/PurchaseService';

const UNAVAILABLE_MESSAGE = 'Store unavailable — try again online';
const LIFETIME_BUTTON_NAME = 'Unlock for $39.99';
const LOCKED_ROW_NAME = 'Scope, Process · Premium, locked';
const term = buildTerm({ term: 'Scope', isPreview: false });

/** Opens the Paywall from the locked term. `storeState` applies after the prices have loaded. */
async function openPaywall(storeState = {}) {
  const app = await renderApp({ content: { terms: [term] } });
  await pressTab('Reference');
  await pressButton(LOCKED_ROW_NAME);
  app.services.purchases.updateState(storeState);
  return app;
}

describe('a successful purchase', () => {
  test('of lifetime opens the tapped item', async () => {
    await openPaywall();

    await pressButton(LIFETIME_BUTTON_NAME);

    expect(screen.getByRole('heading', { name: 'Scope' })).toBeOnTheScreen();
  });

  test('of monthly opens the tapped item', async () => {
    await openPaywall();
    await pressRadio(/^Monthly/);

    await pressButton('Subscribe for $9.99 / month');

    expect(screen.getByRole('heading', { name: 'Scope' })).toBeOnTheScreen();
  });

  test('starts a session on the tapped topic', async () => {
    const card = buildFlashcard({ isPreview: false });
    await renderApp({ content: { flashcards: [card] } });
    await pressButton(/^Audit Process,/);
    await pressButton(/^Practice .*, locked$/);

    await pressButton(LIFETIME_BUTTON_NAME);

    expect(screen.getByRole('button', { name: `Card front: ${card.front}` })).toBeOnTheScreen();
  });

  test('removes the Paywall from the back stack', async () => {
    await openPaywall();
    await pressButton(LIFETIME_BUTTON_NAME);

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Reference' })).toBeOnTheScreen();
  });
});

test('a cancelled purchase closes the Paywall silently', async () => {
  const { services } = await openPaywall({ nextOutcome: 'cancel' });

  await pressButton(LIFETIME_BUTTON_NAME);

  expect(screen.getByRole('button', { name: LOCKED_ROW_NAME })).toBeOnTheScreen();
  expect(services.feedback.showToast).not.toHaveBeenCalled();
});

describe.each([
  ['failure', /^The purchase did not go through/, 'Purchase failed'],
  ['pending', /^Your purchase is waiting for approval/, 'Purchase pending'],
  ['paymentsDisabled', /^This device cannot make purchases/, 'Purchases are turned off'],
  ['timeout', UNAVAILABLE_MESSAGE, 'Store unavailable'],
])('a purchase with the outcome %s', (nextOutcome, message, toastTitle) => {
  async function attemptPurchase() {
    const app = await openPaywall({ nextOutcome });
    await pressButton(LIFETIME_BUTTON_NAME);
    await advanceTime(STORE_QUERY_TIMEOUT_MS);
    return app;
  }

  test('is reported inline and in a toast', async () => {
    const { services } = await attemptPurchase();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.feedback.showToast).toHaveBeenCalledWith(expect.any(String), toastTitle);
  });

  test('can be attempted again', async () => {
    await attemptPurchase();

    expect(screen.getByRole('button', { name: LIFETIME_BUTTON_NAME })).toBeEnabled();
  });

  test('leaves the content locked', async () => {
    await attemptPurchase();

    await pressButton('Close');

    expect(screen.getByRole('button', { name: LOCKED_ROW_NAME })).toBeOnTheScreen();
  });
});

test('a running purchase disables both store actions', async () => {
  await openPaywall({ nextOutcome: 'timeout' });

  await pressButton(LIFETIME_BUTTON_NAME);

  expect(screen.getByRole('button', { name: LIFETIME_BUTTON_NAME })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

describe('the approval of a pending purchase', () => {
  test('opens the tapped item while the Paywall is on screen', async () => {
    const { services } = await openPaywall({ nextOutcome: 'pending' });
    await pressButton(LIFETIME_BUTTON_NAME);

    await act(() => services.purchases.approvePendingPurchase());

    expect(screen.getByRole('heading', { name: 'Scope' })).toBeOnTheScreen();
  });

  test('unlocks without navigating after the Paywall was closed', async () => {
    const { services } = await openPaywall({ nextOutcome: 'pending' });
    await pressButton(LIFETIME_BUTTON_NAME);
    await pressButton('Close');

    await act(() => services.purchases.approvePendingPurchase());

    expect(screen.getByRole('button', { name: `Scope, ${term.definition}` })).toBeOnTheScreen();
  });
});

describe('a restore', () => {
  test('of an owned purchase opens the tapped item', async () => {
    await openPaywall({ ownsLifetime: true });

    await pressButton('Restore purchases');

    expect(screen.getByRole('heading', { name: 'Scope' })).toBeOnTheScreen();
  });

  test.each([
    ['without a purchase', 'No purchases found', {}],
    ['offline', UNAVAILABLE_MESSAGE, { isOnline: false }],
    ['that times out', UNAVAILABLE_MESSAGE, { nextOutcome: 'timeout' }],
    [
      'that fails',
      'The store could not check your purchases. Please try again.',
      { nextOutcome: 'failure' },
    ],
  ])('%s shows "%s"', async (_description, message, storeState) => {
    await openPaywall(storeState);

    await pressButton('Restore purchases');
    await advanceTime(STORE_QUERY_TIMEOUT_MS);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('that is cancelled shows no message', async () => {
    const { services } = await openPaywall({ nextOutcome: 'cancel' });

    await pressButton('Restore purchases');

    expect(services.feedback.showToast).not.toHaveBeenCalled();
  });
});

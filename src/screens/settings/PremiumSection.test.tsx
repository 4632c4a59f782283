import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { renderSubscriberApp, SUBSCRIPTION_EXPIRY_MS } from '../../../test/purchases/subscription';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressTab } from '../../../test/userActions';

describe('for a free user', () => {
  test('names the free preview', async () => {
    await renderApp();

    await pressTab('Settings');

    expect(screen.getByRole('heading', { name: 'Your access: Free preview' })).toBeOnTheScreen();
  });

  test('restores an owned purchase', async () => {
    const { services } = await renderApp();
    services.purchases.updateState({ ownsLifetime: true });
    await pressTab('Settings');

    await pressButton('Restore purchases');

    expect(
      screen.getByRole('heading', { name: 'Your access: Premium, lifetime' }),
    ).toBeOnTheScreen();
  });

  test('shows "No purchases found" when there is nothing to restore', async () => {
    await renderApp();
    await pressTab('Settings');

    await pressButton('Restore purchases');

    expect(screen.getByText('No purchases found')).toBeOnTheScreen();
  });

  test('removes "No purchases found" after a purchase', async () => {
    await renderApp();
    await pressTab('Settings');
    await pressButton('Restore purchases');

    await pressButton('See Premium');
    await pressButton('Unlock for $39.99');

    expect(screen.queryByText('No purchases found')).not.toBeOnTheScreen();
  });
});

describe('for a subscriber', () => {
  test('shows the end of the billing period', async () => {
    await renderSubscriberApp();

    await pressTab('Settings');

    expect(screen.getByText(/This period ends Mar 11, 2027$/)).toBeOnTheScreen();
  });

  test('asks for a connection during the grace period', async () => {
    const { services, relaunchApp } = await renderSubscriberApp();
    services.purchases.updateState({ isOnline: false });
    services.clock.setNowMs(SUBSCRIPTION_EXPIRY_MS + millisecondsInDay);
    await relaunchApp();

    await pressTab('Settings');

    expect(screen.getByText(/^Go online so that the store can confirm/)).toBeOnTheScreen();
  });

  test('opens the subscription management of the store', async () => {
    const { services } = await renderSubscriberApp();
    const openManagement = jest.spyOn(services.purchases, 'openSubscriptionManagement');
    await pressTab('Settings');

    await pressButton('Manage subscription');

    expect(openManagement).toHaveBeenCalledTimes(1);
  });

  test('shows an error when the subscription management does not open', async () => {
    const { services } = await renderSubscriberApp();
    jest.spyOn(services.purchases, 'openSubscriptionManagement').mockResolvedValue('failed');
    await pressTab('Settings');

    await pressButton('Manage subscription');

    expect(services.feedback.showToast).toHaveBeenCalledWith('error', 'Could not open the store');
  });
});

test('offers a lifetime owner no purchase and no subscription management', async () => {
  await renderApp({ isPremium: true });

  await pressTab('Settings');

  expect(
    screen.queryByRole('button', { name: /See Premium|Upgrade to lifetime|Manage subscription/ }),
  ).not.toBeOnTheScreen();
});

import { LIFETIME_ID, MONTHLY_ID } from '../../../test/fakes/expoIap/buildStoreProduct';
import {
  describePlatform,
  launchAdapter,
  setUpPurchaseAdapter,
} from '../../../test/purchases/setUpPurchaseAdapter';

async function setUpPendingPurchase() {
  const fixture = setUpPurchaseAdapter();
  fixture.store.paymentOutcome = 'pending';
  const result = await fixture.service.purchase(LIFETIME_ID);
  return { ...fixture, result };
}

test('reports a pending payment', async () => {
  const { result } = await setUpPendingPurchase();

  expect(result).toEqual({ status: 'pending' });
});

test('grants nothing while the payment is pending', async () => {
  const { service, getCachedEntitlement } = await setUpPendingPurchase();

  await service.getEntitlement();

  expect(getCachedEntitlement().premium).toBe(false);
});

test('does not finish a pending transaction', async () => {
  const { service, expoIap } = await setUpPendingPurchase();

  await service.getEntitlement();

  expect(expoIap.finishTransaction).not.toHaveBeenCalled();
});

test('allows another purchase while a payment is pending', async () => {
  const { service, store } = await setUpPendingPurchase();
  store.paymentOutcome = 'approved';

  expect(await service.purchase(MONTHLY_ID)).toMatchObject({ status: 'purchased' });
});

test('grants access when the payment is approved while the app runs', async () => {
  const { store, getCachedEntitlement } = await setUpPendingPurchase();

  store.approvePendingTransactions();

  expect(getCachedEntitlement().premium).toBe(true);
});

test('grants access at launch when the payment was approved while the app was closed', async () => {
  const { store } = await setUpPendingPurchase();
  store.removeAllListeners();
  store.approvePendingTransactions();

  const { service, getCachedEntitlement } = launchAdapter();
  await service.getEntitlement();

  expect(getCachedEntitlement().premium).toBe(true);
});

describePlatform('android', () => {
  test('reports pending when a repeated request fails with already-owned', async () => {
    const { service } = await setUpPendingPurchase();

    expect(await service.purchase(LIFETIME_ID)).toEqual({ status: 'pending' });
  });
});

import { ErrorCode } from 'expo-iap';
import { LIFETIME_ID, MONTHLY_ID } from '../../../test/fakes/expoIap/buildStoreProduct';
import { buildPurchase } from '../../../test/fakes/expoIap/transactions';
import {
  describePlatform,
  flushPromises,
  resolveAfter,
  setUpPurchaseAdapter,
} from '../../../test/purchases/setUpPurchaseAdapter';

describe.each([
  ['lifetime', LIFETIME_ID],
  ['monthly', MONTHLY_ID],
])('the %s product', (kind, productId) => {
  test('is granted after an approved payment', async () => {
    const { service } = setUpPurchaseAdapter();

    expect(await service.purchase(productId)).toMatchObject({
      status: 'purchased',
      entitlement: { premium: true, kind },
    });
  });

  test('is granted when it is already owned', async () => {
    const { service, store } = setUpPurchaseAdapter();
    store.addTransaction(productId);

    expect(await service.purchase(productId)).toMatchObject({
      status: 'purchased',
      entitlement: { premium: true, kind },
    });
  });
});

test.each([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.NetworkError, 'unavailable'],
  [ErrorCode.ServiceError, 'unavailable'],
  [ErrorCode.ServiceDisconnected, 'unavailable'],
  [ErrorCode.IapNotAvailable, 'paymentsDisabled'],
  [ErrorCode.BillingUnavailable, 'paymentsDisabled'],
  [ErrorCode.PurchaseError, 'failed'],
  [undefined, 'failed'],
])('reports the error code %s as %s', async (errorCode, expectedStatus) => {
  const { service, store } = setUpPurchaseAdapter();
  store.paymentOutcome = { errorCode };

  expect(await service.purchase(LIFETIME_ID)).toEqual({ status: expectedStatus });
});

test('a failed payment grants nothing', async () => {
  const { service, store, getCachedEntitlement } = setUpPurchaseAdapter();
  store.paymentOutcome = { errorCode: ErrorCode.PurchaseError };

  await service.purchase(LIFETIME_ID);
  await flushPromises();

  expect(getCachedEntitlement().premium).toBe(false);
});

test('fails when the store reports already-owned but lists only the other product', async () => {
  const { service, store } = setUpPurchaseAdapter();
  store.addTransaction(MONTHLY_ID);
  store.paymentOutcome = { errorCode: ErrorCode.AlreadyOwned };

  expect(await service.purchase(LIFETIME_ID)).toEqual({ status: 'failed' });
});

test('fails when the store does not have the product', async () => {
  const { service, store } = setUpPurchaseAdapter();
  store.missingProductIds = [LIFETIME_ID];

  expect(await service.purchase(LIFETIME_ID)).toEqual({ status: 'failed' });
});

test('is unavailable offline', async () => {
  const { service, store } = setUpPurchaseAdapter();
  store.isConnected = false;

  expect(await service.purchase(LIFETIME_ID)).toEqual({ status: 'unavailable' });
});

test('is unavailable when the product query times out', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();
  expoIap.fetchProducts.mockReturnValue(resolveAfter(15_000, []));

  const result = service.purchase(LIFETIME_ID);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

test('opens no payment sheet when the store responds after the timeout', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();
  expoIap.initConnection.mockReturnValue(resolveAfter(15_000, true));

  void service.purchase(LIFETIME_ID);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(expoIap.requestPurchase).not.toHaveBeenCalled();
});

describePlatform('ios', () => {
  test('fails when the request resolves to an expired transaction', async () => {
    const { service, store, expoIap } = setUpPurchaseAdapter();
    const transaction = store.addTransaction(MONTHLY_ID, { expiresAtMs: Date.now() - 1 });
    expoIap.requestPurchase.mockResolvedValue(buildPurchase(transaction));

    expect(await service.purchase(MONTHLY_ID)).toEqual({ status: 'failed' });
  });
});

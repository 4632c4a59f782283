import { createPurchaseError, ErrorCode } from 'expo-iap';
import { LIFETIME_ID, MONTHLY_ID } from '../../../test/fakes/expoIap/buildStoreProduct';
import {
  describePlatform,
  resolveAfter,
  setUpPurchaseAdapter,
} from '../../../test/purchases/setUpPurchaseAdapter';

test.each([
  ['lifetime', LIFETIME_ID],
  ['monthly', MONTHLY_ID],
])('restores a %s purchase', async (kind, productId) => {
  const { service, store } = setUpPurchaseAdapter();
  store.addTransaction(productId, { isFinished: true });

  expect(await service.restore()).toMatchObject({ status: 'restored', entitlement: { kind } });
});

test('reports nothingToRestore when the store lists no purchase', async () => {
  const { service } = setUpPurchaseAdapter();

  expect(await service.restore()).toMatchObject({ status: 'nothingToRestore' });
});

test('is unavailable offline', async () => {
  const { service, store } = setUpPurchaseAdapter();
  store.isConnected = false;

  expect(await service.restore()).toEqual({ status: 'unavailable' });
});

test('is unavailable on a network that cannot reach the store', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();
  expoIap.fetchProducts.mockRejectedValue(createPurchaseError({ code: ErrorCode.NetworkError }));

  expect(await service.restore()).toEqual({ status: 'unavailable' });
});

test('is unavailable when the query times out', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();
  expoIap.getAvailablePurchases.mockReturnValue(resolveAfter(15_000, []));

  const result = service.restore();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

describePlatform('ios', () => {
  test('succeeds after 30 s in the sign-in sheet', async () => {
    const { service, store } = setUpPurchaseAdapter();
    store.addTransaction(LIFETIME_ID, { isFinished: true });
    store.sheetDurationMs = 30_000;

    const result = service.restore();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await result).toMatchObject({ status: 'restored' });
  });

  test.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.ServiceError, 'unavailable'],
    [ErrorCode.SyncError, 'failed'],
  ])('reports the sign-in error %s as %s', async (code, expectedStatus) => {
    const { service, expoIap } = setUpPurchaseAdapter();
    expoIap.syncIOS.mockRejectedValue(createPurchaseError({ code }));

    expect(await service.restore()).toEqual({ status: expectedStatus });
  });

  test('fails when syncIOS resolves to false', async () => {
    const { service, expoIap } = setUpPurchaseAdapter();
    expoIap.syncIOS.mockResolvedValue(false);

    expect(await service.restore()).toEqual({ status: 'failed' });
  });

  test('an entitlement query shows no sign-in sheet', async () => {
    const { service, expoIap } = setUpPurchaseAdapter();

    await service.getEntitlement();

    expect(expoIap.syncIOS).not.toHaveBeenCalled();
  });
});

import { createPurchaseError, ErrorCode } from 'expo-iap';
import { LIFETIME_ID, MONTHLY_ID } from '../../../test/fakes/expoIap/buildStoreProduct';
import {
  describePlatform,
  flushPromises,
  setUpPurchaseAdapter,
} from '../../../test/purchases/setUpPurchaseAdapter';

const SHEET_DURATION_MS = 30_000;

async function openPaymentSheet(productId: string) {
  const fixture = setUpPurchaseAdapter();
  fixture.store.sheetDurationMs = SHEET_DURATION_MS;
  const result = fixture.service.purchase(productId);
  await flushPromises();

  async function closeSheet() {
    await jest.advanceTimersByTimeAsync(SHEET_DURATION_MS);
    return result;
  }
  return { ...fixture, closeSheet };
}

describe.each(['promise', 'event', 'both'] as const)('with the outcome channel %s', (channel) => {
  test('succeeds after 30 s in the sheet', async () => {
    const { service, store } = setUpPurchaseAdapter();
    store.outcomeChannel = channel;
    store.sheetDurationMs = SHEET_DURATION_MS;

    const result = service.purchase(LIFETIME_ID);
    await jest.advanceTimersByTimeAsync(SHEET_DURATION_MS);

    expect(await result).toMatchObject({ status: 'purchased' });
  });

  test('reports a cancellation', async () => {
    const { service, store } = setUpPurchaseAdapter();
    store.outcomeChannel = channel;
    store.paymentOutcome = { errorCode: ErrorCode.UserCancelled };

    expect(await service.purchase(LIFETIME_ID)).toEqual({ status: 'cancelled' });
  });
});

test.each([[null], [[]]])(
  'is unavailable when no event follows the result %j',
  async (emptyResult) => {
    const { service, expoIap } = setUpPurchaseAdapter();
    expoIap.requestPurchase.mockResolvedValue(emptyResult);

    const result = service.purchase(LIFETIME_ID);
    await jest.advanceTimersByTimeAsync(5 * 60_000);

    expect(await result).toEqual({ status: 'unavailable' });
  },
);

test('opens no second sheet during a purchase', async () => {
  const { service, expoIap, closeSheet } = await openPaymentSheet(LIFETIME_ID);

  void service.purchase(MONTHLY_ID);
  await closeSheet();

  expect(expoIap.requestPurchase).toHaveBeenCalledTimes(1);
});

test('ignores the error event of a product query', async () => {
  const { store, closeSheet } = await openPaymentSheet(LIFETIME_ID);

  store.emitError(createPurchaseError({ code: ErrorCode.QueryProduct }));

  expect(await closeSheet()).toMatchObject({ status: 'purchased' });
});

test('does not settle on the purchase event of another product', async () => {
  const { store, closeSheet } = await openPaymentSheet(LIFETIME_ID);

  store.emitPurchase(store.addTransaction(MONTHLY_ID));

  expect(await closeSheet()).toMatchObject({ entitlement: { kind: 'lifetime' } });
});

describePlatform('ios', () => {
  test('ignores an error event without a productId', async () => {
    const { store, closeSheet } = await openPaymentSheet(LIFETIME_ID);

    store.emitError(createPurchaseError({ code: ErrorCode.NetworkError }));

    expect(await closeSheet()).toMatchObject({ status: 'purchased' });
  });

  test('does not settle on the replay of an expired transaction', async () => {
    const { store, closeSheet } = await openPaymentSheet(MONTHLY_ID);

    store.emitPurchase(store.addTransaction(MONTHLY_ID, { expiresAtMs: Date.now() - 1 }));

    expect(await closeSheet()).toMatchObject({ status: 'purchased' });
  });
});

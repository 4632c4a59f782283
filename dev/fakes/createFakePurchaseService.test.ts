import { PRODUCT_IDS } from '../../src/adapters/purchases/productIds';
import { getTimeMs, getTimestamp } from '../../test/purchases/buildStoreEntitlement';
import { createFakePurchaseService, type FakeStoreState } from './createFakePurchaseService';
import { createMemoryStorage } from './createMemoryStorage';

function setUpFakeStore(state: Partial<FakeStoreState> = {}) {
  const options = { clock: { getNowMs: () => getTimeMs(0) }, storage: createMemoryStorage() };
  const service = createFakePurchaseService(options);
  service.updateState(state);
  return { service, options };
}

test.each([
  ['success', 'purchased'],
  ['cancel', 'cancelled'],
  ['failure', 'failed'],
  ['pending', 'pending'],
  ['paymentsDisabled', 'paymentsDisabled'],
] as const)('nextOutcome %s gives the purchase status %s', async (nextOutcome, expectedStatus) => {
  const { service } = setUpFakeStore({ nextOutcome });

  expect(await service.purchase(PRODUCT_IDS.monthly)).toMatchObject({ status: expectedStatus });
});

test('nextOutcome timeout makes a restore unavailable after 10 s', async () => {
  jest.useFakeTimers();
  const { service } = setUpFakeStore({ nextOutcome: 'timeout' });

  const result = service.restore();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

test('a new instance on the same storage restores a purchase', async () => {
  const { service, options } = setUpFakeStore();
  await service.purchase(PRODUCT_IDS.lifetime);

  expect(await createFakePurchaseService(options).restore()).toMatchObject({ status: 'restored' });
});

test('delivers an approved pending purchase to the listener', () => {
  const { service } = setUpFakeStore({ pendingKind: 'lifetime' });
  const listener = jest.fn();
  service.subscribeToEntitlement(listener);

  service.approvePendingPurchase();

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ kind: 'lifetime' }));
});

test('omits an expired subscription', async () => {
  const { service } = setUpFakeStore({ monthlyExpiresAt: getTimestamp(-1) });

  expect(await service.getEntitlement()).toMatchObject({ entitlement: { premium: false } });
});

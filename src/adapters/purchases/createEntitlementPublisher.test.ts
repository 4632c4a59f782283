import { createPurchaseError, ErrorCode } from 'expo-iap';
import { LIFETIME_ID } from '../../../test/fakes/expoIap/buildStoreProduct';
import {
  flushPromises,
  resolveAfter,
  setUpOwnedProduct,
  setUpPurchaseAdapter,
} from '../../../test/purchases/setUpPurchaseAdapter';

test('saves the entitlement before it finishes the transaction', async () => {
  const { service, expoIap, getCachedEntitlement } = setUpPurchaseAdapter();
  let wasPremiumAtFinish = false;
  expoIap.finishTransaction.mockImplementationOnce(async () => {
    wasPremiumAtFinish = getCachedEntitlement().premium;
  });

  await service.purchase(LIFETIME_ID);

  expect(wasPremiumAtFinish).toBe(true);
});

test('finishes a purchase as non-consumable', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();

  await service.purchase(LIFETIME_ID);

  expect(expoIap.finishTransaction).toHaveBeenCalledWith({
    purchase: expect.objectContaining({ productId: LIFETIME_ID }),
    isConsumable: false,
  });
});

test('finishes a transaction once when it is delivered twice', async () => {
  const { service, store, expoIap } = setUpPurchaseAdapter();
  expoIap.finishTransaction.mockReturnValue(resolveAfter(1_000, undefined));
  await service.getEntitlement();
  const transaction = store.addTransaction(LIFETIME_ID);

  store.emitPurchase(transaction);
  store.emitPurchase(transaction);
  await flushPromises();

  expect(expoIap.finishTransaction).toHaveBeenCalledTimes(1);
});

test('finishes a transaction that an earlier launch left open', async () => {
  const { service, store } = setUpPurchaseAdapter();
  const transaction = store.addTransaction(LIFETIME_ID);

  await service.getEntitlement();

  expect(transaction.isFinished).toBe(true);
});

test('does not finish a finished transaction', async () => {
  const { expoIap } = await setUpOwnedProduct(LIFETIME_ID);

  expect(expoIap.finishTransaction).not.toHaveBeenCalled();
});

test('does not finish the transaction of an unknown product', async () => {
  const { service, store } = setUpPurchaseAdapter();
  const transaction = store.addTransaction('unknown_product');

  await service.getEntitlement();

  expect(transaction.isFinished).toBe(false);
});

test('does not call a listener that unsubscribed', async () => {
  const { service } = setUpPurchaseAdapter();
  const listener = jest.fn();
  const unsubscribe = service.subscribeToEntitlement(listener);

  unsubscribe();
  await service.purchase(LIFETIME_ID);

  expect(listener).not.toHaveBeenCalled();
});

describe('after a failure', () => {
  let warnSpy: jest.SpyInstance;

  beforeEach(() => {
    warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  });

  afterEach(() => {
    warnSpy.mockRestore();
  });

  test('keeps access when the acknowledgement fails', async () => {
    const { service, expoIap, getCachedEntitlement } = setUpPurchaseAdapter();
    expoIap.finishTransaction.mockRejectedValue(
      createPurchaseError({ code: ErrorCode.ServiceError }),
    );

    await service.purchase(LIFETIME_ID);
    await flushPromises();

    expect(getCachedEntitlement().premium).toBe(true);
  });

  test('retries a failed acknowledgement at the next query', async () => {
    const { service, store, expoIap } = setUpPurchaseAdapter();
    const transaction = store.addTransaction(LIFETIME_ID);
    expoIap.finishTransaction.mockRejectedValueOnce(
      createPurchaseError({ code: ErrorCode.ServiceError }),
    );
    await service.getEntitlement();
    await flushPromises();

    await service.getEntitlement();

    expect(transaction.isFinished).toBe(true);
  });

  test('leaves the transaction open when a listener throws', async () => {
    const { service, expoIap } = setUpPurchaseAdapter();
    service.subscribeToEntitlement(() => {
      throw new Error('Storage is full');
    });

    await service.purchase(LIFETIME_ID);
    await flushPromises();

    expect(expoIap.finishTransaction).not.toHaveBeenCalled();
  });
});

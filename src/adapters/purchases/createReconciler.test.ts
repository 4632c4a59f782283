import { createPurchaseError, ErrorCode } from 'expo-iap';
import { LIFETIME_ID, MONTHLY_ID } from '../../../test/fakes/expoIap/buildStoreProduct';
import { buildPurchase } from '../../../test/fakes/expoIap/transactions';
import { getTimeMs } from '../../../test/purchases/buildStoreEntitlement';
import {
  describePlatform,
  flushPromises,
  resolveAfter,
  setUpOwnedProduct,
  setUpPurchaseAdapter,
} from '../../../test/purchases/setUpPurchaseAdapter';

describe('a slow or failed query', () => {
  test('is unavailable after 10 s', async () => {
    const { service, expoIap } = setUpPurchaseAdapter();
    expoIap.getAvailablePurchases.mockReturnValue(resolveAfter(15_000, []));

    const result = service.getEntitlement();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toEqual({ status: 'unavailable' });
  });

  test('delivers its late result to the listener', async () => {
    const { service, store, expoIap, getCachedEntitlement } = setUpPurchaseAdapter();
    const purchase = buildPurchase(store.addTransaction(LIFETIME_ID));
    expoIap.getAvailablePurchases.mockReturnValue(resolveAfter(15_000, [purchase]));

    void service.getEntitlement();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(getCachedEntitlement().premium).toBe(true);
  });

  test('keeps the cached entitlement', async () => {
    const { service, expoIap, getCachedEntitlement } = await setUpOwnedProduct(MONTHLY_ID);
    const expectedEntitlement = getCachedEntitlement();
    expoIap.getAvailablePurchases.mockRejectedValue(
      createPurchaseError({ code: ErrorCode.ServiceError }),
    );

    await service.getEntitlement();

    expect(getCachedEntitlement()).toEqual(expectedEntitlement);
  });
});

describe('an empty list', () => {
  test.each([false, null])('keeps a subscription when isConnected is %s', async (isConnected) => {
    const { service, store, getCachedEntitlement } = await setUpOwnedProduct(MONTHLY_ID);
    store.transactions.pop();
    store.isConnected = isConnected;

    await service.getEntitlement();

    expect(getCachedEntitlement().premium).toBe(true);
  });

  test('keeps a subscription on a network that cannot reach the store', async () => {
    const { service, store, expoIap, getCachedEntitlement } = await setUpOwnedProduct(MONTHLY_ID);
    store.transactions.pop();
    expoIap.fetchProducts.mockRejectedValue(createPurchaseError({ code: ErrorCode.NetworkError }));

    await service.getEntitlement();

    expect(getCachedEntitlement().premium).toBe(true);
  });

  test('keeps a subscription that was bought just before the query', async () => {
    const { service, expoIap, getCachedEntitlement } = setUpPurchaseAdapter();
    expoIap.getAvailablePurchases.mockResolvedValue([]);
    expoIap.getActiveSubscriptions.mockResolvedValue([]);
    await service.purchase(MONTHLY_ID);

    await service.getEntitlement();

    expect(getCachedEntitlement().premium).toBe(true);
  });

  test('keeps a subscription that was bought while the query ran', async () => {
    const { service, expoIap, getCachedEntitlement } = setUpPurchaseAdapter();
    expoIap.getAvailablePurchases.mockReturnValueOnce(resolveAfter(120_000, []));
    void service.getEntitlement();
    await flushPromises();

    await service.purchase(MONTHLY_ID);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(getCachedEntitlement().premium).toBe(true);
  });
});

describe('a refund', () => {
  test('ends monthly access at the next online query', async () => {
    const { service, transaction, getCachedEntitlement } = await setUpOwnedProduct(MONTHLY_ID);
    transaction.refundedAtMs = Date.now();

    await service.getEntitlement();

    expect(getCachedEntitlement().premium).toBe(false);
  });

  describePlatform('ios', () => {
    test('ends lifetime access at the next online query', async () => {
      const { service, transaction, getCachedEntitlement } = await setUpOwnedProduct(LIFETIME_ID);
      transaction.refundedAtMs = Date.now();

      await service.getEntitlement();

      expect(getCachedEntitlement().premium).toBe(false);
    });

    test('ends lifetime access when it arrives as a purchase event', async () => {
      const { store, transaction, getCachedEntitlement } = await setUpOwnedProduct(LIFETIME_ID);
      transaction.refundedAtMs = Date.now();

      store.emitPurchase(transaction);
      await flushPromises();

      expect(getCachedEntitlement().premium).toBe(false);
    });

    test('is not assumed when the revocation query fails', async () => {
      const { service, expoIap } = await setUpOwnedProduct(LIFETIME_ID);
      expoIap.latestTransactionIOS.mockRejectedValue(
        createPurchaseError({ code: ErrorCode.SkuNotFound }),
      );

      expect(await service.getEntitlement()).toMatchObject({ entitlement: { kind: 'lifetime' } });
    });
  });

  describePlatform('android', () => {
    test.each([
      ['keeps lifetime access after two online queries 12 hours apart', 0.5, true],
      ['ends lifetime access after two online queries 24 hours apart', 1, false],
    ])('%s', async (_title, secondQueryDay, expectedPremium) => {
      const { service, transaction, getCachedEntitlement } = await setUpOwnedProduct(LIFETIME_ID);
      transaction.refundedAtMs = Date.now();

      await service.getEntitlement();
      jest.setSystemTime(getTimeMs(secondQueryDay));
      await service.getEntitlement();

      expect(getCachedEntitlement().premium).toBe(expectedPremium);
    });
  });
});

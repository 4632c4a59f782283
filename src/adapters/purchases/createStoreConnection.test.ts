import { createPurchaseError, ErrorCode } from 'expo-iap';
import {
  describePlatform,
  resolveAfter,
  setUpPurchaseAdapter,
} from '../../../test/purchases/setUpPurchaseAdapter';

test('registers both listeners before it connects', async () => {
  const { service, store, expoIap } = setUpPurchaseAdapter();
  let listenerCount = 0;
  expoIap.initConnection.mockImplementation(async () => {
    listenerCount = store.purchaseListeners.length + store.errorListeners.length;
    return true;
  });

  await service.getEntitlement();

  expect(listenerCount).toBe(2);
});

test('shares one connection between concurrent queries', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();

  await Promise.all([service.getEntitlement(), service.getProducts()]);

  expect(expoIap.initConnection).toHaveBeenCalledTimes(1);
});

test('is unavailable when the connection fails', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();
  expoIap.initConnection.mockRejectedValue(createPurchaseError({ code: ErrorCode.InitConnection }));

  expect(await service.getEntitlement()).toEqual({ status: 'unavailable' });
});

test('is unavailable when listener registration throws', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();
  expoIap.purchaseUpdatedListener.mockImplementation(() => {
    throw new Error("Cannot find native module 'ExpoIap'");
  });

  expect(await service.getEntitlement()).toEqual({ status: 'unavailable' });
});

test('reconnects after a connection timeout', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();
  expoIap.initConnection.mockReturnValueOnce(resolveAfter(60_000, true));
  void service.getProducts();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await service.getProducts()).toMatchObject({ status: 'loaded' });
});

test('reconnects after a failed query', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();
  expoIap.fetchProducts.mockRejectedValueOnce(
    createPurchaseError({ code: ErrorCode.ServiceDisconnected }),
  );
  await service.getProducts();

  await service.getProducts();

  expect(expoIap.initConnection).toHaveBeenCalledTimes(2);
});

test('adds no second listener when it reconnects', async () => {
  const { service, store, expoIap } = setUpPurchaseAdapter();
  expoIap.initConnection.mockRejectedValueOnce(
    createPurchaseError({ code: ErrorCode.InitConnection }),
  );
  await service.getProducts();

  await service.getProducts();

  expect(store.purchaseListeners).toHaveLength(1);
});

test("disables NetInfo's reachability probe on creation", () => {
  setUpPurchaseAdapter();

  const [configuration] = jest.requireMock('@react-native-community/netinfo').configure.mock
    .lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

describePlatform('ios', () => {
  test('reports paymentsDisabled when initConnection resolves to false', async () => {
    const { service, expoIap } = setUpPurchaseAdapter();
    expoIap.initConnection.mockResolvedValue(false);

    expect(await service.getProducts()).toEqual({ status: 'paymentsDisabled' });
  });
});

import { createPurchaseError, ErrorCode } from 'expo-iap';
import {
  buildStoreProduct,
  LIFETIME_ID,
  MONTHLY_ID,
} from '../../../test/fakes/expoIap/buildStoreProduct';
import {
  describePlatform,
  resolveAfter,
  setUpPurchaseAdapter,
} from '../../../test/purchases/setUpPurchaseAdapter';

const LIFETIME_PRODUCT = { id: LIFETIME_ID, kind: 'lifetime', displayPrice: '44,99 €' };
const MONTHLY_PRODUCT = { id: MONTHLY_ID, kind: 'monthly', displayPrice: '10,99 €' };

test('lists both products with their localized regular prices', async () => {
  const { service } = setUpPurchaseAdapter();

  expect(await service.getProducts()).toEqual({
    status: 'loaded',
    products: [LIFETIME_PRODUCT, MONTHLY_PRODUCT],
  });
});

test('queries one-time products and subscriptions together', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();

  await service.getProducts();

  expect(expoIap.fetchProducts).toHaveBeenCalledWith({
    skus: [LIFETIME_ID, MONTHLY_ID],
    type: 'all',
  });
});

test('omits a product that the store does not have', async () => {
  const { service, store } = setUpPurchaseAdapter();
  store.missingProductIds = [MONTHLY_ID];

  expect(await service.getProducts()).toEqual({ status: 'loaded', products: [LIFETIME_PRODUCT] });
});

test('is unavailable when the store has neither product', async () => {
  const { service, store } = setUpPurchaseAdapter();
  store.missingProductIds = [LIFETIME_ID, MONTHLY_ID];

  expect(await service.getProducts()).toEqual({ status: 'unavailable' });
});

test('is unavailable offline', async () => {
  const { service, store } = setUpPurchaseAdapter();
  store.isConnected = false;

  expect(await service.getProducts()).toEqual({ status: 'unavailable' });
});

test('queries the store when connectivity is unknown', async () => {
  const { service, store } = setUpPurchaseAdapter();
  store.isConnected = null;

  expect(await service.getProducts()).toMatchObject({ status: 'loaded' });
});

test('is unavailable when the query fails', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();
  expoIap.fetchProducts.mockRejectedValue(createPurchaseError({ code: ErrorCode.QueryProduct }));

  expect(await service.getProducts()).toEqual({ status: 'unavailable' });
});

test.each([
  [9_999, 'loaded'],
  [10_001, 'unavailable'],
])('a query that takes %i ms is %s', async (durationMs, expectedStatus) => {
  const { service, expoIap } = setUpPurchaseAdapter();
  expoIap.fetchProducts.mockReturnValue(resolveAfter(durationMs, [buildStoreProduct(LIFETIME_ID)]));

  const result = service.getProducts();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toMatchObject({ status: expectedStatus });
});

describePlatform('android', () => {
  test('requests the subscription with the offer token of the base plan', async () => {
    const { service, expoIap } = setUpPurchaseAdapter();

    await service.purchase(MONTHLY_ID);

    const subscriptionOffers = [{ sku: MONTHLY_ID, offerToken: 'base-plan-token' }];
    expect(expoIap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: { google: { skus: [MONTHLY_ID], subscriptionOffers } },
    });
  });
});

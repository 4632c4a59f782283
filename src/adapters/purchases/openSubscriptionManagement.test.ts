import appConfig from '../../../app.json';
import { MONTHLY_ID } from '../../../test/fakes/expoIap/buildStoreProduct';
import { setUpPurchaseAdapter } from '../../../test/purchases/setUpPurchaseAdapter';

test('passes the product id and package name that Android requires', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();

  await service.openSubscriptionManagement();

  expect(expoIap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: MONTHLY_ID,
    packageNameAndroid: appConfig.expo.android.package,
  });
});

test('reports opened when the deep link resolves', async () => {
  const { service } = setUpPurchaseAdapter();

  expect(await service.openSubscriptionManagement()).toBe('opened');
});

test('reports failed when the deep link rejects', async () => {
  const { service, expoIap } = setUpPurchaseAdapter();
  expoIap.deepLinkToSubscriptions.mockRejectedValue(new Error('No handler for the URL'));

  expect(await service.openSubscriptionManagement()).toBe('failed');
});

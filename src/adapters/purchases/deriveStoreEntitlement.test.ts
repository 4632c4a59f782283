import { Platform } from 'react-native';
import { LIFETIME_ID, MONTHLY_ID } from '../../../test/fakes/expoIap/buildStoreProduct';
import { buildPurchase } from '../../../test/fakes/expoIap/transactions';
import { getTimeMs, getTimestamp } from '../../../test/purchases/buildStoreEntitlement';
import { describePlatform, setUpOwnedProduct } from '../../../test/purchases/setUpPurchaseAdapter';

/** The reported expiry on iOS (day 30) or the estimate on Android (day 31), plus 7 days. */
const GRACE_END_DAY = Platform.OS === 'ios' ? 37 : 38;

async function setUpSubscriber() {
  const fixture = await setUpOwnedProduct(MONTHLY_ID);

  async function queryOnDay(day: number, connectivity: 'online' | 'offline') {
    jest.setSystemTime(getTimeMs(day));
    fixture.store.isConnected = connectivity === 'online';
    await fixture.service.getEntitlement();
    return fixture.getCachedEntitlement();
  }
  return { ...fixture, queryOnDay };
}

test('reports the subscription beside a lifetime purchase', async () => {
  const { store, queryOnDay } = await setUpSubscriber();
  store.addTransaction(LIFETIME_ID);

  expect(await queryOnDay(1, 'online')).toMatchObject({ kind: 'lifetime', hasSubscription: true });
});

test('ends access when the store confirms the expiry online', async () => {
  const { queryOnDay } = await setUpSubscriber();

  expect(await queryOnDay(30, 'online')).toMatchObject({ premium: false });
});

test('keeps access offline during the 7 days after the expiry', async () => {
  const { queryOnDay } = await setUpSubscriber();

  expect(await queryOnDay(GRACE_END_DAY - 1, 'offline')).toMatchObject({ premium: true });
});

test('ends access offline 7 days after the expiry', async () => {
  const { queryOnDay } = await setUpSubscriber();

  expect(await queryOnDay(GRACE_END_DAY, 'offline')).toMatchObject({ premium: false });
});

test('a stale offline list does not extend access', async () => {
  const { expoIap, transaction, queryOnDay } = await setUpSubscriber();
  expoIap.getAvailablePurchases.mockResolvedValue([buildPurchase(transaction)]);
  await queryOnDay(20, 'offline');

  expect(await queryOnDay(GRACE_END_DAY, 'offline')).toMatchObject({ premium: false });
});

test("keeps access during the store's billing grace period", async () => {
  const { transaction, queryOnDay } = await setUpSubscriber();
  transaction.billingGraceEndsAtMs = getTimeMs(46);

  expect(await queryOnDay(45, 'online')).toMatchObject({ premium: true });
});

test('moving the clock back offline does not restore access', async () => {
  const { queryOnDay } = await setUpSubscriber();
  await queryOnDay(GRACE_END_DAY, 'offline');

  expect(await queryOnDay(10, 'offline')).toMatchObject({ premium: false });
});

test('an online query restores access after a forward clock jump is corrected', async () => {
  const { queryOnDay } = await setUpSubscriber();
  await queryOnDay(400, 'offline');

  expect(await queryOnDay(10, 'online')).toMatchObject({ premium: true });
});

describePlatform('ios', () => {
  test('uses the reported expiry', async () => {
    const { queryOnDay } = await setUpSubscriber();

    expect(await queryOnDay(10, 'online')).toMatchObject({
      expiresAt: getTimestamp(30),
      isExpiryEstimated: false,
    });
  });
});

describePlatform('android', () => {
  test('estimates the expiry as 31 days after the latest online query', async () => {
    const { queryOnDay } = await setUpSubscriber();

    expect(await queryOnDay(10, 'online')).toMatchObject({
      expiresAt: getTimestamp(41),
      isExpiryEstimated: true,
    });
  });

  test('ends access when the subscription is suspended', async () => {
    const { expoIap, transaction, queryOnDay } = await setUpSubscriber();
    expoIap.getAvailablePurchases.mockResolvedValue([
      { ...buildPurchase(transaction), isSuspendedAndroid: true },
    ]);

    expect(await queryOnDay(10, 'online')).toMatchObject({ premium: false });
  });
});

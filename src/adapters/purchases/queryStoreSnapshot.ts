import {
  getActiveSubscriptions,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  latestTransactionIOS,
  type ActiveSubscription,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import { readIsConnected } from './connectivity';
import { fetchOffers } from './fetchOffers';
import { PRODUCT_IDS } from './productIds';

export interface StoreSnapshot {
  purchases: Purchase[];
  /** iOS only. Includes a subscription in billing grace, which `purchases` omits. */
  subscriptions: ActiveSubscription[];
  /** The transactions that may still need `finishTransaction`. */
  openTransactions: Purchase[];
  hasRevokedLifetime: boolean;
  isOnline: boolean;
}

/** Reads what the user owns. Never shows a sign-in sheet. */
export async function queryStoreSnapshot(): Promise<StoreSnapshot> {
  const isOnline = await checkIsOnline();

  if (Platform.OS === 'android') {
    const purchases = await getAvailablePurchases();
    return {
      purchases,
      subscriptions: [],
      openTransactions: purchases,
      hasRevokedLifetime: false,
      isOnline,
    };
  }

  const [purchases, subscriptions, openTransactions, hasRevokedLifetime] = await Promise.all([
    getAvailablePurchases(),
    getActiveSubscriptions([PRODUCT_IDS.monthly]),
    getPendingTransactionsIOS(),
    isOnline && checkHasRevokedLifetime(),
  ]);
  return { purchases, subscriptions, openTransactions, hasRevokedLifetime, isOnline };
}

/** Purchase lists come from a cache on the device, so a product query serves as the online test. */
async function checkIsOnline(): Promise<boolean> {
  try {
    await fetchOffers();
    return (await readIsConnected()) === true;
  } catch {
    return false;
  }
}

/** Resolves to false on failure: access then ends once online results omit the purchase for 24 hours. */
async function checkHasRevokedLifetime(): Promise<boolean> {
  try {
    const transaction = await latestTransactionIOS(PRODUCT_IDS.lifetime);
    return typeof transaction?.revocationDateIOS === 'number';
  } catch {
    return false;
  }
}

import type * as ExpoIap from 'expo-iap';
import { Platform } from 'react-native';
import { buildAndroidPlaceholder, buildStoreProduct, MONTHLY_ID } from './buildStoreProduct';
import type { FakeAppStore } from './FakeAppStore';
import { simulatePurchaseRequest, waitForSheet } from './simulatePurchaseRequest';
import {
  buildActiveSubscription,
  buildIosPurchase,
  buildPurchase,
  isCurrent,
  isExpired,
  type FakeTransaction,
} from './transactions';

type FakeExpoIap = Pick<
  typeof ExpoIap,
  | 'deepLinkToSubscriptions'
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getActiveSubscriptions'
  | 'getAvailablePurchases'
  | 'getPendingTransactionsIOS'
  | 'initConnection'
  | 'latestTransactionIOS'
  | 'purchaseErrorListener'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
  | 'syncIOS'
>;

/** Returns the expo-iap functions that the adapter calls, backed by `store`, for Platform.OS. */
export function createFakeExpoIap(store: FakeAppStore): FakeExpoIap {
  /** StoreKit has no transaction for a deferred payment until it is approved. */
  function getIosTransactions(): FakeTransaction[] {
    assertIos();
    return store.transactions.filter(({ isPending }) => !isPending);
  }

  return {
    initConnection: async () => true,

    purchaseUpdatedListener: (listener) => addListener(store.purchaseListeners, listener),

    purchaseErrorListener: (listener) => addListener(store.errorListeners, listener),

    // Also succeeds offline, as a store with cached products does.
    fetchProducts: async ({ skus }) =>
      skus.flatMap((sku) => {
        if (!store.missingProductIds.includes(sku)) {
          return [buildStoreProduct(sku)];
        }
        return Platform.OS === 'android' ? [buildAndroidPlaceholder(sku)] : [];
      }),

    requestPurchase: (props) => simulatePurchaseRequest(store, props),

    finishTransaction: async ({ purchase }) => {
      for (const transaction of store.transactions.filter(({ id }) => id === purchase.id)) {
        transaction.isFinished = true;
      }
    },

    // iOS omits a subscription in billing grace. Android includes it, and pending purchases.
    getAvailablePurchases: async () => {
      const transactions =
        Platform.OS === 'ios'
          ? getIosTransactions().filter((transaction) => !isExpired(transaction))
          : store.transactions;
      return transactions.filter(isCurrent).map(buildPurchase);
    },

    getActiveSubscriptions: async () =>
      getIosTransactions()
        .filter((transaction) => transaction.productId === MONTHLY_ID && isCurrent(transaction))
        .map(buildActiveSubscription),

    getPendingTransactionsIOS: async () =>
      getIosTransactions()
        .filter(({ isFinished }) => !isFinished)
        .map(buildIosPurchase),

    latestTransactionIOS: async (sku) => {
      const transaction = getIosTransactions().findLast(({ productId }) => productId === sku);
      return transaction === undefined ? null : buildIosPurchase(transaction);
    },

    syncIOS: async () => {
      assertIos();
      await waitForSheet(store);
      return true;
    },

    deepLinkToSubscriptions: () => Promise.resolve(),
  };
}

function addListener<Listener>(listeners: Listener[], listener: Listener): { remove: () => void } {
  listeners.push(listener);
  return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
}

function assertIos(): void {
  if (Platform.OS !== 'ios') {
    throw new Error(`Platform.OS must be ios, received ${Platform.OS}`);
  }
}

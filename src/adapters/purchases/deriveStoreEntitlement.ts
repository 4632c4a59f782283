import { millisecondsInDay } from 'date-fns/constants';
import type { Purchase, PurchaseIOS } from 'expo-iap';
import { Platform } from 'react-native';
import type { StoreEntitlement } from '../../core/entitlement/types';
import { toTimestamp } from '../../core/time';
import { PRODUCT_IDS } from './productIds';
import type { StoreSnapshot } from './queryStoreSnapshot';

const MAX_BILLING_PERIOD_MS = 31 * millisecondsInDay;

type EntitlementSource = Omit<StoreSnapshot, 'openTransactions'> &
  Pick<StoreEntitlement, 'coversAllProducts'>;

/** The fields that Purchase and ActiveSubscription share. */
type OwnedProduct = Pick<PurchaseIOS, 'productId' | 'expirationDateIOS' | 'renewalInfoIOS'>;

export function deriveStoreEntitlement(source: EntitlementSource, nowMs: number): StoreEntitlement {
  const ownedProducts: OwnedProduct[] = [
    ...source.purchases.filter(isValidPurchase),
    ...source.subscriptions,
  ];
  const ownsLifetime = ownedProducts.some(({ productId }) => productId === PRODUCT_IDS.lifetime);
  const expiryTimesMs = ownedProducts
    .filter(({ productId }) => productId === PRODUCT_IDS.monthly)
    .map((subscription) => getExpiryMs(subscription, nowMs));
  const expiryMs = Math.max(0, ...expiryTimesMs);

  const freeEntitlement: StoreEntitlement = {
    premium: false,
    kind: null,
    expiresAt: null,
    isExpiryEstimated: false,
    hasSubscription: false,
    isLifetimeRevoked: source.hasRevokedLifetime && !ownsLifetime,
    isOnline: source.isOnline,
    coversAllProducts: source.coversAllProducts,
  };
  const hasSubscription = expiryMs > nowMs;
  if (ownsLifetime) {
    return { ...freeEntitlement, premium: true, kind: 'lifetime', hasSubscription };
  }
  if (hasSubscription) {
    return {
      ...freeEntitlement,
      premium: true,
      kind: 'monthly',
      hasSubscription,
      expiresAt: toTimestamp(expiryMs),
      isExpiryEstimated: Platform.OS === 'android',
    };
  }
  return freeEntitlement;
}

/** Returns the access that `purchase` grants by itself. */
export function derivePurchaseEntitlement(purchase: Purchase, nowMs: number): StoreEntitlement {
  const source: EntitlementSource = {
    purchases: [purchase],
    subscriptions: [],
    hasRevokedLifetime: false,
    isOnline: true,
    coversAllProducts: false,
  };
  return deriveStoreEntitlement(source, nowMs);
}

function isValidPurchase(purchase: Purchase): boolean {
  const isRevoked =
    'revocationDateIOS' in purchase && typeof purchase.revocationDateIOS === 'number';
  const isSuspended = 'isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid === true;
  return purchase.purchaseState === 'purchased' && !isRevoked && !isSuspended;
}

function getExpiryMs(subscription: OwnedProduct, nowMs: number): number {
  // Android reports no expiry, and its `transactionDate` does not change on renewal.
  if (Platform.OS === 'android') {
    return nowMs + MAX_BILLING_PERIOD_MS;
  }
  return Math.max(
    subscription.expirationDateIOS ?? 0,
    subscription.renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
  );
}

import type { ActiveSubscription, Purchase, PurchaseIOS } from 'expo-iap';
import { Platform } from 'react-native';

/** The store's own record. Each platform exposes a different part of it. */
export interface FakeTransaction {
  id: string;
  productId: string;
  purchasedAtMs: number;
  expiresAtMs: number | null;
  billingGraceEndsAtMs: number | null;
  refundedAtMs: number | null;
  isPending: boolean;
  isFinished: boolean;
}

export function buildPurchase(transaction: FakeTransaction): Purchase {
  if (Platform.OS === 'ios') {
    return buildIosPurchase(transaction);
  }
  return {
    ...buildCommonFields(transaction),
    store: 'google',
    isAcknowledgedAndroid: transaction.isFinished,
  };
}

export function buildIosPurchase(transaction: FakeTransaction): PurchaseIOS {
  return {
    ...buildCommonFields(transaction),
    store: 'apple',
    transactionId: transaction.id,
    expirationDateIOS: transaction.expiresAtMs,
    revocationDateIOS: transaction.refundedAtMs,
    renewalInfoIOS:
      transaction.expiresAtMs === null
        ? null
        : { willAutoRenew: true, gracePeriodExpirationDate: transaction.billingGraceEndsAtMs },
  };
}

export function buildActiveSubscription(transaction: FakeTransaction): ActiveSubscription {
  const { productId, transactionId, transactionDate, expirationDateIOS, renewalInfoIOS } =
    buildIosPurchase(transaction);
  return {
    productId,
    transactionId,
    transactionDate,
    expirationDateIOS,
    renewalInfoIOS,
    isActive: !isExpired(transaction),
  };
}

export function isExpired({ expiresAtMs }: FakeTransaction): boolean {
  return expiresAtMs !== null && expiresAtMs <= Date.now();
}

/** Returns true until `transaction` is refunded, or expires and leaves its billing grace period. */
export function isCurrent(transaction: FakeTransaction): boolean {
  const isInBillingGrace = (transaction.billingGraceEndsAtMs ?? 0) > Date.now();
  return transaction.refundedAtMs === null && (!isExpired(transaction) || isInBillingGrace);
}

function buildCommonFields(transaction: FakeTransaction): Omit<Purchase, 'store'> {
  return {
    id: transaction.id,
    productId: transaction.productId,
    purchaseToken: `token-${transaction.id}`,
    purchaseState: transaction.isPending ? 'pending' : 'purchased',
    transactionDate: transaction.purchasedAtMs,
    isAutoRenewing: transaction.expiresAtMs !== null,
    quantity: 1,
  };
}

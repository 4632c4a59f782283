import { finishTransaction, type Purchase } from 'expo-iap';
import type { StoreEntitlement } from '../../core/entitlement/types';
import { STORE_QUERY_TIMEOUT_MS, type EntitlementListener } from '../../services/PurchaseService';
import { applyTimeout } from './applyTimeout';
import { getProductKind } from './productIds';

export interface EntitlementPublisher {
  addListener: (listener: EntitlementListener) => () => void;
  /** Calls the listeners, which save `entitlement`, then starts finishing `transactions`. */
  publishEntitlement: (entitlement: StoreEntitlement, transactions: Purchase[]) => void;
}

export function createEntitlementPublisher(): EntitlementPublisher {
  const listeners = new Set<EntitlementListener>();
  const handledTransactionIds = new Set<string>();

  function addListener(listener: EntitlementListener): () => void {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  function publishEntitlement(entitlement: StoreEntitlement, transactions: Purchase[]): void {
    try {
      listeners.forEach((listener) => listener(entitlement));
    } catch (error) {
      console.warn('An entitlement listener threw; transactions stay unfinished', error);
      return;
    }
    for (const purchase of transactions.filter(needsFinishing)) {
      void finishTransactionOnce(purchase);
    }
  }

  async function finishTransactionOnce(purchase: Purchase): Promise<void> {
    if (handledTransactionIds.has(purchase.id)) {
      return;
    }
    handledTransactionIds.add(purchase.id);
    try {
      await applyTimeout(
        finishTransaction({ purchase, isConsumable: false }),
        STORE_QUERY_TIMEOUT_MS,
      );
    } catch (error) {
      // The store lists the transaction again, so the next reconciliation retries it.
      handledTransactionIds.delete(purchase.id);
      console.warn(`finishTransaction failed for productId ${purchase.productId}`, error);
    }
  }

  return { addListener, publishEntitlement };
}

function needsFinishing(purchase: Purchase): boolean {
  const isKnownProduct = getProductKind(purchase.productId) !== undefined;
  const isAcknowledged =
    'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
  return isKnownProduct && purchase.purchaseState === 'purchased' && !isAcknowledged;
}

import type { Purchase } from 'expo-iap';
import type { StoreEntitlement } from '../../core/entitlement/types';
import type { Clock } from '../../services/Clock';
import type { EntitlementPublisher } from './createEntitlementPublisher';
import { derivePurchaseEntitlement, deriveStoreEntitlement } from './deriveStoreEntitlement';
import { queryStoreSnapshot } from './queryStoreSnapshot';

/** A query that starts before a purchase, or within this time after it, may omit that purchase. */
const PURCHASE_PROPAGATION_MS = 60_000;

interface Reconciliation {
  entitlement: StoreEntitlement;
  /** Android only: the products whose payment is pending. */
  pendingProductIds: string[];
}

export interface Reconciler {
  /** Publishes the access that `purchase` grants, without a store query. */
  deliverPurchase: (purchase: Purchase) => StoreEntitlement;
  /** Queries and publishes everything that the user owns. Requires an open store connection. */
  reconcilePurchases: () => Promise<Reconciliation>;
}

export function createReconciler(clock: Clock, publisher: EntitlementPublisher): Reconciler {
  let lastPurchaseAtMs = -Infinity;

  function deliverPurchase(purchase: Purchase): StoreEntitlement {
    const nowMs = clock.getNowMs();
    const entitlement = derivePurchaseEntitlement(purchase, nowMs);
    if (entitlement.premium) {
      lastPurchaseAtMs = nowMs;
    }
    publisher.publishEntitlement(entitlement, [purchase]);
    return entitlement;
  }

  async function reconcilePurchases(): Promise<Reconciliation> {
    const startedAtMs = clock.getNowMs();
    const snapshot = await queryStoreSnapshot();
    const coversAllProducts = startedAtMs >= lastPurchaseAtMs + PURCHASE_PROPAGATION_MS;
    const entitlement = deriveStoreEntitlement(
      { ...snapshot, coversAllProducts },
      clock.getNowMs(),
    );
    publisher.publishEntitlement(entitlement, snapshot.openTransactions);

    const pendingProductIds = snapshot.purchases
      .filter(({ purchaseState }) => purchaseState === 'pending')
      .map(({ productId }) => productId);
    return { entitlement, pendingProductIds };
  }

  return { deliverPurchase, reconcilePurchases };
}

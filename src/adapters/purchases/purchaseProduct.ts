import type { PurchaseResult } from '../../services/PurchaseService';
import type { PaymentSheet } from './createPaymentSheet';
import type { Reconciler } from './createReconciler';
import type { StoreConnection } from './createStoreConnection';
import { fetchOffers } from './fetchOffers';
import { PRODUCT_IDS } from './productIds';
import { getErrorStatus, isAlreadyOwnedError } from './storeErrors';

interface PurchaseDependencies {
  connection: StoreConnection;
  paymentSheet: PaymentSheet;
  reconciler: Reconciler;
}

export async function purchaseProduct(
  productId: string,
  dependencies: PurchaseDependencies,
): Promise<PurchaseResult> {
  const { connection, paymentSheet, reconciler } = dependencies;
  try {
    // Fetched for each purchase, because a stale Android offer token makes the request fail.
    const offers = await connection.runQuery(fetchOffers);
    const offer = offers.find(({ product }) => product.id === productId);
    if (offer === undefined) {
      return { status: 'failed' };
    }

    const purchase = await paymentSheet.requestPayment(offer);
    if (purchase.purchaseState === 'pending') {
      return { status: 'pending' };
    }
    const entitlement = reconciler.deliverPurchase(purchase);
    return entitlement.premium ? { status: 'purchased', entitlement } : { status: 'failed' };
  } catch (error) {
    return isAlreadyOwnedError(error)
      ? confirmOwnership(productId, dependencies)
      : { status: getErrorStatus(error) };
  }
}

/** Android also reports 'already-owned' for a product whose payment is still pending. */
async function confirmOwnership(
  productId: string,
  { connection, reconciler }: PurchaseDependencies,
): Promise<PurchaseResult> {
  try {
    const { entitlement, pendingProductIds } = await connection.runQuery(
      reconciler.reconcilePurchases,
    );
    const isOwned =
      productId === PRODUCT_IDS.monthly
        ? entitlement.hasSubscription
        : entitlement.kind === 'lifetime';
    if (isOwned) {
      return { status: 'purchased', entitlement };
    }
    return { status: pendingProductIds.includes(productId) ? 'pending' : 'failed' };
  } catch (error) {
    return { status: getErrorStatus(error) };
  }
}

import type { Purchase } from 'expo-iap';
import type { Clock } from '../../services/Clock';
import type {
  EntitlementResult,
  ProductsResult,
  PurchaseResult,
  PurchaseService,
} from '../../services/PurchaseService';
import { disableReachabilityProbe } from './connectivity';
import { createEntitlementPublisher } from './createEntitlementPublisher';
import { createPaymentSheet } from './createPaymentSheet';
import { createReconciler } from './createReconciler';
import { createStoreConnection } from './createStoreConnection';
import { fetchOffers } from './fetchOffers';
import { openSubscriptionManagement } from './openSubscriptionManagement';
import { purchaseProduct } from './purchaseProduct';
import { restorePurchases } from './restorePurchases';
import { getErrorStatus } from './storeErrors';

/** Call once per process: the store connection and its listeners are never released. */
export function createExpoIapPurchaseService(clock: Clock): PurchaseService {
  disableReachabilityProbe();

  const publisher = createEntitlementPublisher();
  const reconciler = createReconciler(clock, publisher);
  const paymentSheet = createPaymentSheet();
  const connection = createStoreConnection({
    onPurchase: handlePurchaseEvent,
    onError: paymentSheet.handleErrorEvent,
  });
  let activePurchase: Promise<PurchaseResult> | null = null;

  function handlePurchaseEvent(storePurchase: Purchase): void {
    const entitlement = reconciler.deliverPurchase(storePurchase);
    // iOS can replay an expired transaction while the sheet is open; that is not its outcome.
    if (entitlement.premium || storePurchase.purchaseState === 'pending') {
      paymentSheet.handlePurchaseEvent(storePurchase);
    }
    void getEntitlement();
  }

  async function getProducts(): Promise<ProductsResult> {
    try {
      const offers = await connection.runQuery(fetchOffers);
      const products = offers.map(({ product }) => product);
      return products.length > 0 ? { status: 'loaded', products } : { status: 'unavailable' };
    } catch (error) {
      const status = getErrorStatus(error);
      return status === 'paymentsDisabled' ? { status } : { status: 'unavailable' };
    }
  }

  /** A call during another purchase opens no second sheet and shares that purchase's result. */
  function purchase(productId: string): Promise<PurchaseResult> {
    activePurchase ??= purchaseProduct(productId, { connection, paymentSheet, reconciler }).finally(
      () => {
        activePurchase = null;
      },
    );
    return activePurchase;
  }

  async function getEntitlement(): Promise<EntitlementResult> {
    try {
      const { entitlement } = await connection.runQuery(reconciler.reconcilePurchases);
      return { status: 'loaded', entitlement };
    } catch {
      return { status: 'unavailable' };
    }
  }

  return {
    getProducts,
    purchase,
    restore: () => restorePurchases(connection, reconciler),
    getEntitlement,
    subscribeToEntitlement: publisher.addListener,
    openSubscriptionManagement,
  };
}

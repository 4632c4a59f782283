import {
  fetchProducts,
  type ProductOrSubscription,
  type ProductSubscriptionAndroid,
  type RequestPurchaseProps,
} from 'expo-iap';
import type { Product } from '../../services/PurchaseService';
import { assertNotOffline } from './connectivity';
import { getProductKind, PRODUCT_IDS } from './productIds';

export interface Offer {
  product: Product;
  /** The `requestPurchase` argument that buys `product` at its `displayPrice`. */
  requestProps: RequestPurchaseProps;
}

/** Resolves to the products that can be bought now. Rejects when offline. */
export async function fetchOffers(): Promise<Offer[]> {
  await assertNotOffline();
  const storeProducts = await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'all' });
  return (storeProducts ?? []).map(createOffer).filter((offer) => offer !== null);
}

function createOffer(storeProduct: ProductOrSubscription): Offer | null {
  const { id, displayPrice, type } = storeProduct;
  const kind = getProductKind(id);
  if (kind === undefined || isAndroidPlaceholder(storeProduct)) {
    return null;
  }
  if (storeProduct.platform === 'android' && storeProduct.type === 'subs') {
    return createAndroidSubscriptionOffer(storeProduct);
  }
  return {
    product: { id, kind, displayPrice },
    requestProps: { type, request: { apple: { sku: id }, google: { skus: [id] } } },
  };
}

/** Android returns a placeholder for an unknown product id instead of omitting it. */
function isAndroidPlaceholder(storeProduct: ProductOrSubscription): boolean {
  return (
    storeProduct.platform === 'android' && (storeProduct.productStatusAndroid ?? 'ok') !== 'ok'
  );
}

/** Selects the base plan, because the app displays one recurring price and no trial terms. */
function createAndroidSubscriptionOffer({
  id,
  subscriptionOffers,
}: ProductSubscriptionAndroid): Offer | null {
  const basePlan =
    subscriptionOffers.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1) ??
    subscriptionOffers[0];
  if (!basePlan?.offerTokenAndroid) {
    return null;
  }
  const google = {
    skus: [id],
    subscriptionOffers: [{ sku: id, offerToken: basePlan.offerTokenAndroid }],
  };
  return {
    product: { id, kind: 'monthly', displayPrice: basePlan.displayPrice },
    requestProps: { type: 'subs', request: { google } },
  };
}

import type { ProductKind, StoreEntitlement } from '../core/entitlement/types';

/** Applies to store queries, never to the time that the user spends in a store sheet. */
export const STORE_QUERY_TIMEOUT_MS = 10_000;

export interface Product {
  id: string;
  kind: ProductKind;
  /** The price as the store localized it, including the currency. */
  displayPrice: string;
}

export type ProductsResult =
  /** `products` is never empty, but can lack one of the two kinds. */
  | { status: 'loaded'; products: Product[] }
  | { status: 'unavailable' }
  | { status: 'paymentsDisabled' };

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'pending' | 'cancelled' | 'unavailable' | 'paymentsDisabled' | 'failed' };

export type RestoreResult =
  | { status: 'restored' | 'nothingToRestore'; entitlement: StoreEntitlement }
  | { status: 'cancelled' | 'unavailable' | 'failed' };

export type EntitlementResult =
  { status: 'loaded'; entitlement: StoreEntitlement } | { status: 'unavailable' };

export type EntitlementListener = (entitlement: StoreEntitlement) => void;

/** The platform's app store. No method rejects: every failure is a result. */
export interface PurchaseService {
  getProducts: () => Promise<ProductsResult>;
  purchase: (productId: string) => Promise<PurchaseResult>;
  /** Can show the store's sign-in sheet, so call it only in response to a tap. */
  restore: () => Promise<RestoreResult>;
  getEntitlement: () => Promise<EntitlementResult>;
  /**
   * Calls `listener` with every store result, including late and out-of-band ones, before its
   * transactions are finished. `listener` must save synchronously and accept duplicates. Returns
   * the unsubscribe function.
   */
  subscribeToEntitlement: (listener: EntitlementListener) => () => void;
  openSubscriptionManagement: () => Promise<'opened' | 'failed'>;
}

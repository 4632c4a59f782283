import { PRODUCT_KINDS, type ProductKind } from '../../core/entitlement/types';

/** Must match the product ids in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<ProductKind, string> = {
  lifetime: 'premium_lifetime',
  monthly: 'premium_monthly',
};

export function getProductKind(productId: string): ProductKind | undefined {
  return PRODUCT_KINDS.find((kind) => PRODUCT_IDS[kind] === productId);
}

import type { StoreEntitlement } from '../../core/entitlement/types';
import type { ProductsResult, PurchaseResult, RestoreResult } from '../../services/PurchaseService';
import { showToast } from '../feedback';
import type { AppThunk } from '../types';
import { storeEntitlementReceived } from './entitlementSlice';

export type { Product, ProductsResult } from '../../services/PurchaseService';
export type PurchaseStatus = PurchaseResult['status'];
type RestoreStatus = RestoreResult['status'];

/** The listener of `subscribeToEntitlement`, which delivers the result of every store call. */
export function receiveStoreEntitlement(storeEntitlement: StoreEntitlement): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(storeEntitlementReceived({ storeEntitlement, nowMs: clock.getNowMs() }));
  };
}

export function loadProducts(): AppThunk<Promise<ProductsResult>> {
  return (_dispatch, _getState, { purchases }) => purchases.getProducts();
}

export function purchaseProduct(productId: string): AppThunk<Promise<PurchaseStatus>> {
  return async (_dispatch, _getState, { purchases }) =>
    (await purchases.purchase(productId)).status;
}

export function restorePurchases(): AppThunk<Promise<RestoreStatus>> {
  return async (_dispatch, _getState, { purchases }) => (await purchases.restore()).status;
}

export function openSubscriptionManagement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { purchases }) => {
    if ((await purchases.openSubscriptionManagement()) === 'failed')
      dispatch(showToast('error', 'Could not open the store'));
  };
}

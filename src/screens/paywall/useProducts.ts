import { useEffect, useState } from 'react';

import { loadProducts, type ProductsResult } from '../../state/entitlement/purchaseThunks';
import { useAppDispatch } from '../../state/hooks';

export type ProductsState = ProductsResult | { status: 'loading' };

export function useProducts(): [productsState: ProductsState, reloadProducts: () => void] {
  const dispatch = useAppDispatch();
  const [productsState, setProductsState] = useState<ProductsState>({ status: 'loading' });
  const isLoading = productsState.status === 'loading';
  useEffect(() => {
    if (isLoading) void dispatch(loadProducts()).then(setProductsState);
  }, [dispatch, isLoading]);
  return [productsState, () => setProductsState({ status: 'loading' })];
}

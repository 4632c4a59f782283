import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { applyCurrentTime, applyStoreEntitlement } from '../../core/entitlement/entitlement';
import { FREE_ENTITLEMENT, type StoreEntitlement } from '../../core/entitlement/types';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    storeEntitlementReceived: (
      entitlement,
      { payload }: PayloadAction<{ storeEntitlement: StoreEntitlement; nowMs: number }>,
    ) => applyStoreEntitlement(entitlement, payload.storeEntitlement, payload.nowMs),
    accessChecked: (entitlement, { payload: nowMs }: PayloadAction<number>) =>
      applyCurrentTime(entitlement, nowMs),
  },
  selectors: {
    selectEntitlement: (entitlement) => entitlement,
    selectIsPremium: (entitlement) => entitlement.premium,
  },
});

export const { storeEntitlementReceived, accessChecked } = entitlementSlice.actions;
export const { selectEntitlement, selectIsPremium } = entitlementSlice.selectors;

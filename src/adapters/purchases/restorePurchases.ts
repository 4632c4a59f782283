import { syncIOS } from 'expo-iap';
import { Platform } from 'react-native';
import type { RestoreResult } from '../../services/PurchaseService';
import { assertNotOffline } from './connectivity';
import type { Reconciler } from './createReconciler';
import type { StoreConnection } from './createStoreConnection';
import { getErrorStatus } from './storeErrors';

export async function restorePurchases(
  connection: StoreConnection,
  reconciler: Reconciler,
): Promise<RestoreResult> {
  try {
    await connection.runQuery(assertNotOffline);
    // syncIOS shows the sign-in sheet, so it has no timeout. Android needs only the query.
    if (Platform.OS === 'ios' && !(await syncIOS())) {
      return { status: 'failed' };
    }

    const { entitlement } = await connection.runQuery(reconciler.reconcilePurchases);
    if (entitlement.premium) {
      return { status: 'restored', entitlement };
    }
    return entitlement.isOnline
      ? { status: 'nothingToRestore', entitlement }
      : { status: 'unavailable' };
  } catch (error) {
    const status = getErrorStatus(error);
    return { status: status === 'cancelled' || status === 'unavailable' ? status : 'failed' };
  }
}

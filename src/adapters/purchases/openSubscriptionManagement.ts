import { deepLinkToSubscriptions } from 'expo-iap';
import appConfig from '../../../app.json';
import { PRODUCT_IDS } from './productIds';

export async function openSubscriptionManagement(): Promise<'opened' | 'failed'> {
  try {
    await deepLinkToSubscriptions({
      skuAndroid: PRODUCT_IDS.monthly,
      packageNameAndroid: appConfig.expo.android.package,
    });
    return 'opened';
  } catch {
    return 'failed';
  }
}

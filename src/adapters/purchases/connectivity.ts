import NetInfo from '@react-native-community/netinfo';
import { createPurchaseError, ErrorCode } from 'expo-iap';

/** Must precede every other NetInfo call: the default configuration polls a Google host. */
export function disableReachabilityProbe(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

/** Resolves to null when connectivity is unknown. */
export async function readIsConnected(): Promise<boolean | null> {
  // NetInfo.fetch returns the last event, which can be stale after time in the background.
  const { isConnected } = await NetInfo.refresh();
  return isConnected;
}

/** Rejects with 'network-error' when offline, where a store can still answer from its cache. */
export async function assertNotOffline(): Promise<void> {
  if ((await readIsConnected()) === false) {
    throw createPurchaseError({
      code: ErrorCode.NetworkError,
      message: 'NetInfo isConnected is false',
    });
  }
}

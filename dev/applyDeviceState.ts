import type { DevServices } from './createDevServices';
import type { InitialDeviceState } from './launchOptions';

export function applyDeviceState(
  { clock, purchases, storage }: DevServices,
  { nowMs, storeState, storedValues }: InitialDeviceState,
): void {
  clock.setNowMs(nowMs);
  purchases.updateState(storeState);
  for (const { instanceName, key, value } of storedValues) storage[instanceName].set(key, value);
}

import type { ContentPack } from '../src/core/content/types';
import type { StorageInstances } from '../src/services/KeyValueStorage';
import type { FakeStoreState } from './fakes/createFakePurchaseService';
import type { FaultName } from './injectFault';

/** Options for every launch in a page. */
export interface LaunchOptions {
  randomSeed?: number;
  /** A browser always reports a font scale of 1. */
  systemTextScale?: number;
  isDevTabHidden?: boolean;
  /** `inert` restyles a whole screen, a cost that a phone does not have. */
  isInertDisabled?: boolean;
  fault?: FaultName;
}

/** The state of the device before its first launch. */
export interface InitialDeviceState {
  /** The clock runs from this time. */
  nowMs: number;
  storeState: Partial<FakeStoreState>;
  storedValues: { instanceName: keyof StorageInstances; key: string; value: string }[];
}

/** The globals that e2e/ sets before the bundle runs. */
interface LaunchGlobals {
  launchOptions?: LaunchOptions;
  initialDeviceState?: InitialDeviceState;
  /** Replaces the bundled pack. */
  contentPack?: ContentPack;
}

export function readLaunchGlobals(): LaunchGlobals {
  return globalThis as LaunchGlobals;
}

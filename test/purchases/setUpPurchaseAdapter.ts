import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type * as ExpoIap from 'expo-iap';
import { Platform } from 'react-native';
import { createExpoIapPurchaseService } from '../../src/adapters/purchases/createExpoIapPurchaseService';
import { applyCurrentTime, applyStoreEntitlement } from '../../src/core/entitlement/entitlement';
import { FREE_ENTITLEMENT, type Entitlement } from '../../src/core/entitlement/types';
import type { PurchaseService } from '../../src/services/PurchaseService';
import { createFakeExpoIap } from '../fakes/expoIap/createFakeExpoIap';
import { FakeAppStore } from '../fakes/expoIap/FakeAppStore';
import type { FakeTransaction } from '../fakes/expoIap/transactions';
import { getTimeMs } from './buildStoreEntitlement';

// Inherits the library's error codes and constructors. A spread fails on its circular imports.
jest.mock('expo-iap', () => Object.create(jest.requireActual('expo-iap')));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

interface LaunchedAdapter {
  service: PurchaseService;
  /** Returns the entitlement that a subscribed listener has cached, at the current time. */
  getCachedEntitlement: () => Entitlement;
}

interface AdapterFixture extends LaunchedAdapter {
  store: FakeAppStore;
  expoIap: jest.Mocked<typeof ExpoIap>;
}

/** Runs the real adapter against an empty fake store, with fake timers set to day 0. */
export function setUpPurchaseAdapter(): AdapterFixture {
  jest.useFakeTimers({ now: getTimeMs(0) });
  jest.clearAllMocks();

  const store = new FakeAppStore();
  const expoIap = jest.requireMock<jest.Mocked<typeof ExpoIap>>('expo-iap');
  for (const [name, implementation] of Object.entries(createFakeExpoIap(store))) {
    const value = jest.fn().mockImplementation(implementation);
    Object.defineProperty(expoIap, name, { value, configurable: true });
  }
  jest
    .mocked(NetInfo.refresh)
    .mockImplementation(async () => ({ isConnected: store.isConnected }) as NetInfoState);

  return { store, expoIap, ...launchAdapter() };
}

/** Adds a purchase of `productId` that the store confirmed online on day 0. */
export async function setUpOwnedProduct(
  productId: string,
): Promise<AdapterFixture & { transaction: FakeTransaction }> {
  const fixture = setUpPurchaseAdapter();
  const transaction = fixture.store.addTransaction(productId, { isFinished: true });
  await fixture.service.getEntitlement();
  return { ...fixture, transaction };
}

/** Creates an adapter and an empty cache on the current fake store, as an app launch does. */
export function launchAdapter(): LaunchedAdapter {
  const service = createExpoIapPurchaseService({ getNowMs: () => Date.now() });
  let entitlement = FREE_ENTITLEMENT;
  service.subscribeToEntitlement((storeEntitlement) => {
    entitlement = applyStoreEntitlement(entitlement, storeEntitlement, Date.now());
  });
  return { service, getCachedEntitlement: () => applyCurrentTime(entitlement, Date.now()) };
}

/** Declares the tests in `defineTests` only in the Jest project of `platform`. */
export function describePlatform(platform: 'ios' | 'android', defineTests: () => void): void {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}

export function resolveAfter<Value>(delayMs: number, value: Value): Promise<Value> {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

import { millisecondsInDay } from 'date-fns/constants';
import { getProductKind, PRODUCT_IDS } from '../../src/adapters/purchases/productIds';
import type { ProductKind, StoreEntitlement } from '../../src/core/entitlement/types';
import { toTimestamp } from '../../src/core/time';
import type { Clock } from '../../src/services/Clock';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import {
  STORE_QUERY_TIMEOUT_MS,
  type EntitlementListener,
  type Product,
  type ProductsResult,
  type PurchaseResult,
  type PurchaseService,
  type RestoreResult,
} from '../../src/services/PurchaseService';

export const PURCHASE_OUTCOMES = [
  'success',
  'cancel',
  'failure',
  'pending',
  'timeout',
  'paymentsDisabled',
] as const;

type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

export interface FakeStoreState {
  isOnline: boolean;
  /**
   * The outcome of every purchase until it is changed. 'cancel', 'failure' and 'timeout' also apply
   * to `restore`, and 'paymentsDisabled' to `getProducts`.
   */
  nextOutcome: PurchaseOutcome;
  ownsLifetime: boolean;
  monthlyExpiresAt: string | null;
  pendingKind: ProductKind | null;
  /** The product that `getProducts` omits. */
  missingKind: ProductKind | null;
}

export interface FakePurchaseService extends PurchaseService {
  getState: () => FakeStoreState;
  /** Calls no listener, because a real store sends no event for a refund or an expiry. */
  updateState: (changes: Partial<FakeStoreState>) => void;
  /** Completes the purchase of `pendingKind`, if any, and calls the listeners. */
  approvePendingPurchase: () => void;
}

interface FakePurchaseServiceOptions {
  clock: Clock;
  storage: KeyValueStorage;
}

const STATE_KEY = 'fakeStoreState';
const BILLING_PERIOD_MS = 30 * millisecondsInDay;

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.lifetime, kind: 'lifetime', displayPrice: '$39.99' },
  { id: PRODUCT_IDS.monthly, kind: 'monthly', displayPrice: '$9.99' },
];

const INITIAL_STATE: FakeStoreState = {
  isOnline: true,
  nextOutcome: 'success',
  ownsLifetime: false,
  monthlyExpiresAt: null,
  pendingKind: null,
  missingKind: null,
};

/** Returns a simulated app store whose state is kept in `storage` and survives a reload. */
export function createFakePurchaseService({
  clock,
  storage,
}: FakePurchaseServiceOptions): FakePurchaseService {
  const listeners = new Set<EntitlementListener>();

  function getState(): FakeStoreState {
    const json = storage.getString(STATE_KEY);
    return json === undefined ? INITIAL_STATE : (JSON.parse(json) as FakeStoreState);
  }

  function updateState(changes: Partial<FakeStoreState>): void {
    storage.set(STATE_KEY, JSON.stringify({ ...getState(), ...changes }));
  }

  function publishEntitlement(): StoreEntitlement {
    const entitlement = deriveStoreEntitlement(getState(), clock.getNowMs());
    listeners.forEach((listener) => listener(entitlement));
    return entitlement;
  }

  function completePurchase(kind: ProductKind): StoreEntitlement {
    if (kind === 'lifetime') {
      updateState({ ownsLifetime: true });
    } else {
      updateState({
        monthlyExpiresAt: toTimestamp(clock.getNowMs() + BILLING_PERIOD_MS),
      });
    }
    if (getState().pendingKind === kind) {
      updateState({ pendingKind: null });
    }
    return publishEntitlement();
  }

  function getProductsResult(): ProductsResult {
    const { isOnline, nextOutcome, missingKind } = getState();
    if (!isOnline) {
      return { status: 'unavailable' };
    }
    if (nextOutcome === 'paymentsDisabled') {
      return { status: 'paymentsDisabled' };
    }
    return { status: 'loaded', products: PRODUCTS.filter(({ kind }) => kind !== missingKind) };
  }

  async function purchase(productId: string): Promise<PurchaseResult> {
    const { isOnline, nextOutcome, missingKind } = getState();
    const kind = getProductKind(productId);
    if (!isOnline) {
      return { status: 'unavailable' };
    }
    if (kind === undefined || kind === missingKind) {
      return { status: 'failed' };
    }
    switch (nextOutcome) {
      case 'success':
        return { status: 'purchased', entitlement: completePurchase(kind) };
      case 'pending':
        updateState({ pendingKind: kind });
        return { status: 'pending' };
      case 'paymentsDisabled':
        return { status: 'paymentsDisabled' };
      default:
        return simulateFailure(nextOutcome);
    }
  }

  async function restore(): Promise<RestoreResult> {
    const { isOnline, nextOutcome } = getState();
    if (!isOnline) {
      return { status: 'unavailable' };
    }
    if (nextOutcome === 'cancel' || nextOutcome === 'failure' || nextOutcome === 'timeout') {
      return simulateFailure(nextOutcome);
    }
    const entitlement = publishEntitlement();
    return { status: entitlement.premium ? 'restored' : 'nothingToRestore', entitlement };
  }

  return {
    getProducts: () => Promise.resolve(getProductsResult()),
    purchase,
    restore,
    getEntitlement: () => Promise.resolve({ status: 'loaded', entitlement: publishEntitlement() }),
    subscribeToEntitlement: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    openSubscriptionManagement: () => Promise.resolve('opened'),
    getState,
    updateState,
    approvePendingPurchase: () => {
      const { pendingKind } = getState();
      if (pendingKind !== null) {
        completePurchase(pendingKind);
      }
    },
  };
}

/** Omits an expired subscription, also offline, as the App Store does. */
function deriveStoreEntitlement(state: FakeStoreState, nowMs: number): StoreEntitlement {
  const { isOnline, ownsLifetime, monthlyExpiresAt } = state;
  const hasSubscription = monthlyExpiresAt !== null && Date.parse(monthlyExpiresAt) > nowMs;
  const details = {
    hasSubscription,
    isOnline,
    isExpiryEstimated: false,
    isLifetimeRevoked: false,
    coversAllProducts: true,
  };
  if (ownsLifetime) {
    return { ...details, premium: true, kind: 'lifetime', expiresAt: null };
  }
  if (hasSubscription) {
    return { ...details, premium: true, kind: 'monthly', expiresAt: monthlyExpiresAt };
  }
  return { ...details, premium: false, kind: null, expiresAt: null };
}

async function simulateFailure(
  outcome: 'cancel' | 'failure' | 'timeout',
): Promise<{ status: 'cancelled' | 'failed' | 'unavailable' }> {
  if (outcome === 'timeout') {
    await new Promise((resolve) => setTimeout(resolve, STORE_QUERY_TIMEOUT_MS));
    return { status: 'unavailable' };
  }
  return { status: outcome === 'cancel' ? 'cancelled' : 'failed' };
}

import { millisecondsInDay } from 'date-fns/constants';
import type { StoreEntitlement } from '../../src/core/entitlement/types';

const DAY_ZERO_MS = Date.parse('2027-03-01T12:00:00.000Z');

export function getTimeMs(day: number): number {
  return DAY_ZERO_MS + day * millisecondsInDay;
}

export function getTimestamp(day: number): string {
  return new Date(getTimeMs(day)).toISOString();
}

/** Returns an online result for all products in which nothing is owned. */
export function buildEmptyResult(overrides: Partial<StoreEntitlement> = {}): StoreEntitlement {
  return {
    premium: false,
    kind: null,
    expiresAt: null,
    isExpiryEstimated: false,
    hasSubscription: false,
    isLifetimeRevoked: false,
    isOnline: true,
    coversAllProducts: true,
    ...overrides,
  };
}

export function buildLifetimeResult(overrides: Partial<StoreEntitlement> = {}): StoreEntitlement {
  return buildEmptyResult({ premium: true, kind: 'lifetime', ...overrides });
}

export function buildMonthlyResult(
  expiryDay: number,
  overrides: Partial<StoreEntitlement> = {},
): StoreEntitlement {
  return buildEmptyResult({
    premium: true,
    kind: 'monthly',
    expiresAt: getTimestamp(expiryDay),
    hasSubscription: true,
    ...overrides,
  });
}

import { millisecondsInDay } from 'date-fns/constants';
import { toTimestamp } from '../time';
import { FREE_ENTITLEMENT, type Entitlement, type StoreEntitlement } from './types';

const GRACE_PERIOD_DAYS = 7;

const GRACE_PERIOD_MS = GRACE_PERIOD_DAYS * millisecondsInDay;
const LIFETIME_ABSENCE_INTERVAL_MS = millisecondsInDay;

/** Merges `storeEntitlement` into the cached `entitlement` and derives `premium` at `nowMs`. */
export function applyStoreEntitlement(
  entitlement: Entitlement,
  storeEntitlement: StoreEntitlement,
  nowMs: number,
): Entitlement {
  const merged =
    storeEntitlement.isOnline && storeEntitlement.coversAllProducts
      ? mergeAuthoritativeResult(entitlement, storeEntitlement, nowMs)
      : mergePartialResult(entitlement, storeEntitlement);
  const lastVerifiedAt = storeEntitlement.isOnline
    ? toTimestamp(nowMs)
    : entitlement.lastVerifiedAt;
  return applyCurrentTime({ ...merged, lastVerifiedAt }, nowMs);
}

/**
 * Ends monthly access GRACE_PERIOD_DAYS after `expiresAt`. Backward clock changes accumulate in
 * `clockRollbackMs` and are added to `nowMs`, so they do not extend access. Returns `entitlement`
 * itself when no field changes.
 */
export function applyCurrentTime(entitlement: Entitlement, nowMs: number): Entitlement {
  const { expiresAt, lastClockReadingAt } = entitlement;
  if (!entitlement.premium || expiresAt === null) {
    return entitlement;
  }

  const clockReadingAt = toTimestamp(nowMs);
  const rollbackMs = Math.max(0, Date.parse(lastClockReadingAt ?? clockReadingAt) - nowMs);
  const clockRollbackMs = entitlement.clockRollbackMs + rollbackMs;
  const premium = nowMs + clockRollbackMs < Date.parse(expiresAt) + GRACE_PERIOD_MS;
  if (premium && clockReadingAt === lastClockReadingAt) {
    return entitlement;
  }
  return {
    ...entitlement,
    premium,
    hasSubscription: premium,
    lastClockReadingAt: clockReadingAt,
    clockRollbackMs,
  };
}

/** An online result for all products replaces the cache; a lifetime absence must repeat. */
function mergeAuthoritativeResult(
  entitlement: Entitlement,
  storeEntitlement: StoreEntitlement,
  nowMs: number,
): Entitlement {
  const isLifetimeAbsent = entitlement.kind === 'lifetime' && storeEntitlement.kind !== 'lifetime';
  if (!isLifetimeAbsent || storeEntitlement.isLifetimeRevoked) {
    return createEntitlement(storeEntitlement);
  }

  // Math.min restarts the interval when the first absence was recorded with the clock set forward.
  const absentSinceMs =
    entitlement.lifetimeAbsentSince === null
      ? nowMs
      : Math.min(Date.parse(entitlement.lifetimeAbsentSince), nowMs);
  if (nowMs - absentSinceMs >= LIFETIME_ABSENCE_INTERVAL_MS) {
    return createEntitlement(storeEntitlement);
  }
  return {
    ...entitlement,
    hasSubscription: storeEntitlement.hasSubscription,
    lifetimeAbsentSince: toTimestamp(absentSinceMs),
  };
}

/** An offline result or a single purchase can grant or extend access, but never shortens it. */
function mergePartialResult(
  entitlement: Entitlement,
  storeEntitlement: StoreEntitlement,
): Entitlement {
  if (!storeEntitlement.premium) {
    return entitlement;
  }

  const hasSubscription = entitlement.hasSubscription || storeEntitlement.hasSubscription;
  if (storeEntitlement.kind === 'lifetime') {
    return { ...createEntitlement(storeEntitlement), hasSubscription };
  }
  if (entitlement.kind === 'lifetime') {
    return { ...entitlement, hasSubscription };
  }
  return extendMonthlyAccess(entitlement, storeEntitlement);
}

function extendMonthlyAccess(
  entitlement: Entitlement,
  storeEntitlement: StoreEntitlement,
): Entitlement {
  if (entitlement.expiresAt === null || storeEntitlement.expiresAt === null) {
    return createEntitlement(storeEntitlement);
  }

  const isExpiryLater = Date.parse(storeEntitlement.expiresAt) > Date.parse(entitlement.expiresAt);
  const expiresAt = isExpiryLater ? storeEntitlement.expiresAt : entitlement.expiresAt;
  if (storeEntitlement.isOnline) {
    return { ...createEntitlement(storeEntitlement), expiresAt };
  }
  // An estimate advances with the clock, so accepting it offline would extend access indefinitely.
  if (isExpiryLater && !storeEntitlement.isExpiryEstimated) {
    return { ...entitlement, premium: true, hasSubscription: true, expiresAt };
  }
  return entitlement;
}

/** Returns a record with no clock or absence history. */
function createEntitlement(storeEntitlement: StoreEntitlement): Entitlement {
  const { premium, kind, expiresAt, isExpiryEstimated, hasSubscription } = storeEntitlement;
  return { ...FREE_ENTITLEMENT, premium, kind, expiresAt, isExpiryEstimated, hasSubscription };
}

import * as z from 'zod/mini';

export const PRODUCT_KINDS = ['lifetime', 'monthly'] as const;

export type ProductKind = (typeof PRODUCT_KINDS)[number];

const nullableTimestampSchema = z.nullable(z.iso.datetime());

export const entitlementSchema = z.object({
  /** The only field that decides access. */
  premium: z.boolean(),
  /** Remains 'monthly' after the grace period, until the store confirms the end online. */
  kind: z.nullable(z.enum(PRODUCT_KINDS)),
  /** Null unless `kind` is 'monthly'. */
  expiresAt: nullableTimestampSchema,
  /** Device time of the latest online store result. */
  lastVerifiedAt: nullableTimestampSchema,
  /** True on Android, where `expiresAt` is an upper bound that must not be displayed. */
  isExpiryEstimated: z.boolean(),
  /** True while a monthly subscription is active, also when `kind` is 'lifetime'. */
  hasSubscription: z.boolean(),
  /** Device time of the first of the consecutive online results that omitted a cached lifetime. */
  lifetimeAbsentSince: nullableTimestampSchema,
  /** Device time at which monthly access was last derived. */
  lastClockReadingAt: nullableTimestampSchema,
  /** Sum of the backward clock changes since the latest online confirmation. */
  clockRollbackMs: z.number().check(z.nonnegative()),
});

/** The cached record that the app renders from. */
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  kind: null,
  expiresAt: null,
  lastVerifiedAt: null,
  isExpiryEstimated: false,
  hasSubscription: false,
  lifetimeAbsentSince: null,
  lastClockReadingAt: null,
  clockRollbackMs: 0,
};

/** What the store reported. `applyStoreEntitlement` merges it into the cached Entitlement. */
export interface StoreEntitlement {
  premium: boolean;
  /** 'lifetime' when both products are owned. */
  kind: ProductKind | null;
  /** ISO timestamp. Null unless `kind` is 'monthly'. */
  expiresAt: string | null;
  isExpiryEstimated: boolean;
  hasSubscription: boolean;
  /** True when the lifetime purchase has an iOS revocation date and was not bought again. */
  isLifetimeRevoked: boolean;
  /** False when offline or unknown: the result may then come from the store's stale cache. */
  isOnline: boolean;
  /** False when an owned product can be missing: a purchase event, or a query just after one. */
  coversAllProducts: boolean;
}

import {
  buildEmptyResult,
  buildLifetimeResult,
  buildMonthlyResult,
  getTimeMs,
  getTimestamp,
} from '../../../test/purchases/buildStoreEntitlement';
import { applyStoreEntitlement } from './entitlement';
import { FREE_ENTITLEMENT, type Entitlement, type StoreEntitlement } from './types';

function applyResultOnDay(
  entitlement: Entitlement,
  result: StoreEntitlement,
  day: number,
): Entitlement {
  return applyStoreEntitlement(entitlement, result, getTimeMs(day));
}

describe('a free user', () => {
  test('gains lifetime access', () => {
    expect(applyResultOnDay(FREE_ENTITLEMENT, buildLifetimeResult(), 0)).toMatchObject({
      premium: true,
      kind: 'lifetime',
      expiresAt: null,
    });
  });

  test('gains monthly access with the reported expiry', () => {
    expect(applyResultOnDay(FREE_ENTITLEMENT, buildMonthlyResult(30), 0)).toMatchObject({
      premium: true,
      kind: 'monthly',
      expiresAt: getTimestamp(30),
    });
  });

  test('gains access from an offline result', () => {
    const result = buildMonthlyResult(30, { isOnline: false });

    expect(applyResultOnDay(FREE_ENTITLEMENT, result, 0).premium).toBe(true);
  });
});

describe('a monthly entitlement that expires on day 30', () => {
  const monthly = applyResultOnDay(FREE_ENTITLEMENT, buildMonthlyResult(30), 0);

  test('ends without grace when an online result omits it', () => {
    expect(applyResultOnDay(monthly, buildEmptyResult(), 31)).toMatchObject({
      premium: false,
      kind: null,
    });
  });

  test('is unchanged when an offline result omits it', () => {
    expect(applyResultOnDay(monthly, buildEmptyResult({ isOnline: false }), 0)).toEqual(monthly);
  });

  test('is unchanged when an incomplete result omits it', () => {
    expect(applyResultOnDay(monthly, buildEmptyResult({ coversAllProducts: false }), 0)).toEqual(
      monthly,
    );
  });

  test.each([
    ['takes a later expiry online', buildMonthlyResult(60), 60],
    ['takes an earlier expiry online', buildMonthlyResult(20), 20],
    ['takes a later expiry offline', buildMonthlyResult(60, { isOnline: false }), 60],
    ['ignores an earlier expiry offline', buildMonthlyResult(20, { isOnline: false }), 30],
    ['takes a later estimate online', buildMonthlyResult(41, { isExpiryEstimated: true }), 41],
    [
      'ignores a later estimate offline',
      buildMonthlyResult(41, { isExpiryEstimated: true, isOnline: false }),
      30,
    ],
  ])('%s', (_title, result, expectedExpiryDay) => {
    expect(applyResultOnDay(monthly, result, 10).expiresAt).toBe(getTimestamp(expectedExpiryDay));
  });

  test('records the time of an online result', () => {
    expect(applyResultOnDay(monthly, buildMonthlyResult(30), 5).lastVerifiedAt).toBe(
      getTimestamp(5),
    );
  });

  test('does not record the time of an offline result', () => {
    const result = buildMonthlyResult(30, { isOnline: false });

    expect(applyResultOnDay(monthly, result, 5).lastVerifiedAt).toBe(getTimestamp(0));
  });

  test('keeps hasSubscription after a lifetime purchase event', () => {
    const event = buildLifetimeResult({ coversAllProducts: false });

    expect(applyResultOnDay(monthly, event, 5)).toMatchObject({
      kind: 'lifetime',
      hasSubscription: true,
    });
  });
});

describe('a lifetime entitlement', () => {
  const lifetime = applyResultOnDay(FREE_ENTITLEMENT, buildLifetimeResult(), 0);

  test('outranks a monthly purchase event', () => {
    const event = buildMonthlyResult(30, { coversAllProducts: false });

    expect(applyResultOnDay(lifetime, event, 1).kind).toBe('lifetime');
  });

  test('loses hasSubscription when an online result omits the subscription', () => {
    const subscribed = applyResultOnDay(
      lifetime,
      buildLifetimeResult({ hasSubscription: true }),
      1,
    );

    expect(applyResultOnDay(subscribed, buildLifetimeResult(), 2).hasSubscription).toBe(false);
  });

  test('ends at once when it is revoked', () => {
    expect(
      applyResultOnDay(lifetime, buildEmptyResult({ isLifetimeRevoked: true }), 1).premium,
    ).toBe(false);
  });

  describe('that was absent online on day 10', () => {
    const absentOnce = applyResultOnDay(lifetime, buildEmptyResult(), 10);

    test('remains after a second absence within 24 hours', () => {
      expect(applyStoreEntitlement(absentOnce, buildEmptyResult(), getTimeMs(11) - 1).premium).toBe(
        true,
      );
    });

    test('ends after a second absence 24 hours later', () => {
      expect(applyResultOnDay(absentOnce, buildEmptyResult(), 11).premium).toBe(false);
    });

    test('measures the 24 hours from the first absence', () => {
      const absentTwice = applyResultOnDay(absentOnce, buildEmptyResult(), 10.5);

      expect(applyResultOnDay(absentTwice, buildEmptyResult(), 11).premium).toBe(false);
    });

    test('does not count an offline absence', () => {
      expect(applyResultOnDay(absentOnce, buildEmptyResult({ isOnline: false }), 20).premium).toBe(
        true,
      );
    });

    test('discards the absence when the store lists the purchase again', () => {
      const confirmed = applyResultOnDay(absentOnce, buildLifetimeResult(), 11);

      expect(applyResultOnDay(confirmed, buildEmptyResult(), 20).premium).toBe(true);
    });

    test('falls back to an active subscription when it ends', () => {
      expect(applyResultOnDay(absentOnce, buildMonthlyResult(30), 11)).toMatchObject({
        premium: true,
        kind: 'monthly',
      });
    });

    test('restarts the 24 hours when the clock moves back', () => {
      const afterRollback = applyResultOnDay(absentOnce, buildEmptyResult(), 2);

      expect(applyResultOnDay(afterRollback, buildEmptyResult(), 3).premium).toBe(false);
    });
  });
});

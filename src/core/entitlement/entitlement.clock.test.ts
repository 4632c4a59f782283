import {
  buildLifetimeResult,
  buildMonthlyResult,
  getTimeMs,
} from '../../../test/purchases/buildStoreEntitlement';
import { applyCurrentTime, applyStoreEntitlement } from './entitlement';
import { FREE_ENTITLEMENT } from './types';

const lifetime = applyStoreEntitlement(FREE_ENTITLEMENT, buildLifetimeResult(), getTimeMs(0));
const monthly = applyStoreEntitlement(FREE_ENTITLEMENT, buildMonthlyResult(30), getTimeMs(0));

test.each([
  ['a free entitlement', FREE_ENTITLEMENT, 1000],
  ['a lifetime entitlement', lifetime, 1000],
  ['a monthly entitlement at an unchanged time', monthly, 0],
])('returns the same reference for %s', (_title, entitlement, day) => {
  expect(applyCurrentTime(entitlement, getTimeMs(day))).toBe(entitlement);
});

describe('monthly access that expires on day 30', () => {
  test('continues until the last millisecond of the 7-day grace period', () => {
    expect(applyCurrentTime(monthly, getTimeMs(37) - 1).premium).toBe(true);
  });

  test('ends on day 37', () => {
    expect(applyCurrentTime(monthly, getTimeMs(37))).toMatchObject({
      premium: false,
      hasSubscription: false,
    });
  });
});

describe('after the clock moves from day 35 back to day 5', () => {
  const afterRollback = applyCurrentTime(applyCurrentTime(monthly, getTimeMs(35)), getTimeMs(5));

  test('the remaining 2 days of grace are kept', () => {
    expect(applyCurrentTime(afterRollback, getTimeMs(7) - 1).premium).toBe(true);
  });

  test('access ends 2 days later', () => {
    expect(applyCurrentTime(afterRollback, getTimeMs(7)).premium).toBe(false);
  });
});

describe('after the clock jumps past the grace period', () => {
  const expired = applyCurrentTime(monthly, getTimeMs(400));

  test('moving the clock back does not restore access', () => {
    expect(applyCurrentTime(expired, getTimeMs(1)).premium).toBe(false);
  });

  test('an offline result does not restore access', () => {
    const result = buildMonthlyResult(60, { isOnline: false });

    expect(applyStoreEntitlement(expired, result, getTimeMs(1)).premium).toBe(false);
  });

  test('an online confirmation restores the full period', () => {
    const repaired = applyStoreEntitlement(expired, buildMonthlyResult(30), getTimeMs(1));

    expect(applyCurrentTime(repaired, getTimeMs(36)).premium).toBe(true);
  });

  test('a purchase event restores access', () => {
    const event = buildMonthlyResult(32, { coversAllProducts: false, isExpiryEstimated: true });

    expect(applyStoreEntitlement(expired, event, getTimeMs(1)).premium).toBe(true);
  });
});

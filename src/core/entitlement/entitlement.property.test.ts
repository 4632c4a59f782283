import * as fc from 'fast-check';
import {
  buildEmptyResult,
  buildLifetimeResult,
  buildMonthlyResult,
  getTimeMs,
} from '../../../test/purchases/buildStoreEntitlement';
import { applyCurrentTime, applyStoreEntitlement } from './entitlement';
import {
  entitlementSchema,
  FREE_ENTITLEMENT,
  type Entitlement,
  type StoreEntitlement,
} from './types';

/** A clock reading on `day`, with a store result unless `result` is null. */
interface Step {
  day: number;
  result: StoreEntitlement | null;
}

const RUN_OPTIONS = { numRuns: 1000 };

function applySteps(initialEntitlement: Entitlement, steps: Step[]): Entitlement {
  return steps.reduce(
    (entitlement, { day, result }) =>
      result === null
        ? applyCurrentTime(entitlement, getTimeMs(day))
        : applyStoreEntitlement(entitlement, result, getTimeMs(day)),
    initialEntitlement,
  );
}

const dayArbitrary = fc.integer({ min: -30, max: 90 });
const sourceArbitraries = { isOnline: fc.boolean(), coversAllProducts: fc.boolean() };
const emptyResultArbitrary = fc
  .record({ ...sourceArbitraries, isLifetimeRevoked: fc.boolean() })
  .map(buildEmptyResult);
const resultArbitrary = fc.oneof(
  emptyResultArbitrary,
  fc.record({ ...sourceArbitraries, hasSubscription: fc.boolean() }).map(buildLifetimeResult),
  fc
    .tuple(dayArbitrary, fc.record({ ...sourceArbitraries, isExpiryEstimated: fc.boolean() }))
    .map(([expiryDay, overrides]) => buildMonthlyResult(expiryDay, overrides)),
);
const entitlementArbitrary = fc
  .array(fc.record({ day: dayArbitrary, result: fc.option(resultArbitrary) }))
  .map((steps) => applySteps(FREE_ENTITLEMENT, steps));

test('every reachable entitlement passes its schema after a JSON round trip', () => {
  const property = fc.property(entitlementArbitrary, (entitlement) => {
    expect(entitlementSchema.parse(JSON.parse(JSON.stringify(entitlement)))).toEqual(entitlement);
  });

  fc.assert(property, RUN_OPTIONS);
});

test.each([
  ['an offline', { isOnline: false }],
  ['an incomplete', { coversAllProducts: false }],
])('%s result never shortens access', (_title, overrides) => {
  const property = fc.property(
    entitlementArbitrary,
    resultArbitrary,
    dayArbitrary,
    fc.nat(60),
    (entitlement, result, day, elapsedDays) => {
      const laterStep = { day: day + elapsedDays, result: null };
      fc.pre(applySteps(entitlement, [{ day, result: null }, laterStep]).premium);

      const resultStep = { day, result: { ...result, ...overrides } };

      expect(applySteps(entitlement, [resultStep, laterStep]).premium).toBe(true);
    },
  );

  fc.assert(property, RUN_OPTIONS);
});

test('no sequence of empty results and clock changes grants access', () => {
  const stepArbitrary = fc.record({ day: dayArbitrary, result: fc.option(emptyResultArbitrary) });
  const property = fc.property(fc.array(stepArbitrary), (steps) => {
    expect(applySteps(FREE_ENTITLEMENT, steps).premium).toBe(false);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('a 30-day subscription ends offline once forward clock changes total 37 days', () => {
  const property = fc.property(fc.array(fc.integer({ min: -20, max: 20 })), (changesInDays) => {
    const steps: Step[] = [{ day: 0, result: buildMonthlyResult(30) }];
    let day = 0;
    let elapsedDays = 0;
    for (const changeInDays of changesInDays) {
      day += changeInDays;
      elapsedDays += Math.max(0, changeInDays);
      steps.push({ day, result: null });
    }

    expect(applySteps(FREE_ENTITLEMENT, steps).premium).toBe(elapsedDays < 37);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('an online confirmation grants access after any history', () => {
  const property = fc.property(
    entitlementArbitrary,
    dayArbitrary,
    fc.boolean(),
    (entitlement, day, coversAllProducts) => {
      const result = buildMonthlyResult(day + 1, { coversAllProducts });

      expect(applySteps(entitlement, [{ day, result }]).premium).toBe(true);
    },
  );

  fc.assert(property, RUN_OPTIONS);
});

test('a duplicate result changes nothing', () => {
  const stepArbitrary = fc.record({ day: dayArbitrary, result: resultArbitrary });
  const property = fc.property(entitlementArbitrary, stepArbitrary, (entitlement, step) => {
    expect(applySteps(entitlement, [step, step])).toEqual(applySteps(entitlement, [step]));
  });

  fc.assert(property, RUN_OPTIONS);
});

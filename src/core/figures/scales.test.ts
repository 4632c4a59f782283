import { array, assert, integer, property, tuple } from 'fast-check';

import {
  createLinearScale,
  getNiceStep,
  getPaddedDomain,
  listEvenSamples,
  listNiceTicks,
  type Interval,
} from './scales';

const valueArbitrary = integer({ min: -1e6, max: 1e6 }).map((thousandths) => thousandths / 1000);
const domainArbitrary = tuple(integer({ min: -1e6, max: 1e6 }), integer({ min: 1, max: 1e6 })).map(
  ([start, length]): Interval => [start / 1000, (start + length) / 1000],
);

test('a linear scale interpolates into a descending range', () => {
  const scale = createLinearScale([10, 20], [100, 0]);

  expect([10, 12.5, 20].map(scale)).toEqual([100, 75, 0]);
});

test('a padded domain has a margin around every value', () => {
  assert(
    property(array(valueArbitrary, { minLength: 1 }), (values) => {
      const [start, end] = getPaddedDomain(values);

      expect(start).toBeLessThan(Math.min(...values));
      expect(end).toBeGreaterThan(Math.max(...values));
    }),
  );
});

test.each([
  [0.013, 0.02],
  [0.2, 0.2],
  [3, 5],
  [51, 100],
])('the nice step for at least %p is %p', (minStep, expectedStep) => {
  expect(getNiceStep(minStep)).toBe(expectedStep);
});

test('ticks have no floating-point error', () => {
  expect(listNiceTicks([0.05, 0.42], 5)).toEqual([0.1, 0.2, 0.3, 0.4]);
});

test('ticks lie in the domain', () => {
  assert(
    property(domainArbitrary, ([start, end]) => {
      const ticks = listNiceTicks([start, end], 7);

      expect(ticks.filter((tick) => tick < start || tick > end)).toEqual([]);
    }),
  );
});

test('a maxStepCount of 7 gives 2 to 8 ticks', () => {
  assert(
    property(domainArbitrary, (domain) => {
      const tickCount = listNiceTicks(domain, 7).length;

      expect(tickCount).toBeGreaterThanOrEqual(2);
      expect(tickCount).toBeLessThanOrEqual(8);
    }),
  );
});

test('even samples include both ends of the interval', () => {
  expect(listEvenSamples([2, 4], 5)).toEqual([2, 2.5, 3, 3.5, 4]);
});

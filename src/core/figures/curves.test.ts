import { array, assert, integer, property } from 'fast-check';
import { numericSort, sum } from 'simple-statistics';

import { computeTrendLine, listCumulativePercents, sampleNormalCurve } from './curves';

test('a large final "Other" is accumulated last', () => {
  expect(listCumulativePercents([50, 20, 5, 25]).map(Math.round)).toEqual([50, 70, 75, 100]);
});

test('each cumulative percent is the share of the bars up to its index', () => {
  const countArbitrary = integer({ min: 1, max: 999 });
  assert(
    property(array(countArbitrary, { minLength: 2 }), countArbitrary, (counts, otherCount) => {
      const values = [...numericSort(counts).reverse(), otherCount];

      listCumulativePercents(values).forEach((percent, index) => {
        expect(percent).toBeCloseTo((100 * sum(values.slice(0, index + 1))) / sum(values));
      });
    }),
  );
});

test('a normal curve peaks at its mean', () => {
  assert(
    property(
      integer({ min: -500, max: 500 }),
      integer({ min: 1, max: 50 }),
      (mean, standardDeviation) => {
        const points = sampleNormalCurve({ mean, standardDeviation });
        const peakDensity = Math.max(...points.map(({ y }) => y));

        expect(points.find(({ y }) => y === peakDensity)?.x).toBeCloseTo(mean);
      },
    ),
  );
});

test('a trend line spans the x range of its points', () => {
  const points = [
    { x: 2, y: 5 },
    { x: 0, y: 1 },
    { x: 1, y: 3 },
  ];

  expect(computeTrendLine(points)).toEqual([
    { x: 0, y: 1 },
    { x: 2, y: 5 },
  ]);
});

import { assert, integer, property, record } from 'fast-check';
import { numericSort } from 'simple-statistics';

import { SAMPLE_FIGURES } from '../../../test/sampleFigures';
import { computeAcceptancePercent, getOcCurveDomain, sampleOcCurve } from './ocCurve';

const planArbitrary = record({
  sampleSize: integer({ min: 13, max: 2000 }),
  acceptanceNumber: integer({ min: 0, max: 10 }),
});

test('the plan n = 50, c = 0 accepts 36.4% of lots that are 2% nonconforming', () => {
  expect(computeAcceptancePercent({ sampleSize: 50, acceptanceNumber: 0 }, 2)).toBeCloseTo(36.4, 1);
});

test('a curve never rises', () => {
  assert(
    property(planArbitrary, (plan) => {
      const percents = sampleOcCurve(plan, [0, 10]).map(({ y }) => Math.round(y));

      expect(percents).toEqual(numericSort(percents).reverse());
    }),
  );
});

test('the domain extends until the probability of acceptance is at most 2%', () => {
  assert(
    property(planArbitrary, (plan) => {
      const [, endPercent] = getOcCurveDomain({ ...SAMPLE_FIGURES.ocCurve, plans: [plan] });

      expect(computeAcceptancePercent(plan, endPercent)).toBeLessThanOrEqual(2);
    }),
  );
});

test('the domain includes a marker beyond the tail of the curves', () => {
  const figure = { ...SAMPLE_FIGURES.ocCurve, markers: [{ label: 'LTPD', value: 22 }] };

  expect(getOcCurveDomain(figure)).toEqual([0, 25]);
});

import { calculateCostOfQuality } from './costOfQuality';

// https://www.fatskills.com/accounting/chapter/cost-accounting-quality-costing-cost-of-quality-coq-prevention-appraisal-internal-failure-external-failure
const COSTS = {
  prevention: 10_000,
  appraisal: 8_000,
  internalFailure: 12_000,
  externalFailure: 15_000,
};

test('reproduces the published total', () => {
  expect(calculateCostOfQuality(COSTS).total).toBe(45_000);
});

test('sums prevention and appraisal as the cost of conformance', () => {
  expect(calculateCostOfQuality(COSTS).conformance).toBe(18_000);
});

test('sums both failure costs as the cost of poor quality', () => {
  expect(calculateCostOfQuality(COSTS).poorQuality).toBe(27_000);
});

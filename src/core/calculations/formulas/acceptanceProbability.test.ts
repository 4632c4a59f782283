import { calculateAcceptanceProbability } from './acceptanceProbability';

// https://www.itl.nist.gov/div898/handbook/pmc/section2/pmc232.htm, as transcribed in
// https://github.com/Xindaan/capstat
test('reproduces the NIST example', () => {
  const plan = { sampleSize: 52, acceptanceNumber: 3 };

  expect(calculateAcceptanceProbability(plan, 0.03)).toBeCloseTo(0.93, 3);
});

// https://support.minitab.com/en-us/minitab/help-and-how-to/quality-and-process-improvement/acceptance-sampling/how-to/attributes-acceptance-sampling/before-you-start/example-of-creating-a-single-sampling-plan/
test('reproduces the Minitab example', () => {
  const plan = { sampleSize: 52, acceptanceNumber: 2 };

  expect(calculateAcceptanceProbability(plan, 0.015)).toBeCloseTo(0.957, 3);
});

test('agrees with SciPy for an acceptanceNumber of 0', () => {
  const plan = { sampleSize: 32, acceptanceNumber: 0 };

  expect(calculateAcceptanceProbability(plan, 0.025)).toBeCloseTo(0.44478, 5);
});

test('throws for a fractionNonconforming above 1', () => {
  const plan = { sampleSize: 32, acceptanceNumber: 0 };

  expect(() => calculateAcceptanceProbability(plan, 2.5)).toThrow('received 32 and 2.5');
});

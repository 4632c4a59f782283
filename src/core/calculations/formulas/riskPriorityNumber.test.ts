import { calculateRpn } from './riskPriorityNumber';

// https://support.ptc.com/help/wrr/r12.0.1.0/en/wrr/ReferenceGuide/fmea/rpn_calculation_examples.html
test('reproduces the published example', () => {
  expect(calculateRpn({ severity: 4, occurrence: 5, detection: 6 })).toBe(120);
});

import {
  calculateOnTimeClosureRate,
  calculateRepeatFindingRate,
  calculateScheduleCompletionRate,
} from './programRates';

// Expected values computed in Python.
test('calculateScheduleCompletionRate divides completed by planned audits', () => {
  expect(calculateScheduleCompletionRate(41, 48)).toBeCloseTo(0.854167, 6);
});

test('calculateOnTimeClosureRate divides on-time closures by due actions', () => {
  expect(calculateOnTimeClosureRate(53, 71)).toBeCloseTo(0.746479, 6);
});

test('calculateRepeatFindingRate divides repeats by all findings', () => {
  expect(calculateRepeatFindingRate(11, 74)).toBeCloseTo(0.148649, 6);
});

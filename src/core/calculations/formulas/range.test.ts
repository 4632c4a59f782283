import { calculateRange } from './range';

// Expected value computed in Python.
test('subtracts the minimum from the maximum of unsorted values', () => {
  expect(calculateRange([34.05, 35.96, 34.7, 33.27, 33.71])).toBeCloseTo(2.69, 10);
});

import { calculateDpmo, calculateDpu } from './defectRates';

// Expected value computed in Python.
test('calculateDpu divides defects by units', () => {
  expect(calculateDpu(381, 2118)).toBeCloseTo(0.179887, 6);
});

// Keller, Six Sigma Demystified, p. 108.
test('calculateDpmo reproduces the published example', () => {
  expect(calculateDpmo(381, 2118, 3)).toBeCloseTo(59_962, 0);
});

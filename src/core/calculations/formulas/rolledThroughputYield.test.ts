import { calculateRolledThroughputYield } from './rolledThroughputYield';

// https://qualityamerica.com/LSS-Knowledge-Center/leansixsigma/rolled_throughput_yield.php
test('reproduces the published example', () => {
  expect(calculateRolledThroughputYield([0.997, 0.995, 0.95, 0.89, 0.923, 0.94])).toBeCloseTo(
    0.728,
    3,
  );
});

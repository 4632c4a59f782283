import { calculateParetoShare } from './pareto';

// https://luca-scr.github.io/qcc/articles/qcc.html
test('reproduces the published cumulative share of unsorted counts', () => {
  expect(calculateParetoShare([80, 27, 66, 94, 33], 3)).toBeCloseTo(0.8, 4);
});

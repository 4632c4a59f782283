import { mean, median, mode, sampleStandardDeviation } from 'simple-statistics';

// The generators take these four formulas from simple-statistics, so their conventions are pinned here.
// VALUES and their mean: https://luca-scr.github.io/qcc/articles/qcc.html
// The other expected values were computed with Python's statistics module.
const VALUES = [
  34.05, 34.4, 33.59, 35.96, 34.7, 33.51, 33.79, 34.04, 34.52, 33.75, 33.27, 33.71, 34.03, 34.58,
  34.02, 33.97, 34.05, 34.04, 33.73, 34.05,
];

test('mean reproduces the published value', () => {
  expect(mean(VALUES)).toBeCloseTo(34.088, 3);
});

test('median averages the two middle values of an even count', () => {
  expect(median(VALUES)).toBeCloseTo(34.035, 10);
});

test('mode returns the most frequent value', () => {
  expect(mode(VALUES)).toBe(34.05);
});

test('sampleStandardDeviation divides by n − 1', () => {
  expect(sampleStandardDeviation(VALUES)).toBeCloseTo(0.569447, 6);
});

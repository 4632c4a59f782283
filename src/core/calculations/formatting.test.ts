import { formatDollars, formatExact, formatFixed, formatDecimalPercent } from './formatting';

test('formatFixed rounds up a half whose binary representation is below it', () => {
  expect(formatFixed(1.005, 2)).toBe('1.01');
});

test('formatFixed keeps trailing zeros', () => {
  expect(formatFixed(0.9, 2)).toBe('0.90');
});

test('formatExact omits floating-point error', () => {
  expect(formatExact(10.5 - 10.1)).toBe('0.4');
});

test('formatExact keeps the trailing zeros of an integer', () => {
  expect(formatExact(2500)).toBe('2,500');
});

test('formatDecimalPercent converts a fraction', () => {
  expect(formatDecimalPercent(0.8125)).toBe('81.3%');
});

test('formatDollars groups thousands', () => {
  expect(formatDollars(250_000)).toBe('$250,000');
});

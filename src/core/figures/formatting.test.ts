import { formatValue, labelValues } from './formatting';

test('the labels of one axis have the same number of decimals', () => {
  expect(labelValues([9.75, 10, 10.5]).map(({ label }) => label)).toEqual([
    '9.75',
    '10.00',
    '10.50',
  ]);
});

test('a negative value has a typographic minus sign', () => {
  expect(formatValue(-1500)).toBe('−1,500');
});

test('a value that rounds to zero has no sign', () => {
  expect(formatValue(-1e-17, 1)).toBe('0.0');
});

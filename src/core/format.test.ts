import fc from 'fast-check';

import { formatCount, formatDate, formatDuration, formatMinutes, formatPercent } from './format';
import { MINUTE_MS } from './time';

describe('formatPercent', () => {
  test.each([
    [0, 0, '—'],
    [0, 5, '0%'],
    [1, 1000, '<1%'],
    [2, 3, '67%'],
    [999, 1000, '99%'],
    [5, 5, '100%'],
  ])('formats %i of %i as "%s"', (part, total, expectedText) => {
    expect(formatPercent(part, total)).toBe(expectedText);
  });

  test('never rounds to 0% or 100%', () => {
    const countArbitrary = fc.integer({ min: 1, max: 100_000 });
    fc.assert(
      fc.property(countArbitrary, countArbitrary, (part, remainder) => {
        expect(['0%', '100%']).not.toContain(formatPercent(part, part + remainder));
      }),
    );
  });
});

describe('formatCount', () => {
  test.each([
    [0, '0 cards'],
    [1, '1 card'],
    [2, '2 cards'],
  ])('formats %i as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'card')).toBe(expectedText);
  });

  test('accepts an irregular plural', () => {
    expect(formatCount(2, 'miss', 'misses')).toBe('2 misses');
  });
});

test.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [65_000, '1:05'],
  [3_599_000, '59:59'],
  [3_661_000, '1:01:01'],
])('formatDuration formats %i ms as "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [0, '1 min'],
  [17.6, '18 min'],
  [59.6, '1 h'],
  [318, '5 h 18 min'],
])('formatMinutes formats %d minutes as "%s"', (minuteCount, expectedText) => {
  expect(formatMinutes(minuteCount * MINUTE_MS)).toBe(expectedText);
});

test('formatDate formats the local date', () => {
  expect(formatDate(new Date(2027, 0, 9, 23, 59))).toBe('Jan 9, 2027');
});

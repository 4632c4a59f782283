import fc from 'fast-check';

import { addLocalDays, countDaysBetween, parseLocalDate, toLocalDate, toTimestamp } from './time';

const timeMsArbitrary = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });

test('timestamps sort chronologically as strings', () => {
  fc.assert(
    fc.property(timeMsArbitrary, timeMsArbitrary, (firstMs, secondMs) => {
      expect(toTimestamp(firstMs) < toTimestamp(secondMs)).toBe(firstMs < secondMs);
    }),
  );
});

test('toLocalDate changes at local midnight', () => {
  const midnightMs = new Date(2027, 2, 1).getTime();

  expect([toLocalDate(midnightMs - 1), toLocalDate(midnightMs)]).toEqual([
    '2027-02-28',
    '2027-03-01',
  ]);
});

test('parseLocalDate returns local midnight', () => {
  expect(parseLocalDate('2027-03-01')).toEqual(new Date(2027, 2, 1));
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('addLocalDays(%s, %i) is %s', (date, dayCount, expectedDate) => {
  expect(addLocalDays(date, dayCount)).toBe(expectedDate);
});

test('countDaysBetween is the inverse of addLocalDays', () => {
  fc.assert(
    fc.property(
      timeMsArbitrary.map(toLocalDate),
      fc.integer({ min: -400, max: 400 }),
      (date, dayCount) => {
        expect(countDaysBetween(date, addLocalDays(date, dayCount))).toBe(dayCount);
      },
    ),
  );
});

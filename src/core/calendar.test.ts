import { addLocalMonths, formatDayOffset, getWeekStart, listMonthWeeks } from './calendar';

test('listMonthWeeks puts the first day under its weekday', () => {
  expect(listMonthWeeks('2027-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
  ]);
});

test.each([
  ['2026-02', 4],
  ['2027-03', 5],
  ['2027-01', 6],
])('listMonthWeeks(%p) has %i weeks', (month, expectedCount) => {
  expect(listMonthWeeks(month)).toHaveLength(expectedCount);
});

test('listMonthWeeks includes a leap day', () => {
  expect(listMonthWeeks('2028-02').flat()).toContain('2028-02-29');
});

test('addLocalMonths crosses a year boundary', () => {
  expect(addLocalMonths('2027-01', -1)).toBe('2026-12');
});

test.each(['2027-02-28', '2027-03-06'])('getWeekStart(%p) is Sunday, February 28', (date) => {
  expect(getWeekStart(date)).toBe('2027-02-28');
});

test.each([
  [-2, '2 days ago'],
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
  [41, 'in 41 days'],
])('formatDayOffset(%i) is %p', (dayOffset, expected) => {
  expect(formatDayOffset(dayOffset)).toBe(expected);
});

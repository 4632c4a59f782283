import { formatTimeOfDay, shiftTimeOfDay } from './timeOfDay';

test.each([
  ['07:45', 15, '08:00'],
  ['23:45', 15, '00:00'],
  ['00:00', -15, '23:45'],
])('shiftTimeOfDay(%p, %i) is %p', (time, minuteCount, expected) => {
  expect(shiftTimeOfDay(time, minuteCount)).toBe(expected);
});

test.each([
  ['00:15', '12:15 AM'],
  ['12:00', '12:00 PM'],
  ['19:30', '7:30 PM'],
])('formatTimeOfDay(%p) is %p', (time, expected) => {
  expect(formatTimeOfDay(time)).toBe(expected);
});

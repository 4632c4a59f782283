/** @jest-environment ./test/timeZoneEnvironment.js */
import { setTimeZone } from '../../../test/setTimeZone';
import { listReminderTimesMs } from './reminderSchedule';

function listTimes(localNow: string, overrides = {}) {
  const options = { reminderTime: '07:30', examDate: null, completedDate: null, ...overrides };
  return listReminderTimesMs(options, new Date(localNow).getTime()).map(
    (timeMs) => new Date(timeMs),
  );
}

beforeEach(() => setTimeZone('America/Chicago'));

test('starts today before the reminder time', () => {
  expect(listTimes('2027-03-01T07:00')[0]).toEqual(new Date('2027-03-01T07:30'));
});

test('starts tomorrow after the reminder time', () => {
  expect(listTimes('2027-03-01T07:31')[0]).toEqual(new Date('2027-03-02T07:30'));
});

test('skips a time that could pass before it is scheduled', () => {
  expect(listTimes('2027-03-01T07:29:59')[0]).toEqual(new Date('2027-03-02T07:30'));
});

test('is empty after the exam date', () => {
  expect(listTimes('2027-03-01T07:00', { examDate: '2027-02-28' })).toEqual([]);
});

test('covers 30 days without an exam date', () => {
  expect(listTimes('2027-03-01T07:00')).toHaveLength(30);
});

test('keeps the wall-clock time across a daylight saving transition', () => {
  expect(listTimes('2027-03-13T07:00').slice(0, 2)).toEqual([
    new Date('2027-03-13T07:30-06:00'),
    new Date('2027-03-14T07:30-05:00'),
  ]);
});

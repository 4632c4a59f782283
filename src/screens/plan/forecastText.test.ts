import { MINUTE_MS } from '../../core/time';
import { describeForecast } from './forecastText';

const WORKLOAD = {
  itemCount: 1000,
  lockedCount: 0,
  unseenCount: 800,
  unseenMs: 800 * MINUTE_MS,
  missedMsByBox: [],
  missRate: 0,
};

test.each([
  [null, 'This pace covers the whole bank in about 32 days.'],
  [40, 'This pace should cover the whole bank by your exam.'],
  [16, 'This pace covers about 60% of the bank by your exam.'],
  [0, 'You have seen 20% of the bank.'],
])('summarizes a studyDayCount of %p', (studyDayCount, expected) => {
  expect(describeForecast(WORKLOAD, 25, studyDayCount).summary).toBe(expected);
});

test('names the minutes that would cover the bank', () => {
  expect(describeForecast(WORKLOAD, 25, 16).advice).toBe(
    'Covering it all would take about 50 min a day.',
  );
});

test('suggests no minutes above the maximum setting', () => {
  expect(describeForecast(WORKLOAD, 25, 2).suggestedMinutes).toBeUndefined();
});

test('tells a free user that the forecast assumes Premium', () => {
  expect(describeForecast({ ...WORKLOAD, lockedCount: 700 }, 25, 40).summary).toMatch(
    /^With Premium,/,
  );
});

test('makes no forecast when every item was seen', () => {
  expect(describeForecast({ ...WORKLOAD, unseenCount: 0 }, 25, 40).summary).toMatch(
    /^You have seen the whole bank/,
  );
});

import { buildDailyActivity } from '../../../test/builders/dailyActivity';
import { countStreakDays, listWeekTotals, sumActivity } from './activity';

const TODAY = '2027-03-01';

test('sumActivity adds every mode', () => {
  const totals = { answerCount: 2, correctCount: 1, msTaken: 500 };

  expect(sumActivity([{ card: totals, exam: totals }, undefined])).toEqual({
    answerCount: 4,
    correctCount: 2,
    msTaken: 1000,
  });
});

describe('countStreakDays', () => {
  test.each([
    ['counts back from today', ['2027-02-27', '2027-02-28', TODAY], 3],
    ['keeps a streak that ended yesterday', ['2027-02-27', '2027-02-28'], 2],
    ['stops at a missed day', ['2027-02-27', TODAY], 1],
    ['is 0 after a whole day without study', ['2027-02-27'], 0],
    ['ignores a date far in the future', ['2027-06-01'], 0],
  ])('%s', (_name, dates, expectedCount) => {
    expect(countStreakDays(buildDailyActivity(dates), TODAY)).toBe(expectedCount);
  });
});

test('listWeekTotals splits the weeks between Saturday and Sunday', () => {
  const dailyActivity = buildDailyActivity(['2027-02-27', '2027-02-28', TODAY]);

  expect(listWeekTotals(dailyActivity, TODAY).slice(-2)).toMatchObject([
    { weekStart: '2027-02-21', answerCount: 1 },
    { weekStart: '2027-02-28', answerCount: 2 },
  ]);
});

import { formatCount, formatMinutes, formatPercent } from '../../core/format';
import {
  forecastRequiredDays,
  forecastRequiredMinutes,
  forecastSeenCount,
  type Workload,
} from '../../core/plan/forecast';
import { MAX_DAILY_MINUTES } from '../../core/settings';
import { MINUTE_MS } from '../../core/time';

interface ForecastText {
  /** What the current minutes cover. */
  summary: string;
  /** What would cover the whole bank, when the current minutes do not. */
  advice?: string;
  /** The items seen by the exam, when there is a future exam date. */
  seenCount?: number;
  /** The minutes that `advice` names, when the learner can select them. */
  suggestedMinutes?: number;
}

export function formatDailyMinutes(dailyMinutes: number): string {
  return `${formatMinutes(dailyMinutes * MINUTE_MS)} a day`;
}

export function describeForecast(
  workload: Workload,
  dailyMinutes: number,
  studyDayCount: number | null,
): ForecastText {
  const { itemCount, unseenCount, lockedCount } = workload;
  if (unseenCount === 0)
    return { summary: 'You have seen the whole bank. The plan keeps it fresh.' };

  const subject = lockedCount > 0 ? 'With Premium, this pace' : 'This pace';
  if (studyDayCount === null) {
    const dayCount = forecastRequiredDays(workload, dailyMinutes);
    const duration =
      dayCount === undefined ? 'more than a year' : `about ${formatCount(dayCount, 'day')}`;
    return { summary: `${subject} covers the whole bank in ${duration}.` };
  }

  const seenCount = forecastSeenCount(workload, dailyMinutes, studyDayCount);
  if (seenCount === itemCount)
    return { summary: `${subject} should cover the whole bank by your exam.`, seenCount };
  if (studyDayCount === 0)
    return {
      summary: `You have seen ${formatPercent(seenCount, itemCount)} of the bank.`,
      seenCount,
    };

  const summary = `${subject} covers about ${formatPercent(seenCount, itemCount)} of the bank by your exam.`;
  const suggestedMinutes = forecastRequiredMinutes(workload, studyDayCount);
  if (suggestedMinutes > MAX_DAILY_MINUTES) {
    const advice = `Covering it all would take more than ${formatDailyMinutes(MAX_DAILY_MINUTES)}.`;
    return { summary, advice, seenCount };
  }
  const advice = `Covering it all would take about ${formatDailyMinutes(suggestedMinutes)}.`;
  return { summary, advice, seenCount, suggestedMinutes };
}

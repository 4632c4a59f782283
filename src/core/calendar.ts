import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { createRange } from './collections';
import { addLocalDays, parseLocalDate, toLocalDate, type LocalDate } from './time';

export const DAYS_PER_WEEK = 7;

/** A calendar month, as `yyyy-MM`. */
type LocalMonth = string;

/** Intl formatting is a native call on Hermes, which is too slow to repeat for each day of a month. */
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function parseMonth(month: LocalMonth): Date {
  return parseLocalDate(`${month}-01`);
}

function getMonthName(time: Date): string {
  return MONTH_NAMES[time.getMonth()] ?? '';
}

export function toLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 'yyyy-MM'.length);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice('yyyy-MM-'.length));
}

export function addLocalMonths(month: LocalMonth, monthCount: number): LocalMonth {
  return toLocalMonth(toLocalDate(addMonths(parseMonth(month), monthCount)));
}

/** Returns the Sunday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addLocalDays(date, -parseLocalDate(date).getDay());
}

/** Returns the weeks of `month` from Sunday to Saturday. A day of another month is null. */
export function listMonthWeeks(month: LocalMonth): (LocalDate | null)[][] {
  const firstDay = parseMonth(month);
  const dates = createRange(getDaysInMonth(firstDay)).map(
    (index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
  const offset = firstDay.getDay();
  return createRange(Math.ceil((offset + dates.length) / DAYS_PER_WEEK)).map((weekIndex) =>
    createRange(DAYS_PER_WEEK).map(
      (dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - offset] ?? null,
    ),
  );
}

/** Formats `month` as `March 2027`. */
export function formatMonth(month: LocalMonth): string {
  const firstDay = parseMonth(month);
  return `${getMonthName(firstDay)} ${firstDay.getFullYear()}`;
}

/** Formats `date` as `March 9`. */
export function formatDay(date: LocalDate): string {
  return `${getMonthName(parseLocalDate(date))} ${getDayOfMonth(date)}`;
}

/** Formats `date` as `Mar 9`. */
export function formatShortDay(date: LocalDate): string {
  return `${getMonthName(parseLocalDate(date)).slice(0, 3)} ${getDayOfMonth(date)}`;
}

/** Formats a day count from today as `3 days ago`, `yesterday`, `today`, `tomorrow` or `in 3 days`. */
export function formatDayOffset(dayOffset: number): string {
  if (dayOffset === -1) return 'yesterday';
  if (dayOffset === 0) return 'today';
  if (dayOffset === 1) return 'tomorrow';
  return dayOffset < 0 ? `${-dayOffset} days ago` : `in ${dayOffset} days`;
}

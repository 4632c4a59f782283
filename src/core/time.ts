import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** A calendar date in the device's time zone, as `yyyy-MM-dd`. */
export type LocalDate = string;

/** Returns the UTC ISO 8601 form of `timeMs`. Such timestamps sort chronologically as strings. */
export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function toLocalDate(time: number | Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns local midnight at the start of `date`. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function getDayStartTimestamp(date: LocalDate): string {
  return parseLocalDate(date).toISOString();
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

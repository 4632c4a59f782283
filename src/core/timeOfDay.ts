import { addMinutes } from 'date-fns/addMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from './time';

/** A wall-clock time, as `HH:mm`. */
export type TimeOfDay = string;

/** A date with no daylight saving transition near it. */
const REFERENCE_DATE = '2025-01-15';

export function toLocalTime(date: LocalDate, timeOfDay: TimeOfDay): Date {
  return parseISO(`${date}T${timeOfDay}`);
}

/** Adds `minuteCount` to `timeOfDay`, wrapping at midnight. */
export function shiftTimeOfDay(timeOfDay: TimeOfDay, minuteCount: number): TimeOfDay {
  return lightFormat(addMinutes(toLocalTime(REFERENCE_DATE, timeOfDay), minuteCount), 'HH:mm');
}

/** Formats `timeOfDay` as `7:30 PM`. */
export function formatTimeOfDay(timeOfDay: TimeOfDay): string {
  return lightFormat(toLocalTime(REFERENCE_DATE, timeOfDay), 'h:mm a');
}

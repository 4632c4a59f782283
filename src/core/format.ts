import { formatShortDay } from './calendar';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toLocalDate } from './time';

export const NO_DATA_TEXT = '—';

/** Formats `part / total`. A zero `total` gives NO_DATA_TEXT; 0% and 100% appear only when exact. */
export function formatPercent(part: number, total: number): string {
  if (total === 0) return NO_DATA_TEXT;
  if (part === total) return '100%';
  const percent = Math.round((100 * part) / total);
  return percent === 0 && part > 0 ? '<1%' : `${Math.min(percent, 99)}%`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats `durationMs` as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatDuration(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = String(Math.floor((durationMs % HOUR_MS) / MINUTE_MS));
  const seconds = String(Math.floor((durationMs % MINUTE_MS) / SECOND_MS)).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats `durationMs` in whole minutes, at least one: `18 min`, `2 h`, `5 h 18 min`. */
export function formatMinutes(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats the local date of `time` as `Jan 9, 2027`. */
export function formatDate(time: Date): string {
  return `${formatShortDay(toLocalDate(time))}, ${time.getFullYear()}`;
}

import { createRange } from '../collections';
import type { Settings } from '../settings';
import { addLocalDays, SECOND_MS, toLocalDate, type LocalDate } from '../time';
import { toLocalTime } from '../timeOfDay';

/** A repeating trigger cannot skip a day or end, so each day gets its own. iOS keeps at most 64. */
export const SCHEDULED_DAY_COUNT = 30;
/** iOS rejects a time that has passed when the request reaches it. */
const MIN_LEAD_TIME_MS = 5 * SECOND_MS;

export interface ReminderOptions extends Pick<Settings, 'reminderTime' | 'examDate'> {
  /** The date whose daily goal is met already. */
  completedDate: LocalDate | null;
}

/** Returns the future reminder times: one per local date before `examDate`, except `completedDate`. */
export function listReminderTimesMs(
  { reminderTime, examDate, completedDate }: ReminderOptions,
  nowMs: number,
): number[] {
  return createRange(SCHEDULED_DAY_COUNT)
    .map((dayOffset) => addLocalDays(toLocalDate(nowMs), dayOffset))
    .filter((date) => date !== completedDate && (examDate === null || date < examDate))
    .map((date) => toLocalTime(date, reminderTime).getTime())
    .filter((timeMs) => timeMs >= nowMs + MIN_LEAD_TIME_MS);
}

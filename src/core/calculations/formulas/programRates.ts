/** `completedCount` excludes unplanned audits; `plannedCount` includes postponed ones. */
export function calculateScheduleCompletionRate(
  completedCount: number,
  plannedCount: number,
): number {
  return completedCount / plannedCount;
}

/** `dueCount` includes overdue actions that are still open. */
export function calculateOnTimeClosureRate(onTimeCount: number, dueCount: number): number {
  return onTimeCount / dueCount;
}

/** `findingCount` covers one period and includes `repeatCount`. */
export function calculateRepeatFindingRate(repeatCount: number, findingCount: number): number {
  return repeatCount / findingCount;
}

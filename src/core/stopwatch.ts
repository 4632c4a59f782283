import * as z from 'zod/mini';

import { durationMsSchema } from './schemas';

export const stopwatchSchema = z.object({
  accumulatedMs: durationMsSchema,
  /** Null while stopped. */
  runningSinceMs: z.nullable(z.number()),
});
export type Stopwatch = z.infer<typeof stopwatchSchema>;

export const ZERO_STOPWATCH: Stopwatch = { accumulatedMs: 0, runningSinceMs: null };

/** Never returns less than `accumulatedMs`, even when the clock moved back to before `runningSinceMs`. */
export function getElapsedMs({ accumulatedMs, runningSinceMs }: Stopwatch, nowMs: number): number {
  return accumulatedMs + (runningSinceMs === null ? 0 : Math.max(0, nowMs - runningSinceMs));
}

export function startStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, nowMs), runningSinceMs: nowMs };
}

export function stopStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, nowMs), runningSinceMs: null };
}

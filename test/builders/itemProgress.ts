import { subDays } from 'date-fns/subDays';

import type { ItemProgress } from '../../src/core/progress/types';
import { buildItemProgress, START_TIME_MS } from './userData';

/** Returns the timestamp of noon, `dayCount` local days before START_TIME_MS. */
export function getPastTimestamp(dayCount: number): string {
  return subDays(START_TIME_MS, dayCount).toISOString();
}

export function buildMasteredProgress({ id }: { id: string }): ItemProgress {
  return buildItemProgress(id, { box: 3, seen: 3, correct: 3 });
}

export function buildMissedProgress({ id }: { id: string }): ItemProgress {
  return buildItemProgress(id, { box: 0, correct: 0, lastResult: 'wrong', firstResult: 'wrong' });
}

/** Returns progress in box 1 that falls due on the day of START_TIME_MS. */
export function buildDueProgress({ id }: { id: string }): ItemProgress {
  return buildItemProgress(id, { box: 1, lastSeenAt: getPastTimestamp(4) });
}

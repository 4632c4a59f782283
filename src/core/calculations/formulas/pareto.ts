import { sum } from 'simple-statistics';

import { sortBy } from '../../collections';

/** Returns the `categoryCount` largest of `counts`, in descending order. */
export function getLargestCounts(counts: readonly number[], categoryCount: number): number[] {
  return sortBy(counts, (count) => -count).slice(0, categoryCount);
}

/** Returns the fraction of the sum of `counts` that is in the `categoryCount` largest. */
export function calculateParetoShare(counts: readonly number[], categoryCount: number): number {
  return sum(getLargestCounts(counts, categoryCount)) / sum(counts);
}

import { max, min } from 'simple-statistics';

export function calculateRange(values: readonly number[]): number {
  return max(values) - min(values);
}

import { product } from 'simple-statistics';

/** Each of `stepYields` and the result are fractions, 0..1. */
export function calculateRolledThroughputYield(stepYields: readonly number[]): number {
  return product(stepYields);
}

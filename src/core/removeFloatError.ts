const SIGNIFICANT_DIGIT_COUNT = 12;

/** Removes binary floating-point error: 0.30000000000000004 becomes 0.3. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

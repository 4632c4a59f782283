/** Converts `fraction` to a percentage with one decimal. */
export function toPercent(fraction: number): number {
  return Math.round(1000 * fraction) / 10;
}

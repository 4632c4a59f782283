import { removeFloatError } from '../removeFloatError';

const MAX_EXACT_DECIMAL_COUNT = 6;
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

/** Rounds a half up, as on paper, also where binary representation error puts it just below. */
function roundHalfUp(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(removeFloatError(value * scale)) / scale;
}

export function formatFixed(value: number, decimalCount: number): string {
  return roundHalfUp(value, decimalCount)
    .toFixed(decimalCount)
    .replace(/\d+/, (integerDigits) => integerDigits.replace(THOUSANDS_BOUNDARY_PATTERN, ','));
}

/** Formats an input or an exact intermediate result, without trailing zeros. */
export function formatExact(value: number): string {
  return formatFixed(value, MAX_EXACT_DECIMAL_COUNT).replace(/\.?0+$/, '');
}

/** Formats `fraction` with one decimal: 0.125 is "12.5%". */
export function formatDecimalPercent(fraction: number): string {
  return `${formatFixed(fraction * 100, 1)}%`;
}

export function formatDollars(amount: number): string {
  return `$${formatFixed(amount, 0)}`;
}

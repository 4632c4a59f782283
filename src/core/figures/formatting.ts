import type { SamplingPlan } from '../calculations/formulas/acceptanceProbability';
import { formatExact, formatFixed } from '../calculations/formatting';
import type { LabeledValue, NormalCurve } from './types';

/** Without `decimalCount`, shows as many decimals as `value` has. */
export function formatValue(value: number, decimalCount?: number): string {
  const text = decimalCount === undefined ? formatExact(value) : formatFixed(value, decimalCount);
  const isZero = Number(text) === 0;
  return text.replace('-', isZero ? '' : '−');
}

/** Returns the number of decimals that shows each of `values` in full. */
export function countDecimals(values: number[]): number {
  return Math.max(0, ...values.map((value) => formatValue(value).split('.')[1]?.length ?? 0));
}

/** Labels each of `values` with itself, all with the same number of decimals. */
export function labelValues(values: number[], suffix = ''): LabeledValue[] {
  const decimalCount = countDecimals(values);
  return values.map((value) => ({ value, label: formatValue(value, decimalCount) + suffix }));
}

/** Appends each value to its label ("UCL 10.50"), all with the same number of decimals. */
export function appendValuesToLabels(lines: LabeledValue[], suffix = ''): LabeledValue[] {
  const decimalCount = countDecimals(lines.map(({ value }) => value));
  return lines.map(({ label, value }) => ({
    value,
    label: `${label} ${formatValue(value, decimalCount)}${suffix}`,
  }));
}

export function formatPlan({ sampleSize, acceptanceNumber }: SamplingPlan): string {
  return `n = ${sampleSize}, c = ${acceptanceNumber}`;
}

export function formatCurve({ name, mean, standardDeviation }: NormalCurve): string {
  const parameters = `μ = ${formatValue(mean)}, σ = ${formatValue(standardDeviation)}`;
  return name ? `${name}: ${parameters}` : parameters;
}

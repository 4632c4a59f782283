import { extent } from 'simple-statistics';

import { createRange } from '../collections';
import { removeFloatError } from '../removeFloatError';

const NICE_MULTIPLIERS = [1, 2, 5];
const DOMAIN_PADDING_RATIO = 0.06;

export type Interval = [start: number, end: number];
export type Scale = (value: number) => number;

export function createLinearScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): Scale {
  return (value) =>
    rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart);
}

/** Returns the domain that gives each index in 0..count - 1 the center of an equal band. */
export function getIndexDomain(count: number): Interval {
  return [-0.5, count - 0.5];
}

/** Returns a domain that contains `values` with a margin at both ends, even if they are all equal. */
export function getPaddedDomain(values: number[]): Interval {
  const [minimum, maximum] = extent(values);
  const padding = minimum === maximum ? 1 : (maximum - minimum) * DOMAIN_PADDING_RATIO;
  return [minimum - padding, maximum + padding];
}

/** Returns the smallest number of the form 1, 2 or 5 × 10^n that is at least `minStep`. */
export function getNiceStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const minMultiplier = removeFloatError(minStep / magnitude);
  const multiplier = NICE_MULTIPLIERS.find((candidate) => candidate >= minMultiplier) ?? 10;
  return removeFloatError(multiplier * magnitude);
}

/** Returns the multiples of a `getNiceStep` result that lie in the domain: at most `maxStepCount` + 1. */
export function listNiceTicks([start, end]: Interval, maxStepCount: number): number[] {
  const step = getNiceStep((end - start) / maxStepCount);
  const firstMultiple = Math.ceil(removeFloatError(start / step));
  const lastMultiple = Math.floor(removeFloatError(end / step));
  return createRange(lastMultiple - firstMultiple + 1).map((index) =>
    removeFloatError((firstMultiple + index) * step),
  );
}

/** Returns `sampleCount` evenly spaced values, including both ends of the interval. */
export function listEvenSamples(interval: Interval, sampleCount: number): number[] {
  return createRange(sampleCount).map(createLinearScale([0, sampleCount - 1], interval));
}

import { sample } from 'simple-statistics';

import { createRange } from '../collections';
import { drawInteger, type RandomSource } from '../random';

export function getElement<Value>(values: readonly Value[], index: number): Value {
  const value = values[index];
  if (value === undefined) {
    throw new RangeError(`index must be 0..${values.length - 1}, received ${index}`);
  }
  return value;
}

export function drawElement<Value>(random: RandomSource, values: readonly Value[]): Value {
  return getElement(values, drawInteger(random, 0, values.length - 1));
}

/** Returns `count` distinct integers in `minimum`..`maximum`, inclusive, in random order. */
export function drawDistinctIntegers(
  random: RandomSource,
  minimum: number,
  maximum: number,
  count: number,
): number[] {
  const integers = createRange(maximum - minimum + 1).map((offset) => minimum + offset);
  return sample(integers, count, random);
}

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a uniform value in [0, 1). */
export type RandomSource = () => number;

const MAX_SEED = 2 ** 31 - 1;

export function createSeededRandom(seed: number): RandomSource {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Returns an integer in `minimum`..`maximum`, inclusive. */
export function drawInteger(random: RandomSource, minimum: number, maximum: number): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function drawSeed(random: RandomSource): number {
  return drawInteger(random, 0, MAX_SEED);
}

/** Draws, in random order, up to `count` of the `values` that satisfy `predicate`, which is evaluated lazily. */
export function drawSample<Value>(
  random: RandomSource,
  values: readonly Value[],
  count: number,
  predicate: (value: Value) => boolean = () => true,
): Value[] {
  const remainingValues = values.slice();
  const sample: Value[] = [];
  while (sample.length < count && remainingValues.length > 0) {
    const index = drawInteger(random, 0, remainingValues.length - 1);
    const value = remainingValues[index] as Value;
    // Moving the last value into the gap removes the drawn one in constant time.
    remainingValues.copyWithin(index, -1).pop();
    if (predicate(value)) sample.push(value);
  }
  return sample;
}

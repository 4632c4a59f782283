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

import fc from 'fast-check';

import { createRange } from './collections';
import { createSeededRandom, drawSample } from './random';

function isEven(value: number) {
  return value % 2 === 0;
}

test('an unlimited sample holds each matching value once', () => {
  fc.assert(
    fc.property(fc.nat(), fc.uniqueArray(fc.nat()), (seed, values) => {
      const sample = drawSample(createSeededRandom(seed), values, Infinity, isEven);

      expect(sample.sort()).toEqual(values.filter(isEven).sort());
    }),
  );
});

test('a sample has `count` values when enough match', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(50), (seed, count) => {
      expect(drawSample(createSeededRandom(seed), createRange(100), count, isEven)).toHaveLength(
        count,
      );
    }),
  );
});

test('every value can be drawn first', () => {
  const firstValues = createRange(100).flatMap((seed) =>
    drawSample(createSeededRandom(seed), createRange(5), 1),
  );

  expect(new Set(firstValues).size).toBe(5);
});

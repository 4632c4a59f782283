import { array, assert, integer, property, record } from 'fast-check';
import { numericSort } from 'simple-statistics';

import { separateSpans } from './labelPlacement';

test('spans that already fit do not move', () => {
  const spans = [
    { center: 20, size: 10 },
    { center: 60, size: 10 },
  ];

  expect(separateSpans(spans, [0, 100])).toEqual(spans);
});

test('separated spans lie in the interval without overlap', () => {
  const spanArbitrary = record({
    center: integer({ min: 0, max: 100 }),
    size: integer({ min: 1, max: 20 }),
  });
  assert(
    property(array(spanArbitrary, { maxLength: 5 }), (spans) => {
      const spanEdges = separateSpans(spans, [0, 100]).flatMap(({ center, size }) => [
        center - size / 2,
        center + size / 2,
      ]);
      const edges = [0, ...spanEdges, 100];

      expect(edges).toEqual(numericSort(edges));
    }),
  );
});

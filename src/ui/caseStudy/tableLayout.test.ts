import * as fc from 'fast-check';
import { sum } from 'simple-statistics';

import { layOutTable } from './tableLayout';

const table = {
  columns: ['Audit', 'Auditor', 'Evidence', 'Grade'],
  rows: [['26-03', 'Pak', '2 of 30 fee waivers unsigned', 'Minor']],
};

test('uses 14 pt cells where the table fits with them', () => {
  expect(layOutTable(table, 270, 1)).toMatchObject({
    cellVariant: 'secondary',
    isOverflowing: false,
  });
});

test('uses 12 pt cells where that avoids scrolling', () => {
  expect(layOutTable(table, 230, 1)).toMatchObject({
    cellVariant: 'caption',
    isOverflowing: false,
  });
});

test('overflows when enlarged text does not fit', () => {
  expect(layOutTable(table, 270, 2).isOverflowing).toBe(true);
});

test('gives additional width only to the column that wraps', () => {
  const narrowWidths = layOutTable(table, 270, 1).columnWidths;

  const { columnWidths } = layOutTable(table, 300, 1);

  expect(columnWidths.map((width, index) => width > narrowWidths[index])).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

test('fills the available width exactly unless it overflows', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 200, max: 640 }),
      fc.constantFrom(0.85, 1, 1.3, 2),
      (availableWidth, textScale) => {
        const { columnWidths, columnGap, isOverflowing } = layOutTable(
          table,
          availableWidth,
          textScale,
        );
        fc.pre(!isOverflowing);

        expect(sum(columnWidths) + columnGap * (columnWidths.length - 1)).toBeCloseTo(
          availableWidth,
        );
      },
    ),
  );
});

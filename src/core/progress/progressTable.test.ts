import fc from 'fast-check';

import { buildItemProgress } from '../../../test/builders/userData';
import {
  createProgressTable,
  deleteItemProgress,
  getItemProgress,
  hasItemProgress,
  listItemProgress,
  setItemProgress,
} from './progressTable';

const recordsArbitrary = fc
  .uniqueArray(fc.nat(500), { size: 'medium' })
  .map((numbers) => numbers.map((number) => buildItemProgress(`F${number}`)));

test('finds each record by its item id', () => {
  fc.assert(
    fc.property(recordsArbitrary, (records) => {
      const table = createProgressTable(records);

      expect(records.map(({ itemId }) => getItemProgress(table, itemId))).toEqual(records);
    }),
  );
});

test('lists each record once', () => {
  fc.assert(
    fc.property(recordsArbitrary, (records) => {
      const listedIds = listItemProgress(createProgressTable(records)).map(({ itemId }) => itemId);

      expect(listedIds.sort()).toEqual(records.map(({ itemId }) => itemId).sort());
    }),
  );
});

test('replaces the record that has the same item id', () => {
  const table = createProgressTable([buildItemProgress('F1')]);

  setItemProgress(table, buildItemProgress('F1', { box: 4 }));

  expect(listItemProgress(table)).toMatchObject([{ box: 4 }]);
});

test('has progress until its last record is deleted', () => {
  const table = createProgressTable([buildItemProgress('F1')]);
  expect(hasItemProgress(table)).toBe(true);

  deleteItemProgress(table, 'F1');

  expect(hasItemProgress(table)).toBe(false);
});

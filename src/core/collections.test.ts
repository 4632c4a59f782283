import fc from 'fast-check';

import { createRange, createRecord, groupBy, sortBy } from './collections';

test('groupBy keeps the order of the keys and of the values', () => {
  const groups = groupBy(['bb', 'a', 'cc'], (word) => word.length);

  expect([...groups]).toEqual([
    [2, ['bb', 'cc']],
    [1, ['a']],
  ]);
});

describe('sortBy', () => {
  test('orders numeric keys by value', () => {
    fc.assert(
      fc.property(fc.array(fc.integer()), (values) => {
        expect(sortBy(values, (value) => value)).toEqual(
          values.toSorted((first, second) => first - second),
        );
      }),
    );
  });

  test('keeps the order of values with equal keys', () => {
    expect(sortBy(['b2', 'a9', 'b1'], (word) => word[0])).toEqual(['a9', 'b2', 'b1']);
  });

  test('does not mutate its input', () => {
    const values = [2, 1];

    sortBy(values, (value) => value);

    expect(values).toEqual([2, 1]);
  });
});

test('createRecord maps each key to its value', () => {
  expect(createRecord(['a', 'bb'], (key) => key.length)).toEqual({ a: 1, bb: 2 });
});

test('createRange counts from 0', () => {
  expect(createRange(3)).toEqual([0, 1, 2]);
});

export function groupBy<Key, Value>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Returns a copy of `values` in ascending key order. The sort is stable, and computes each key once. */
export function sortBy<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string | number,
): Value[] {
  return values
    .map((value) => ({ value, key: getKey(value) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ value }) => value);
}

export function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)])) as Record<Key, Value>;
}

/** Returns [0, 1, ..., length - 1]. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_value, index) => index);
}

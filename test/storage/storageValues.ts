import type { KeyValueStorage, StorageInstances } from '../../src/services/KeyValueStorage';

export function readValues(storage: KeyValueStorage): Record<string, string> {
  return Object.fromEntries(storage.getAllKeys().map((key) => [key, storage.getString(key)]));
}

export function readAllValues(instances: StorageInstances): Record<string, string>[] {
  return Object.values(instances).map(readValues);
}

/** Simulates a rollback of `storage` to the `values` that `readValues` returned earlier. */
export function restoreValues(storage: KeyValueStorage, values: Record<string, string>) {
  storage.clearAll();
  for (const [key, value] of Object.entries(values)) storage.set(key, value);
}

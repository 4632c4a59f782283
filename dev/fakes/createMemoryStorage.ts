import type { KeyValueStorage, StorageInstances } from '../../src/services/KeyValueStorage';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
}

export function createMemoryInstances(): StorageInstances {
  return {
    main: createMemoryStorage(),
    snapshot: createMemoryStorage(),
    entitlement: createMemoryStorage(),
  };
}

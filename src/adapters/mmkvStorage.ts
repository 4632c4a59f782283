import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage, StorageInstances } from '../services/KeyValueStorage';

/** Opens the MMKV instance `id`. `set`, `remove` and `clearAll` throw when their write fails. */
export function createMmkvStorage(id: string): KeyValueStorage {
  // With the default strategy, one corrupt byte discards every key.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove(key) {
      // MMKV returns false both for a missing key and for a failed write.
      if (!mmkv.remove(key) && mmkv.contains(key))
        throw new Error(`remove failed for key "${key}" in MMKV instance "${id}"`);
    },
    getAllKeys: () => mmkv.getAllKeys(),
    clearAll() {
      // MMKV does not report a failed `clearAll`.
      mmkv.clearAll();
      if (mmkv.getAllKeys().length > 0)
        throw new Error(`clearAll failed for MMKV instance "${id}"`);
    },
  };
}

export function createMmkvInstances(): StorageInstances {
  return {
    main: createMmkvStorage('main'),
    snapshot: createMmkvStorage('snapshot'),
    entitlement: createMmkvStorage('entitlement'),
  };
}

import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage, StorageInstances } from '../services/KeyValueStorage';

export function createMmkvStorage(id: string): KeyValueStorage {
  // With the default strategy, one corrupt byte discards every key.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
    clearAll: () => mmkv.clearAll(),
  };
}

export function createMmkvInstances(): StorageInstances {
  return {
    main: createMmkvStorage('main'),
    snapshot: createMmkvStorage('snapshot'),
    entitlement: createMmkvStorage('entitlement'),
  };
}

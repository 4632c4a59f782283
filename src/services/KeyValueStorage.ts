/** Synchronous string storage without transactions. */
export interface KeyValueStorage {
  getString: (key: string) => string | undefined;
  /** Throws when the value cannot be written, for example on a full disk. */
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
  clearAll: () => void;
}

/** Separate instances, so that damage to one file leaves the others intact. */
export interface StorageInstances {
  main: KeyValueStorage;
  snapshot: KeyValueStorage;
  entitlement: KeyValueStorage;
}

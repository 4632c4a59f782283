import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { PENDING_BATCH_KEY, type Batch } from './storageFormat';

/** Applies `batch` atomically: after an interruption, the next launch finds it under PENDING_BATCH_KEY. */
export function writeBatch(storage: KeyValueStorage, batch: Batch): void {
  storage.set(PENDING_BATCH_KEY, JSON.stringify(batch));
  for (const [key, value] of Object.entries(batch)) {
    if (value === null) storage.remove(key);
    else storage.set(key, value);
  }
  storage.remove(PENDING_BATCH_KEY);
}

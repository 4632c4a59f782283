import type { UserData } from '../src/core/userData';
import type { StorageInstances } from '../src/services/KeyValueStorage';
import { diffState } from '../src/state/persistence/diffState';
import { loadUserData } from '../src/state/persistence/loadUserData';
import { StorageWriter } from '../src/state/persistence/StorageWriter';
import { rootReducer } from '../src/state/rootReducer';
import { userDataReplaced } from '../src/state/sharedActions';

/** Replaces the stored user data before a launch, through the app's own persistence code. */
export function saveUserData(storage: StorageInstances, userData: UserData): void {
  const loaded = loadUserData(storage);
  const writer = new StorageWriter(storage, loaded);
  const storedState = rootReducer(undefined, userDataReplaced(loaded.userData));
  writer.queueReplacement(
    diffState(storedState, rootReducer(storedState, userDataReplaced(userData))),
  );
  if (!writer.flush()) throw new Error('storage.main rejected a write of userData');
}

import { configureStore, type Store } from '@reduxjs/toolkit';

import { entitlementSchema, FREE_ENTITLEMENT } from '../core/entitlement/types';
import { clockRead } from './clock';
import { accessChecked } from './entitlement/entitlementSlice';
import { hasNewerSchemaVersion, loadUserData } from './persistence/loadUserData';
import { createPersistenceMiddleware } from './persistence/persistenceMiddleware';
import { createSnapshotMiddleware } from './persistence/snapshotMiddleware';
import { ENTITLEMENT_KEY, parseStoredValue } from './persistence/storageFormat';
import { StorageWriter } from './persistence/StorageWriter';
import { rootReducer } from './rootReducer';
import { userDataReplaced } from './sharedActions';
import type { AppDispatch, RootState, ThunkDependencies } from './types';

type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the Redux store from the saved data. Returns null when a newer app version wrote that data. */
export function createAppStore(dependencies: ThunkDependencies): AppStore | null {
  const { storage, clock } = dependencies;
  if (hasNewerSchemaVersion(storage)) return null;

  const loaded = loadUserData(storage);
  const preloadedState: RootState = {
    ...rootReducer(undefined, userDataReplaced(loaded.userData)),
    entitlement:
      parseStoredValue(entitlementSchema, storage.entitlement.getString(ENTITLEMENT_KEY)) ??
      FREE_ENTITLEMENT,
    storageStatus: { hasUnsavedChanges: false, loadNotice: loaded.loadNotice },
  };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole progress table on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createSnapshotMiddleware(),
        createPersistenceMiddleware(new StorageWriter(storage, loaded)),
      ),
  });
  store.dispatch(clockRead(clock.getNowMs()));
  store.dispatch(accessChecked(clock.getNowMs()));
  return store;
}

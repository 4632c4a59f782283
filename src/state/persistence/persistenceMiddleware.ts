import { createAction, type Middleware } from '@reduxjs/toolkit';

import { userDataReplaced } from '../sharedActions';
import type { RootState } from '../types';
import { selectUserData } from '../userData';
import { diffState } from './diffState';
import { saveAttempted } from './storageStatusSlice';
import type { StorageWriter } from './StorageWriter';

export const snapshotRequested = createAction('persistence/snapshotRequested');

/** Saves the records that an action changed before `dispatch` returns, and retries earlier failures. */
export function createPersistenceMiddleware(writer: StorageWriter): Middleware<object, RootState> {
  return (store) => (next) => (action) => {
    const previousState = store.getState();
    const result = next(action);
    const state = store.getState();

    if (state.entitlement !== previousState.entitlement) writer.queueEntitlement(state.entitlement);
    const batch = diffState(previousState, state);
    if (userDataReplaced.match(action)) writer.queueReplacement(batch);
    else writer.queueBatch(batch);

    const wasSaved = !state.storageStatus.hasUnsavedChanges;
    const isSaved = writer.flush();
    if (isSaved !== wasSaved) next(saveAttempted({ isSaved }));

    if (snapshotRequested.match(action)) writer.saveSnapshot(() => selectUserData(state));
    return result;
  };
}

import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { SECOND_MS } from '../../core/time';
import { examSubmitted } from '../exam/examSlice';
import { foregroundChanged, userDataReplaced } from '../sharedActions';
import { selectActiveSession } from '../study/studySelectors';
import type { RootState } from '../types';
import { snapshotRequested } from './persistenceMiddleware';

/** A snapshot serializes all user data, so it waits until the summary has painted. */
const SNAPSHOT_DELAY_MS = SECOND_MS;

function hasSessionEnded(state: RootState, previousState: RootState): boolean {
  const previousSession = selectActiveSession(previousState);
  return previousSession !== undefined && previousSession.id !== selectActiveSession(state)?.id;
}

/** Requests a snapshot after a session, an exam, a reset or an import, and on leaving the foreground. */
export function createSnapshotMiddleware(): Middleware<object, RootState> {
  const listeners = createListenerMiddleware<RootState>();
  listeners.startListening({
    predicate: (action, state, previousState) =>
      isAnyOf(examSubmitted, userDataReplaced)(action) || hasSessionEnded(state, previousState),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      await listenerApi.delay(SNAPSHOT_DELAY_MS);
      listenerApi.dispatch(snapshotRequested());
    },
  });
  listeners.startListening({
    actionCreator: foregroundChanged,
    effect: ({ payload }, { dispatch }) => {
      if (!payload.isForeground) dispatch(snapshotRequested());
    },
  });
  return listeners.middleware;
}

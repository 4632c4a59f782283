import { clockRead } from './clock';
import { accessChecked } from './entitlement/entitlementSlice';
import { receiveStoreEntitlement } from './entitlement/purchaseThunks';
import { updateExamClock } from './exam/examThunks';
import { foregroundChanged } from './sharedActions';
import type { AppThunk } from './types';

/** Updates the date and the exam clock. */
export function refreshTime(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(clockRead(clock.getNowMs()));
    dispatch(updateExamClock());
  };
}

function handleForeground(): AppThunk {
  return (dispatch, _getState, { clock, purchases }) => {
    dispatch(refreshTime());
    dispatch(accessChecked(clock.getNowMs()));
    // The result arrives through `subscribeToEntitlement`. After a failure the cached entitlement applies.
    void purchases.getEntitlement();
  };
}

/** Subscribes the state to device events. Returns the unsubscribe function. */
export function connectServices(): AppThunk<() => void> {
  return (dispatch, _getState, { clock, lifecycle, purchases }) => {
    const unsubscribeFromEntitlement = purchases.subscribeToEntitlement((storeEntitlement) => {
      dispatch(receiveStoreEntitlement(storeEntitlement));
    });
    const unsubscribeFromForeground = lifecycle.subscribeToForeground((isForeground) => {
      dispatch(foregroundChanged({ isForeground, nowMs: clock.getNowMs() }));
      if (isForeground) dispatch(handleForeground());
    });
    dispatch(handleForeground());
    return () => {
      unsubscribeFromEntitlement();
      unsubscribeFromForeground();
    };
  };
}

/** Calls `listener` each time the app enters the foreground. Returns the unsubscribe function. */
export function subscribeToForegroundEntry(listener: () => void): AppThunk<() => void> {
  return (_dispatch, _getState, { lifecycle }) =>
    lifecycle.subscribeToForeground((isForeground) => {
      if (isForeground) listener();
    });
}

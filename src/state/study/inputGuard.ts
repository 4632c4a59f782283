import type { AppThunk } from '../types';
import { inputAccepted } from './sessionViewSlice';

const DOUBLE_TAP_INTERVAL_MS = 250;

/**
 * Returns false for a tap within DOUBLE_TAP_INTERVAL_MS of the last accepted one, so that the second
 * tap of a double tap cannot act on the next item. A rejected tap does not restart the interval.
 */
export function acceptInput(): AppThunk<boolean> {
  return (dispatch, getState, { clock }) => {
    const nowMs = clock.getNowMs();
    if (Math.abs(nowMs - getState().sessionView.lastInputAtMs) < DOUBLE_TAP_INTERVAL_MS)
      return false;
    dispatch(inputAccepted(nowMs));
    return true;
  };
}

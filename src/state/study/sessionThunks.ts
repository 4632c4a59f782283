import { getResumedContent } from '../../core/session/derivedDrafts';
import type { DraftContext } from '../../core/session/sessionDrafts';
import type { SessionDraft } from '../../core/session/types';
import { toTimestamp } from '../../core/time';
import { clockRead } from '../clock';
import { accessChecked } from '../entitlement/entitlementSlice';
import type { AppThunk } from '../types';
import { itemStopwatchRestarted } from './sessionViewSlice';
import { selectActiveSession, selectStudyContext } from './studySelectors';
import { sessionResumed, sessionStarted } from './studySlice';

/** Updates the date and the entitlement from the clock, and returns the inputs of selection. */
export function prepareDraftContext(): AppThunk<DraftContext> {
  return (dispatch, getState, { clock, contentIndex, random }) => {
    dispatch(clockRead(clock.getNowMs()));
    dispatch(accessChecked(clock.getNowMs()));
    return { ...selectStudyContext(getState(), contentIndex), random };
  };
}

/** Abandons the active session and starts a new one. */
export function startSession(draft: SessionDraft): AppThunk {
  return (dispatch, _getState, { clock, generateId }) => {
    const nowMs = clock.getNowMs();
    dispatch(sessionStarted({ ...draft, id: generateId(), startedAt: toTimestamp(nowMs) }));
    dispatch(itemStopwatchRestarted(nowMs));
  };
}

export function resumeSession(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const session = selectActiveSession(getState());
    if (!session) return;
    const content = getResumedContent(dispatch(prepareDraftContext()), session);
    const nowMs = clock.getNowMs();
    dispatch(sessionResumed({ ...content, sessionId: session.id, resumedAt: toTimestamp(nowMs) }));
    dispatch(itemStopwatchRestarted(nowMs));
  };
}

import type { DraftFactory } from '../../core/session/sessionDrafts';
import { showToast } from '../../state/feedback';
import { useAppDispatch } from '../../state/hooks';
import { prepareDraftContext, startSession } from '../../state/study/sessionThunks';
import { useAppNavigation } from '../navigation';
import { useGuardedHandler } from './useGuardedHandler';

/** Returns a function that starts a session and shows it. */
export function useOpenSession(): (createDraft: DraftFactory) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (createDraft) => {
    const draft = createDraft(dispatch(prepareDraftContext()));
    if (draft.items.length === 0) {
      dispatch(showToast('info', 'No unlocked items here'));
      return;
    }
    // Navigating first unfocuses the calling screen, so that it does not render the new session.
    navigation.navigate('Session', undefined, { pop: true });
    dispatch(startSession(draft));
  };
}

/** `useOpenSession` as a tap handler: a double tap starts one session and does not answer its first item. */
export function useStartSession(): (createDraft: DraftFactory) => void {
  return useGuardedHandler(useOpenSession());
}

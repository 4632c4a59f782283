import { showToast } from '../../state/feedback';
import { useAppDispatch } from '../../state/hooks';
import { startSession, type DraftFactory } from '../../state/study/sessionThunks';
import { useAppNavigation } from '../navigation';
import { useGuardedHandler } from './useGuardedHandler';

/** Returns a function that starts a session and shows it. */
export function useOpenSession(): (createDraft: DraftFactory) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (createDraft) => {
    if (dispatch(startSession(createDraft)))
      navigation.navigate('Session', undefined, { pop: true });
    else dispatch(showToast('info', 'No unlocked items here'));
  };
}

/** `useOpenSession` as a tap handler: a double tap starts one session and does not answer its first item. */
export function useStartSession(): (createDraft: DraftFactory) => void {
  return useGuardedHandler(useOpenSession());
}

import { useAppDispatch } from '../../state/hooks';
import { resumeSession } from '../../state/study/sessionThunks';
import { useAppNavigation } from '../navigation';
import { useGuardedHandler } from './useGuardedHandler';

/** Returns a tap handler that opens the active session at its next unanswered item. */
export function useResumeSession(): () => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return useGuardedHandler(() => {
    dispatch(resumeSession());
    navigation.navigate('Session');
  });
}

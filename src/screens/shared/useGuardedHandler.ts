import { useAppDispatch } from '../../state/hooks';
import { acceptInput } from '../../state/study/inputGuard';

/** Wraps `handler` so that the second tap of a double tap does not call it. */
export function useGuardedHandler<Parameters extends unknown[]>(
  handler: (...parameters: Parameters) => void,
): (...parameters: Parameters) => void {
  const dispatch = useAppDispatch();
  return (...parameters) => {
    if (dispatch(acceptInput())) handler(...parameters);
  };
}

import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';

/** Runs a slow, synchronous `action` once, after the busy state that `startAction` sets has painted. */
export function useBusyAction(action: () => void): { isBusy: boolean; startAction: () => void } {
  const [isBusy, setIsBusy] = useState(false);
  const isBusyPainted = useDeferredValue(isBusy);
  const runAction = useEffectEvent(action);
  useEffect(() => {
    if (isBusyPainted) runAction();
  }, [isBusyPainted]);
  return { isBusy, startAction: () => setIsBusy(true) };
}

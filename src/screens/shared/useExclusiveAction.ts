import { useRef } from 'react';

/** Returns a function that starts `action` unless an earlier one is still running. */
export function useExclusiveAction(): (action: () => Promise<void>) => void {
  const isRunningRef = useRef(false);
  return (action) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void action().finally(() => {
      isRunningRef.current = false;
    });
  };
}

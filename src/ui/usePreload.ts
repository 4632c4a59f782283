import { startTransition, useEffect, useState } from 'react';

/**
 * Returns whether to mount content that is not always visible. It becomes true when `isVisible`
 * does, or in an interruptible render after `delayMs`, and then stays true.
 */
export function usePreload(isVisible: boolean, delayMs: number): boolean {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isMounted) return undefined;
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), delayMs);
    return () => clearTimeout(timer);
  }, [isMounted, delayMs]);

  return isMounted;
}

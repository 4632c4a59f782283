import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * Mounts `children` in an interruptible render, so that the tap that shows them paints first. Unlike
 * with `useDeferredValue`, a nested Deferred waits for one more render.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted && children;
}

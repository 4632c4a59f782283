import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that the tap that shows them paints first. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

const PRELOAD_DELAY_MS = 1000;

/** Rethrows the render `error` of a tab only once that tab is focused. */
function DeferredError({ error }: FallbackProps): ReactNode {
  if (useIsFocused()) throw error;
  return null;
}

/** Mounts a tab when it is opened, or earlier in an interruptible render, so that opening it is quick. */
export function PreloadedTab({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isMounted && <ErrorBoundary FallbackComponent={DeferredError}>{children}</ErrorBoundary>;
}

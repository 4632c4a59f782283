import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { usePreload } from '../ui/usePreload';

const PRELOAD_DELAY_MS = 1000;

/** Rethrows the render `error` of a tab only once that tab is focused. */
function DeferredError({ error }: FallbackProps): ReactNode {
  if (useIsFocused()) throw error;
  return null;
}

/** Mounts a tab when it is opened, or earlier in an interruptible render, so that opening it is quick. */
export function PreloadedTab({ children }: { children: ReactNode }): ReactNode {
  const isMounted = usePreload(useIsFocused(), PRELOAD_DELAY_MS);
  return isMounted && <ErrorBoundary FallbackComponent={DeferredError}>{children}</ErrorBoundary>;
}

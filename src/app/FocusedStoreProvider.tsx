import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

import { useAppNavigation } from '../screens/navigation';
import { createPausableStore } from '../state/createPausableStore';
import type { RootState } from '../state/types';

/**
 * Runs the selectors of a screen only while it is focused. Otherwise each answer would recompute
 * the statistics of every mounted tab. A screen that regains focus paints first, and then updates.
 */
export function FocusedStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  // `navigation.isFocused` turns false within `navigate`, before the effect below can pause the store.
  const [screenStore] = useState(() => createPausableStore(store, () => navigation.isFocused()));
  const isFocused = useIsFocused();
  const isFocusPainted = useDeferredValue(isFocused) && isFocused;

  useEffect(() => {
    if (isFocusPainted) screenStore.resume();
    else screenStore.pause();
  }, [screenStore, isFocusPainted]);

  return <Provider store={screenStore}>{children}</Provider>;
}

import { useMemo, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

import { useAppNavigation } from '../screens/navigation';
import { selectIsPremium } from '../state/entitlement/entitlementSlice';
import type { RootState } from '../state/types';

/**
 * Notifies the selectors of a screen while it is focused, on focus, and when `premium` changes.
 * Otherwise each answer would recompute the statistics of every mounted tab.
 */
export function FocusedStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  const focusedStore = useMemo(() => {
    function subscribe(listener: () => void): () => void {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      let wasPremium = selectIsPremium(store.getState());
      const unsubscribeFromStore = store.subscribe(() => {
        // A hidden screen must not keep text that has become locked.
        const isPremium = selectIsPremium(store.getState());
        if (navigation.isFocused() || isPremium !== wasPremium) listener();
        wasPremium = isPremium;
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    }
    return { ...store, subscribe };
  }, [store, navigation]);
  return <Provider store={focusedStore}>{children}</Provider>;
}

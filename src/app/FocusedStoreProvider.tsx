import { useMemo, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

import { useAppNavigation } from '../screens/navigation';

/**
 * Notifies the selectors of a screen only while it is focused, and once when it regains focus.
 * Otherwise each answer would recompute the statistics of every mounted tab.
 */
export function FocusedStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useStore();
  const navigation = useAppNavigation();
  const focusedStore = useMemo(() => {
    function subscribe(listener: () => void): () => void {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) listener();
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

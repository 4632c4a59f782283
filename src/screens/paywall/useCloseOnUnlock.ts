import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation, type ContentTarget } from '../navigation';
import { useOpenTarget } from '../shared/useOpenContent';

/** Closes the Paywall and opens `target` after a purchase, a restore or a late approval. */
export function useCloseOnUnlock(isUnlocked: boolean, target: ContentTarget | undefined): void {
  const navigation = useAppNavigation();
  const openTarget = useOpenTarget();
  const shouldClose = useIsFocused() && isUnlocked;
  const closePaywall = useEffectEvent(() => {
    navigation.goBack();
    if (target) openTarget(target);
  });
  useEffect(() => {
    if (shouldClose) closePaywall();
  }, [shouldClose]);
}

import type { Store } from '@reduxjs/toolkit';

import { selectIsPremium } from './entitlement/entitlementSlice';
import type { RootState } from './types';

export interface PausableStore extends Store<RootState> {
  pause: () => void;
  /** Notifies the subscribers at once, so that they read the changes that they missed. */
  resume: () => void;
}

/**
 * Wraps `store`, and skips its notifications while the wrapper is paused or `isActive` returns false.
 * A change of `premium` is never skipped, because a hidden screen must not keep text that has
 * become locked.
 */
export function createPausableStore(
  store: Store<RootState>,
  isActive: () => boolean,
): PausableStore {
  const listeners = new Set<() => void>();
  let isPaused = false;

  function subscribe(listener: () => void): () => void {
    let wasPremium = selectIsPremium(store.getState());
    const unsubscribe = store.subscribe(() => {
      const isPremium = selectIsPremium(store.getState());
      if ((!isPaused && isActive()) || isPremium !== wasPremium) listener();
      wasPremium = isPremium;
    });
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  }

  return {
    ...store,
    subscribe,
    pause() {
      isPaused = true;
    },
    resume() {
      isPaused = false;
      for (const listener of listeners) listener();
    },
  };
}

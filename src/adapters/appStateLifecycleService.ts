import { AppState } from 'react-native';

import type { LifecycleService } from '../services/LifecycleService';

export const appStateLifecycleService: LifecycleService = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (appState) =>
      listener(appState === 'active'),
    );
    return () => subscription.remove();
  },
};

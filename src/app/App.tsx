import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { createContentIndex } from '../core/content/contentIndex';
import type { ContentPack } from '../core/content/types';
import { DEFAULT_SETTINGS } from '../core/settings';
import { NewerDataScreen } from '../screens/recovery/NewerDataScreen';
import type { Services } from '../services/Services';
import { createAppStore } from '../state/createAppStore';
import { ContentIndexContext } from '../state/hooks';
import { AppContent } from './AppContent';
import { SystemTextScaleContext, ThemeProvider } from './ThemeProvider';
import { useAreFontsReady } from './useAreFontsReady';

interface AppProps {
  services: Services;
  contentPack: ContentPack;
}

/** Reads its props once, when it mounts. */
export function App({ services, contentPack }: AppProps): ReactNode {
  const [contentIndex] = useState(() => createContentIndex(contentPack));
  const [store] = useState(() => createAppStore({ ...services, contentIndex }));
  const { subscribeToTextScale, getTextScale } = services.systemTextScale;
  const systemTextScale = useSyncExternalStore(subscribeToTextScale, getTextScale);
  // The splash screen stays until the first content appears.
  if (!useAreFontsReady()) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SystemTextScaleContext value={systemTextScale}>
          {store ? (
            <Provider store={store}>
              <ContentIndexContext value={contentIndex}>
                <AppContent />
              </ContentIndexContext>
            </Provider>
          ) : (
            <ThemeProvider theme={DEFAULT_SETTINGS.theme} textScale={DEFAULT_SETTINGS.textScale}>
              <NewerDataScreen />
            </ThemeProvider>
          )}
        </SystemTextScaleContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

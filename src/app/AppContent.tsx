import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RenderErrorScreen } from '../screens/recovery/RenderErrorScreen';
import { StorageBanner } from '../screens/recovery/StorageBanner';
import { useAppSelector } from '../state/hooks';
import { selectSettings } from '../state/settings';
import { OverlayHost } from '../ui/overlays/Overlay';
import { ReminderProvider } from './ReminderProvider';
import { RootNavigator } from './RootNavigator';
import { ThemeProvider } from './ThemeProvider';
import { useDeviceEvents } from './useDeviceEvents';

export function AppContent(): ReactNode {
  const theme = useAppSelector((state) => selectSettings(state).theme);
  const textScale = useAppSelector((state) => selectSettings(state).textScale);
  useDeviceEvents();
  return (
    <ThemeProvider theme={theme} textScale={textScale}>
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
        <OverlayHost>
          <StorageBanner />
          {/* Measures the insets again, because the banner can cover the top one. */}
          <SafeAreaProvider>
            <ReminderProvider>
              <RootNavigator />
            </ReminderProvider>
          </SafeAreaProvider>
        </OverlayHost>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

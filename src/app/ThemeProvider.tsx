import { StatusBar } from 'expo-status-bar';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { Settings } from '../core/settings';
import { Column } from '../ui/Stack';
import { createTheme } from '../ui/theme/theme';

/** The current value of `Services.systemTextScale`. */
export const SystemTextScaleContext = createContext(1);

interface ThemeProviderProps extends Pick<Settings, 'theme' | 'textScale'> {
  children: ReactNode;
}

export function ThemeProvider({ theme, textScale, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const systemTextScale = use(SystemTextScaleContext);
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const appTheme = createTheme(isDark, systemTextScale * textScale);
  return (
    <PaperProvider theme={appTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Column isFlexible style={{ backgroundColor: appTheme.palette.background }}>
        {children}
      </Column>
    </PaperProvider>
  );
}

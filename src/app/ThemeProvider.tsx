import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { Settings } from '../core/settings';
import { Column } from '../ui/Stack';
import { createPaperTheme } from '../ui/theme/paperTheme';
import { AppThemeContext, createTheme } from '../ui/theme/theme';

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
  const barStyle = isDark ? 'light' : 'dark';

  // System views, such as the share sheet and toasts, follow this override.
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme), [theme]);

  return (
    <AppThemeContext value={appTheme}>
      <PaperProvider theme={createPaperTheme(appTheme)}>
        <StatusBar style={barStyle} />
        <NavigationBar style={barStyle} />
        <Column isFlexible style={{ backgroundColor: appTheme.palette.background }}>
          {children}
        </Column>
      </PaperProvider>
    </AppThemeContext>
  );
}

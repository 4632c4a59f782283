import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { AppTheme } from './theme';
import { FONT_FAMILIES } from './tokens';

/** Holds only what Paper reads, because each of its cards and buttons deep-copies the theme on mount. */
export function createPaperTheme({ isDark, palette }: AppTheme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onTone,
      primaryContainer: palette.primaryContainer,
      onPrimaryContainer: palette.primary,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      surfaceVariant: palette.surface,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.outline,
      outlineVariant: palette.outline,
      error: palette.error,
      errorContainer: palette.errorContainer,
      backdrop: palette.backdrop,
      elevation: { ...baseTheme.colors.elevation, level3: palette.surface },
    },
  };
}

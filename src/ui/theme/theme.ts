import { StyleSheet, type TextStyle } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import { createRecord } from '../../core/collections';
import { DARK_PALETTE, LIGHT_PALETTE, type ColorName, type Palette } from './palettes';
import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from './tokens';

const LARGE_TEXT_SCALE = 1.4;
const TEXT_VARIANT_NAMES = Object.keys(TEXT_VARIANTS) as TextVariant[];
const COLOR_NAMES = Object.keys(LIGHT_PALETTE) as ColorName[];

interface AppTheme extends MD3Theme {
  palette: Palette;
  /** The system's text scale multiplied by the app's. */
  textScale: number;
  /** Whether side-by-side layouts must stack to leave room for their text. */
  hasLargeText: boolean;
  /** Built once per theme, because every text uses one of each. */
  textVariantStyles: Record<TextVariant, TextStyle>;
  textColorStyles: Record<ColorName, TextStyle>;
}

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export function createTheme(isDark: boolean, textScale: number): AppTheme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return {
    ...baseTheme,
    palette,
    textScale,
    hasLargeText: textScale >= LARGE_TEXT_SCALE,
    textVariantStyles: StyleSheet.create(
      createRecord(TEXT_VARIANT_NAMES, (variant) => ({
        ...getFontStyle(variant, textScale),
        flexShrink: 1,
      })),
    ),
    textColorStyles: StyleSheet.create(
      createRecord(COLOR_NAMES, (name) => ({ color: palette[name] })),
    ),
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

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Applies `textScale` to `variant`. Text that uses the result sets `allowFontScaling` to false. */
export function getFontStyle(variant: TextVariant, textScale: number): FontStyle {
  const { fontFamily, fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(textScale, maxScale);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

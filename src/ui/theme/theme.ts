import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { createRecord } from '../../core/collections';
import { DARK_PALETTE, LIGHT_PALETTE, type ColorName, type Palette } from './palettes';
import { TEXT_VARIANTS, type TextVariant } from './tokens';

const LARGE_TEXT_SCALE = 1.4;
const TEXT_VARIANT_NAMES = Object.keys(TEXT_VARIANTS) as TextVariant[];
const COLOR_NAMES = Object.keys(LIGHT_PALETTE) as ColorName[];

export interface AppTheme {
  isDark: boolean;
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
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return {
    isDark,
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
  };
}

export const AppThemeContext = createContext<AppTheme | null>(null);

export function useAppTheme(): AppTheme {
  const theme = use(AppThemeContext);
  if (!theme) throw new Error('useAppTheme requires an AppThemeContext provider');
  return theme;
}

/** Applies `textScale` to `variant`. Text that uses the result sets `allowFontScaling` to false. */
export function getFontStyle(variant: TextVariant, textScale: number): FontStyle {
  const { fontFamily, fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(textScale, maxScale);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

import type { ViewStyle } from 'react-native';

import type { Palette, Tone } from './palettes';
import { RADIUS } from './tokens';

/** Returns the border and background of a box: tinted with `tone`, or neutral without it. */
export function getOutlinedStyle(palette: Palette, tone: Tone | undefined): ViewStyle {
  return {
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: tone ? palette[tone] : palette.outline,
    backgroundColor: tone ? palette[`${tone}Container`] : palette.surface,
  };
}

import type { ViewStyle } from 'react-native';

import type { Palette, Tone } from '../theme/palettes';
import { RADIUS } from '../theme/tokens';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** The color of a dot before the label. */
  tone?: Tone;
}

export interface ChoiceGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Returns the outlined box of a selectable control, tinted when it has a `tone`. */
export function getOutlinedStyle(palette: Palette, tone: Tone | undefined): ViewStyle {
  return {
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: tone ? palette[tone] : palette.outline,
    backgroundColor: tone ? palette[`${tone}Container`] : palette.surface,
  };
}

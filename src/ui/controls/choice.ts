import type { Tone } from '../theme/palettes';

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

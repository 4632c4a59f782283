import { useWindowDimensions } from 'react-native';

import { useAppTheme } from '../../../ui/theme/theme';

/** The width of the exam header's buttons, icons and padding. */
const CONTROLS_WIDTH = 210;
/** The width of the longest position and countdown texts at a text scale of 1. */
const TEXT_WIDTH = 138;

/** True when the exam header is too narrow for the grid button, which the footer then shows. */
export function useHasCompactToolbar(): boolean {
  const { width } = useWindowDimensions();
  const { textScale } = useAppTheme();
  return width < CONTROLS_WIDTH + TEXT_WIDTH * textScale;
}

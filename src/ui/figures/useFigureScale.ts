import { useAppTheme } from '../theme/theme';
import { TEXT_VARIANTS } from '../theme/tokens';

/** Returns the factor by which the text size setting enlarges a figure's labels; at least 1. */
export function useFigureScale(): number {
  const { textScale } = useAppTheme();
  return Math.min(Math.max(textScale, 1), TEXT_VARIANTS.caption.maxScale);
}

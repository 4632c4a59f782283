import type { ReactNode } from 'react';
import { G, Text } from 'react-native-svg';

import { LABEL_FONT_SIZE } from '../../../core/figures/layout/labelPlacement';
import type { LabelMark } from '../../../core/figures/layout/marks';
import type { ColorName } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { FONT_FAMILIES } from '../../theme/tokens';

/** Half of Inter's cap height: the distance from the center of the text to its baseline. */
const BASELINE_OFFSET = LABEL_FONT_SIZE * 0.36;

interface PlotTextProps {
  label: Omit<LabelMark, 'type'>;
  color: ColorName;
  font: keyof typeof FONT_FAMILIES;
}

export function PlotText({ label, color, font }: PlotTextProps): ReactNode {
  const { palette } = useAppTheme();
  const { text, x, y, anchor, rotationDegrees = 0 } = label;
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotationDegrees})`}>
      <Text
        dy={BASELINE_OFFSET}
        textAnchor={anchor}
        fontFamily={FONT_FAMILIES[font]}
        fontSize={LABEL_FONT_SIZE}
        fill={palette[color]}
      >
        {text}
      </Text>
    </G>
  );
}

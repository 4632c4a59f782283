import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatValue } from '../../../core/figures/formatting';
import { createLinearScale } from '../../../core/figures/scales';
import type { BarChartFigure } from '../../../core/figures/types';
import { AppText } from '../../AppText';
import { Column, Row } from '../../Stack';
import type { Tone } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { getShapeColors } from '../shapeColors';

interface BarChartProps {
  figure: BarChartFigure;
  tone: Tone;
}

/** The bars are horizontal, so that each label has the full width to wrap in. */
export function BarChart({ figure, tone }: BarChartProps): ReactNode {
  const { palette } = useAppTheme();
  const { categories, valueSuffix = '', highlightedIndexes = [] } = figure;
  const maxValue = Math.max(...categories.map(({ value }) => value));
  const scaleToPercent = createLinearScale([0, maxValue], [0, 100]);
  return (
    <Column gap="sm">
      {categories.map(({ label, value }, index) => {
        const isSolid = highlightedIndexes.length === 0 || highlightedIndexes.includes(index);
        const { fill } = getShapeColors(tone, isSolid);
        return (
          <Column key={index} gap="xs">
            <Row canWrap gap="xs" justify="space-between">
              <AppText variant="caption">{label}</AppText>
              <AppText variant="badge">{formatValue(value) + valueSuffix}</AppText>
            </Row>
            <View
              style={[
                styles.bar,
                {
                  width: `${scaleToPercent(value)}%`,
                  backgroundColor: palette[fill],
                  borderColor: palette[tone],
                },
              ]}
            />
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, borderRadius: 4, borderWidth: 1 },
});

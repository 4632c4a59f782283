import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { LegendEntry } from '../../core/figures/legend';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import type { Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { getStroke } from './plot/strokes';

const SWATCH_WIDTH = 20;
const SWATCH_HEIGHT = 4;

interface LegendProps {
  entries: LegendEntry[];
  tone: Tone;
}

export function Legend({ entries, tone }: LegendProps): ReactNode {
  const { palette } = useAppTheme();
  if (entries.length === 0) return null;
  return (
    <View style={styles.legend}>
      {entries.map(({ label, style }) => (
        <Row key={style} style={styles.entry}>
          <View>
            <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
              <Line x2={SWATCH_WIDTH} y1="50%" y2="50%" {...getStroke(style, palette, tone)} />
            </Svg>
          </View>
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.xs,
    columnGap: SPACING.lg,
    marginTop: SPACING.xs,
  },
  entry: { maxWidth: '100%' },
});

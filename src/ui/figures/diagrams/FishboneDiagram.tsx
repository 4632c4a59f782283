import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { chunk } from 'simple-statistics';

import type { FishboneFigure } from '../../../core/figures/types';
import { Column } from '../../Stack';
import type { Tone } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { DiagramBox } from './DiagramBox';
import { FishboneBranch } from './FishboneBranch';

const SPINE_WIDTH = 3;
const ARROWHEAD_SIZE = 11;
const ARROWHEAD_POINTS = `0,0 ${ARROWHEAD_SIZE},0 ${ARROWHEAD_SIZE / 2},${ARROWHEAD_SIZE}`;

interface FishboneDiagramProps {
  figure: FishboneFigure;
  tone: Tone;
}

/** The spine runs downward to suit a narrow screen. With large text, all branches are on its left. */
export function FishboneDiagram({ figure, tone }: FishboneDiagramProps): ReactNode {
  const { palette, hasLargeText } = useAppTheme();
  const rows = chunk(figure.categories, hasLargeText ? 1 : 2);
  return (
    <Column>
      {rows.map(([leftCategory, rightCategory], index) => (
        <View key={index} style={styles.row}>
          <View style={styles.side}>
            {leftCategory && <FishboneBranch category={leftCategory} side="left" tone={tone} />}
          </View>
          <View style={{ width: SPINE_WIDTH, backgroundColor: palette[tone] }} />
          {!hasLargeText && (
            <View style={styles.side}>
              {rightCategory && (
                <FishboneBranch category={rightCategory} side="right" tone={tone} />
              )}
            </View>
          )}
        </View>
      ))}
      <View style={hasLargeText ? styles.rightAligned : styles.centered}>
        <Svg width={ARROWHEAD_SIZE} height={ARROWHEAD_SIZE}>
          <Polygon points={ARROWHEAD_POINTS} fill={palette[tone]} />
        </Svg>
      </View>
      <DiagramBox label={figure.effect} tone={tone} isHighlighted />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: (ARROWHEAD_SIZE - SPINE_WIDTH) / 2 },
  side: { flex: 1, paddingBottom: SPACING.sm },
  centered: { alignSelf: 'center' },
  rightAligned: { alignSelf: 'flex-end' },
});

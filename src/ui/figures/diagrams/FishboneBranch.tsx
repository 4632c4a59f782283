import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { CauseCategory } from '../../../core/figures/types';
import { AppText } from '../../AppText';
import { Column, Row } from '../../Stack';
import type { Tone } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { DiagramBox } from './DiagramBox';

const BONE_WIDTH = 1;
const DIAGONAL_HEIGHT = 24;

interface FishboneBranchProps {
  category: CauseCategory;
  /** The side of the spine. */
  side: 'left' | 'right';
  tone: Tone;
}

/** A bone runs down from the category along the outer edge, then diagonally to the spine. */
export function FishboneBranch({ category, side, tone }: FishboneBranchProps): ReactNode {
  const color = useAppTheme().palette[tone];
  const sideStyles = side === 'left' ? leftStyles : rightStyles;
  const [outerX, spineX] = side === 'left' ? ['0%', '100%'] : ['100%', '0%'];
  return (
    <>
      <Column gap="xs" style={[styles.bone, sideStyles.bone, { borderColor: color }]}>
        <DiagramBox
          label={category.label}
          tone={tone}
          style={[styles.category, sideStyles.category]}
        />
        {category.causes.map((cause, index) => (
          <Row key={index} gap="xs" style={sideStyles.cause}>
            <View style={[styles.tick, { backgroundColor: color }]} />
            <AppText variant="caption" style={{ textAlign: side }}>
              {cause}
            </AppText>
          </Row>
        ))}
      </Column>
      <Svg width="100%" height={DIAGONAL_HEIGHT}>
        <Line
          x1={outerX}
          x2={spineX}
          y2={DIAGONAL_HEIGHT}
          stroke={color}
          strokeWidth={BONE_WIDTH}
        />
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  bone: { flexGrow: 1, paddingBottom: SPACING.xs },
  category: { paddingVertical: SPACING.xs },
  tick: { width: SPACING.sm, height: BONE_WIDTH },
});

const leftStyles = StyleSheet.create({
  bone: { borderLeftWidth: BONE_WIDTH, paddingRight: SPACING.sm },
  category: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  cause: { flexDirection: 'row' },
});

const rightStyles = StyleSheet.create({
  bone: { borderRightWidth: BONE_WIDTH, paddingLeft: SPACING.sm },
  category: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  cause: { flexDirection: 'row-reverse' },
});

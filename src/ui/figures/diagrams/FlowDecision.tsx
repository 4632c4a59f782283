import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { FlowBranch } from '../../../core/figures/types';
import { AppText } from '../../AppText';
import { Icon } from '../../Icon';
import { Column, Row } from '../../Stack';
import type { Tone } from '../../theme/palettes';
import { getFontStyle, useAppTheme } from '../../theme/theme';
import { getShapeColors } from '../shapeColors';
import { DiagramBox } from './DiagramBox';

export const MAIN_COLUMN_WIDTH = '56%';
export const ARROW_SIZE = 20;
const DIAMOND_PADDING_LINE_COUNT = 1.5;

interface FlowDecisionProps {
  label: string;
  branch: FlowBranch;
  tone: Tone;
  isHighlighted: boolean;
}

/** A diamond in the main column, and the step that its branch leads to on the right. */
export function FlowDecision({ label, branch, tone, isHighlighted }: FlowDecisionProps): ReactNode {
  const { palette, textScale } = useAppTheme();
  const { lineHeight } = getFontStyle('caption', textScale);
  const colors = getShapeColors(tone, isHighlighted);
  return (
    <Row gap="xs">
      <View style={[styles.diamond, { paddingVertical: lineHeight * DIAMOND_PADDING_LINE_COUNT }]}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
            <Polygon points="50,0 100,50 50,100 0,50" fill={palette[colors.fill]} />
          </Svg>
        </View>
        <View style={styles.label}>
          <AppText variant="badge" color={colors.label} align="center">
            {label}
          </AppText>
        </View>
      </View>
      {/* The bottom padding balances the answer, so that the arrow is level with the diamond's tip. */}
      <View style={[styles.arrow, { paddingBottom: lineHeight }]}>
        <AppText variant="caption" color="secondaryText">
          {branch.answer}
        </AppText>
        <Icon name="arrow-right" color="secondaryText" size={ARROW_SIZE} />
      </View>
      <Column isFlexible>
        <DiagramBox label={branch.label} tone={tone} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  diamond: { width: MAIN_COLUMN_WIDTH, alignItems: 'center' },
  label: { width: '58%' },
  arrow: { alignItems: 'center' },
});

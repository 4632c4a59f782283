import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../AppText';
import { Column } from '../../Stack';
import type { Tone } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { getShapeColors } from '../shapeColors';

interface DiagramBoxProps {
  tone: Tone;
  label?: string;
  items?: string[];
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function DiagramBox({
  tone,
  label,
  items = [],
  isHighlighted = false,
  style,
}: DiagramBoxProps): ReactNode {
  const { palette } = useAppTheme();
  const colors = getShapeColors(tone, isHighlighted);
  return (
    <Column gap="xs" style={[styles.box, { backgroundColor: palette[colors.fill] }, style]}>
      {label !== undefined && (
        <AppText variant="badge" color={colors.label} align="center">
          {label}
        </AppText>
      )}
      {items.map((item, index) => (
        <AppText key={index} variant="caption" color={colors.detail} align="center">
          {item}
        </AppText>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.tile, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
});

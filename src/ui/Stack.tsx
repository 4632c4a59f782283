import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

interface RowProps extends StackProps {
  canWrap?: boolean;
  justify?: keyof typeof justifyStyles;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

export function Row({ gap = 'sm', canWrap, justify, style, ...stackProps }: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      style={[styles.row, canWrap && styles.wrapping, justify && justifyStyles[justify], style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

const gapStyles = StyleSheet.create({
  xs: { gap: SPACING.xs },
  sm: { gap: SPACING.sm },
  md: { gap: SPACING.md },
  lg: { gap: SPACING.lg },
  xl: { gap: SPACING.xl },
  xxl: { gap: SPACING.xxl },
});

const justifyStyles = StyleSheet.create({
  'space-between': { justifyContent: 'space-between' },
  center: { justifyContent: 'center' },
});

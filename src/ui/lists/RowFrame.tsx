import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Icon } from '../Icon';
import { SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';

export interface RowFrameProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  children: ReactNode;
  /** The accessible name of a pressable row. It contains the visible text, for voice control. */
  label: string;
  leading?: ReactNode;
  /** Replaces the chevron or the lock. */
  trailing?: ReactNode;
  isLocked?: boolean;
  onPress?: () => void;
}

export function RowFrame({
  children,
  label,
  leading,
  trailing,
  isLocked = false,
  onPress,
  ...accessibilityProps
}: RowFrameProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing ??
        (onPress && (
          <Icon
            name={isLocked ? 'lock-outline' : 'chevron-right'}
            color="secondaryText"
            size={20}
          />
        ))}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...accessibilityProps}
      aria-label={isLocked ? `${label}, locked` : label}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: 2 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Icon } from '../Icon';
import { useAppTheme } from '../theme/theme';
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

/** Large text takes the whole width: `leading` and the chevron are omitted, and the rest goes under it. */
export function RowFrame({
  children,
  label,
  leading,
  trailing,
  isLocked = false,
  onPress,
  ...accessibilityProps
}: RowFrameProps): ReactNode {
  const { hasLargeText } = useAppTheme();
  const hasIcon = onPress !== undefined && (isLocked || !hasLargeText);
  const rowStyle = [styles.row, hasLargeText ? styles.stacked : styles.horizontal];
  const content = (
    <>
      {!hasLargeText && leading}
      <View style={[styles.content, hasLargeText ? styles.fullWidth : styles.flexible]}>
        {children}
      </View>
      {trailing ??
        (hasIcon && (
          <Icon
            name={isLocked ? 'lock-outline' : 'chevron-right'}
            color="secondaryText"
            size={hasLargeText ? 28 : 20}
          />
        ))}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      {...accessibilityProps}
      aria-label={isLocked ? `${label}, locked` : label}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { alignItems: 'flex-start', justifyContent: 'center', gap: SPACING.sm },
  content: { gap: 2 },
  flexible: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
});

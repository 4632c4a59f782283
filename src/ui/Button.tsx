import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ColorName } from './theme/palettes';
import { useAppTheme } from './theme/theme';
import { BUTTON_HEIGHT, RADIUS, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  primary: { fill: 'primary', label: 'onTone' },
  secondary: { fill: 'primaryContainer', label: 'primary' },
  featured: { fill: 'onFeatured', label: 'featured' },
  success: { fill: 'success', label: 'onTone' },
  warning: { fill: 'warningContainer', label: 'warning' },
  destructive: { fill: 'error', label: 'onTone' },
  disabled: { fill: 'outline', label: 'secondaryText' },
} satisfies Record<string, { fill: ColorName; label: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a Row equally with the other flexible buttons. */
  isFlexible?: boolean;
}

/** Built on Paper's ripple instead of its Button, which truncates a label that needs two lines. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isFlexible = false,
}: ButtonProps): ReactNode {
  const { palette, hasLargeText } = useAppTheme();
  const colors = BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isDisabled || isBusy ? undefined : onPress}
      style={[
        styles.button,
        isFlexible && styles.flexible,
        { backgroundColor: palette[colors.fill] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[colors.label]} />}
      {icon && !hasLargeText && <Icon name={icon} color={colors.label} size={20} />}
      <AppText variant="button" color={colors.label} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  flexible: { flex: 1, alignSelf: 'stretch' },
});

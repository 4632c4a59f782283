import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ColorName } from './theme/palettes';
import { getFontStyle, useAppTheme } from './theme/theme';
import { MIN_TARGET_SIZE, RADIUS } from './theme/tokens';

interface TextButtonProps {
  label: string;
  /** Replaces `label` as the accessible name, and must contain it. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  accessibilityLabel,
  onPress,
  icon,
  color = 'primary',
  isDisabled = false,
}: TextButtonProps): ReactNode {
  const { palette, textScale } = useAppTheme();
  return (
    <Button
      accessibilityLabel={accessibilityLabel ?? label}
      onPress={onPress}
      icon={icon && (({ size }) => <Icon name={icon} color={color} size={size} />)}
      disabled={isDisabled}
      textColor={palette[color]}
      maxFontSizeMultiplier={1}
      labelStyle={getFontStyle('toolbar', textScale)}
      contentStyle={styles.content}
      style={styles.button}
    >
      <AppText variant="toolbar" color={isDisabled ? 'secondaryText' : color}>
        {label}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control },
  content: { minHeight: MIN_TARGET_SIZE },
});

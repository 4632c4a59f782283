import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { ColorName } from './theme/palettes';
import { useAppTheme } from './theme/theme';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, RADIUS } from './theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Has the fill and height of a secondary Button. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={isDisabled ? undefined : onPress}
      style={[
        styles.button,
        isFilled && [styles.filled, { backgroundColor: palette.primaryContainer }],
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={isFilled ? 'primary' : color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT },
  disabled: { opacity: 0.35 },
});

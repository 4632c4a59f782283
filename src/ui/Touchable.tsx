import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from './theme/theme';

interface TouchableProps extends AccessibilityProps {
  children?: ReactNode;
  /** Without a handler the control is disabled. */
  onPress: (() => void) | undefined;
  style?: StyleProp<ViewStyle>;
}

/** A pressable area with the platform's press feedback, clipped to its corners. */
export function Touchable({ children, ...props }: TouchableProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      // Before Android 9, Paper's default ripple can hide the fill of the view.
      background={{ color: palette.ripple, foreground: true }}
      rippleColor={palette.ripple}
      underlayColor={palette.ripple}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

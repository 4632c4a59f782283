import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from './theme/palettes';
import { useAppTheme } from './theme/theme';
import type { TextVariant } from './theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { textVariantStyles, textColorStyles } = useAppTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[
        textVariantStyles[variant],
        textColorStyles[color],
        align && alignStyles[align],
        style,
      ]}
      {...textProps}
    />
  );
}

const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
});

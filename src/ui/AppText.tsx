import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from './theme/palettes';
import { getFontStyle, useAppTheme } from './theme/theme';
import type { TextVariant } from './theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { palette, textScale } = useAppTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[
        getFontStyle(variant, textScale),
        { color: palette[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}

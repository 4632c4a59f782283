import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppTheme } from './theme/theme';
import { SPACING } from './theme/tokens';

export function Divider({ isInset = false }: { isInset?: boolean }): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View
      style={{
        height: 1,
        backgroundColor: palette.outline,
        marginHorizontal: isInset ? SPACING.lg : 0,
      }}
    />
  );
}

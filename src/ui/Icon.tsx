import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';

import type { ColorName } from './theme/palettes';
import { useAppTheme } from './theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative glyph. The surrounding control or text carries its meaning for screen readers. */
export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactNode {
  const { palette } = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} color={palette[color]} size={size} />;
}

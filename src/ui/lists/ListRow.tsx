import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import type { Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/theme';
import { RowFrame, type RowFrameProps } from './RowFrame';

interface ListRowProps extends Omit<RowFrameProps, 'children' | 'label' | 'leading'> {
  title: string;
  subtitle?: string;
  /** Replaces the chevron. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  ...frameProps
}: ListRowProps): ReactNode {
  // Large text leaves no room for the chevron, so the color of the title marks a pressable row.
  const isTitleTinted = useAppTheme().hasLargeText && frameProps.onPress !== undefined;
  return (
    <RowFrame
      label={[title, subtitle, value].filter((text) => text !== undefined).join(', ')}
      trailing={value === undefined ? undefined : <AppText variant="heading">{value}</AppText>}
      leading={icon && <IconTile icon={icon} tone={tone} />}
      {...frameProps}
    >
      <AppText variant="heading" color={isTitleTinted ? 'primary' : 'text'}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="secondary" color="secondaryText">
          {subtitle}
        </AppText>
      )}
    </RowFrame>
  );
}

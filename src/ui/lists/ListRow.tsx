import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import type { Tone } from '../theme/palettes';
import { RowFrame, type RowFrameProps } from './RowFrame';

interface ListRowProps extends Omit<RowFrameProps, 'children' | 'label' | 'leading'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

export function ListRow({ title, subtitle, icon, tone, ...frameProps }: ListRowProps): ReactNode {
  return (
    <RowFrame
      label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      leading={icon && <IconTile icon={icon} tone={tone} />}
      {...frameProps}
    >
      <AppText variant="heading">{title}</AppText>
      {subtitle !== undefined && (
        <AppText variant="secondary" color="secondaryText">
          {subtitle}
        </AppText>
      )}
    </RowFrame>
  );
}

import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import type { IconName } from '../Icon';
import { useAppTheme } from '../theme/theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { palette } = useAppTheme();
  const trackColor = { true: palette.primary, false: palette.secondaryText };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={palette.onFeatured}
        />
      }
    />
  );
}

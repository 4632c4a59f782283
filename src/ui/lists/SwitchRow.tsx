import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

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

/** The whole row is the control, because the platform's switch is less than 48 dp high. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { palette } = useAppTheme();
  const trackColor = { true: palette.primary, false: palette.secondaryText };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} trackColor={trackColor} thumbColor={palette.onFeatured} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

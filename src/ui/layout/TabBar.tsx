import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useAppTheme } from '../theme/theme';
import { MAX_CONTENT_WIDTH, RADIUS } from '../theme/tokens';
import { Touchable } from '../Touchable';

interface TabBarProps {
  tabs: readonly { name: string; icon: IconName; selectedIcon: IconName }[];
  selectedIndex: number;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, selectedIndex, onSelect }: TabBarProps): ReactNode {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: palette.surface,
          borderColor: palette.outline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, icon, selectedIcon }, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} color={color} size={24} />
              <AppText variant="tabBar" color={color}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tab: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
  },
});

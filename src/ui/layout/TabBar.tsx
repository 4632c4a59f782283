import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useAppTheme } from '../theme/theme';
import { MAX_CONTENT_WIDTH, RADIUS } from '../theme/tokens';
import { Touchable } from '../Touchable';

interface Tab {
  name: string;
  icon: IconName;
  selectedIcon: IconName;
}

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onSelect: (name: string) => void;
}

interface TabBarProps extends Pick<TabButtonProps, 'onSelect'> {
  tabs: readonly Tab[];
  selectedIndex: number;
}

function TabButton({
  tab: { name, icon, selectedIcon },
  isSelected,
  onSelect,
}: TabButtonProps): ReactNode {
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    <Touchable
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
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={index === selectedIndex}
            onSelect={onSelect}
          />
        ))}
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

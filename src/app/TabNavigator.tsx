import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';

import { HomeScreen } from '../screens/home/HomeScreen';
import type { TabParamList } from '../screens/navigation';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { ReferenceScreen } from '../screens/reference/ReferenceScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StudyScreen } from '../screens/study/StudyScreen';
import { TabBar } from '../ui/layout/TabBar';
import { FocusedStoreProvider } from './FocusedStoreProvider';
import { PreloadedTab } from './PreloadedTab';

const Tabs = createBottomTabNavigator<TabParamList>();

const TABS = [
  {
    name: 'Home',
    component: HomeScreen,
    icon: 'home-variant-outline',
    selectedIcon: 'home-variant',
  },
  { name: 'Study', component: StudyScreen, icon: 'cards-outline', selectedIcon: 'cards' },
  {
    name: 'Reference',
    component: ReferenceScreen,
    icon: 'book-open-page-variant-outline',
    selectedIcon: 'book-open-page-variant',
  },
  {
    name: 'Progress',
    component: ProgressScreen,
    icon: 'chart-box-outline',
    selectedIcon: 'chart-box',
  },
  { name: 'Settings', component: SettingsScreen, icon: 'cog-outline', selectedIcon: 'cog' },
] as const;

/** A component, unlike `renderTabBar`, so that React Compiler memoizes `onSelect`. */
function NavigationTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return (
    <TabBar
      tabs={TABS}
      selectedIndex={state.index}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <NavigationTabBar {...props} />;
}

function renderTabLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <FocusedStoreProvider>
      <PreloadedTab>{children}</PreloadedTab>
    </FocusedStoreProvider>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={renderTabLayout}
      tabBar={renderTabBar}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { useIsWide } from '@/hooks/use-is-wide';
import { BottomTabs, MAIN_TABS, Sidebar, SideTabs } from './main-navigation';

// Off by default in a browser, where the keyboard could then reach the controls of the tab behind.
if (!screensEnabled()) enableScreens();

export function TabLayout(): ReactElement {
  const isWide = useIsWide();

  function renderBar({ state, navigation }: BottomTabBarProps): ReactElement {
    const items = MAIN_TABS.map((tab) => ({ ...tab, onPress: () => navigation.navigate(tab.name) }));
    if (!isWide) return <BottomTabs active={state.index} items={items} />;
    return (
      <Sidebar>
        <SideTabs active={state.index} items={items} />
      </Sidebar>
    );
  }

  return (
    <Tabs tabBar={renderBar} screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}>
      {MAIN_TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

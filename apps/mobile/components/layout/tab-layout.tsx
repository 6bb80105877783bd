import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { useIsWide } from '@/hooks/use-is-wide';
import { BottomTabs, SideTabs } from './main-navigation';

// Off by default in a browser, where the keyboard could then reach the controls of the tab behind.
if (!screensEnabled()) enableScreens();

const TABS = [
  { name: 'index', label: 'Events', icon: Images },
  { name: 'me', label: 'Me', icon: CircleUserRound },
];

export function TabLayout(): ReactElement {
  const isWide = useIsWide();

  function renderBar({ state, navigation }: BottomTabBarProps): ReactElement {
    const Bar = isWide ? SideTabs : BottomTabs;
    return (
      <Bar active={state.index} items={TABS.map((tab) => ({ ...tab, onPress: () => navigation.navigate(tab.name) }))} />
    );
  }

  return (
    <Tabs tabBar={renderBar} screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

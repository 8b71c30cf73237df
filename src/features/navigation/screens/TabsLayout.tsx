import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../../theme/useTheme';
import { AppShell } from '../components/AppShell';
import { TAB_NAMES, type TabName } from '../routes';

type TabNavigation = BottomTabBarProps['navigation'];

export function TabsLayout(): ReactNode {
  const { durationMs } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Tabs
      tabBar={() => null}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'shift',
        transitionSpec: {
          animation: 'timing',
          config: { duration: isMotionReduced ? 0 : durationMs.tab },
        },
      }}
      layout={({ state, navigation, children }) => {
        const activeRoute = state.routes[state.index];
        const activeTab = activeRoute?.name as TabName;

        function selectTab(tabName: TabName): void {
          // A stack returns to its first screen when its tab is pressed again.
          const target = state.routes.find((route) => route.name === tabName)?.key;
          (navigation as TabNavigation).emit({ type: 'tabPress', target, canPreventDefault: true });
          if (tabName !== activeTab)
            navigation.dispatch({ type: 'JUMP_TO', payload: { name: tabName } });
        }

        return (
          <AppShell activeTab={activeTab} onSelectTab={selectTab}>
            {children}
          </AppShell>
        );
      }}
    >
      {TAB_NAMES.map((tabName) => (
        <Tabs.Screen key={tabName} name={tabName} />
      ))}
    </Tabs>
  );
}

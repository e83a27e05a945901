import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS } from '@/constants/motion';
import { useNotificationTaps } from '@/hooks/alerts/useNotificationTaps';
import { IsScreenVisibleContext } from '@/hooks/app/useServiceQuery';
import { TabBar, TABS } from './TabBar';

/** Uses selection rather than focus, because the selected tab stays visible beneath a sheet. */
function TabVisibilityProvider({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const isSelected = useNavigationState((state) => state.routes[state.index].key === routeKey);
  return <IsScreenVisibleContext value={isSelected}>{children}</IsScreenVisibleContext>;
}

export function TabNavigator() {
  useNotificationTaps();
  const isMotionReduced = useReducedMotion();
  return (
    <Tabs
      backBehavior="history"
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenLayout={({ route, children }) => (
        <TabVisibilityProvider routeKey={route.key}>{children}</TabVisibilityProvider>
      )}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'fade',
        transitionSpec: { animation: 'timing', config: { duration: DURATIONS_MS.fade } },
      }}
    >
      {TABS.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}

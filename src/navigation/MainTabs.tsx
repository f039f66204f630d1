import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { HabitsScreen } from '../screens/habits/HabitsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { ReadingScreen } from '../screens/reading/ReadingScreen';
import type { TabRoutes } from '../screens/routes';
import { TodayScreen } from '../screens/today/TodayScreen';
import { PreloadedTab } from './PreloadedTab';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** Today has loaded before the first delay, and each tab has mounted before the next. */
const PRELOAD_DELAYS_MS: Record<keyof TabRoutes, number> = {
  Today: 0,
  History: 800,
  Habits: 1100,
  Reading: 1400,
  Me: 1700,
};

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ route, children }) => (
        <PreloadedTab delayMs={PRELOAD_DELAYS_MS[route.name]}>
          <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
        </PreloadedTab>
      )}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Habits" component={HabitsScreen} />
      <Tabs.Screen name="Reading" component={ReadingScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}

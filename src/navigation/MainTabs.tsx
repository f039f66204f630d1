import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { HabitsScreen } from '../screens/habits/HabitsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { ReadingScreen } from '../screens/reading/ReadingScreen';
import type { TabRoutes } from '../screens/routes';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Habits" component={HabitsScreen} />
      <Tabs.Screen name="Reading" component={ReadingScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}

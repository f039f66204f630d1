import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { usePlatform } from '../contexts/PlatformContext';
import { useTheme } from '../contexts/ThemeContext';
import { useAuth } from '../hooks/useAuth';
import { useContentPrefetch } from '../hooks/useContent';
import { DisclaimerScreen } from '../screens/auth/DisclaimerScreen';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { RootStack } from './RootStack';
import { accountRoutes, signedOutRoutes } from './routeGroups/account';
import { dataRoutes } from './routeGroups/data';
import { journalRoutes } from './routeGroups/journal';
import { patternsRoutes } from './routeGroups/patterns';
import { readingRoutes } from './routeGroups/reading';
import { SignedInHome } from './SignedInHome';

const SIGN_IN_AGAIN_STATE = { index: 1, routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

const disclaimerRoute = <RootStack.Screen name="Disclaimer" component={DisclaimerScreen} />;

const signedInRoutes = (
  <>
    <RootStack.Screen name="Tabs" component={SignedInHome} />
    <RootStack.Screen name="CheckIn" component={CheckInScreen} />
    {journalRoutes}
    {patternsRoutes}
    {readingRoutes}
    {accountRoutes}
    {dataRoutes}
  </>
);

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
}

export function RootNavigator() {
  const { splashScreen } = usePlatform();
  const { isMotionReduced } = useTheme();
  const navigationTheme = useNavigationTheme();
  const { status, user, isSessionExpired } = useAuth();
  useContentPrefetch();
  if (status === 'loading') return null;

  const userRoutes = user?.disclaimerAcceptedAt ? signedInRoutes : disclaimerRoute;
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={isSessionExpired ? SIGN_IN_AGAIN_STATE : undefined}
      documentTitle={{ enabled: false }}
      onReady={() => splashScreen.hide()}
    >
      <RootStack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        {status === 'signedIn' ? userRoutes : signedOutRoutes}
        <RootStack.Screen
          name="Support"
          component={SupportScreen}
          navigationKey={status}
          options={{
            presentation: 'transparentModal',
            animation: 'none',
            contentStyle: { backgroundColor: 'transparent' },
          }}
        />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

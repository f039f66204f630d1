import {
  CommonActions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { useDeepLink } from '../contexts/DeepLinkContext';
import { usePlatform } from '../contexts/PlatformContext';
import { useTheme } from '../contexts/ThemeContext';
import { closeSupportSheet } from '../hooks/closeSupportSheet';
import { useAuth } from '../hooks/useAuth';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { PrivacyScreen } from '../screens/security/PrivacyScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { SHEET_OPTIONS, useNavigationTheme } from './navigatorOptions';
import { RootStack } from './RootStack';
import { disclaimerRoute, signedInRoutes, signedOutRoutes } from './routeGroups';

const SIGN_IN_AGAIN_STATE = { index: 1, routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

export function RootNavigator() {
  const { splashScreen } = usePlatform();
  const { isMotionReduced } = useTheme();
  const navigationTheme = useNavigationTheme();
  const { status, user, expiredEmail } = useAuth();
  const { link, dismissLink } = useDeepLink();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !link) return;
    closeSupportSheet({ getState: navigationRef.getRootState, dispatch: navigationRef.dispatch });
    navigationRef.dispatch(CommonActions.navigate(link.name, link.params));
  }, [navigationRef, isReady, link]);

  if (status === 'loading') return null;

  const userRoutes = user?.disclaimerAcceptedAt ? signedInRoutes : disclaimerRoute;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={expiredEmail ? SIGN_IN_AGAIN_STATE : undefined}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        splashScreen.hide();
      }}
    >
      <RootStack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          // From iOS 26, a drag on a chart or seek bar would otherwise pop the screen.
          fullScreenGestureEnabled: false,
        }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        {status === 'signedIn' ? userRoutes : signedOutRoutes}
        <RootStack.Screen
          name="ForgotPassword"
          component={ForgotPasswordScreen}
          listeners={{ beforeRemove: dismissLink }}
        />
        <RootStack.Screen
          name="ResetPassword"
          component={ResetPasswordScreen}
          getId={({ params }) => params.token}
          listeners={{ beforeRemove: dismissLink }}
        />
        <RootStack.Screen name="Privacy" component={PrivacyScreen} />
        <RootStack.Screen
          name="Support"
          component={SupportScreen}
          navigationKey={status}
          options={SHEET_OPTIONS}
        />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

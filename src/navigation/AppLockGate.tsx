import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import type { PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Logo } from '../components/Logo';
import { AppLockContext, ContentHiddenContext } from '../contexts/AppLockContext';
import { PlatformProvider, usePlatform } from '../contexts/PlatformContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useAppLockState } from '../hooks/useAppLockState';
import { useAuth } from '../hooks/useAuth';
import { LockScreen } from '../screens/security/LockScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { SHEET_OPTIONS, useNavigationTheme } from './navigatorOptions';
import { RootStack } from './RootStack';

/** A navigator of its own, so that Support opens without changing the user's navigation state. */
function LockNavigator({ isPromptDue }: { isPromptDue: boolean }) {
  const { audioPlayer } = usePlatform();
  useEffect(() => {
    Keyboard.dismiss();
    void audioPlayer.stop();
  }, [audioPlayer]);
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Screen name="Lock">
          {() => <LockScreen isPromptDue={isPromptDue} />}
        </RootStack.Screen>
        <RootStack.Screen name="Support" component={SupportScreen} options={SHEET_OPTIONS} />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

function SignedInGate({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { appLock, visibility, isPromptDue, trackedPlatform } = useAppLockState();
  const isHidden = visibility !== 'visible';
  return (
    <AppLockContext value={appLock}>
      <View style={styles.root}>
        {/* Never flattened: that would reparent the native screens each time it is hidden. */}
        <View
          collapsable={false}
          aria-hidden={isHidden}
          style={[styles.root, isHidden && styles.hidden]}
        >
          <PlatformProvider platform={trackedPlatform}>
            <ContentHiddenContext value={isHidden}>{children}</ContentHiddenContext>
          </PlatformProvider>
        </View>
        {visibility === 'covered' && (
          <View style={styles.cover}>{appLock.isEnabled && <Logo size={88} />}</View>
        )}
        {visibility === 'locked' && (
          <View style={StyleSheet.absoluteFill}>
            <LockNavigator isPromptDue={isPromptDue} />
          </View>
        )}
      </View>
    </AppLockContext>
  );
}

/** Hides `children` while the app is locked. They stay mounted, so they keep all their state. */
export function AppLockGate({ children }: PropsWithChildren) {
  const { deviceAuthenticator } = usePlatform();
  const { status } = useAuth();
  useEffect(() => {
    if (status === 'signedOut') deviceAuthenticator.setPreviewHidden(false);
  }, [deviceAuthenticator, status]);
  return status === 'signedIn' ? <SignedInGate>{children}</SignedInGate> : children;
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));

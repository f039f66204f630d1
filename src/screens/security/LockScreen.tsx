import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SupportLink } from '../../components/SupportControls';
import { useAppLock } from '../../contexts/AppLockContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { useIsAuthenticatorAvailable } from '../../hooks/useAppLockState';

export function LockScreen({ isPromptDue }: { isPromptDue: boolean }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { unlock } = useAppLock();
  const { deviceAuthenticator } = usePlatform();
  const hasNoPasscode = useIsAuthenticatorAvailable() === false;

  // No prompt interrupts Support, for example on return from a call to a helpline.
  useEffect(() => {
    if (!isPromptDue || !isFocused) return;
    // `hasNoPasscode` can still be the answer from before the app entered the background.
    void deviceAuthenticator.isAvailable().then(isAvailable => {
      if (isAvailable) void unlock();
    });
  }, [isPromptDue, isFocused, deviceAuthenticator, unlock]);

  // Without this handler, the back button would pop the hidden navigator's screens.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  return (
    <Screen
      footer={
        <>
          <Button label={hasNoPasscode ? 'Open my journal' : 'Unlock'} onPress={unlock} />
          <SupportLink onPress={() => navigation.navigate('Support')} />
        </>
      }
    >
      {hasNoPasscode ? (
        <EmptyState
          icon="lock-open-variant-outline"
          title="App lock is paused"
          message="This phone no longer has a passcode. Set one in your phone’s settings, and Evenday will lock again."
        />
      ) : (
        <EmptyState
          icon="lock-outline"
          title="Evenday is locked"
          message="Everything is just as you left it."
        />
      )}
    </Screen>
  );
}

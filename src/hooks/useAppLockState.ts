import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { Platform as NativePlatform } from 'react-native';

import type { AppLock } from '../contexts/AppLockContext';
import { useUserSession } from '../contexts/AuthContext';
import { usePlatform } from '../contexts/PlatformContext';
import type { Platform } from '../platform';
import { readIsAppLockEnabled, writeIsAppLockEnabled } from '../services/appLock/appLockSetting';
import { trackSystemDialogs } from '../services/appLock/systemDialogs';
import { useLocalQuery } from './useLocalQuery';

/** Bounded, because the app is not told when the user leaves a system dialog for another app. */
export const SYSTEM_DIALOG_TIMEOUT_MS = 60_000;

interface AppLockState {
  appLock: AppLock;
  /** `covered`: the setting is still being read, or the unlocked app is not in the foreground. */
  visibility: 'visible' | 'covered' | 'locked';
  /** True from a launch or a return to the foreground until the system prompt has been shown. */
  isPromptDue: boolean;
  /** Provide it to the locked content, so that a system dialog opened there does not lock the app. */
  trackedPlatform: Platform;
}

/** Whether the device can show its system prompt; undefined until known. */
export function useIsAuthenticatorAvailable(): boolean | undefined {
  const { deviceAuthenticator } = usePlatform();
  return useQuery({
    queryKey: ['deviceAuthenticator'],
    queryFn: () => deviceAuthenticator.isAvailable(),
  }).data;
}

/** Call once, in the component that provides `AppLockContext`. */
export function useAppLockState(): AppLockState {
  const platform = usePlatform();
  const { appState, clock, deviceAuthenticator } = platform;
  const dialogs = useMemo(() => trackSystemDialogs(platform), [platform]);
  const { store } = useUserSession();
  const setting = useLocalQuery(['appLock'], ['settings'], readIsAppLockEnabled);
  const isLoaded = !setting.isPending;
  const isEnabled = setting.data ?? setting.isError;
  const isActive = useSyncExternalStore(appState.subscribe, appState.getStatus) === 'active';
  const [phase, setPhase] = useState<'awaitingPrompt' | 'prompted' | 'unlocked'>('awaitingPrompt');
  const openPrompt = useRef<{ hasEnteredBackground: boolean } | null>(null);

  useEffect(() => {
    if (isLoaded) deviceAuthenticator.setPreviewHidden(isEnabled);
  }, [deviceAuthenticator, isLoaded, isEnabled]);

  // On Android, the passcode prompt and system dialogs are activities that background the app.
  useEffect(() => {
    let dialogDeadline = Infinity;
    return appState.subscribe(status => {
      if (status !== 'background') {
        if (clock.now() > dialogDeadline) setPhase('awaitingPrompt');
        dialogDeadline = Infinity;
      } else if (openPrompt.current) {
        openPrompt.current.hasEnteredBackground = true;
      } else if (NativePlatform.OS === 'android' && dialogs.isDialogOpen()) {
        dialogDeadline = clock.now() + SYSTEM_DIALOG_TIMEOUT_MS;
      } else {
        setPhase('awaitingPrompt');
      }
    });
  }, [appState, clock, dialogs]);

  const appLock = useMemo((): AppLock => {
    async function authenticateUser(promptTitle: string): Promise<boolean> {
      if (openPrompt.current) return false;
      const prompt = { hasEnteredBackground: false };
      openPrompt.current = prompt;
      try {
        const isAuthenticated =
          !(await deviceAuthenticator.isAvailable()) ||
          (await deviceAuthenticator.authenticate(promptTitle));
        if (isAuthenticated) setPhase('unlocked');
        else if (prompt.hasEnteredBackground) setPhase('prompted');
        return isAuthenticated;
      } finally {
        openPrompt.current = null;
      }
    }
    return {
      isEnabled,
      async setEnabled(shouldEnable) {
        const promptTitle = shouldEnable ? 'Turn on app lock' : 'Turn off app lock';
        if (await authenticateUser(promptTitle)) await writeIsAppLockEnabled(store, shouldEnable);
      },
      async unlock() {
        setPhase('prompted');
        await authenticateUser('Unlock Evenday');
      },
    };
  }, [deviceAuthenticator, isEnabled, store]);

  function getVisibility(): AppLockState['visibility'] {
    if (!isLoaded) return 'covered';
    if (!isEnabled) return 'visible';
    if (phase !== 'unlocked') return 'locked';
    return isActive ? 'visible' : 'covered';
  }

  return {
    appLock,
    visibility: getVisibility(),
    isPromptDue: isActive && phase === 'awaitingPrompt',
    trackedPlatform: dialogs.platform,
  };
}

import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { z } from 'zod';

import type { AppLock } from '../contexts/AppLockContext';
import { usePlatform } from '../contexts/PlatformContext';
import { useUserSetting } from './useUserSetting';

const settingSchema = z.object({ isEnabled: z.boolean() });

interface AppLockState {
  appLock: AppLock;
  /** `covered`: the setting is still being read, or the unlocked app is not in the foreground. */
  visibility: 'visible' | 'covered' | 'locked';
  /** True from a launch or a return to the foreground until the system prompt has been shown. */
  isPromptDue: boolean;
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
  const { appState, deviceAuthenticator } = usePlatform();
  const { isLoaded, value, setValue } = useUserSetting('appLock:v1', settingSchema);
  const isEnabled = value?.isEnabled ?? false;
  const isActive = useSyncExternalStore(appState.subscribe, appState.getStatus) === 'active';
  const [phase, setPhase] = useState<'awaitingPrompt' | 'prompted' | 'unlocked'>('awaitingPrompt');
  const openPrompt = useRef<{ hasEnteredBackground: boolean } | null>(null);

  useEffect(() => {
    if (isLoaded) deviceAuthenticator.setPreviewHidden(isEnabled);
  }, [deviceAuthenticator, isLoaded, isEnabled]);

  useEffect(
    () =>
      appState.subscribe(status => {
        if (status !== 'background') return;
        // Android's passcode prompt is another activity, so it backgrounds the app by itself.
        if (openPrompt.current) openPrompt.current.hasEnteredBackground = true;
        else setPhase('awaitingPrompt');
      }),
    [appState],
  );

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
        if (await authenticateUser(promptTitle)) await setValue({ isEnabled: shouldEnable });
      },
      async unlock() {
        setPhase('prompted');
        await authenticateUser('Unlock Evenday');
      },
    };
  }, [deviceAuthenticator, isEnabled, setValue]);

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
  };
}

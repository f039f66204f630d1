import { Platform, Settings, type TurboModule, TurboModuleRegistry } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { DeviceAuthenticator } from '../deviceAuthenticator';

const SERVICE = 'app.evenday.appLock';

/** Before Android 11 the prompt cannot offer both strong biometrics and the passcode. */
const MINIMUM_ANDROID_API_LEVEL = 30;

/** Implemented by AppSwitcherModule.kt. */
interface AppSwitcherModule extends TurboModule {
  setPreviewHidden(isHidden: boolean): void;
}

/**
 * react-native-keychain prompts only to guard an item, so this writes one and reads it back:
 * Android prompts for the write and iOS for the read. The item is new each time, because a change
 * of passcode can invalidate its key.
 */
async function authenticate(promptTitle: string): Promise<boolean> {
  const options = {
    service: SERVICE,
    authenticationPrompt: { title: promptTitle },
    accessControl:
      Platform.OS === 'ios'
        ? ACCESS_CONTROL.USER_PRESENCE
        : ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  };
  try {
    await resetGenericPassword({ service: SERVICE });
    await setGenericPassword('appLock', 'unlocked', {
      ...options,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      // Left to choose, the library can pick a cipher that needs no authentication.
      storage: STORAGE_TYPE.AES_GCM,
    });
    return (await getGenericPassword(options)) !== false;
  } catch {
    return false;
  }
}

export const deviceAuthenticator: DeviceAuthenticator = {
  async isAvailable() {
    if (Platform.OS === 'android' && Platform.Version < MINIMUM_ANDROID_API_LEVEL) return false;
    return isPasscodeAuthAvailable();
  },
  authenticate,
  setPreviewHidden(isHidden) {
    if (Platform.OS === 'ios') {
      // SceneDelegate.swift reads this user default.
      Settings.set({ isAppSwitcherPreviewHidden: isHidden });
    } else {
      TurboModuleRegistry.getEnforcing<AppSwitcherModule>('AppSwitcher').setPreviewHidden(isHidden);
    }
  },
};

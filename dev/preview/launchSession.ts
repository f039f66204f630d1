import type { Platform } from '../../src/platform';
import type { SignedInResponse } from '../../src/services/api/auth';
import { DEVICE_STORAGE_NAME, writeSessionRecord } from '../../src/services/session/sessionRecord';

declare global {
  interface Window {
    /** Set by a test before the page loads, to open the app signed in. */
    launchSession?: SignedInResponse;
  }
}

/** Stores `window.launchSession`, if it is set, as an earlier sign-in would have. */
export async function storeLaunchSession(platform: Platform): Promise<void> {
  if (!window.launchSession) return;
  const { token, user } = window.launchSession;
  await platform.tokenStorage.setToken(token);
  await writeSessionRecord(platform.openStorage(DEVICE_STORAGE_NAME), { state: 'active', user });
}

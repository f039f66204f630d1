import type { AppStatus } from '../../src/platform';
import type { ObservableValue } from '../../src/platform/subscription';
import { createFakePermission, type FakePermission } from './fakePermission';
import { showSystemPrompt } from './systemPrompt';

/** Keeps the status across reloads, and sends the app to the background while settings are open. */
export function createPreviewPermission(
  name: 'Microphone' | 'Notifications',
  appStatus: ObservableValue<AppStatus>,
  requestFromBrowser: () => Promise<boolean> = async () => true,
): FakePermission {
  const storageKey = `evenday.permission.${name}`;
  const permission = createFakePermission();
  if (localStorage.getItem(storageKey) === 'granted') permission.status = 'granted';

  function setGranted(isGranted: boolean): boolean {
    permission.status = isGranted ? 'granted' : 'denied';
    localStorage.setItem(storageKey, permission.status);
    return isGranted;
  }

  permission.request = async () =>
    setGranted(permission.status !== 'denied' && (await requestFromBrowser()));

  permission.openSettings = async () => {
    permission.openSettingsCount += 1;
    appStatus.set('background');
    const isAllowed = await showSystemPrompt({
      title: `${name} settings`,
      message: 'Simulated in the preview. A phone opens its system settings here.',
      confirmLabel: 'Allow',
    });
    if (isAllowed) setGranted(true);
    appStatus.set('active');
  };

  return permission;
}

export async function requestBrowserMicrophone(): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach(track => track.stop());
    return true;
  } catch {
    return false;
  }
}

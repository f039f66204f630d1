import type {
  AppStatus,
  Clipboard,
  Clock,
  KeepAwake,
  Locale,
  Network,
  TokenStorage,
} from '../../src/platform';
import { createObservableValue, type ObservableValue } from '../../src/platform/subscription';

export const clock: Clock = {
  now: () => Date.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export function createLocale(): Locale {
  const localeTag = new Intl.DateTimeFormat().resolvedOptions().locale;
  const region = new Intl.Locale(localeTag).maximize().region ?? 'US';
  const { hour12 } = new Intl.DateTimeFormat(localeTag, { hour: 'numeric' }).resolvedOptions();
  const decimalSeparator = (1.5).toLocaleString(localeTag, { numberingSystem: 'latn' }).charAt(1);
  return {
    getLocaleTag: () => localeTag,
    getRegion: () => region,
    uses24HourClock: () => !hour12,
    getDecimalSeparator: () => decimalSeparator,
  };
}

export function createNetwork(): Network {
  const isOnline = createObservableValue(navigator.onLine);
  window.addEventListener('online', () => isOnline.set(true));
  window.addEventListener('offline', () => isOnline.set(false));
  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}

/** A hidden tab counts as the background. */
export function observeAppStatus(): ObservableValue<AppStatus> {
  const readStatus = (): AppStatus => (document.hidden ? 'background' : 'active');
  const appStatus = createObservableValue(readStatus());
  document.addEventListener('visibilitychange', () => appStatus.set(readStatus()));
  return appStatus;
}

const TOKEN_STORAGE_KEY = 'evenday.token';

/** Unlike the phone's, this storage is not encrypted. */
export const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};

export const clipboard: Clipboard = {
  setText: text => void navigator.clipboard.writeText(text),
};

export function createKeepAwake(): KeepAwake & { isActive(): boolean } {
  let wakeLock: Promise<WakeLockSentinel | null> | null = null;
  return {
    isActive: () => wakeLock !== null,
    activate() {
      // A hidden tab or a headless browser refuses the lock, and has no screen to keep awake.
      wakeLock ??= navigator.wakeLock.request().catch(() => null);
    },
    deactivate() {
      void wakeLock?.then(sentinel => sentinel?.release());
      wakeLock = null;
    },
  };
}

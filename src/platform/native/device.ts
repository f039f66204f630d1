import NativeClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState as NativeAppState, type AppStateStatus, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

import type {
  AppState,
  AppStatus,
  Clipboard,
  Clock,
  Haptics,
  KeepAwake,
  Locale,
  Network,
  SplashScreen,
} from '../device';
import { createObservableValue } from '../subscription';

/** The time zone comes from the system, because Hermes keeps the one that it started in. */
export const clock: Clock = { now: () => Date.now(), getTimeZone };

export const locale: Locale = {
  getLocaleTag: () => getLocales()[0]?.languageTag ?? 'en-US',
  getRegion: getCountry,
  uses24HourClock,
  getDecimalSeparator: () => getNumberFormatSettings().decimalSeparator,
};

export function createNetwork(): Network {
  // The default reachability check polls a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = createObservableValue(true);
  NetInfo.addEventListener(state => isOnline.set(state.isConnected !== false));
  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}

function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export function createAppState(): AppState {
  const status = createObservableValue(toAppStatus(NativeAppState.currentState));
  NativeAppState.addEventListener('change', nextStatus => status.set(toAppStatus(nextStatus)));
  return { getStatus: status.get, subscribe: status.subscribe };
}

/** Returns the model, not the name that the owner gave the phone, which is often their own. */
export function getDeviceName(): string {
  return Platform.OS === 'android' ? Platform.constants.Model : 'iPhone';
}

export const haptics: Haptics = { tap: () => HapticFeedback.trigger('impactLight') };

export const splashScreen: SplashScreen = { hide: () => void BootSplash.hide({ fade: true }) };

export const clipboard: Clipboard = {
  setText: text => NativeClipboard.setString(text),
};

export const keepAwake: KeepAwake = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};

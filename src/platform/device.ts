import { getLocalTime, type LocalDate } from '../domain/localDate';
import type { Unsubscribe } from './subscription';

export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  now(): number;
  /** Returns the current IANA time zone, which can change while the app runs. */
  getTimeZone(): string;
}

/** Returns the device's calendar date at this instant. */
export function getCurrentDate(clock: Clock): LocalDate {
  return getLocalTime(clock.now(), clock.getTimeZone()).date;
}

export interface Locale {
  /** Returns a BCP 47 tag, such as `de-DE`. */
  getLocaleTag(): string;
  /** Returns an upper-case ISO 3166-1 alpha-2 code. */
  getRegion(): string;
  uses24HourClock(): boolean;
  getDecimalSeparator(): string;
}

export interface Network {
  /** Returns true until the device reports that it has no connection. */
  isOnline(): boolean;
  /** Calls `listener` on each change, not on subscription. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `inactive` is visible but without focus: the iOS app switcher or a system prompt. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  getStatus(): AppStatus;
  /** Calls `listener` on each change, not on subscription. */
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface Haptics {
  tap(): void;
}

export interface SplashScreen {
  hide(): void;
}

export interface Clipboard {
  setText(text: string): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

import { createContext, useContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface AppLock {
  isEnabled: boolean;
  /** Shows the system prompt first, and changes nothing if it fails. Rejects on a failed write. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Shows the system prompt; on a device that has none, unlocks at once. */
  unlock(): Promise<void>;
}

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockGate');
}

export const ContentHiddenContext = createContext(false);

/**
 * True beneath the app lock, and in a tab that has not been opened. A native `Modal` or an
 * announcement would reach the user from there, so each must wait.
 */
export function useIsContentHidden(): boolean {
  return useContext(ContentHiddenContext);
}

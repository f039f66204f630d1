import { useMemo } from 'react';

import { useAuthContext } from '../contexts/AuthContext';
import type { ProfileUpdate, User } from '../services/api/account';
import type { AuthState, SessionManager } from '../services/session/sessionManager';
import type { UnsyncedCounts, UserSession } from '../services/session/userSession';

export type { UnsyncedCounts };

interface Auth extends Pick<SessionManager, 'signUp' | 'signIn' | 'verifyTwoFactor'> {
  status: AuthState['status'];
  user: User | null;
  /** Set when the server ended the session. Signing in as this user finds all local data again. */
  expiredEmail: string | null;
  updateProfile(update: ProfileUpdate): Promise<void>;
  acceptDisclaimer(): Promise<void>;
  /** Stores a profile that another API call returned. */
  setUser(user: User): Promise<void>;
  /** Syncs, then counts what `signOut` would lose. */
  prepareSignOut(): Promise<UnsyncedCounts>;
  signOut(): Promise<void>;
  /** Clears the device after the server has deleted the account. */
  clearDeletedAccount(): Promise<void>;
}

export function useAuth(): Auth {
  const { manager, state } = useAuthContext();
  return useMemo(() => {
    function getSession(): UserSession {
      if (state.status !== 'signedIn') throw new Error('This action requires a signed-in user');
      return state.session;
    }
    return {
      status: state.status,
      user: state.status === 'signedIn' ? state.user : null,
      expiredEmail: state.status === 'signedOut' ? state.expiredEmail : null,
      signUp: details => manager.signUp(details),
      signIn: credentials => manager.signIn(credentials),
      verifyTwoFactor: request => manager.verifyTwoFactor(request),
      updateProfile: update => getSession().updateProfile(update),
      acceptDisclaimer: () => getSession().updateProfile({ disclaimerAccepted: true }),
      setUser: user => manager.setUser(getSession(), user),
      prepareSignOut: () => getSession().prepareSignOut(),
      signOut: () => manager.signOut(getSession()),
      clearDeletedAccount: () => manager.clearSession(getSession()),
    };
  }, [manager, state]);
}

/** For screens that are registered only while a user is signed in. */
export function useUser(): User {
  const { state } = useAuthContext();
  if (state.status !== 'signedIn') throw new Error('useUser requires a signed-in user');
  return state.user;
}

import {
  createContext,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { type AuthState, SessionManager } from '../services/session/sessionManager';
import type { UserSession } from '../services/session/userSession';
import { JournalQueryProvider } from './JournalQueryProvider';
import { usePlatform } from './PlatformContext';
import { useRequiredContext } from './useRequiredContext';

interface AuthContextValue {
  manager: SessionManager;
  state: AuthState;
}

const AuthContext = createContext<AuthContextValue | null>(null);

/** Restores the stored session. Its children are mounted again when the account changes. */
export function AuthProvider({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const [manager] = useState(() => new SessionManager(platform));
  const state = useSyncExternalStore(manager.state.subscribe, manager.state.get);
  const value = useMemo(() => ({ manager, state }), [manager, state]);

  useEffect(() => {
    void manager.restore();
    return () => void manager.close();
  }, [manager]);

  const session = state.status === 'signedIn' ? state.session : null;
  return (
    <AuthContext value={value}>
      <JournalQueryProvider key={session?.store.userId} store={session?.store ?? null}>
        {children}
      </JournalQueryProvider>
    </AuthContext>
  );
}

export function useAuthContext(): AuthContextValue {
  return useRequiredContext(AuthContext, 'AuthProvider');
}

export function useUserSession(): UserSession {
  const { state } = useAuthContext();
  if (state.status !== 'signedIn') throw new Error('useUserSession requires a signed-in user');
  return state.session;
}

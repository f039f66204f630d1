import { renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { AuthProvider } from '../../src/contexts/AuthContext';
import { PlatformProvider } from '../../src/contexts/PlatformContext';
import { useAuth } from '../../src/hooks/useAuth';
import type { Platform } from '../../src/platform';

function SignedInGate({ children }: { children: ReactNode }) {
  return useAuth().status === 'signedIn' ? children : null;
}

/** Renders `useResult` once the session that `platform` has stored is restored. */
export async function renderSignedInHook<Result extends object>(
  useResult: () => Result,
  platform: Platform,
) {
  const view = renderHook(useResult, {
    wrapper: ({ children }) => (
      <PlatformProvider platform={platform}>
        <AuthProvider>
          <SignedInGate>{children}</SignedInGate>
        </AuthProvider>
      </PlatformProvider>
    ),
  });
  await waitFor(() => {
    if (!view.result.current) throw new Error('The stored session has not been restored');
  });
  return view;
}

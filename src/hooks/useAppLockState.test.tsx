import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createSignedInPlatform } from '../../test/fakes/storedSession';
import { AuthProvider } from '../contexts/AuthContext';
import { PlatformProvider } from '../contexts/PlatformContext';
import { useAppLockState } from './useAppLockState';
import { useAuth } from './useAuth';

function SignedInGate({ children }: { children: ReactNode }) {
  return useAuth().status === 'signedIn' ? children : null;
}

async function renderEnabledLock() {
  const platform = await createSignedInPlatform();
  const { result } = renderHook(useAppLockState, {
    wrapper: ({ children }) => (
      <PlatformProvider platform={platform}>
        <AuthProvider>
          <SignedInGate>{children}</SignedInGate>
        </AuthProvider>
      </PlatformProvider>
    ),
  });
  await waitFor(() => expect(result.current?.visibility).toBe('visible'));
  await act(() => result.current.appLock.setEnabled(true));
  await waitFor(() => expect(result.current.appLock.isEnabled).toBe(true));

  function leaveAndReturn() {
    platform.appState.setStatus('background');
    platform.appState.setStatus('active');
  }

  /** Like Android's passcode prompt, this one backgrounds the app. */
  function setPromptResult(isAuthenticated: boolean) {
    platform.deviceAuthenticator.authenticate = async () => {
      leaveAndReturn();
      return isAuthenticated;
    };
  }
  return { platform, result, leaveAndReturn, setPromptResult };
}

it('unlocks although the prompt backgrounds the app', async () => {
  const { result, leaveAndReturn, setPromptResult } = await renderEnabledLock();
  act(leaveAndReturn);
  expect(result.current).toMatchObject({ visibility: 'locked', isPromptDue: true });
  setPromptResult(true);
  await act(() => result.current.appLock.unlock());
  expect(result.current.visibility).toBe('visible');
});

it('does not prompt again after a cancelled prompt', async () => {
  const { result, leaveAndReturn, setPromptResult } = await renderEnabledLock();
  act(leaveAndReturn);
  setPromptResult(false);
  await act(() => result.current.appLock.unlock());
  expect(result.current).toMatchObject({ visibility: 'locked', isPromptDue: false });
});

it('stays enabled and locks when the user leaves during the prompt to turn it off', async () => {
  const { result, setPromptResult } = await renderEnabledLock();
  setPromptResult(false);
  await act(() => result.current.appLock.setEnabled(false));
  expect(result.current).toMatchObject({ visibility: 'locked', appLock: { isEnabled: true } });
});

it('unlocks without a prompt once the device has no passcode', async () => {
  const { platform, result, leaveAndReturn, setPromptResult } = await renderEnabledLock();
  act(leaveAndReturn);
  setPromptResult(false);
  platform.deviceAuthenticator.isAvailable = async () => false;
  await act(() => result.current.appLock.unlock());
  expect(result.current.visibility).toBe('visible');
});

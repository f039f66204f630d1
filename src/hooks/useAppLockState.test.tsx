import { act, waitFor } from '@testing-library/react-native';
import { Platform as NativePlatform } from 'react-native';

import { renderSignedInHook } from '../../test/fakes/renderSignedInHook';
import { createSignedInPlatform, STORED_USER } from '../../test/fakes/storedSession';
import type { Platform } from '../platform';
import { getUserStorageName } from '../services/store/userStore';
import { SYSTEM_DIALOG_TIMEOUT_MS, useAppLockState } from './useAppLockState';

const SETTING_KEY = 'settings/appLock:v1';

afterEach(() => jest.restoreAllMocks());

async function renderEnabledLock() {
  const platform = await createSignedInPlatform();
  const { result } = await renderSignedInHook(useAppLockState, platform);
  await waitFor(() => expect(result.current.visibility).toBe('visible'));
  await act(() => result.current.appLock.setEnabled(true));
  await waitFor(() => expect(result.current.appLock.isEnabled).toBe(true));

  function backgroundAndResumeApp() {
    platform.appState.setStatus('background');
    platform.appState.setStatus('active');
  }

  /** Like Android's passcode prompt, this one backgrounds the app. */
  function setPromptResult(isAuthenticated: boolean) {
    platform.deviceAuthenticator.authenticate = async () => {
      backgroundAndResumeApp();
      return isAuthenticated;
    };
  }
  return { platform, result, backgroundAndResumeApp, setPromptResult };
}

it('unlocks although the prompt backgrounds the app', async () => {
  const { result, backgroundAndResumeApp, setPromptResult } = await renderEnabledLock();
  act(backgroundAndResumeApp);
  expect(result.current).toMatchObject({ visibility: 'locked', isPromptDue: true });
  setPromptResult(true);
  await act(() => result.current.appLock.unlock());
  expect(result.current.visibility).toBe('visible');
});

it('does not prompt again after a cancelled prompt', async () => {
  const { result, backgroundAndResumeApp, setPromptResult } = await renderEnabledLock();
  act(backgroundAndResumeApp);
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
  const { platform, result, backgroundAndResumeApp, setPromptResult } = await renderEnabledLock();
  act(backgroundAndResumeApp);
  setPromptResult(false);
  platform.deviceAuthenticator.isAvailable = async () => false;
  await act(() => result.current.appLock.unlock());
  expect(result.current.visibility).toBe('visible');
});

describe('an unreadable setting', () => {
  async function createPlatformWithCorruptSetting() {
    const platform = await createSignedInPlatform();
    const storage = platform.openStorage(getUserStorageName(STORED_USER.id));
    await storage.setMany({ [SETTING_KEY]: '{"updatedAt":' });
    return { platform, storage };
  }

  it('locks when it is corrupt', async () => {
    const { platform } = await createPlatformWithCorruptSetting();
    const { result } = await renderSignedInHook(useAppLockState, platform);
    await waitFor(() => expect(result.current.visibility).toBe('locked'));
  });

  it('locks when the read fails', async () => {
    const { platform, storage } = await createPlatformWithCorruptSetting();
    const { getMany } = storage;
    storage.getMany = keys =>
      keys.includes(SETTING_KEY) ? Promise.reject(new Error('SQLITE_IOERR')) : getMany(keys);
    const { result } = await renderSignedInHook(useAppLockState, platform);
    await waitFor(() => expect(result.current.visibility).toBe('locked'));
  });

  it('can be turned off', async () => {
    const { platform } = await createPlatformWithCorruptSetting();
    const { result } = await renderSignedInHook(useAppLockState, platform);
    await waitFor(() => expect(result.current.appLock.isEnabled).toBe(true));
    await act(() => result.current.appLock.setEnabled(false));
    await waitFor(() => expect(result.current.appLock.isEnabled).toBe(false));
  });
});

describe('a system dialog that backgrounds the app', () => {
  type OpenDialog = (platform: Platform) => Promise<unknown>;

  const openShareSheet: OpenDialog = platform => platform.share([]);

  async function renderAfterDialog(os: 'android' | 'ios', open: OpenDialog, durationMs: number) {
    const lock = await renderEnabledLock();
    jest.replaceProperty(NativePlatform, 'OS', os);
    await act(async () => {
      const dialogResult = open(lock.result.current.trackedPlatform);
      lock.platform.appState.setStatus('background');
      lock.platform.clock.advance(durationMs);
      await dialogResult;
      lock.platform.appState.setStatus('active');
    });
    return lock;
  }

  it.each<[string, OpenDialog]>([
    ['share sheet', openShareSheet],
    ['file picker', platform => platform.documentPicker.pickDocument()],
    ['microphone prompt', platform => platform.microphonePermission.request()],
    ['notification prompt', platform => platform.pushService.permission.request()],
  ])('does not lock on Android: %s', async (_name, open) => {
    const { result } = await renderAfterDialog('android', open, SYSTEM_DIALOG_TIMEOUT_MS);
    expect(result.current.visibility).toBe('visible');
  });

  it('locks after the timeout', async () => {
    const { result } = await renderAfterDialog(
      'android',
      openShareSheet,
      SYSTEM_DIALOG_TIMEOUT_MS + 1,
    );
    expect(result.current.visibility).toBe('locked');
  });

  it('locks at the next background once it has closed', async () => {
    const { result, backgroundAndResumeApp } = await renderAfterDialog(
      'android',
      openShareSheet,
      0,
    );
    act(backgroundAndResumeApp);
    expect(result.current.visibility).toBe('locked');
  });

  it('locks on iOS, where only the user backgrounds the app', async () => {
    const { result } = await renderAfterDialog('ios', openShareSheet, 0);
    expect(result.current.visibility).toBe('locked');
  });
});

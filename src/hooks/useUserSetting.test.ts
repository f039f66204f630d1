import { act, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import type { FakePlatform } from '../../test/fakes/platform';
import { renderSignedInHook } from '../../test/fakes/renderSignedInHook';
import { createSignedInPlatform, STORED_USER } from '../../test/fakes/storedSession';
import { getUserStorageName } from '../services/store/userStore';
import { useUserSetting } from './useUserSetting';

async function renderSetting(platform: FakePlatform) {
  const view = await renderSignedInHook(() => useUserSetting('hour', z.number()), platform);
  await waitFor(() => expect(view.result.current.isLoaded).toBe(true));
  return view;
}

it('is null until a value is written', async () => {
  const { result } = await renderSetting(await createSignedInPlatform());
  expect(result.current.value).toBeNull();

  await act(() => result.current.setValue(20));

  await waitFor(() => expect(result.current.value).toBe(20));
});

it('keeps the value after a restart', async () => {
  const platform = await createSignedInPlatform();
  const firstLaunch = await renderSetting(platform);
  await act(() => firstLaunch.result.current.setValue(20));
  firstLaunch.unmount();

  expect((await renderSetting(platform)).result.current.value).toBe(20);
});

it('rejects a write when storage is full', async () => {
  const platform = await createSignedInPlatform();
  const { result } = await renderSetting(platform);
  const storage = platform.openStorage(getUserStorageName(STORED_USER.id));
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(result.current.setValue(20)).rejects.toMatchObject({ code: 'write_failed' });
});

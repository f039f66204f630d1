import type { User } from '../../src/services/api/account';
import { DEVICE_STORAGE_NAME, writeSessionRecord } from '../../src/services/session/sessionRecord';
import { createFakePlatform, type FakePlatform } from './platform';

export const STORED_USER: User = {
  id: '00000000-0000-4000-8000-00000000000a',
  email: 'user-a@example.com',
  displayName: 'User A',
  tag: 'A1B2',
  region: 'US',
  timezone: 'UTC',
  isFindable: true,
  disclaimerAcceptedAt: '2026-01-01T00:00:00.000Z',
  twoFactorEnabled: false,
  createdAt: '2026-01-01T00:00:00.000Z',
};

/** Returns an offline platform on which `STORED_USER` is signed in, so that nothing syncs. */
export async function createSignedInPlatform(): Promise<FakePlatform> {
  const platform = createFakePlatform();
  platform.network.setOnline(false);
  await platform.tokenStorage.setToken('stored-token');
  const record = { state: 'active', user: STORED_USER } as const;
  await writeSessionRecord(platform.openStorage(DEVICE_STORAGE_NAME), record);
  return platform;
}

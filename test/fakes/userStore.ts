import { getUserStorageName, openUserStore } from '../../src/services/store/userStore';
import { createFakePlatform } from './platform';
import { STORED_USER } from './storedSession';

/** Opens a user's store on an in-memory platform. `reopen` reads it again, as after a restart. */
export async function openTestStore(entries: Record<string, string> = {}) {
  const platform = createFakePlatform();
  const storage = platform.openStorage(getUserStorageName(STORED_USER.id));
  await storage.setMany(entries);
  const reopen = () => openUserStore(platform, STORED_USER.id);
  return { platform, storage, reopen, store: await reopen() };
}

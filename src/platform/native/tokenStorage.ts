import EncryptedStorage from 'react-native-encrypted-storage';

import type { KeyValueStorage, TokenStorage } from '../storage';

const TOKEN_KEY = 'sessionToken';
const MARKER_KEY = 'hasStoredToken';

/**
 * iOS keeps keychain items after an uninstall. `installationStorage` goes with the app, so a marker
 * in it tells this installation's token from one that an earlier installation left behind.
 */
export function createTokenStorage(installationStorage: KeyValueStorage): TokenStorage {
  return {
    async getToken() {
      const entries = await installationStorage.getMany([MARKER_KEY]);
      if (!entries[MARKER_KEY]) return null;
      return (await EncryptedStorage.getItem(TOKEN_KEY)) ?? null;
    },
    async setToken(token) {
      await EncryptedStorage.setItem(TOKEN_KEY, token);
      await installationStorage.setMany({ [MARKER_KEY]: 'true' });
    },
    async removeToken() {
      await installationStorage.removeMany([MARKER_KEY]);
      // On iOS, removing an absent item rejects.
      if (await EncryptedStorage.getItem(TOKEN_KEY)) await EncryptedStorage.removeItem(TOKEN_KEY);
    },
  };
}

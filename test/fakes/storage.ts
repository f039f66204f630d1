import type { KeyValueStorage, TokenStorage } from '../../src/platform';

export function createFakeStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}

/** Returns an `openStorage` function that yields the same store for the same name. */
export function createFakeStorageOpener(): (name: string) => KeyValueStorage {
  const stores = new Map<string, KeyValueStorage>();
  return name => {
    const store = stores.get(name) ?? createFakeStorage();
    stores.set(name, store);
    return store;
  };
}

export function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async removeToken() {
      storedToken = null;
    },
  };
}

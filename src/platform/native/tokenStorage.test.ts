import { createFakeStorage } from '../../../test/fakes/storage';
import { createTokenStorage } from './tokenStorage';

const mockKeychain = new Map();

jest.mock('react-native-encrypted-storage', () => ({
  getItem: async key => mockKeychain.get(key),
  setItem: async (key, value) => mockKeychain.set(key, value),
  async removeItem(key) {
    if (!mockKeychain.delete(key)) throw new Error('errSecItemNotFound');
  },
}));

beforeEach(() => mockKeychain.clear());

it('returns the token after a restart', async () => {
  const installationStorage = createFakeStorage();
  await createTokenStorage(installationStorage).setToken('token');
  expect(await createTokenStorage(installationStorage).getToken()).toBe('token');
});

it('ignores the token of an earlier installation', async () => {
  await createTokenStorage(createFakeStorage()).setToken('token');
  expect(await createTokenStorage(createFakeStorage()).getToken()).toBeNull();
});

it('removes the token from the keychain, and tolerates a second removal', async () => {
  const tokenStorage = createTokenStorage(createFakeStorage());
  await tokenStorage.setToken('token');
  await tokenStorage.removeToken();
  await tokenStorage.removeToken();
  expect(mockKeychain.size).toBe(0);
});

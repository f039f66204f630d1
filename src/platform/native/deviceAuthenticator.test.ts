import { Platform } from 'react-native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { deviceAuthenticator } from './deviceAuthenticator';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {},
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  isPasscodeAuthAvailable: async () => true,
  resetGenericPassword: async () => true,
  setGenericPassword: jest.fn(),
  getGenericPassword: jest.fn(async () => ({ password: 'unlocked' })),
}));

it('succeeds when the guarded item can be read', async () => {
  expect(await deviceAuthenticator.authenticate('Unlock')).toBe(true);
});

it.each([
  ['write', setGenericPassword],
  ['read', getGenericPassword],
])('fails when the prompt for the %s is cancelled', async (_operation, keychainCall) => {
  jest.mocked(keychainCall).mockRejectedValueOnce({ code: 'E_AUTH_CANCELED' });
  expect(await deviceAuthenticator.authenticate('Unlock')).toBe(false);
});

it('fails when the guarded item is missing', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);
  expect(await deviceAuthenticator.authenticate('Unlock')).toBe(false);
});

it.each([
  [29, false],
  [30, true],
])('on Android API level %d has availability %s', async (apiLevel, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  expect(await deviceAuthenticator.isAvailable()).toBe(expected);
});

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createAppState, createNetwork } from './device';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const network = createNetwork();
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(network.isOnline()).toBe(expected);
});

it("turns off the check that polls a third party's server", () => {
  createNetwork();
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'active'],
])('reports the app state %s as %s', (nativeStatus, expected) => {
  const appState = createAppState();
  const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitStatus(nativeStatus);

  expect(appState.getStatus()).toBe(expected);
});

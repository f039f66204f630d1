import { getNetworkSettings } from './network';

test.each([undefined, ''])('binds loopback when LAN_HOST is %j', lanHost => {
  expect(getNetworkSettings(lanHost).bindHost).toBe('127.0.0.1');
});

test('LAN_HOST binds every interface and becomes the host of generated links', () => {
  expect(getNetworkSettings('192.0.2.20')).toMatchObject({
    bindHost: '0.0.0.0',
    publicHost: '192.0.2.20',
  });
});

test('refuses a URL as LAN_HOST', () => {
  expect(() => getNetworkSettings('http://192.0.2.20:8000')).toThrow('LAN_HOST must be');
});

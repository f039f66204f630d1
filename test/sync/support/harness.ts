import { after, afterEach, before } from 'node:test';

import { createTestAccount } from '../../support/accounts';
import { type Backend, startBackend } from '../../support/backend';
import { TestDevice } from './testDevice';

export function startSyncBackend({ hasCelery = false } = {}): Promise<Backend> {
  return startBackend({ hasCelery, environment: { RATE_LIMIT_MULTIPLIER: '1000' } });
}

/** Runs the real server for the tests of the calling suite, and stops each test's devices. */
export function setUpHarness({ hasCelery = false } = {}) {
  let backend: Backend;
  const devices: TestDevice[] = [];

  before(async () => {
    backend = await startSyncBackend({ hasCelery });
  });
  afterEach(() => Promise.all(devices.splice(0).map(device => device.stop())));
  after(() => backend.stop());

  async function startDevice(): Promise<TestDevice> {
    const device = await TestDevice.start(backend.apiUrl);
    devices.push(device);
    return device;
  }

  /** Returns a device that is signed in as `email` and has finished its first sync. */
  async function addDevice(email: string): Promise<TestDevice> {
    const device = await startDevice();
    await device.signIn(email);
    await device.sync();
    return device;
  }

  return {
    startDevice,
    addDevice,
    getBackend: () => backend,
    createAccount: (options?: Parameters<typeof createTestAccount>[1]) =>
      createTestAccount(backend.apiUrl, options),
  };
}

/**
 * Three devices edit one journal at random, through faults. A seed fixes the sequence of random
 * choices; network timing still varies between runs.
 */
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { queryDatabase } from '../../dev/backend/database';
import { createSeededRandom, type SeededRandom } from '../../dev/demo/seededRandom';
import type { Journal } from '../../src/domain/records';
import { fetchRecordingUrl } from '../../src/services/api/audio';
import { COLLECTION_NAMES, getRecordKey } from '../../src/services/store/storedRecord';
import { getUserStorageName } from '../../src/services/store/userStore';
import { createTestAccount } from '../support/accounts';
import type { Backend } from '../support/backend';
import { type Fault, HTML_RESPONSE } from './support/faultProxy';
import { startSyncBackend } from './support/harness';
import { EditHistory, listTokens, SimulatedUser } from './support/simulatedUser';
import { TestDevice } from './support/testDevice';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 5);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const STEP_COUNT = 60;
const HOUR_MS = 3_600_000;
const FAULTS: Fault[] = [
  'dropRequest',
  'dropResponse',
  'dropResponse',
  { ...HTML_RESPONSE, status: 502 },
];

/** Empties the journal on the server and the devices, which is faster than three new sign-ins. */
async function resetJournal(databaseUrl: string, devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    const { userId } = device.session.store;
    await device.manager.close();
    await device.platform.openStorage(getUserStorageName(userId)).clear();
    await device.platform.recordingFiles.clear(userId);
  }
  await queryDatabase(databaseUrl, 'TRUNCATE habit_logs, habits, notes, check_ins');
}

async function runStep(user: SimulatedUser, random: SeededRandom): Promise<void> {
  const { device } = user;
  const choice = random.nextFloat();
  if (choice < 0.72) await user.edit();
  else if (choice < 0.88) device.setOnline(random.nextBoolean(0.6));
  else if (choice < 0.92) await device.restart();
  else await device.session.sync.syncNow();
  await sleep(random.nextInteger(0, 8));
}

async function convergeDevices(devices: TestDevice[]): Promise<Journal[]> {
  for (const device of devices) device.proxy.selectFault = () => null;
  // The first pass delivers every write, and the second pulls what later devices delivered.
  for (const device of [...devices, ...devices]) await device.sync();
  return Promise.all(devices.map(device => device.readJournal()));
}

function assertNoResurrection(journal: Journal, history: EditHistory): void {
  for (const collection of COLLECTION_NAMES) {
    for (const record of journal[collection]) {
      const key = `${collection}/${getRecordKey(collection, record)}`;
      assert.ok(
        (history.lastSaveTimes.get(key) ?? 0) >= (history.lastDeletionTimes.get(key) ?? 0),
        `${key} is live, but no edit followed its last deletion`,
      );
    }
  }
}

async function assertNothingLost(device: TestDevice, history: EditHistory): Promise<void> {
  const journal = await device.readJournal();
  const keptTokens = listTokens(journal);
  const lostTokens = [...history.expectedTokens].filter(token => !keptTokens.includes(token));
  assert.deepEqual(lostTokens, []);
  for (const { audioKey } of journal.notes) {
    const isExpected = history.expectedTokens.has(`"audioKey":"${audioKey}"`);
    if (audioKey && isExpected) assert.ok(await fetchRecordingUrl(device.session.api, audioKey));
  }
}

async function runSimulation(seed: number, devices: TestDevice[]): Promise<void> {
  const random = createSeededRandom(seed);
  const history = new EditHistory();
  for (const device of devices) {
    device.proxy.selectFault = () => null;
    device.clockErrorMs = random.nextInteger(-12, 12) * HOUR_MS;
    await device.restart();
    await device.sync();
    const faultRandom = createSeededRandom(random.nextInteger(0, 2 ** 31));
    device.proxy.selectFault = () =>
      faultRandom.nextBoolean(0.15) ? faultRandom.pickItem(FAULTS) : null;
  }
  const users = devices.map(device => new SimulatedUser(device, random, history));

  for (let step = 0; step < STEP_COUNT; step += 1) await runStep(random.pickItem(users), random);
  for (const user of users) await user.closeEditor();

  const [journal, ...otherJournals] = await convergeDevices(devices);
  for (const otherJournal of otherJournals) assert.deepEqual(otherJournal, journal);
  assertNoResurrection(journal!, history);
  await assertNothingLost(devices[0]!, history);
}

describe('three-device simulation', () => {
  let backend: Backend;
  let devices: TestDevice[] = [];

  before(async () => {
    backend = await startSyncBackend();
    const { email } = await createTestAccount(backend.apiUrl);
    devices = await Promise.all([1, 2, 3].map(() => TestDevice.start(backend.apiUrl)));
    await Promise.all(devices.map(device => device.signIn(email)));
  });

  after(async () => {
    await Promise.all(devices.map(device => device.stop()));
    await backend.stop();
  });

  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
    it(`converges and loses nothing with seed ${seed}`, async () => {
      await resetJournal(backend.databaseUrl, devices);
      await runSimulation(seed, devices);
    });
  }
});

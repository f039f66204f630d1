import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { queryDatabase } from '../../dev/backend/database';
import { fetchRecordingUrl } from '../../src/services/api/audio';
import { getUserStorageName } from '../../src/services/store/userStore';
import { buildCheckIn, buildNote } from '../support/records';
import { setUpHarness } from './support/harness';
import { type TestDevice, waitUntil } from './support/testDevice';

const DATE = '2026-03-10';
const YEAR_MS = 365 * 24 * 3_600_000;

describe('recovery', () => {
  const harness = setUpHarness();

  function runSql(sql: string, userId: string) {
    return queryDatabase(harness.getBackend().databaseUrl, sql, [userId]);
  }

  async function startTwoDevices() {
    const account = await harness.createAccount();
    const phone = await harness.addDevice(account.email);
    return { account, phone, tablet: await harness.addDevice(account.email) };
  }

  /** Has the effect of restoring a backup that was made before the user's first write. */
  async function restoreEmptyBackup(userId: string): Promise<void> {
    for (const table of ['notes', 'recordings', 'revision_counters']) {
      await runSql(`DELETE FROM ${table} WHERE user_id = $1`, userId);
    }
  }

  async function signInAfterRevocation(device: TestDevice, email: string): Promise<void> {
    device.setOnline(true);
    await device.waitUntilSignedOut();
    await device.signIn(email);
    await device.sync();
  }

  it('sends a restored server the note and recording that it lost', async () => {
    const { account, phone, tablet } = await startTwoDevices();
    tablet.setOnline(false);
    const note = buildNote(DATE, await phone.record());
    await phone.save({ notes: [note] });
    await phone.sync();
    phone.setOnline(false);
    await restoreEmptyBackup(account.id);

    await phone.sync();
    await tablet.sync();

    assert.deepEqual(await tablet.readNoteBodies(), [note.body]);
    assert.ok(await fetchRecordingUrl(tablet.session.api, note.audioKey!));
  });

  it('converges when another device has reused the lost revisions', async () => {
    const { account, phone, tablet } = await startTwoDevices();
    tablet.setOnline(false);
    await phone.save({ notes: [buildNote(DATE, { body: 'Before' })] });
    await phone.sync();
    phone.setOnline(false);
    await restoreEmptyBackup(account.id);
    await runSql('DELETE FROM sessions WHERE user_id = $1', account.id);
    await tablet.save({ notes: [buildNote(DATE, { body: 'After' })] });

    await signInAfterRevocation(tablet, account.email);
    await signInAfterRevocation(phone, account.email);
    await tablet.sync();

    assert.deepEqual(await phone.readNoteBodies(), ['After', 'Before']);
    assert.deepEqual(await tablet.readNoteBodies(), ['After', 'Before']);
  });

  it('makes no copy of an outdated note when a device signs in again', async () => {
    const { account, phone, tablet } = await startTwoDevices();
    const note = buildNote(DATE, { body: 'First' });
    await phone.save({ notes: [note] });
    await phone.sync();
    phone.setOnline(false);
    await tablet.sync();
    await tablet.save({ notes: [{ ...note, body: 'Second' }] });
    await tablet.sync();
    await account.request('DELETE', '/auth/sessions');

    await signInAfterRevocation(phone, account.email);

    assert.deepEqual(await phone.readNoteBodies(), ['Second']);
  });

  it('uploads the recording of a deleted note that another device revives', async () => {
    const { phone, tablet } = await startTwoDevices();
    const note = buildNote(DATE, await phone.record());
    phone.proxy.selectFault = line => (line === 'POST /audio' ? 'dropRequest' : null);
    await phone.save({ notes: [note] });
    await phone.session.sync.syncNow();
    await tablet.sync();
    tablet.setOnline(false);
    await phone.session.store.writer.remove('notes', note);
    await phone.restart();
    await phone.sync();
    phone.proxy.selectFault = () => null;

    await tablet.save({ notes: [{ ...note, body: 'Edited later' }] });
    await tablet.sync();
    await phone.sync();

    assert.ok(await fetchRecordingUrl(tablet.session.api, note.audioKey!));
  });

  /** The tablet is offline while the phone deletes a voice note and the server purges its file. */
  async function startDevicesWithPurgedRecording() {
    const { account, phone, tablet } = await startTwoDevices();
    const note = buildNote(DATE, await phone.record());
    await phone.save({ notes: [note] });
    await phone.sync();
    await tablet.sync();
    tablet.setOnline(false);
    await phone.session.store.writer.remove('notes', note);
    await phone.sync();
    await runSql('UPDATE recordings SET is_purged = true WHERE user_id = $1', account.id);
    return { phone, tablet, note };
  }

  it('uploads a purged recording again when another device revives its note', async () => {
    const { phone, tablet, note } = await startDevicesWithPurgedRecording();

    await tablet.save({ notes: [{ ...note, body: 'Edited later' }] });
    await tablet.sync();
    await phone.sync();

    assert.ok(await fetchRecordingUrl(tablet.session.api, note.audioKey!));
  });

  it('reports a revived recording as purged if no device has its file', async () => {
    const { phone, tablet, note } = await startDevicesWithPurgedRecording();
    await phone.restart();
    await phone.sync();

    await tablet.save({ notes: [{ ...note, body: 'Edited later' }] });
    await tablet.sync();
    await phone.sync();

    await assert.rejects(fetchRecordingUrl(tablet.session.api, note.audioKey!), { status: 410 });
  });

  async function startPhoneWithCorruptEdit() {
    const account = await harness.createAccount();
    const phone = await harness.addDevice(account.email);
    phone.setOnline(false);
    await phone.save({ checkIns: [buildCheckIn(DATE, { kind: 'full', note: 'Unsent "words"' })] });
    const storage = phone.platform.openStorage(getUserStorageName(account.id));
    const key = 'records/checkIns/2026-03';
    const text = (await storage.getMany([key]))[key]!;
    await storage.setMany({ [key]: text.slice(0, text.indexOf('","supportRequested')) });
    await phone.restart();
    return phone;
  }

  it('counts an unsent edit in a corrupt value as unsynced', async () => {
    const phone = await startPhoneWithCorruptEdit();
    assert.equal((await phone.session.prepareSignOut()).recordCount, 1);
  });

  it('saves the words of an unsent edit in a corrupt value as a note', async () => {
    const phone = await startPhoneWithCorruptEdit();

    phone.setOnline(true);
    await waitUntil('everything is sent', () => phone.session.sync.syncNow());

    const bodies = await phone.readNoteBodies();
    assert.equal(bodies.length, 1);
    assert.match(bodies[0]!, /2026-03 was damaged[^]+Unsent "words"$/);
  });

  for (const yearCount of [-80, 200]) {
    it(`syncs a note that was saved offline with the clock off by ${yearCount} years`, async () => {
      const { phone, tablet } = await startTwoDevices();
      phone.setOnline(false);
      phone.clockErrorMs = yearCount * YEAR_MS;
      await phone.save({ notes: [buildNote(DATE, { body: 'Kept' })] });

      await phone.sync();
      await tablet.sync();

      assert.deepEqual(await tablet.readNoteBodies(), ['Kept']);
    });
  }
});

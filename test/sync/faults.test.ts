import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { queryDatabase } from '../../dev/backend/database';
import { LIMITS } from '../../src/domain/limits';
import { fetchRecordingUrl } from '../../src/services/api/audio';
import { getUserStorageName } from '../../src/services/store/userStore';
import { buildCheckIn, buildHabit, buildNote } from '../support/records';
import { type Fault, HTML_RESPONSE } from './support/faultProxy';
import { setUpHarness } from './support/harness';
import { RECORDING_BYTES, type TestDevice, waitUntil } from './support/testDevice';

const DATE = '2026-03-10';
const OVERLONG_BODY = 'x'.repeat(LIMITS.noteBodyLength + 1);

function buildErrorResponse(status: number): Fault {
  return { status, body: JSON.stringify({ code: 'error', message: 'Try again' }) };
}

/** Applies `fault` to the next request that equals each of `requestLines`. */
function failOnce(device: TestDevice, fault: Fault, ...requestLines: string[]): void {
  const remainingLines = new Set(requestLines);
  device.proxy.selectFault = line => (remainingLines.delete(line) ? fault : null);
}

describe('sync faults', () => {
  const harness = setUpHarness();

  async function startPhone(options?: Parameters<typeof harness.createAccount>[0]) {
    const account = await harness.createAccount(options);
    const phone = await harness.addDevice(account.email);
    async function readServerNoteBodies() {
      const page = await account.request<{ records: { body: string }[] }>('GET', '/notes');
      return page.records.map(record => record.body);
    }
    return { account, phone, readServerNoteBodies };
  }

  it('stores one note and one file after a double save and lost responses', async () => {
    const { account, phone, readServerNoteBodies } = await startPhone();
    const note = buildNote(DATE, await phone.record());
    failOnce(phone, 'dropResponse', 'PUT /notes', 'POST /audio');

    await Promise.all([phone.save({ notes: [note] }), phone.save({ notes: [note] })]);
    await waitUntil('everything is sent', () => phone.session.sync.syncNow());

    assert.deepEqual(await readServerNoteBodies(), [note.body]);
    const recordings = await queryDatabase(
      harness.getBackend().databaseUrl,
      'SELECT id FROM recordings WHERE user_id = $1',
      [account.id],
    );
    assert.deepEqual(recordings, [{ id: note.audioKey }]);
  });

  const retryableFaults: [string, Fault][] = [
    ['a 409', buildErrorResponse(409)],
    ['a 429', buildErrorResponse(429)],
    ['a 503', buildErrorResponse(503)],
    ['a proxy’s HTML with status 200', { ...HTML_RESPONSE, status: 200 }],
    ['a proxy’s HTML with status 400', { ...HTML_RESPONSE, status: 400 }],
    ['a proxy’s HTML with status 401', { ...HTML_RESPONSE, status: 401 }],
  ];
  for (const [name, fault] of retryableFaults) {
    it(`retries by itself after ${name}`, async () => {
      const { phone, readServerNoteBodies } = await startPhone();
      failOnce(phone, fault, 'PUT /notes');
      await phone.save({ notes: [buildNote(DATE)] });
      await waitUntil('the note arrives', async () => (await readServerNoteBodies()).length === 1);
    });
  }

  it('reports waiting while offline, and sends on reconnect', async () => {
    const { phone, readServerNoteBodies } = await startPhone();
    phone.setOnline(false);
    await phone.save({ notes: [buildNote(DATE)] });
    await waitUntil('the state is waiting', () => phone.syncStatus.state === 'waiting');

    phone.setOnline(true);

    await waitUntil('the state is backedUp', () => phone.syncStatus.state === 'backedUp');
    assert.equal((await readServerNoteBodies()).length, 1);
  });

  it('sends an edit that was made while the previous one was in flight', async () => {
    const { phone, readServerNoteBodies } = await startPhone();
    const note = buildNote(DATE, { body: 'First' });
    phone.proxy.selectFault = async line => {
      if (line !== 'PUT /notes') return null;
      phone.proxy.selectFault = () => null;
      await phone.save({ notes: [{ ...note, body: 'Second' }] });
      return null;
    };

    await phone.save({ notes: [note] });
    await waitUntil('everything is sent', () => phone.session.sync.syncNow());

    assert.deepEqual(await readServerNoteBodies(), ['Second']);
  });

  it('keeps a refused record, and lets it block nothing else', async () => {
    const { phone, readServerNoteBodies } = await startPhone();
    const notes = ['Before', OVERLONG_BODY, 'After'].map(body => buildNote(DATE, { body }));

    await phone.save({ notes });

    assert.equal(await phone.session.sync.syncNow(), false);
    assert.deepEqual((await readServerNoteBodies()).sort(), ['After', 'Before']);
    assert.ok((await phone.readNoteBodies()).includes(OVERLONG_BODY));
    assert.equal(phone.syncStatus.state, 'failed');
    assert.match(phone.syncStatus.refusals[0]!.message, /10,?000/);
  });

  it('restores the server’s version when a refused edit is discarded', async () => {
    const note = buildNote(DATE);
    const { phone } = await startPhone({ journal: { notes: [note] } });
    await phone.save({ notes: [{ ...note, body: OVERLONG_BODY }] });
    await phone.session.sync.syncNow();

    await phone.session.sync.discardRefusal(phone.syncStatus.refusals[0]!);

    assert.deepEqual(await phone.readNoteBodies(), [note.body]);
    assert.equal(phone.syncStatus.pendingCount, 0);
  });

  it('holds the logs of a refused habit back until a retry succeeds', async () => {
    const { phone } = await startPhone();
    const habit = buildHabit();
    failOnce(phone, buildErrorResponse(422), 'PUT /habits');
    const habitLogs = [{ habitId: habit.id, localDate: DATE, done: true }];
    await phone.save({ habits: [habit], habitLogs });
    await phone.session.sync.syncNow();
    assert.deepEqual(
      phone.syncStatus.refusals.map(refusal => refusal.label),
      [habit.name],
    );

    await phone.session.sync.retryRefusal(phone.syncStatus.refusals[0]!);

    assert.equal(phone.syncStatus.pendingCount, 0);
  });

  it('uploads a recording that was saved offline before a restart', async () => {
    const { phone } = await startPhone();
    phone.setOnline(false);
    const recording = await phone.record();
    await phone.save({ notes: [buildNote(DATE, recording)] });
    await phone.restart();

    await phone.sync();

    const response = await fetch(await fetchRecordingUrl(phone.session.api, recording.audioKey));
    assert.deepEqual(Buffer.from(await response.arrayBuffer()), RECORDING_BYTES);
  });

  it('keeps the note and the local file when an upload is refused', async () => {
    const { account, phone, readServerNoteBodies } = await startPhone();
    const note = buildNote(DATE, await phone.record(Buffer.from('Not audio')));

    await phone.save({ notes: [note] });
    await phone.session.sync.syncNow();

    assert.equal(phone.syncStatus.refusals[0]?.label, 'Voice note');
    assert.deepEqual(await readServerNoteBodies(), [note.body]);
    assert.ok(await phone.platform.recordingFiles.exists(account.id, note.audioKey!));
  });

  it('never uploads the recording of a note that was deleted first', async () => {
    const { phone } = await startPhone();
    phone.setOnline(false);
    const note = buildNote(DATE, await phone.record());
    await phone.save({ notes: [note] });
    await phone.session.store.writer.remove('notes', note);

    await phone.sync();

    assert.ok(!phone.proxy.requestLog.includes('POST /audio'));
  });

  it('deletes only the recordings that no note or draft refers to', async () => {
    const { account, phone } = await startPhone();
    const [inNote, inDraft] = [await phone.record(), await phone.record(), await phone.record()];
    await phone.save({ notes: [buildNote(DATE, inNote)] });
    await phone.session.store.drafts.write('note/new', { recording: inDraft });
    await phone.restart();
    const unsaved = await phone.record();

    await phone.sync();

    assert.deepEqual(
      await phone.platform.recordingFiles.listAudioKeys(account.id),
      [inNote, inDraft, unsaved].map(recording => recording.audioKey),
    );
  });

  it('restores a corrupt local value from the server without user action', async () => {
    const { account, phone } = await startPhone({ journal: { checkIns: [buildCheckIn(DATE)] } });
    phone.setOnline(false);
    const storage = phone.platform.openStorage(getUserStorageName(account.id));
    await storage.setMany({ 'records/checkIns/2026-03': '[{"key":"2026-03-1' });
    await phone.restart();
    await assert.rejects(phone.readJournal(), { code: 'unreadable' });

    phone.setOnline(true);

    await waitUntil('the check-in is restored', async () => {
      const journal = await phone.readJournal().catch(() => null);
      return journal?.checkIns.length === 1;
    });
  });
});

import assert from 'node:assert/strict';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';

import { connectToDatabase, queryDatabase } from '../../dev/backend/database';
import { fetchRecordingUrl } from '../../src/services/api/audio';
import { buildNote } from '../support/records';
import { setUpHarness } from './support/harness';
import { RECORDING_BYTES, type TestDevice, waitUntil } from './support/testDevice';

const DATE = '2026-03-10';
const OTHER_CONNECTIONS =
  'pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()';

describe('server faults', () => {
  const harness = setUpHarness({ hasCelery: true });
  const query = (statement: string) => queryDatabase(harness.getBackend().databaseUrl, statement);
  const dropConnections = () =>
    query(`SELECT pg_terminate_backend(pid, 10000) FROM ${OTHER_CONNECTIONS}`);

  async function startDevices() {
    const account = await harness.createAccount({
      journal: { notes: [buildNote(DATE, { body: 'Acknowledged' })] },
    });
    const phone = await harness.addDevice(account.email);
    return { account, phone, tablet: await harness.addDevice(account.email) };
  }

  /** Runs `injectFault` when the server has recorded the batch's write ids but not its notes. */
  async function interruptBatch(phone: TestDevice, injectFault: () => Promise<unknown>) {
    const lockHolder = await connectToDatabase(harness.getBackend().databaseUrl);
    // `dropConnections` ends this connection too.
    lockHolder.on('error', () => {});
    try {
      await lockHolder.query('BEGIN; LOCK TABLE notes IN SHARE MODE');
      await phone.save({ notes: ['First', 'Second'].map(body => buildNote(DATE, { body })) });
      await waitUntil('the batch is blocked', async () => {
        const rows = await query(`SELECT FROM ${OTHER_CONNECTIONS} AND wait_event_type = 'Lock'`);
        return rows.length > 0;
      });
      await injectFault();
    } finally {
      await lockHolder.end();
    }
  }

  const faults: [string, () => Promise<unknown>][] = [
    ['the API is killed', () => harness.getBackend().restartApi()],
    ['every database connection is dropped', dropConnections],
  ];
  for (const [name, injectFault] of faults) {
    it(`delivers a batch once, without user action, if ${name} during it`, async () => {
      const { phone, tablet } = await startDevices();

      await interruptBatch(phone, injectFault);

      await waitUntil('the batch arrives', async () => (await tablet.readNoteBodies()).length > 1);
      await waitUntil('nothing is pending', () => phone.syncStatus.pendingCount === 0);
      for (const device of [phone, tablet]) {
        assert.deepEqual(await device.readNoteBodies(), ['Acknowledged', 'First', 'Second']);
      }
    });
  }

  it('runs a job after the connections of the PostgreSQL broker are dropped', async () => {
    const account = await harness.createAccount();
    async function runExport(): Promise<void> {
      const { id } = await account.request<{ id: string }>('POST', '/export');
      await waitUntil('the export succeeds', async () => {
        const job = await account.request<{ status: string }>('GET', `/export/${id}`);
        return job.status === 'succeeded';
      });
    }
    await runExport();

    await dropConnections();

    await runExport();
  });

  it('syncs records while the audio directory is unwritable, and then the recording', async () => {
    const { account, phone, tablet } = await startDevices();
    const userDirectory = path.join(harness.getBackend().audioDirectory, account.id);
    // A file in place of the directory fails writes for root too, unlike permission bits.
    await mkdir(path.dirname(userDirectory), { recursive: true });
    await writeFile(userDirectory, '');
    const recording = await phone.record();
    const countUploads = () => phone.proxy.requestLog.filter(line => line === 'POST /audio').length;

    await phone.save({ notes: [buildNote(DATE, recording)] });
    await waitUntil('the upload is retried', () => countUploads() > 1);
    await waitUntil('the note arrives', async () => (await tablet.readNoteBodies()).length === 2);
    assert.deepEqual(phone.syncStatus.refusals, []);
    await rm(userDirectory);

    await waitUntil('nothing is pending', () => phone.syncStatus.state === 'backedUp');
    const response = await fetch(await fetchRecordingUrl(tablet.session.api, recording.audioKey));
    assert.deepEqual(Buffer.from(await response.arrayBuffer()), RECORDING_BYTES);
  });
});

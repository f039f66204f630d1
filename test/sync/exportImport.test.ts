import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import type { Journal } from '../../src/domain/records';
import { shareJournalJson, shareRecordings } from '../../src/services/export/shareExport';
import { parseImportFile } from '../../src/services/import/parseImportFile';
import { runImport } from '../../src/services/import/runImport';
import { journalArbitrary } from '../fixtures/journalArbitrary';
import { buildNote } from '../support/records';
import { setUpHarness } from './support/harness';
import { RECORDING_BYTES, type TestDevice } from './support/testDevice';

const TODAY = '2026-03-10';

function createExportContext({ platform, session: { api, store } }: TestDevice) {
  return {
    platform,
    api,
    store,
    today: TODAY,
    signal: new AbortController().signal,
    onProgress() {},
  };
}

async function exportJson(device: TestDevice): Promise<string> {
  await device.sync();
  await shareJournalJson(createExportContext(device));
  return device.platform.sharedFiles.at(-1)!.content!.text();
}

async function importJson({ platform, session: { store, sync } }: TestDevice, text: string) {
  const choices = { moodLevels: new Map(), activities: [] };
  return runImport({ platform, store, sync }, await parseImportFile(text, TODAY), choices);
}

/** An import stamps `updatedAt` anew; every other field has to survive. */
function omitUpdatedAt(journal: Journal) {
  return Object.values(journal).map((records: Journal[keyof Journal]) =>
    records.map(({ updatedAt, ...record }) => record),
  );
}

describe('export and import', () => {
  const { addDevice, createAccount } = setUpHarness({ hasCelery: true });

  async function createUser() {
    const account = await createAccount();
    return { account, device: await addDevice(account.email) };
  }

  async function createUserWithRecording() {
    const user = await createUser();
    const note = buildNote(TODAY, await user.device.record());
    await user.device.save({ notes: [note] });
    return { ...user, note, text: await exportJson(user.device) };
  }

  it('gives a new account equal records', async () => {
    const property = fc.asyncProperty(journalArbitrary, async journal => {
      const [source, target] = await Promise.all([createUser(), createUser()]);
      await source.device.save(journal);

      await importJson(target.device, await exportJson(source.device));
      await target.device.sync();

      const secondDevice = await addDevice(target.account.email);
      assert.deepEqual(
        omitUpdatedAt(await secondDevice.readJournal()),
        omitUpdatedAt(await source.device.readJournal()),
      );
    });
    await fc.assert(property, { seed: 6, numRuns: 4, endOnFailure: true });
  });

  it('adds nothing to the account that it came from', async () => {
    const { device, text } = await createUserWithRecording();
    const journal = await device.readJournal();

    await importJson(device, text);

    assert.deepEqual(await device.readJournal(), journal);
  });

  it('keeps a replacement character that is part of a note', async () => {
    const [source, target] = await Promise.all([createUser(), createUser()]);
    const note = buildNote(TODAY, { body: 'Pasted \uFFFD text' });
    await source.device.save({ notes: [note] });

    await importJson(target.device, await exportJson(source.device));

    assert.equal((await target.device.readJournal()).notes[0]?.body, note.body);
  });

  it('restores a recording, which another device can then save', async () => {
    const { text } = await createUserWithRecording();
    const { account, device } = await createUser();

    const { recordings } = await importJson(device, text);
    await device.sync();
    const secondDevice = await addDevice(account.email);
    await shareRecordings(createExportContext(secondDevice));

    assert.deepEqual(recordings, { restoredCount: 1, unavailableCount: 0 });
    const content = await secondDevice.platform.sharedFiles[0]!.content!.arrayBuffer();
    assert.deepEqual(Buffer.from(content), RECORDING_BYTES);
    assert.deepEqual([...secondDevice.platform.fileSystem.keys()], [], 'files left after sharing');
  });

  it('imports the note and reports the recording when its account was deleted', async () => {
    const { account, note, text } = await createUserWithRecording();
    await account.request('DELETE', '/account');
    const { device } = await createUser();

    const { recordings } = await importJson(device, text);

    assert.deepEqual(recordings, { restoredCount: 0, unavailableCount: 1 });
    const [importedNote] = (await device.readJournal()).notes;
    assert.deepEqual([importedNote?.body, importedNote?.audioKey], [note.body, null]);
  });

  it('changes nothing when a recording’s download is interrupted', async context => {
    const { text } = await createUserWithRecording();
    const { device } = await createUser();
    context.mock.method(device.platform.recordingFiles, 'download', () =>
      Promise.reject(new Error('Connection lost')),
    );

    await assert.rejects(importJson(device, text), /couldn’t be downloaded/);

    assert.deepEqual(Object.values(await device.readJournal()).flat(), []);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { generateJournal } from '../../dev/demo/generateJournal';
import { addDays, getLocalTime } from '../../src/domain/localDate';
import { buildCheckIn, buildHabit, buildNote } from '../support/records';
import { setUpHarness } from './support/harness';
import { type TestDevice, waitUntil } from './support/testDevice';

const DATE = '2026-03-10';
const COPY_TITLE = 'Copy from another device';

async function readNoteTexts(device: TestDevice) {
  return (await device.readJournal()).notes.map(note => [note.title, note.body]);
}

describe('record sync', () => {
  const harness = setUpHarness();

  async function startTwoDevices(options?: Parameters<typeof harness.createAccount>[0]) {
    const { email } = await harness.createAccount(options);
    return Promise.all([harness.addDevice(email), harness.addDevice(email)]);
  }

  it('delivers a save to a second device without a manual sync', async () => {
    const [phoneA, phoneB] = await startTwoDevices();
    await phoneA.save({ notes: [buildNote(DATE)] });
    await waitUntil('the note arrives', async () => (await readNoteTexts(phoneB)).length === 1);
  });

  it('catches up when the WebSocket reconnects', async () => {
    const [phoneA, phoneB] = await startTwoDevices();
    phoneB.proxy.dropWebSockets();
    await phoneA.save({ notes: [buildNote(DATE)] });
    await waitUntil('the note arrives', async () => (await readNoteTexts(phoneB)).length === 1);
  });

  it('keeps the later check-in, although the earlier one has a clock hours ahead', async () => {
    const [phoneA, phoneB] = await startTwoDevices();
    phoneA.clockErrorMs = 5 * 3_600_000;
    await phoneA.sync();
    phoneA.setOnline(false);
    await phoneA.restart();
    await phoneA.save({ checkIns: [buildCheckIn(DATE, { mood: 2 })] });
    const [earlier] = (await phoneA.readJournal()).checkIns;
    const earlierTime = Date.parse(earlier!.updatedAt);
    await waitUntil('B’s clock is later', () => phoneB.session.store.clock.now() > earlierTime);
    await phoneB.save({ checkIns: [buildCheckIn(DATE, { mood: 4 })] });
    await phoneB.sync();

    await phoneA.sync();

    for (const phone of [phoneA, phoneB]) {
      const { checkIns } = await phone.readJournal();
      assert.deepEqual(
        checkIns.map(checkIn => checkIn.mood),
        [4],
      );
    }
    assert.equal(phoneA.syncStatus.state, 'backedUp');
  });

  it('keeps both texts when two devices edit one note offline', async () => {
    const note = buildNote(DATE);
    const phones = await startTwoDevices({ journal: { notes: [note] } });
    for (const [index, phone] of phones.entries()) {
      phone.setOnline(false);
      await phone.save({ notes: [{ ...note, body: `Text ${index}` }] });
    }

    for (const phone of [...phones, ...phones]) await phone.sync();

    const texts = await readNoteTexts(phones[0]);
    assert.deepEqual(texts.map(([, body]) => body).sort(), ['Text 0', 'Text 1']);
    assert.deepEqual(await readNoteTexts(phones[1]), texts);
  });

  it('keeps words that were pulled while the editor was open', async () => {
    const [phoneA, phoneB] = await startTwoDevices({ journal: { notes: [buildNote(DATE)] } });
    const opened = (await phoneA.readJournal()).notes[0]!;
    await phoneB.save({ notes: [{ ...opened, body: 'From B' }] });
    await phoneB.sync();
    await phoneA.sync();

    const openedVersions = { note: opened.updatedAt };
    await phoneA.save({ notes: [{ ...opened, body: 'From A' }] }, { openedVersions });
    await phoneA.sync();

    assert.deepEqual(await readNoteTexts(phoneA), [
      [null, 'From A'],
      [COPY_TITLE, 'From B'],
    ]);
  });

  it('keeps a reflection that was merged in while the editor was open', async () => {
    const [phoneA, phoneB] = await startTwoDevices();
    for (const phone of [phoneA, phoneB]) {
      await phone.sync();
      phone.setOnline(false);
    }
    await phoneB.save({ checkIns: [buildCheckIn(DATE, { kind: 'full', note: 'From B' })] });
    const fullTime = Date.parse((await phoneB.readJournal()).checkIns[0]!.updatedAt);
    await waitUntil('A’s clock is later', () => phoneA.session.store.clock.now() > fullTime);
    await phoneA.save({ checkIns: [buildCheckIn(DATE)] });
    const opened = (await phoneA.readJournal()).checkIns[0]!;
    await phoneB.sync();
    await phoneA.sync();

    const openedVersions = { checkIn: opened.updatedAt };
    const edited = { ...opened, kind: 'full' as const, note: 'From A' };
    await phoneA.save({ checkIns: [edited] }, { openedVersions });
    await phoneA.sync();

    assert.deepEqual(await readNoteTexts(phoneA), [[COPY_TITLE, 'From B']]);
  });

  it('makes no copy for an edit of the version that another device wrote', async () => {
    const [phone] = await startTwoDevices({ journal: { notes: [buildNote(DATE)] } });
    const opened = (await phone.readJournal()).notes[0]!;

    const openedVersions = { note: opened.updatedAt };
    await phone.save({ notes: [{ ...opened, body: 'Rewritten' }] }, { openedVersions });
    await phone.sync();

    assert.deepEqual(await readNoteTexts(phone), [[null, 'Rewritten']]);
  });

  it('does not restore the note of a check-in that was deleted and redone offline', async () => {
    const fullCheckIn = buildCheckIn(DATE, { kind: 'full', note: 'To be forgotten' });
    const [phone] = await startTwoDevices({ journal: { checkIns: [fullCheckIn] } });
    phone.setOnline(false);
    await phone.session.store.writer.remove('checkIns', { localDate: DATE });
    await phone.save({ checkIns: [buildCheckIn(DATE)] }, { openedVersions: { checkIn: null } });

    await phone.sync();

    const { checkIns, notes } = await phone.readJournal();
    assert.deepEqual([checkIns[0]?.kind, checkIns[0]?.note, notes], ['quick', null, []]);
  });

  it('deletes a habit’s logs on every device, late ones included', async () => {
    const habit = buildHabit();
    const log = { habitId: habit.id, localDate: DATE, done: true };
    const [phoneA, phoneB] = await startTwoDevices({
      journal: { habits: [habit], habitLogs: [log] },
    });
    phoneB.setOnline(false);
    await phoneB.save({ habitLogs: [{ ...log, localDate: addDays(DATE, 1) }] });
    await phoneA.session.store.writer.remove('habits', habit);
    for (const phone of [phoneA, phoneB, phoneA]) await phone.sync();

    await phoneA.session.store.writer.importMissing({ habits: [habit] });
    for (const phone of [phoneA, phoneB]) await phone.sync();

    assert.deepEqual((await phoneA.readJournal()).habitLogs, []);
    assert.deepEqual((await phoneB.readJournal()).habitLogs, []);
  });

  it('sends an import that is larger than one batch', async () => {
    const [phoneA, phoneB] = await startTwoDevices();
    const journal = generateJournal({ seed: 1, dayCount: 300, lastDate: DATE });

    await phoneA.session.store.writer.importMissing(journal);
    await phoneA.sync();
    await phoneB.sync();

    const received = await phoneB.readJournal();
    assert.equal(received.habitLogs.length, journal.habitLogs.length);
    assert.deepEqual(received, await phoneA.readJournal());
  });

  it('fills recent dates first on a new phone, and reports progress', async () => {
    const today = getLocalTime(Date.now(), 'UTC').date;
    const checkIns = [buildCheckIn(addDays(today, -400)), buildCheckIn(today)];
    const { email } = await harness.createAccount({ journal: { checkIns } });
    const phone = await harness.startDevice();
    const isFullPull = (line: string) => line.includes('afterRevision') && !/fromDate/.test(line);
    phone.proxy.selectFault = line => (isFullPull(line) ? 'dropRequest' : null);

    await phone.signIn(email);
    await phone.session.sync.syncNow();

    assert.deepEqual(
      (await phone.readJournal()).checkIns.map(checkIn => checkIn.localDate),
      [today],
    );
    assert.notEqual(phone.syncStatus.firstSync, null);

    phone.proxy.selectFault = () => null;
    await phone.sync();

    assert.equal((await phone.readJournal()).checkIns.length, 2);
    assert.equal(phone.syncStatus.firstSync, null);
  });
});

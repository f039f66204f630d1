import { createFakePlatform } from '../../../test/fakes/platform';
import {
  createPickedDocument,
  IMPORT_DATE,
  readImportFixture,
} from '../../../test/fixtures/importFiles';
import { buildCheckIn, buildHabit } from '../../../test/support/records';
import { LIMITS } from '../../domain/limits';
import { openUserStore } from '../store/userStore';
import { readImportFile } from './readImportFile';
import { runImport } from './runImport';

const PIXY_TEXT = readImportFixture('pixy.json');

async function setUpImport() {
  const platform = createFakePlatform();
  const store = await openUserStore(platform, 'user');
  const sync = { syncNow: jest.fn(async () => true) };
  async function importText(text: string) {
    const { source, preview } = await readImportFile(createPickedDocument(text), IMPORT_DATE);
    const choices = { moodLevels: new Map(), activities: preview.activities };
    return runImport({ platform, store, sync }, source, choices);
  }
  return { platform, store, sync, importText };
}

test('keeps a check-in that the first sync brings, and still adds that day’s note', async () => {
  const { store, sync, importText } = await setUpImport();
  const checkIn = buildCheckIn('2025-08-09', { mood: 1 });
  sync.syncNow.mockImplementation(() =>
    store.writer.save({ checkIns: [checkIn] }).then(() => true),
  );

  const summary = await importText(PIXY_TEXT);

  expect(summary).toMatchObject({ keptDayCount: 1, addedCounts: { checkIns: 1, notes: 1 } });
  expect((await store.reader.readCheckIns())[0]).toMatchObject(checkIn);
});

test('a second import restores only what was deleted, stamped with the import time', async () => {
  const { platform, store, importText } = await setUpImport();
  await importText(PIXY_TEXT);
  await store.writer.remove('checkIns', { localDate: '2025-08-12' });
  platform.clock.setTime('2026-03-10T15:00:00Z');

  const { addedCounts } = await importText(PIXY_TEXT);

  expect(addedCounts).toEqual({ checkIns: 1, notes: 0, habits: 0, habitLogs: 0 });
  expect((await store.reader.readCheckIns())[1]?.updatedAt).toBe('2026-03-10T15:00:00.000Z');
});

test('adds logs to an existing habit of the same name', async () => {
  const { store, importText } = await setUpImport();
  const habit = buildHabit({ name: 'swimming' });
  await store.writer.save({ habits: [habit] });

  await importText(PIXY_TEXT);

  expect(await store.reader.readAll()).toMatchObject({
    habits: [habit],
    habitLogs: [{ habitId: habit.id }],
  });
});

test('an import that would exceed the habit limit changes nothing', async () => {
  const { store, importText } = await setUpImport();
  await store.writer.save({
    habits: Array.from({ length: LIMITS.habitCount }, () => buildHabit()),
  });
  const journal = await store.reader.readAll();

  await expect(importText(PIXY_TEXT)).rejects.toThrow(/200 habits/);

  expect(await store.reader.readAll()).toEqual(journal);
});

test('an import whose write fails changes nothing', async () => {
  const platform = createFakePlatform();
  const storage = platform.openStorage('journal');
  const store = await openUserStore({ ...platform, openStorage: () => storage }, 'user');
  const { source } = await readImportFile(createPickedDocument(PIXY_TEXT), IMPORT_DATE);
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  const context = { platform, store, sync: { syncNow: async () => true } };

  await expect(
    runImport(context, source, { moodLevels: new Map(), activities: [] }),
  ).rejects.toMatchObject({ code: 'write_failed' });

  expect(Object.values(await store.reader.readAll()).flat()).toEqual([]);
});

describe('recordings', () => {
  function buildExportText(expiresAt: string): string {
    const file = JSON.parse(readImportFixture('evenday-v1.json'));
    const [{ audioKey }] = file.recordings;
    const url = 'https://other.example/downloads/recording?token=a.b';
    return JSON.stringify({ ...file, recordings: [{ audioKey, url, expiresAt }] });
  }

  test('an expired link gives the note without its recording', async () => {
    const { store, importText } = await setUpImport();

    const { recordings } = await importText(buildExportText('2026-03-10T11:59:00Z'));

    expect(recordings).toEqual({ restoredCount: 0, unavailableCount: 1 });
    expect(await store.reader.readNotes()).toMatchObject([{ title: 'Evening', audioKey: null }]);
  });

  test('a link is requested from the app’s own server only', async () => {
    const { platform, importText } = await setUpImport();
    const download = jest.spyOn(platform.recordingFiles, 'download').mockResolvedValue();

    await importText(buildExportText('2026-03-11T00:00:00Z'));

    expect(download.mock.calls[0]?.[2]).toBe(`${platform.apiUrl}/downloads/recording?token=a.b`);
  });
});

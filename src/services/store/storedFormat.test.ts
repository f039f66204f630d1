import { z } from 'zod';

import { openTestStore } from '../../../test/fakes/userStore';
import sampleStore from '../../../test/fixtures/phoneStoreV1.json';
import { buildCheckIn, buildNote } from '../../../test/support/records';
import { readBacklog } from '../sync/backlog';
import { FORMAT_VERSION, QUARANTINE_PREFIX } from './database';

const MARCH_KEY = 'records/checkIns/2026-03';

function openSample() {
  const entries = Object.entries(sampleStore).map(([key, value]) => [key, JSON.stringify(value)]);
  return openTestStore(Object.fromEntries(entries));
}

async function readQuarantine({ store }: Awaited<ReturnType<typeof openTestStore>>) {
  return [...(await store.database.readMany(store.database.listKeys(QUARANTINE_PREFIX))).values()];
}

describe('the sample of format version 1', () => {
  it('opens with all its records', async () => {
    const { store } = await openSample();
    expect(await store.reader.readAll()).toMatchObject({
      checkIns: [{ localDate: '2026-03-09', kind: 'full', note: 'A long day. 今天很好 🙂' }],
      notes: [{ title: 'Walk', body: 'By the river.', audioSeconds: 12 }],
      habits: [{ name: 'Evening walk', type: 'build' }],
      habitLogs: [{ localDate: '2026-03-09', done: true }],
    });
  });

  it('opens with its sync state', async () => {
    const { store, platform } = await openSample();
    expect(await readBacklog(store)).toMatchObject({
      recordCount: 2,
      queuedAudioKeys: ['00000000-0000-4000-8000-000000000003'],
    });
    expect(await store.replica.readCursor('checkIns')).toMatchObject({ revision: 4 });
    expect(store.clock.now() - platform.clock.now()).toBe(-5000);
  });

  it('opens with its drafts and settings', async () => {
    const { store } = await openSample();
    expect(await store.drafts.read('example', z.unknown())).toEqual({ body: 'Half a thought' });
    expect(await store.settings.read('example', z.boolean())).toBe(true);
  });
});

it('refuses to open a newer format', async () => {
  await expect(openTestStore({ formatVersion: String(FORMAT_VERSION + 1) })).rejects.toMatchObject({
    code: 'newer_format',
  });
});

describe.each(['[{"key":', '', '{}', '[{"key":"2026-03-01"}]'])('the corrupt value %p', text => {
  it('fails a read, and is not overwritten by a save', async () => {
    const { store, storage } = await openTestStore({ [MARCH_KEY]: text });

    await expect(store.reader.readCheckIns()).rejects.toMatchObject({ code: 'unreadable' });
    await expect(store.writer.save({ checkIns: [buildCheckIn('2026-03-10')] })).rejects.toThrow();

    expect(await storage.getMany([MARCH_KEY])).toEqual({ [MARCH_KEY]: text });
  });
});

it('saves and sends other records while one value is corrupt', async () => {
  const { store } = await openTestStore({ [MARCH_KEY]: '[', [`pending/${MARCH_KEY}`]: 'true' });

  await store.writer.save({
    checkIns: [buildCheckIn('2026-04-01')],
    notes: [buildNote('2026-03-10')],
  });

  expect(await store.replica.readPushable('checkIns')).toMatchObject([{ key: '2026-04-01' }]);
});

it('quarantines a corrupt value at the next pull, keeps its valid records and resets the cursor', async () => {
  const text = JSON.stringify([...sampleStore[MARCH_KEY], { key: 7 }]);
  const context = await openTestStore({
    [MARCH_KEY]: text,
    'cursors/checkIns': JSON.stringify(sampleStore['cursors/checkIns']),
  });
  await expect(context.store.reader.readCheckIns()).rejects.toThrow();

  await context.store.replica.applyPage('checkIns', []);

  expect(await readQuarantine(context)).toEqual([text]);
  expect(await context.store.reader.readCheckIns()).toHaveLength(1);
  expect(await context.store.replica.readCursor('checkIns')).toMatchObject({ revision: 0 });
});

it('quarantines a corrupt draft before a new one takes its key', async () => {
  const context = await openTestStore({ 'drafts/note': '{"payload":"Half a' });

  expect(await context.store.drafts.read('note', z.string())).toBeNull();
  await context.store.drafts.write('note', 'New text');

  expect(await readQuarantine(context)).toEqual(['{"payload":"Half a']);
});

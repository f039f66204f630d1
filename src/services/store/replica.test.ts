import { openTestStore } from '../../../test/fakes/userStore';
import { buildCheckIn, buildHabit, buildNote } from '../../../test/support/records';
import type { Level } from '../../domain/records';

const DATE = '2026-03-10';

function buildServerRecord(mood: Level, revision: number) {
  const time = '2026-03-10T12:00:00.000Z';
  const content = buildCheckIn(DATE, { mood });
  return { key: DATE, content, createdAt: time, updatedAt: time, revision, pending: null };
}

it('never overwrites a pending edit with a pulled record', async () => {
  const { store } = await openTestStore();
  await store.writer.save({ checkIns: [buildCheckIn(DATE, { mood: 2 })] });

  await store.replica.applyPage('checkIns', [buildServerRecord(5, 7)]);

  expect(await store.reader.readCheckIns()).toMatchObject([{ mood: 2 }]);
});

it('keeps an edit made during a push pending, on its original base revision', async () => {
  const { store } = await openTestStore();
  await store.replica.applyPage('checkIns', [buildServerRecord(1, 1)]);
  await store.writer.save({ checkIns: [buildCheckIn(DATE, { mood: 2 })] });
  const sentRecords = await store.replica.readPushable('checkIns');
  await store.writer.save({ checkIns: [buildCheckIn(DATE, { mood: 3 })] });

  await store.replica.acknowledge('checkIns', sentRecords, [buildServerRecord(5, 7)]);

  expect(await store.replica.readPushable('checkIns')).toMatchObject([
    { content: { mood: 3 }, pending: { baseRevision: 1 } },
  ]);
});

it('reports no change when the server acknowledges a write as sent', async () => {
  const { store } = await openTestStore();
  await store.writer.save({ checkIns: [buildCheckIn(DATE)] });
  const [before] = await store.reader.readCheckIns();
  const [sent] = await store.replica.readPushable('checkIns');
  const onChange = jest.fn();
  store.tables.changes.subscribe(onChange);

  const stored = { ...sent!, content: { ...sent!.content! }, revision: 1, pending: null };
  await store.replica.acknowledge('checkIns', [sent!], [stored]);

  expect(onChange).not.toHaveBeenCalled();
  expect((await store.reader.readCheckIns())[0]).toBe(before);
  expect(await store.replica.readPending('checkIns')).toEqual([]);
});

it('does not move the cursor when a page cannot be stored', async () => {
  const { store, storage } = await openTestStore();
  const from = await store.replica.readCursor('checkIns');
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  const advance = { from, to: { revision: 7, hasReachedEnd: true } };
  const applying = store.replica.applyPage('checkIns', [buildServerRecord(5, 7)], advance);

  await expect(applying).rejects.toThrow();
  expect(await store.replica.readCursor('checkIns')).toEqual(from);
});

describe('two unsent notes of one month', () => {
  async function acknowledgeAfterRestart(noteCount: number) {
    const { store, reopen } = await openTestStore();
    await store.writer.save({ notes: [buildNote(DATE), buildNote(DATE)] });
    const sentRecords = (await store.replica.readPushable('notes')).slice(0, noteCount);
    const serverRecords = sentRecords.map(record => ({ ...record, revision: 1, pending: null }));
    const restartedStore = await reopen();
    await restartedStore.replica.acknowledge('notes', sentRecords, serverRecords);
    await restartedStore.database.close();
    return reopen();
  }

  it('keep the second pending when the first is acknowledged', async () => {
    const store = await acknowledgeAfterRestart(1);
    expect(await store.replica.readPushable('notes')).toHaveLength(1);
  });

  it('leave no pending marker when both are acknowledged', async () => {
    const store = await acknowledgeAfterRestart(2);
    expect(store.database.listKeys('pending/')).toEqual([]);
  });
});

it('discards the logs of a discarded new habit, and no others of the same day', async () => {
  const { store } = await openTestStore();
  const [discarded, kept] = [buildHabit(), buildHabit()];
  const habitLogs = [discarded, kept].map(({ id }) => ({
    habitId: id,
    localDate: DATE,
    done: true,
  }));
  await store.writer.save({ habits: [discarded, kept], habitLogs });
  const habits = await store.replica.readPending('habits');
  const { writeId } = habits.find(habit => habit.key === discarded.id)!.pending;

  await store.replica.discard('habits', discarded.id, writeId);

  expect(await store.replica.readPending('habitLogs')).toMatchObject([
    { content: { habitId: kept.id } },
  ]);
});

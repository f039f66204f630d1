import { z } from 'zod';

import { openTestStore } from '../../../test/fakes/userStore';
import { buildCheckIn, buildHabit, buildNote } from '../../../test/support/records';

const DATE = '2026-03-10';

describe('save', () => {
  it('writes records, their pending markers and the draft removal in one call', async () => {
    const { store, storage, reopen } = await openTestStore();
    await store.drafts.write('checkIn', 'Typed text');
    const setMany = jest.spyOn(storage, 'setMany');
    // The app ends before the keys are removed.
    jest.spyOn(storage, 'removeMany').mockRejectedValue(new Error('Ended'));

    await store.writer.save(
      { checkIns: [buildCheckIn(DATE)], notes: [buildNote(DATE)] },
      { dropDraft: 'checkIn' },
    );

    expect(setMany).toHaveBeenCalledTimes(1);
    const reopened = await reopen();
    expect(await reopened.replica.readPending('checkIns')).toHaveLength(1);
    expect(await reopened.replica.readPending('notes')).toHaveLength(1);
    expect(await reopened.drafts.read('checkIn', z.string())).toBeNull();
  });

  it('rejects, changes nothing and keeps the draft when storage is full', async () => {
    const { store, storage } = await openTestStore();
    await store.drafts.write('note', 'Typed text');
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    const saving = store.writer.save({ notes: [buildNote(DATE)] }, { dropDraft: 'note' });

    await expect(saving).rejects.toMatchObject({ code: 'write_failed' });
    expect(await store.reader.readNotes()).toEqual([]);
    expect(await store.drafts.read('note', z.string())).toBe('Typed text');
  });

  it('keeps every one of concurrent saves to a month', async () => {
    const { store, reopen } = await openTestStore();
    const dates = ['2026-03-01', '2026-03-02', '2026-03-03'];

    await Promise.all(dates.map(date => store.writer.save({ checkIns: [buildCheckIn(date)] })));

    expect(await (await reopen()).reader.readCheckIns()).toHaveLength(3);
  });

  it('stamps an edit later than its previous version when the clock went back', async () => {
    const { store, platform } = await openTestStore();
    await store.writer.save({ checkIns: [buildCheckIn(DATE)] });
    platform.clock.advance(-3_600_000);

    await store.writer.save({ checkIns: [buildCheckIn(DATE, { mood: 5 })] });

    expect(await store.reader.readCheckIns()).toMatchObject([
      { mood: 5, createdAt: '2026-03-10T12:00:00.000Z', updatedAt: '2026-03-10T12:00:00.001Z' },
    ]);
  });

  it('stamps with the server offset that an earlier launch measured', async () => {
    const { store, platform, reopen } = await openTestStore();
    await store.clock.calibrate('2026-03-10T09:00:00.000Z', platform.clock.now());
    const reopened = await reopen();

    await reopened.writer.save({ checkIns: [buildCheckIn(DATE)] });

    expect(await reopened.reader.readCheckIns()).toMatchObject([
      { updatedAt: '2026-03-10T09:00:00.000Z' },
    ]);
  });

  it('removes characters that the server cannot store', async () => {
    const { store } = await openTestStore();
    await store.writer.save({ notes: [buildNote(DATE, { body: 'a\0b\uD800c 🙂' })] });
    expect(await store.reader.readNotes()).toMatchObject([{ body: 'abc 🙂' }]);
  });

  it('rejects content that could not be read back', async () => {
    const { store } = await openTestStore();
    const checkIn = buildCheckIn(DATE, { sleepHours: Number.NaN });
    await expect(store.writer.save({ checkIns: [checkIn] })).rejects.toThrow(/sleepHours/);
    expect(await store.reader.readCheckIns()).toEqual([]);
  });
});

describe('remove', () => {
  it('erases the text of a note from storage', async () => {
    const { store, storage } = await openTestStore();
    const note = buildNote(DATE, { body: 'Private words' });
    await store.writer.save({ notes: [note] });

    await store.writer.remove('notes', note);

    expect(await store.reader.readNote(note.id)).toBeNull();
    const entries = await storage.getMany(await storage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain(note.body);
  });

  it('removes the logs of a habit from reads', async () => {
    const { store } = await openTestStore();
    const habits = [buildHabit(), buildHabit()];
    const habitLogs = habits.map(habit => ({ habitId: habit.id, localDate: DATE, done: true }));
    await store.writer.save({ habits, habitLogs });

    await store.writer.remove('habits', habits[0]!);

    expect(await store.reader.readHabitLogs()).toMatchObject([habitLogs[1]]);
  });
});

describe('importMissing', () => {
  it('fills only absent and deleted records', async () => {
    const { store } = await openTestStore();
    const dates = ['2026-03-01', '2026-03-02', '2026-03-03'];
    await store.writer.save({ checkIns: dates.slice(0, 2).map(date => buildCheckIn(date)) });
    await store.writer.remove('checkIns', { localDate: '2026-03-02' });
    const records = { checkIns: dates.map(date => buildCheckIn(date, { mood: 1 })) };

    expect(await store.writer.importMissing(records)).toMatchObject({ checkIns: 2 });

    expect((await store.reader.readCheckIns()).map(checkIn => checkIn.mood)).toEqual([3, 1, 1]);
  });

  it('keeps the source’s creation time and stamps the import time', async () => {
    const { store } = await openTestStore();
    const createdAt = '2020-05-01T08:00:00.000Z';
    await store.writer.importMissing({ habits: [{ ...buildHabit(), createdAt }] });
    expect(await store.reader.readHabits()).toMatchObject([
      { createdAt, updatedAt: '2026-03-10T12:00:00.000Z' },
    ]);
  });

  it('imports nothing if the write fails', async () => {
    const { store, storage, reopen } = await openTestStore();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    const notes = Array.from({ length: 600 }, () => buildNote(DATE));

    await expect(store.writer.importMissing({ notes })).rejects.toThrow();

    expect(await store.reader.readNotes()).toEqual([]);
    expect(await (await reopen()).reader.readNotes()).toEqual([]);
  });
});

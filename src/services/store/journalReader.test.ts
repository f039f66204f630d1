import { openTestStore } from '../../../test/fakes/userStore';
import { buildCheckIn, buildNote } from '../../../test/support/records';

it('reads a range in ascending order, with inclusive bounds', async () => {
  const { store } = await openTestStore();
  const dates = ['2026-03-02', '2026-02-26', '2026-03-01', '2026-02-27', '2026-03-03'];
  await store.writer.save({ checkIns: dates.map(date => buildCheckIn(date)) });

  const checkIns = await store.reader.readCheckIns({ from: '2026-02-27', to: '2026-03-02' });

  expect(checkIns.map(item => item.localDate)).toEqual(['2026-02-27', '2026-03-01', '2026-03-02']);
});

it('loads only the months of the range', async () => {
  const { store, storage, reopen } = await openTestStore();
  await store.writer.save({ checkIns: [buildCheckIn('2016-03-10'), buildCheckIn('2026-03-10')] });
  const reopened = await reopen();
  const getMany = jest.spyOn(storage, 'getMany');

  await reopened.reader.readCheckIns({ from: '2026-02-10', to: '2026-03-10' });

  expect(getMany.mock.calls).toEqual([[['records/checkIns/2026-03']]]);
});

it('finds a note once after it moves to another month', async () => {
  const { store, reopen } = await openTestStore();
  const note = buildNote('2026-02-10');
  await store.writer.save({ notes: [note] });

  await store.writer.save({ notes: [{ ...note, localDate: '2026-03-10' }] });

  expect(await (await reopen()).reader.readNotes()).toMatchObject([{ localDate: '2026-03-10' }]);
});

it('does not let a slow read hide a save that finished first', async () => {
  const { store, storage, reopen } = await openTestStore();
  await store.writer.save({ checkIns: [buildCheckIn('2026-03-10')] });
  const reopened = await reopen();
  const outdatedEntries = await storage.getMany(['records/checkIns/2026-03']);
  jest.spyOn(storage, 'getMany').mockImplementationOnce(async () => {
    await reopened.writer.save({ checkIns: [buildCheckIn('2026-03-11')] });
    return outdatedEntries;
  });

  expect(await reopened.reader.readCheckIns()).toHaveLength(2);
});

it('has no first record date while the journal is empty', async () => {
  const { store } = await openTestStore();

  expect(await store.reader.readFirstRecordDate()).toBeNull();
});

it('skips deleted records for the first record date', async () => {
  const { store } = await openTestStore();
  await store.writer.save({
    checkIns: [buildCheckIn('2019-01-05'), buildCheckIn('2020-06-20')],
    notes: [buildNote('2020-06-11')],
  });

  await store.writer.remove('checkIns', { localDate: '2019-01-05' });

  expect(await store.reader.readFirstRecordDate()).toBe('2020-06-11');
});

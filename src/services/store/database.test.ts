import { openTestStore } from '../../../test/fakes/userStore';

async function openDatabase() {
  const { store, storage } = await openTestStore();
  const { database } = store.tables;
  const writeEntries = entries => database.runExclusive(() => database.write(entries));
  await writeEntries({ key: 'first' });
  return { database, storage, writeEntries };
}

it('finishes a removal without waiting for the storage to drop the key', async () => {
  const { database, storage, writeEntries } = await openDatabase();
  jest.spyOn(storage, 'removeMany').mockReturnValue(new Promise(() => {}));

  await writeEntries({ key: null });

  expect(await database.read('key')).toBeUndefined();
});

it('drops a removed key from the storage', async () => {
  const { database, storage, writeEntries } = await openDatabase();

  await writeEntries({ key: null });
  await database.close();

  expect(await storage.getAllKeys()).not.toContain('key');
});

it('keeps a value that is written right after its removal', async () => {
  const { database, writeEntries } = await openDatabase();

  await Promise.all([writeEntries({ key: null }), writeEntries({ key: 'second' })]);
  await database.close();

  expect(await database.read('key')).toBe('second');
});

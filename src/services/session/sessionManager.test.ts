import { createFakePlatform, type FakePlatform } from '../../../test/fakes/platform';
import { createSignedInPlatform, STORED_USER } from '../../../test/fakes/storedSession';
import { buildNote } from '../../../test/support/records';
import { LEGACY_NOTES_KEY } from '../store/legacyNotes';
import { getUserStorageName } from '../store/userStore';
import { readBacklog } from '../sync/backlog';
import { SessionManager, type SignedInState } from './sessionManager';
import { DEVICE_STORAGE_NAME } from './sessionRecord';

const DATE = '2026-03-10';
const managers: SessionManager[] = [];

async function launchApp(platform: FakePlatform) {
  const manager = new SessionManager(platform);
  managers.push(manager);
  await manager.restore();
  return { manager, session: (manager.state.get() as SignedInState).session };
}

function listUserKeys(platform: FakePlatform) {
  return platform.openStorage(getUserStorageName(STORED_USER.id)).getAllKeys();
}

afterEach(() => Promise.all(managers.splice(0).map(manager => manager.close())));

it('does not trust a token that a reinstall left in the keychain', async () => {
  const platform = createFakePlatform();
  await platform.tokenStorage.setToken('token-of-the-last-install');

  const { manager } = await launchApp(platform);

  expect(manager.state.get()).toEqual({ status: 'signedOut', expiredEmail: null });
  expect(await platform.tokenStorage.getToken()).toBeNull();
});

it('asks the same user to sign in again if the token is missing', async () => {
  const platform = await createSignedInPlatform();
  await platform.tokenStorage.removeToken();
  const { manager } = await launchApp(platform);
  expect(manager.state.get()).toEqual({ status: 'signedOut', expiredEmail: STORED_USER.email });
});

it('clears records, drafts, recordings, exports, reminders and the token', async () => {
  const platform = await createSignedInPlatform();
  const { manager, session } = await launchApp(platform);
  await session.store.writer.save({ notes: [buildNote(DATE)] });
  await session.store.drafts.write('note', 'Typed text');
  platform.fileSystem.set('file:///temporary/a', new Blob(['audio']));
  await platform.recordingFiles.save(STORED_USER.id, 'audio-key', 'file:///temporary/a');
  await platform.exportFiles.writeText({ name: 'a.csv', mimeType: 'text/csv' }, 'mood');
  await platform.pushService.replaceReminders([
    { id: 'a', timestamp: platform.clock.now() + 1000, title: '', body: '', localDate: DATE },
  ]);

  await manager.clearSession(session);

  expect(await listUserKeys(platform)).toEqual([]);
  expect(platform.fileSystem.size).toBe(0);
  expect(platform.pushService.getScheduledReminders()).toEqual([]);
  expect(await platform.tokenStorage.getToken()).toBeNull();
});

it('rejects a write to a cleared store', async () => {
  const platform = await createSignedInPlatform();
  const { manager, session } = await launchApp(platform);
  await manager.clearSession(session);

  await expect(session.store.drafts.write('note', 'Late')).rejects.toMatchObject({
    code: 'closed',
  });

  expect(await listUserKeys(platform)).toEqual([]);
});

it('completes an interrupted sign-out at the next launch', async () => {
  const platform = await createSignedInPlatform();
  const { manager, session } = await launchApp(platform);
  await session.store.writer.save({ notes: [buildNote(DATE)] });
  const storage = platform.openStorage(getUserStorageName(STORED_USER.id));
  jest.spyOn(storage, 'clear').mockRejectedValueOnce(new Error('Ended'));
  await expect(manager.clearSession(session)).rejects.toThrow();

  const relaunched = await launchApp(platform);

  expect(relaunched.manager.state.get().status).toBe('signedOut');
  expect(await listUserKeys(platform)).toEqual([]);
});

it('launches signed out while the keychain is locked, and signs in on foreground', async () => {
  const platform = await createSignedInPlatform();
  jest.spyOn(platform.tokenStorage, 'getToken').mockRejectedValueOnce(new Error('Locked'));
  platform.appState.setStatus('background');
  const { manager } = await launchApp(platform);
  expect(manager.state.get()).toEqual({ status: 'signedOut', expiredEmail: STORED_USER.email });

  const nextState = new Promise(resolve => manager.state.subscribe(resolve));
  platform.appState.setStatus('active');

  expect(await nextState).toMatchObject({ status: 'signedIn' });
});

it('launches signed out and keeps the token when storage throws', async () => {
  const platform = await createSignedInPlatform();
  const storage = platform.openStorage(DEVICE_STORAGE_NAME);
  jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('SQLITE_IOERR'));

  const { manager } = await launchApp(platform);

  expect(manager.state.get().status).toBe('signedOut');
  expect(await platform.tokenStorage.getToken()).not.toBeNull();
});

it('opens the journal when the recordings cannot be listed', async () => {
  const platform = await createSignedInPlatform();
  jest.spyOn(platform.recordingFiles, 'listAudioKeys').mockRejectedValue(new Error('EACCES'));
  const { manager } = await launchApp(platform);
  expect(manager.state.get().status).toBe('signedIn');
});

it('does not sync before a sign-out that would lose nothing', async () => {
  const { session } = await launchApp(await createSignedInPlatform());
  const syncNow = jest.spyOn(session.sync, 'syncNow');
  await session.prepareSignOut();
  expect(syncNow).not.toHaveBeenCalled();
});

describe('legacy notes', () => {
  const hiddenRows = [
    { id: '1', body: 'No owner' },
    { id: '2', body: 'Null owner', ownerId: null },
    { id: '3', body: 'Another owner', ownerId: '00000000-0000-4000-8000-00000000000b' },
  ];

  async function launchWithRows(rows: object[]) {
    const platform = await createSignedInPlatform();
    const storage = platform.openStorage(DEVICE_STORAGE_NAME);
    await storage.setMany({ [LEGACY_NOTES_KEY]: JSON.stringify(rows) });
    const readRows = async () =>
      JSON.parse((await storage.getMany([LEGACY_NOTES_KEY]))[LEGACY_NOTES_KEY]!);
    return { ...(await launchApp(platform)), readRows };
  }

  it('neither shows nor queues a note that the user does not own', async () => {
    const { session } = await launchWithRows(hiddenRows);
    expect((await session.store.reader.readAll()).notes).toEqual([]);
    expect((await readBacklog(session.store)).recordCount).toBe(0);
  });

  it('keeps them when the user’s data is cleared', async () => {
    const { manager, session, readRows } = await launchWithRows(hiddenRows);
    await manager.clearSession(session);
    expect(await readRows()).toEqual(hiddenRows);
  });

  it('moves a note that names the user as owner into the journal', async () => {
    const ownRow = { id: '4', body: 'My own', ownerId: STORED_USER.id };
    const { session, readRows } = await launchWithRows([...hiddenRows, ownRow]);
    expect(await session.store.reader.readNotes()).toMatchObject([{ body: 'My own' }]);
    expect(await readRows()).toEqual(hiddenRows);
  });
});

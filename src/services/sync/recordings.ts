import type { Note } from '../../domain/records';
import type { RecordingFiles } from '../../platform';
import { ApiError } from '../api/apiError';
import { fetchPurgedAudioKeys, uploadRecording } from '../api/audio';
import type { ApiClient } from '../api/client';
import { type Entries, QUARANTINE_PREFIX } from '../store/database';
import { createSuspensionEndEntries, createSuspensionEntries } from '../store/uploadQueue';
import type { UserStore } from '../store/userStore';

/** How long an unsent recording outlives its note, which an offline device's edit can revive. */
const SUSPENSION_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

async function readNotesByAudioKey(store: UserStore): Promise<Map<string | null, Note>> {
  return new Map((await store.reader.readNotes()).map(note => [note.audioKey, note]));
}

/** Queues the local recordings that the server purged before an edit revived their notes. */
async function queuePurgedRecordings(
  api: ApiClient,
  store: UserStore,
  files: RecordingFiles,
): Promise<void> {
  const localKeys = new Set(await files.listAudioKeys(store.userId));
  if (localKeys.size === 0) return;
  const purgedKeys = (await fetchPurgedAudioKeys(api)).filter(key => localKeys.has(key));
  if (purgedKeys.length === 0) return;
  await store.database.runExclusive(async () => {
    const queuedKeys = new Set((await store.uploads.list()).map(upload => upload.audioKey));
    const notes = await readNotesByAudioKey(store);
    const entries: Entries = {};
    for (const audioKey of purgedKeys) {
      const note = notes.get(audioKey);
      if (!note || queuedKeys.has(audioKey)) continue;
      Object.assign(entries, createSuspensionEndEntries(audioKey, note));
    }
    await store.database.write(entries);
  });
}

/** Uploads each recording that the server lacks and has not refused. A failure stops no other. */
export async function uploadQueuedRecordings(
  api: ApiClient,
  store: UserStore,
  files: RecordingFiles,
  onUpload: () => void,
): Promise<void> {
  const errors: unknown[] = [];
  await queuePurgedRecordings(api, store, files).catch((error: unknown) => errors.push(error));
  for (const { audioKey, refusal } of await store.uploads.list()) {
    if (refusal) continue;
    try {
      // A note can name a recording that another device holds, as an imported note does.
      if (await files.exists(store.userId, audioKey)) {
        const formData = new FormData();
        formData.append('id', audioKey);
        await files.appendToFormData(store.userId, audioKey, formData);
        await uploadRecording(api, formData);
      }
      await store.uploads.remove(audioKey);
    } catch (error) {
      if (error instanceof ApiError && error.isInvalidInput) {
        await store.uploads.setRefusal(audioKey, error.reason);
      } else {
        errors.push(error);
      }
    }
    onUpload();
  }
  if (errors.length > 0) throw errors[0];
}

/**
 * Suspends the uploads that no note refers to, and resumes those that one refers to again. Call it
 * only after a pull of the notes: a recording that lost a conflict belongs to the server's copy.
 */
export function updateUploadQueue(store: UserStore): Promise<void> {
  return store.database.runExclusive(async () => {
    const uploads = await store.uploads.list();
    const suspensions = await store.uploads.readSuspensions();
    if (uploads.length === 0 && suspensions.size === 0) return;
    const notes = await readNotesByAudioKey(store);
    const now = store.clock.now();
    const entries: Entries = {};
    for (const [audioKey, suspendedAt] of suspensions) {
      if (notes.has(audioKey) || now - suspendedAt > SUSPENSION_RETENTION_MS) {
        Object.assign(entries, createSuspensionEndEntries(audioKey, notes.get(audioKey)));
      }
    }
    for (const { audioKey } of uploads) {
      if (!notes.has(audioKey)) Object.assign(entries, createSuspensionEntries(audioKey, now));
    }
    await store.database.write(entries);
  });
}

/** Deletes the files among `audioKeys` that no note, draft, suspension or quarantine holds. */
export async function deleteUnusedRecordings(
  store: UserStore,
  files: RecordingFiles,
  audioKeys: string[],
): Promise<void> {
  if (audioKeys.length === 0) return;
  // Drafts are read first: a save moves a recording from a draft to a note, and never back.
  const texts = await store.drafts.readAllTexts();
  const quarantine = await store.database.readMany(store.database.listKeys(QUARANTINE_PREFIX));
  texts.push(...quarantine.values());
  const notes = await readNotesByAudioKey(store);
  const suspensions = await store.uploads.readSuspensions();
  for (const audioKey of audioKeys) {
    const isUsed =
      notes.has(audioKey) ||
      suspensions.has(audioKey) ||
      texts.some(text => text.includes(audioKey));
    if (!isUsed) await files.remove(store.userId, audioKey);
  }
}

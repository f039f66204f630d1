import type { RecordingFiles } from '../../platform';
import { ApiError } from '../api/apiError';
import { uploadRecording } from '../api/audio';
import type { ApiClient } from '../api/client';
import { QUARANTINE_PREFIX } from '../store/database';
import type { UserStore } from '../store/userStore';

async function readNoteAudioKeys(store: UserStore): Promise<Set<string | null>> {
  return new Set((await store.reader.readNotes()).map(note => note.audioKey));
}

/** Uploads each queued recording that is not refused. One failure does not hold back the others. */
export async function uploadQueuedRecordings(
  api: ApiClient,
  store: UserStore,
  files: RecordingFiles,
  onUpload: () => void,
): Promise<void> {
  const errors: unknown[] = [];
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
 * Dequeues the recordings that no note refers to any more. Call it only after a pull of the notes:
 * a recording that lost a conflict belongs to a copy that the server made.
 */
export function dequeueUnusedRecordings(store: UserStore): Promise<void> {
  return store.database.runExclusive(async () => {
    const uploads = await store.uploads.list();
    if (uploads.length === 0) return;
    const usedKeys = await readNoteAudioKeys(store);
    for (const { audioKey } of uploads.filter(upload => !usedKeys.has(upload.audioKey))) {
      await store.database.write(store.uploads.createRemovalEntry(audioKey));
    }
  });
}

/** Deletes the files among `audioKeys` that no note, draft or quarantined value refers to. */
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
  const usedKeys = await readNoteAudioKeys(store);
  for (const audioKey of audioKeys) {
    const isUsed = usedKeys.has(audioKey) || texts.some(text => text.includes(audioKey));
    if (!isUsed) await files.remove(store.userId, audioKey);
  }
}

import type { RecordingFiles } from '../../src/platform';
import { fetchBlob } from './fetchBlob';
import { openDatabase } from './openDatabase';

const STORE_NAME = 'recordings';

async function runTransaction<Result>(
  userId: string,
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await openDatabase(`recordings-${userId}`, STORE_NAME);
  const transaction = database.transaction(STORE_NAME, 'readwrite');
  const request = createRequest(transaction.objectStore(STORE_NAME));
  // The connection closes once the transaction has finished.
  database.close();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

function readBlob(userId: string, audioKey: string): Promise<Blob | undefined> {
  return runTransaction<Blob | undefined>(userId, store => store.get(audioKey));
}

async function storeUrl(userId: string, audioKey: string, url: string): Promise<void> {
  const blob = await fetchBlob(url);
  await runTransaction(userId, store => store.put(blob, audioKey));
}

export const recordingFiles: RecordingFiles = {
  async save(userId, audioKey, recordingUri) {
    await storeUrl(userId, audioKey, recordingUri);
    URL.revokeObjectURL(recordingUri);
  },
  download: storeUrl,
  exists: async (userId, audioKey) => (await readBlob(userId, audioKey)) !== undefined,
  async getUri(userId, audioKey) {
    const blob = await readBlob(userId, audioKey);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async appendToFormData(userId, audioKey, formData) {
    const blob = await readBlob(userId, audioKey);
    if (!blob) throw new Error(`No recording for audioKey ${audioKey}`);
    formData.append('file', blob, `${audioKey}.m4a`);
  },
  async listAudioKeys(userId) {
    const keys = await runTransaction(userId, store => store.getAllKeys());
    return keys.map(String);
  },
  remove: (userId, audioKey) => runTransaction(userId, store => store.delete(audioKey)),
  clear: userId => runTransaction(userId, store => store.clear()),
};

import type { ApiClient } from './client';

/** Allows a five-minute recording (about 2 MB) to upload at 60 kbit/s. */
const UPLOAD_TIMEOUT_MS = 300_000;

/** `formData` holds the parts `id` and `file`. */
export async function uploadRecording(api: ApiClient, formData: FormData): Promise<void> {
  await api.post('/audio', { body: formData, timeoutMs: UPLOAD_TIMEOUT_MS });
}

/** Returns a signed link. Rejects with status 404 before the upload, and 410 after a purge. */
export async function fetchRecordingUrl(api: ApiClient, audioKey: string): Promise<string> {
  return (await api.get('/audio/{key}', { path: { key: audioKey } })).url;
}

/** Returns the recordings that notes refer to again after the server has purged their files. */
export async function fetchPurgedAudioKeys(api: ApiClient): Promise<string[]> {
  return (await api.get('/audio/purged')).audioKeys;
}

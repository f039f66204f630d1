import axios from 'axios';

import type { Platform } from '../../platform';
import { ImportError } from './importError';
import type { ImportRecords, RecordingLink } from './importSource';

const LINK_PATH_PATTERN = /\/downloads\/recording\?token=[\w.-]+$/;
const PROBE_TIMEOUT_MS = 10_000;

export type RecordingPlatform = Pick<Platform, 'apiUrl' | 'clock' | 'recordingFiles'>;

export interface RecordingCounts {
  restoredCount: number;
  /** Recordings whose link has expired, or that the server no longer has. */
  unavailableCount: number;
}

async function isLinkRevoked(url: string): Promise<boolean> {
  const response = await axios
    .head(url, { timeout: PROBE_TIMEOUT_MS, validateStatus: null })
    .catch(() => null);
  return response?.status === 404;
}

/** Returns false if the recording is gone for good. Throws if a later attempt could succeed. */
async function restoreRecording(
  { apiUrl, clock, recordingFiles }: RecordingPlatform,
  userId: string,
  audioKey: string,
  link: RecordingLink | undefined,
): Promise<boolean> {
  if (await recordingFiles.exists(userId, audioKey)) return true;
  const path = link && LINK_PATH_PATTERN.exec(link.url)?.[0];
  if (!path || Date.parse(link.expiresAt) <= clock.now()) return false;

  // Only the path comes from the file, so a file cannot make the phone contact another host.
  const url = apiUrl + path;
  try {
    await recordingFiles.download(userId, audioKey, url);
    return true;
  } catch {
    if (await isLinkRevoked(url)) return false;
    throw new ImportError(
      'The voice notes in this file couldn’t be downloaded. Check your connection and free space, then try again.',
    );
  }
}

/** Downloads the recordings of `notes`. A note whose recording is unavailable keeps its text only. */
export async function restoreRecordings(
  platform: RecordingPlatform,
  userId: string,
  notes: ImportRecords['notes'],
  links: readonly RecordingLink[],
  onProgress: (fraction: number) => void,
): Promise<{ notes: ImportRecords['notes']; counts: RecordingCounts }> {
  const linksByKey = new Map(links.map(link => [link.audioKey, link]));
  const audioKeys = [...new Set(notes.flatMap(note => note.audioKey ?? []))];
  const unavailableKeys = new Set<string | null>();
  for (const [index, audioKey] of audioKeys.entries()) {
    onProgress(index / audioKeys.length);
    const isRestored = await restoreRecording(platform, userId, audioKey, linksByKey.get(audioKey));
    if (!isRestored) unavailableKeys.add(audioKey);
  }
  return {
    notes: notes.map(note =>
      unavailableKeys.has(note.audioKey) ? { ...note, audioKey: null, audioSeconds: null } : note,
    ),
    counts: {
      restoredCount: audioKeys.length - unavailableKeys.size,
      unavailableCount: unavailableKeys.size,
    },
  };
}

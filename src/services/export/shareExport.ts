import type { LocalDate } from '../../domain/localDate';
import type { ExportFile, Platform } from '../../platform';
import { ApiError } from '../api/apiError';
import { fetchRecordingUrl } from '../api/audio';
import type { ApiClient } from '../api/client';
import { fetchExportJob, startExportJob } from '../api/exports';
import type { UserStore } from '../store/userStore';
import { buildCheckInCsv } from './checkInCsv';

const POLL_INTERVAL_MS = 500;
/** A job whose progress has not moved for this long is reported as stalled. */
const STALL_TIMEOUT_MS = 120_000;

/** A failed export. `message` is shown to the user. */
export class ExportError extends Error {
  override name = 'ExportError';
}

interface ExportContext {
  platform: Pick<Platform, 'exportFiles' | 'recordingFiles' | 'share'>;
  api: ApiClient;
  store: UserStore;
  today: LocalDate;
  /** Aborting stops the work and keeps the share sheet from opening. */
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface ExportResult {
  /** True if the system confirmed the share. */
  isShared: boolean;
  /** Recordings that are neither on this phone nor reachable on the server. */
  missingRecordingCount: number;
}

/** Opens the share sheet for `files`, then deletes them from the phone. */
async function shareAndRemove(
  { platform, signal }: ExportContext,
  files: ExportFile[],
): Promise<boolean> {
  try {
    return !signal.aborted && (await platform.share(files));
  } finally {
    await Promise.all(files.map(file => platform.exportFiles.remove(file)));
  }
}

/** Runs the server's export job. Returns its download link, or null once aborted. */
async function waitForExportUrl({
  api,
  signal,
  onProgress,
}: ExportContext): Promise<string | null> {
  let job = await startExportJob(api);
  let stalledMs = 0;
  while (!job.url) {
    if (job.status === 'failed' || stalledMs >= STALL_TIMEOUT_MS) {
      throw new ExportError('Evenday couldn’t finish your export. Please try again shortly.');
    }
    onProgress(job.progress);
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    if (signal.aborted) return null;
    const previousProgress = job.progress;
    job = await fetchExportJob(api, job.id);
    stalledMs = job.progress === previousProgress ? stalledMs + POLL_INTERVAL_MS : 0;
  }
  onProgress(1);
  return job.url;
}

export async function shareJournalJson(context: ExportContext): Promise<ExportResult> {
  const url = await waitForExportUrl(context);
  if (url === null) return { isShared: false, missingRecordingCount: 0 };
  const description = { name: `evenday-${context.today}.json`, mimeType: 'application/json' };
  const file = await context.platform.exportFiles.download(description, url).catch(() => {
    throw new ExportError(
      'Your export couldn’t be downloaded. Check your connection and free space, then try again.',
    );
  });
  return { isShared: await shareAndRemove(context, [file]), missingRecordingCount: 0 };
}

export async function shareCheckInCsv(context: ExportContext): Promise<ExportResult> {
  const file = await context.platform.exportFiles.writeText(
    { name: `evenday-check-ins-${context.today}.csv`, mimeType: 'text/csv' },
    buildCheckInCsv(await context.store.reader.readCheckIns()),
  );
  return { isShared: await shareAndRemove(context, [file]), missingRecordingCount: 0 };
}

export async function shareRecordings(context: ExportContext): Promise<ExportResult> {
  const { platform, api, store, signal, onProgress } = context;
  const recordings = (await store.reader.readNotes()).flatMap(({ localDate, audioKey }) =>
    audioKey === null ? [] : [{ localDate, audioKey }],
  );
  const files: ExportFile[] = [];
  let isServerReachable = true;

  for (const [index, { localDate, audioKey }] of recordings.entries()) {
    if (signal.aborted) break;
    onProgress(index / recordings.length);
    // The key in the name ties the file to its note in the JSON export.
    const description = { name: `evenday-${localDate}-${audioKey}.m4a`, mimeType: 'audio/mp4' };
    try {
      const localUri = await platform.recordingFiles.getUri(store.userId, audioKey);
      if (localUri !== null) {
        files.push(await platform.exportFiles.copy(description, localUri));
      } else if (isServerReachable) {
        const url = await fetchRecordingUrl(api, audioKey);
        files.push(await platform.exportFiles.download(description, url));
      }
    } catch (error) {
      // The recording is counted as missing. Without an answer, each further request would time out.
      if (error instanceof ApiError && error.status === null) isServerReachable = false;
    }
  }

  if (files.length === 0 && !signal.aborted) {
    throw new ExportError(
      'Your recordings couldn’t be fetched. Check your connection. If they were made on another device, open Evenday there so that they upload.',
    );
  }
  return {
    isShared: await shareAndRemove(context, files),
    missingRecordingCount: recordings.length - files.length,
  };
}

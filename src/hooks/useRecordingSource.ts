import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useUserSession } from '../contexts/AuthContext';
import { usePlatform } from '../contexts/PlatformContext';
import { ApiError } from '../services/api/apiError';
import { fetchRecordingUrl } from '../services/api/audio';
import { useLiveTopic } from './useLiveTopic';

/** Well within the 24 hours for which a signed link is valid. */
const SOURCE_STALE_TIME_MS = 60 * 60 * 1000;

export interface RecordingSource {
  /**
   * `uploading`: the device that recorded it has not uploaded it yet. `purged`: the server deleted
   * it with its note, which an edit has since revived.
   */
  status: 'loading' | 'ready' | 'uploading' | 'purged' | 'unavailable';
  /** A local file or a signed link; null unless the status is `ready`. */
  uri: string | null;
  /** Whether this device has yet to upload the recording. */
  isQueued: boolean;
  retry(): void;
}

export function useRecordingSource(audioKey: string | null): RecordingSource {
  const { recordingFiles } = usePlatform();
  const { api, store, sync } = useUserSession();
  const isQueued = useSyncExternalStore(sync.status.subscribe, () =>
    sync.status.get().queuedAudioKeys.includes(audioKey ?? ''),
  );
  const queryClient = useQueryClient();
  const queryKey = ['recordingSource', audioKey];
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn:
      audioKey === null
        ? skipToken
        : async () =>
            (await recordingFiles.getUri(store.userId, audioKey)) ??
            fetchRecordingUrl(api, audioKey),
    staleTime: SOURCE_STALE_TIME_MS,
  });

  function retry(): void {
    if (audioKey !== null) void refetch();
  }

  const errorStatus = error instanceof ApiError ? error.status : null;
  // A link that was cached before the purge no longer works.
  const uri = errorStatus === 410 ? null : (data ?? null);

  function retryIfMissing(): void {
    // A refetch would join a request in flight, whose answer can predate the change.
    if (uri === null) void queryClient.resetQueries({ queryKey });
  }

  useLiveTopic('audio', retryIfMissing);
  // The server also answers 404 for an uploaded recording until its note arrives.
  useLiveTopic('notes', retryIfMissing);

  let status: RecordingSource['status'] = 'unavailable';
  if (uri !== null) status = 'ready';
  else if (isFetching) status = 'loading';
  else if (errorStatus === 404) status = 'uploading';
  else if (errorStatus === 410) status = 'purged';
  return { status, uri, isQueued, retry };
}

import { skipToken, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useUserSession } from '../contexts/AuthContext';
import { usePlatform } from '../contexts/PlatformContext';
import { ApiError } from '../services/api/apiError';
import { fetchRecordingUrl } from '../services/api/audio';
import { useLiveTopic } from './useLiveTopic';

/** Well within the 24 hours for which a signed link is valid. */
const SOURCE_STALE_TIME_MS = 60 * 60 * 1000;

export interface RecordingSource {
  /** `uploading`: the device that recorded it has not uploaded it yet. */
  status: 'loading' | 'ready' | 'uploading' | 'unavailable';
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
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['recordingSource', audioKey],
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

  useLiveTopic('audio', () => {
    if (data === undefined) retry();
  });

  let status: RecordingSource['status'] = 'unavailable';
  if (data !== undefined) status = 'ready';
  else if (isFetching) status = 'loading';
  else if (error instanceof ApiError && error.status === 404) status = 'uploading';
  return { status, uri: data ?? null, isQueued, retry };
}

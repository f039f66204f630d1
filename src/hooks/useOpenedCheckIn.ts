import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { usePlatform } from '../contexts/PlatformContext';
import { CHECK_IN_DRAFT_PREFIX, checkInDraftSchema } from '../domain/checkInDraft';
import { openCheckIn } from '../domain/openedCheckIn';
import type { CheckInRequest, OpenedCheckIn } from '../domain/openedCheckIn';
import { useLocalQuery } from './useLocalQuery';
import { useToday } from './useToday';

export interface LoadedCheckIn extends OpenedCheckIn {
  /** The stored draft named a recording that has no file; `initialDraft` does not. */
  isRecordingLost: boolean;
}

/** Reads the flow's starting content once per mount: neither a sync nor midnight changes it. */
export function useOpenedCheckIn(initialRequest: CheckInRequest): UseQueryResult<LoadedCheckIn> {
  const { recordingFiles } = usePlatform();
  const currentDate = useToday();
  const [{ mountId, request, today }] = useState(() => ({
    mountId: createUuid(),
    request: initialRequest,
    today: currentDate,
  }));
  return useLocalQuery(['openedCheckIn', mountId], [], async ({ drafts, reader, userId }) => {
    const date = request.localDate ?? today;
    const [[savedCheckIn], storedDrafts] = await Promise.all([
      reader.readCheckIns({ from: date, to: date }),
      drafts.list(CHECK_IN_DRAFT_PREFIX, checkInDraftSchema),
    ]);
    const opened = openCheckIn(request, {
      today,
      savedCheckIn,
      drafts: storedDrafts.map(({ value }) => value),
    });
    const { recording } = opened.initialDraft;
    if (!recording || (await recordingFiles.exists(userId, recording.audioKey))) {
      return { ...opened, isRecordingLost: false };
    }
    const initialDraft = { ...opened.initialDraft, recording: null };
    return { ...opened, initialDraft, isRecordingLost: true };
  });
}

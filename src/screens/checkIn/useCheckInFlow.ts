import { useRef, useState } from 'react';

import { showToast } from '../../components/Toast';
import { usePlatform } from '../../contexts/PlatformContext';
import {
  buildCheckInRecords,
  getCheckInDraftKey,
  getPageError,
  listCheckInPages,
} from '../../domain/checkInDraft';
import type { CheckInDraft } from '../../domain/checkInDraft';
import type { LocalDate } from '../../domain/localDate';
import { hasCheckInChanges } from '../../domain/openedCheckIn';
import type { Habit } from '../../domain/records';
import { describeError } from '../../hooks/useApi';
import { useJournal } from '../../hooks/useJournal';
import type { LoadedCheckIn } from '../../hooks/useOpenedCheckIn';
import { useStepBack } from '../../hooks/useStepBack';
import { useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import { getCurrentDate } from '../../platform/device';
import { ANIMATION_MS } from '../../theme';
import { useAutosavedDraft } from '../drafts/useAutosavedDraft';

/** `onUnsafeLeave` replaces closing if the draft or the recording cannot be stored. */
export function useCheckInFlow(
  { initialDraft, savedContent, isStartedDateChosen, isRecordingLost }: LoadedCheckIn,
  habits: Habit[],
  onUnsafeLeave: () => void,
) {
  const { clock, haptics } = usePlatform();
  const journal = useJournal();
  const draftKey = getCheckInDraftKey(initialDraft.localDate);
  const { draft, autosaveStatus, getDraft, updateDraft, storeDraft, closeDraft } =
    useAutosavedDraft({
      key: draftKey,
      initialDraft,
      hasChanges: content => hasCheckInChanges(content, savedContent),
    });
  const recorder = useVoiceRecorder(recording => updateDraft({ recording }), isRecordingLost);
  const [earlierDate, setEarlierDate] = useState<LocalDate | null>(
    isStartedDateChosen ? initialDraft.startedDate : null,
  );
  const [saveError, setSaveError] = useState<string | null>(null);
  const isSaving = useRef(false);

  const chosenDate = draft.localDate ?? earlierDate;
  const pages = listCheckInPages(draft.kind, habits.length > 0 || draft.page === 'habits');
  const pageIndex = pages.indexOf(draft.page);
  const previousPage = pages[pageIndex - 1];
  const nextPage = pages[pageIndex + 1];

  const leaveFlow = useStepBack(previousPage !== undefined || autosaveStatus === 'failed', () =>
    previousPage ? showPreviousPage() : void closeFlow(),
  );

  function showPreviousPage(): void {
    void recorder.finish();
    updateDraft({ page: previousPage ?? draft.page });
  }

  function showNextPage(changes: Partial<CheckInDraft> = {}): void {
    if (getPageError(draft, draft.page)) return;
    haptics.tap();
    updateDraft({ ...changes, page: nextPage ?? draft.page });
  }

  async function closeFlow(): Promise<void> {
    if ((await recorder.finish()) && (await storeDraft())) leaveFlow();
    else onUnsafeLeave();
  }

  async function writeCheckIn(): Promise<void> {
    const localDate = chosenDate ?? getCurrentDate(clock);
    const [savedCheckIn] = await journal.readCheckIns({ from: localDate, to: localDate });
    const finalDraft = getDraft();
    const isUnchanged =
      finalDraft.kind === savedContent.kind && !hasCheckInChanges(finalDraft, savedContent);
    // Writing an unchanged check-in would replace a newer edit from another device.
    if (savedCheckIn && isUnchanged) return;
    const records = buildCheckInRecords(finalDraft, localDate, savedCheckIn);
    // A habit can be deleted after the draft has ticked it.
    const habitLogs = records.habitLogs.filter(log => habits.some(({ id }) => id === log.habitId));
    await journal.save(
      { ...records, habitLogs },
      {
        dropDraft: draftKey,
        openedVersions: { checkIn: savedCheckIn?.updatedAt ?? null },
      },
    );
  }

  async function saveCheckIn(): Promise<void> {
    const invalidPage = (await recorder.finish())
      ? pages.find(page => getPageError(draft, page))
      : 'note';
    if (invalidPage) return updateDraft({ page: invalidPage });
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await writeCheckIn();
    } catch (error) {
      isSaving.current = false;
      return setSaveError(describeError(error));
    }
    void closeDraft();
    leaveFlow();
    // The toast follows the closing transition, and does not delay its first frame.
    setTimeout(() => showToast('Check-in saved'), ANIMATION_MS);
  }

  return {
    draft,
    recorder,
    /** Null means the device's date at save time. */
    chosenDate,
    pageNumber: pageIndex + 1,
    pageCount: pages.length,
    saveError,
    setEarlierDate,
    updateDraft,
    showPreviousPage,
    showNextPage,
    saveCheckIn,
    closeFlow,
    leaveFlow,
  };
}

import { useRef, useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { buildCheckInRecords, getCheckInDraftKey } from '../../domain/checkInDraft';
import type { CheckInDraft } from '../../domain/checkInDraft';
import { getLocalTime } from '../../domain/localDate';
import type { LocalDate } from '../../domain/localDate';
import { describeError } from '../../hooks/useApi';
import { useJournal } from '../../hooks/useJournal';

/** Saves a draft to the local journal, once, and keeps the message of a failed attempt. */
export function useSaveCheckIn(onSaved: () => void) {
  const { clock } = usePlatform();
  const journal = useJournal();
  const isSaving = useRef(false);
  const [saveError, setSaveError] = useState<string | null>(null);

  /** A null `chosenDate` means the device's date at this moment. */
  async function saveCheckIn(draft: CheckInDraft, chosenDate: LocalDate | null): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    const localDate = chosenDate ?? getLocalTime(clock.now(), clock.getTimeZone()).date;
    try {
      const [savedCheckIn] = await journal.readCheckIns({ from: localDate, to: localDate });
      await journal.save(buildCheckInRecords(draft, localDate, savedCheckIn), {
        dropDraft: getCheckInDraftKey(draft.localDate),
        openedVersions: { checkIn: draft.openedVersion },
      });
      onSaved();
    } catch (error) {
      isSaving.current = false;
      setSaveError(describeError(error));
    }
  }

  return { saveCheckIn, saveError };
}

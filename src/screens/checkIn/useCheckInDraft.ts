import { useEffect, useRef, useState } from 'react';

import { showToast } from '../../components/Toast';
import type { CheckInDraft } from '../../domain/checkInDraft';

export interface DraftStore {
  /** Resolves to false when the draft could not be written. */
  saveDraft(draft: CheckInDraft): Promise<boolean>;
  clearDraft(): Promise<unknown>;
}

/** Compares what a save would write; the page and the flow's kind are only navigation. */
function hasChanges(draft: CheckInDraft, savedContent: CheckInDraft): boolean {
  const { page, kind, startedDate, openedVersion } = savedContent;
  const comparable = { ...draft, page, kind, startedDate, openedVersion };
  return JSON.stringify(comparable) !== JSON.stringify(savedContent);
}

/** Holds the flow's draft and stores it on every change that differs from `savedContent`. */
export function useCheckInDraft(
  initialDraft: CheckInDraft,
  savedContent: CheckInDraft,
  { saveDraft, clearDraft }: DraftStore,
) {
  const [draft, setDraft] = useState(initialDraft);
  const [openedContent] = useState(savedContent);
  const hasReportedFailure = useRef(false);
  const isDirty = hasChanges(draft, openedContent);

  useEffect(() => {
    if (!isDirty) {
      void clearDraft();
      return;
    }
    void saveDraft(draft).then(isWritten => {
      if (isWritten || hasReportedFailure.current) return;
      hasReportedFailure.current = true;
      showToast('Your draft isn’t being kept. This phone may be out of space.', 'error');
    });
  }, [draft, isDirty, saveDraft, clearDraft]);

  const updateDraft = (changes: Partial<CheckInDraft>) =>
    setDraft(current => ({ ...current, ...changes }));
  return { draft, updateDraft };
}

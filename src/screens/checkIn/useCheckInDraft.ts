import { getCheckInDraftKey } from '../../domain/checkInDraft';
import type { CheckInDraft } from '../../domain/checkInDraft';
import { useAutosavedDraft } from '../drafts/useAutosavedDraft';
import type { AutosavedDraft } from '../drafts/useAutosavedDraft';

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
): AutosavedDraft<CheckInDraft> {
  return useAutosavedDraft({
    key: getCheckInDraftKey(initialDraft.localDate),
    initialDraft,
    hasChanges: draft => hasChanges(draft, savedContent),
  });
}

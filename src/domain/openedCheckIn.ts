import {
  createCheckInDraft,
  hasAllAnswers,
  hasReflectionContent,
  QUESTION_PAGES,
} from './checkInDraft';
import type { CheckInDraft, CheckInPage } from './checkInDraft';
import type { LocalDate } from './localDate';
import type { CheckIn, Level } from './records';

export interface CheckInRequest {
  /** Absent to continue a draft exactly where it was left. */
  kind?: CheckInDraft['kind'];
  /** Without it, a new check-in takes the date at save time. */
  localDate?: LocalDate;
  /** Answers the first question. */
  mood?: Level;
  /** Offered beside the date at save time. */
  earlierDate?: LocalDate;
}

interface StoredCheckInState {
  today: LocalDate;
  drafts: CheckInDraft[];
  /** The check-in of the requested date, or of `today` without one. */
  savedCheckIn?: CheckIn;
}

export interface OpenedCheckIn {
  initialDraft: CheckInDraft;
  /** The saved check-in, or an empty one: what is left if the draft is discarded. */
  savedContent: CheckInDraft;
  /** Whether an undated draft starts with its `startedDate` chosen. */
  isStartedDateChosen: boolean;
}

/** Returns the draft that `request` continues, so that no day gets two. */
function findDraft(
  { localDate, earlierDate }: CheckInRequest,
  { today, drafts, savedCheckIn }: StoredCheckInState,
): CheckInDraft | undefined {
  const undatedDraft = drafts.find(draft => draft.localDate === null);
  const datedDraft = drafts.find(draft => draft.localDate === (localDate ?? earlierDate ?? today));
  if (!localDate) return undatedDraft ?? datedDraft;
  return (
    datedDraft ??
    (!savedCheckIn && undatedDraft?.startedDate === localDate ? undatedDraft : undefined)
  );
}

function getFirstPage(request: CheckInRequest, draft: CheckInDraft, today: LocalDate): CheckInPage {
  if (request.mood) return 'sleepHours';
  // Answers from an earlier day are shown again before they can be saved as today's.
  const isOutdated = draft.localDate === null && draft.startedDate < today;
  if (isOutdated && request.kind && !request.localDate) return 'mood';
  if (request.kind === 'full' && draft.page === 'mood' && !isOutdated && hasAllAnswers(draft)) {
    return 'stressors';
  }
  const hasPage = draft.kind === 'full' || QUESTION_PAGES.some(page => page === draft.page);
  return hasPage ? draft.page : 'positiveMoment';
}

/** Returns the content that the check-in flow starts with. */
export function openCheckIn(request: CheckInRequest, state: StoredCheckInState): OpenedCheckIn {
  const { today } = state;
  const storedDraft = findDraft(request, state);
  const isEditingToday = state.savedCheckIn && !request.earlierDate;
  const localDate = storedDraft
    ? storedDraft.localDate
    : (request.localDate ?? (isEditingToday ? today : null));
  const savedCheckIn = state.savedCheckIn?.localDate === localDate ? state.savedCheckIn : undefined;
  const savedContent = createCheckInDraft(localDate, today, savedCheckIn);

  const content = storedDraft ?? savedContent;
  const isFull =
    (request.kind ?? content.kind) === 'full' ||
    savedContent.kind === 'full' ||
    hasReflectionContent(content);
  const draft: CheckInDraft = {
    ...content,
    startedDate: request.earlierDate ?? content.startedDate,
    kind: isFull ? 'full' : 'quick',
    mood: request.mood ?? content.mood,
  };
  return {
    initialDraft: { ...draft, page: getFirstPage(request, draft, today) },
    savedContent,
    isStartedDateChosen: localDate === null && request.localDate !== undefined,
  };
}

/** Compares what a save would write; the page and the flow's kind are only navigation. */
export function hasCheckInChanges(draft: CheckInDraft, savedContent: CheckInDraft): boolean {
  const { page, kind, startedDate, openedVersion } = savedContent;
  const comparable = { ...draft, page, kind, startedDate, openedVersion };
  return JSON.stringify(comparable) !== JSON.stringify(savedContent);
}

import { z } from 'zod';

import { buildReplacedTextNotes } from './checkInConflict';
import { LIMITS } from './limits';
import type { LocalDate } from './localDate';
import { LEVELS } from './records';
import type { Answers, CheckIn, CheckInContent, HabitLogContent, NoteContent } from './records';
import { describeExcessLength, trimToNull } from './text';
import { VOICE_NOTE_BODY, voiceNoteSchema } from './voiceNote';

export const CHECK_IN_DRAFT_PREFIX = 'checkIn:';

export const QUESTION_PAGES = [
  'mood',
  'sleepHours',
  'sleepQuality',
  'energyBalance',
  'calm',
  'focus',
  'connection',
  'positiveMoment',
] as const;

const ALL_PAGES = [...QUESTION_PAGES, 'stressors', 'habits', 'note'] as const;

export type CheckInPage = (typeof ALL_PAGES)[number];

const levelSchema = z.literal(LEVELS).nullable();

export const checkInDraftSchema = z.object({
  /** Null for a new check-in that takes its date at save time. */
  localDate: z.string().nullable(),
  startedDate: z.string(),
  /** `updatedAt` of the check-in that this draft edits. */
  openedVersion: z.string().nullable(),
  page: z.enum(ALL_PAGES),
  kind: z.enum(['quick', 'full']),
  mood: levelSchema,
  sleepHours: z.number().nullable(),
  sleepQuality: levelSchema,
  energyBalance: levelSchema,
  calm: levelSchema,
  focus: levelSchema,
  connection: levelSchema,
  positiveMoment: z.boolean().nullable(),
  positiveText: z.string(),
  stressors: z.array(z.string()),
  /** The stressor being typed; it is saved with the others. */
  typedStressor: z.string(),
  /** Only the ticks changed in this flow, by habit id. */
  habitTicks: z.record(z.string(), z.boolean()),
  note: z.string(),
  recording: voiceNoteSchema.nullable(),
  supportRequested: z.boolean(),
});

export type CheckInDraft = z.infer<typeof checkInDraftSchema>;

export function getCheckInDraftKey(localDate: LocalDate | null): string {
  return `${CHECK_IN_DRAFT_PREFIX}${localDate ?? 'new'}`;
}

function pickAnswers(source: Answers | undefined): Answers {
  return {
    mood: source?.mood ?? null,
    sleepHours: source?.sleepHours ?? null,
    sleepQuality: source?.sleepQuality ?? null,
    energyBalance: source?.energyBalance ?? null,
    calm: source?.calm ?? null,
    focus: source?.focus ?? null,
    connection: source?.connection ?? null,
    positiveMoment: source?.positiveMoment ?? null,
  };
}

/** Returns a draft with the content of `savedCheckIn`, or an empty one. */
export function createCheckInDraft(
  localDate: LocalDate | null,
  startedDate: LocalDate,
  savedCheckIn?: CheckIn,
): CheckInDraft {
  return {
    localDate,
    startedDate,
    openedVersion: savedCheckIn?.updatedAt ?? null,
    page: 'mood',
    kind: savedCheckIn?.kind === 'full' ? 'full' : 'quick',
    ...pickAnswers(savedCheckIn),
    positiveText: savedCheckIn?.positiveText ?? '',
    stressors: savedCheckIn?.stressors ?? [],
    typedStressor: '',
    habitTicks: {},
    note: savedCheckIn?.note ?? '',
    recording: null,
    supportRequested: savedCheckIn?.supportRequested ?? false,
  };
}

export function listCheckInPages(kind: CheckInDraft['kind'], hasHabits: boolean): CheckInPage[] {
  if (kind === 'quick') return [...QUESTION_PAGES];
  return ALL_PAGES.filter(page => hasHabits || page !== 'habits');
}

export function hasAllAnswers(answers: Answers): boolean {
  return QUESTION_PAGES.every(field => answers[field] !== null);
}

/** Returns the chosen stressors followed by the typed one, without duplicates. */
export function listStressors({ stressors, typedStressor }: CheckInDraft): string[] {
  return [...new Set([...stressors, typedStressor.trim()])].filter(Boolean);
}

export function hasReflectionContent(draft: CheckInDraft): boolean {
  return (
    listStressors(draft).length > 0 ||
    Object.keys(draft.habitTicks).length > 0 ||
    draft.note.trim() !== '' ||
    draft.recording !== null
  );
}

/** Returns why the content of `page` cannot be saved, or undefined if it can. */
export function getPageError(draft: CheckInDraft, page: CheckInPage): string | undefined {
  switch (page) {
    case 'positiveMoment':
      return draft.positiveMoment
        ? describeExcessLength(draft.positiveText, LIMITS.positiveTextLength)
        : undefined;
    case 'stressors':
      return listStressors(draft).length > LIMITS.stressorCount
        ? `You can choose up to ${LIMITS.stressorCount}.`
        : describeExcessLength(draft.typedStressor, LIMITS.stressorLength);
    case 'note':
      return describeExcessLength(draft.note, LIMITS.noteBodyLength);
    default:
      return undefined;
  }
}

interface CheckInRecords {
  checkIns: CheckInContent[];
  habitLogs: HabitLogContent[];
  notes: NoteContent[];
}

/**
 * Returns the records that saving `draft` on `localDate` writes. `savedCheckIn` is that date's
 * current check-in: a quick draft never clears its reflection, and if it changed after the draft
 * was opened, the words that the draft replaces become a note.
 */
export function buildCheckInRecords(
  draft: CheckInDraft,
  localDate: LocalDate,
  savedCheckIn?: CheckIn,
): CheckInRecords {
  const reflection =
    draft.kind === 'quick' && savedCheckIn?.kind === 'full'
      ? { kind: savedCheckIn.kind, stressors: savedCheckIn.stressors, note: savedCheckIn.note }
      : { kind: draft.kind, stressors: listStressors(draft), note: trimToNull(draft.note) };
  const checkIn: CheckInContent = {
    localDate,
    ...pickAnswers(draft),
    ...reflection,
    // Only an imported check-in can be edited and saved with answers missing.
    kind: hasAllAnswers(draft) ? reflection.kind : 'imported',
    positiveText: draft.positiveMoment ? trimToNull(draft.positiveText) : null,
    supportRequested: draft.supportRequested || (savedCheckIn?.supportRequested ?? false),
  };
  const { recording } = draft;
  const isDraftStale = savedCheckIn && savedCheckIn.updatedAt !== draft.openedVersion;
  const replacedTextNotes = isDraftStale ? buildReplacedTextNotes(savedCheckIn, checkIn) : [];
  // The recording's UUID is also the note's id, so that a repeated save writes one note.
  const voiceNotes = recording
    ? [{ id: recording.audioKey, localDate, title: null, body: VOICE_NOTE_BODY, ...recording }]
    : [];
  return {
    checkIns: [checkIn],
    habitLogs: Object.entries(draft.habitTicks).map(([habitId, done]) => ({
      habitId,
      localDate,
      done,
    })),
    notes: [...voiceNotes, ...replacedTextNotes],
  };
}

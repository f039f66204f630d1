import { z } from 'zod';

import { getTypedBody } from './journalDays';
import { LIMITS } from './limits';
import type { LocalDate } from './localDate';
import type { Note, NoteContent } from './records';
import { describeExcessLength, trimToNull } from './text';
import { VOICE_NOTE_BODY } from './voiceNote';

export const NOTE_DRAFT_PREFIX = 'note:';

export const NO_RECORDING = { audioKey: null, audioSeconds: null };

export const noteDraftSchema = z.object({
  id: z.string(),
  localDate: z.string(),
  /** `updatedAt` of the note that this draft edits; null for a new note. */
  openedVersion: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  audioKey: z.string().nullable(),
  audioSeconds: z.number().nullable(),
});

export type NoteDraft = z.infer<typeof noteDraftSchema>;

export function getNoteDraftKey(noteId: string): string {
  return `${NOTE_DRAFT_PREFIX}${noteId}`;
}

export function createEmptyNoteDraft(id: string, localDate: LocalDate, title = ''): NoteDraft {
  return { id, localDate, openedVersion: null, title, body: '', ...NO_RECORDING };
}

/** The stand-in body of a note with only a recording becomes an empty text again. */
export function createNoteDraft(note: Note): NoteDraft {
  const { id, localDate, audioKey, audioSeconds } = note;
  return {
    id,
    localDate,
    openedVersion: note.updatedAt,
    title: note.title ?? '',
    body: getTypedBody(note) ?? '',
    audioKey,
    audioSeconds,
  };
}

/** Returns the draft that starting a new note on `localDate` continues, if there is one. */
export function findResumableDraft(
  drafts: NoteDraft[],
  localDate: LocalDate,
  prompt?: string,
): NoteDraft | undefined {
  return drafts.find(
    draft =>
      draft.openedVersion === null &&
      draft.localDate === localDate &&
      (prompt === undefined || draft.title === prompt),
  );
}

export function hasNoteChanges(draft: NoteDraft, savedContent: NoteDraft): boolean {
  return (
    draft.title.trim() !== savedContent.title.trim() ||
    draft.body.trim() !== savedContent.body.trim() ||
    draft.audioKey !== savedContent.audioKey
  );
}

export function getNoteLengthError({ title, body }: NoteDraft): string | undefined {
  const titleError = describeExcessLength(title, LIMITS.noteTitleLength);
  if (titleError) return `The title is too long. ${titleError}`;
  return describeExcessLength(body, LIMITS.noteBodyLength);
}

/** Returns the note that saving `draft` writes, or null if it has neither text nor a recording. */
export function buildNoteContent(draft: NoteDraft): NoteContent | null {
  const { id, localDate, audioKey, audioSeconds } = draft;
  const body = trimToNull(draft.body) ?? (audioKey === null ? null : VOICE_NOTE_BODY);
  if (body === null) return null;
  return { id, localDate, title: trimToNull(draft.title), body, audioKey, audioSeconds };
}

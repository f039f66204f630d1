import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { LocalDate } from '../domain/localDate';
import {
  createEmptyNoteDraft,
  createNoteDraft,
  findResumableDraft,
  NOTE_DRAFT_PREFIX,
  noteDraftSchema,
} from '../domain/noteDraft';
import type { NoteDraft } from '../domain/noteDraft';
import { useLocalQuery } from './useLocalQuery';

export interface OpenedNote {
  /** The stored draft if there is one, otherwise `savedContent`. */
  initialDraft: NoteDraft;
  /** The saved note, or an empty one: what is left if the draft is discarded. */
  savedContent: NoteDraft;
}

interface NoteSelector {
  noteId?: string;
  localDate: LocalDate;
  prompt?: string;
}

/**
 * Reads an editor's starting content once per mount: neither a sync nor a later `selector` changes
 * it. The data is null if `noteId` names neither a note nor a draft.
 */
export function useOpenedNote(selector: NoteSelector): UseQueryResult<OpenedNote | null> {
  const [{ newId, noteId, localDate, prompt }] = useState(() => ({
    ...selector,
    newId: createUuid(),
  }));
  return useLocalQuery(['openedNote', newId], [], async ({ drafts, reader }) => {
    const storedDrafts = await drafts.list(NOTE_DRAFT_PREFIX, noteDraftSchema);
    const noteDrafts = storedDrafts.map(({ value }) => value);
    const draft = noteId
      ? noteDrafts.find(({ id }) => id === noteId)
      : findResumableDraft(noteDrafts, localDate, prompt);
    const note = noteId ? await reader.readNote(noteId) : null;
    if (noteId && !note && !draft) return null;
    const savedContent = note
      ? createNoteDraft(note)
      : createEmptyNoteDraft(draft?.id ?? newId, draft?.localDate ?? localDate, prompt);
    return { initialDraft: draft ?? savedContent, savedContent };
  });
}

import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { usePlatform } from '../contexts/PlatformContext';
import type { LocalDate } from '../domain/localDate';
import {
  createEmptyNoteDraft,
  createNoteDraft,
  findResumableDraft,
  NO_RECORDING,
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
  /** The stored draft named a new recording that has no file; `initialDraft` does not. */
  isRecordingLost: boolean;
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
  const { recordingFiles } = usePlatform();
  const [{ newId, noteId, localDate, prompt }] = useState(() => ({
    ...selector,
    newId: createUuid(),
  }));
  return useLocalQuery(['openedNote', newId], [], async ({ drafts, reader, userId }) => {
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
    const content = draft ?? savedContent;
    const isRecordingLost =
      content.audioKey !== null &&
      content.audioKey !== savedContent.audioKey &&
      !(await recordingFiles.exists(userId, content.audioKey));
    const initialDraft = isRecordingLost ? { ...content, ...NO_RECORDING } : content;
    return { initialDraft, savedContent, isRecordingLost };
  });
}

import { useRef, useState } from 'react';

import { showToast } from '../../components/Toast';
import {
  buildNoteContent,
  getNoteDraftKey,
  getNoteLengthError,
  hasNoteChanges,
  NO_RECORDING,
} from '../../domain/noteDraft';
import type { NoteDraft } from '../../domain/noteDraft';
import { describeError } from '../../hooks/useApi';
import { useJournal } from '../../hooks/useJournal';
import type { OpenedNote } from '../../hooks/useOpenedNote';
import { useStepBack } from '../../hooks/useStepBack';
import { useRecorderState, useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import { useAutosavedDraft } from '../drafts/useAutosavedDraft';

const EMPTY_NOTE_MESSAGE = 'Write a few words or record a voice note first.';

/** `onUnsafeLeave` replaces going back if the draft or the recording cannot be stored. */
export function useNoteEditor(
  { initialDraft, savedContent, isRecordingLost }: OpenedNote,
  onUnsafeLeave: () => void,
) {
  const journal = useJournal();
  const draftKey = getNoteDraftKey(initialDraft.id);
  const hasChanges = (content: NoteDraft) => hasNoteChanges(content, savedContent);
  const { draft, autosaveStatus, getDraft, updateDraft, storeDraft, closeDraft } =
    useAutosavedDraft({
      key: draftKey,
      initialDraft,
      hasChanges,
    });
  const [actionError, setActionError] = useState<string | null>(null);
  const isActionRunning = useRef(false);
  const isSavedNote = savedContent.openedVersion !== null;

  function editDraft(changes: Partial<NoteDraft>): void {
    setActionError(null);
    updateDraft(changes);
  }

  const recorder = useVoiceRecorder(
    voiceNote => editDraft(voiceNote ?? NO_RECORDING),
    isRecordingLost,
  );
  const recorderStatus = useRecorderState(recorder).status;
  const hasUnstoredContent = autosaveStatus === 'failed' || recorderStatus !== 'idle';
  const leaveEditor = useStepBack(hasUnstoredContent, () => void storeAndLeave());

  async function storeAndLeave(): Promise<void> {
    const isStored = (await recorder.finish()) && (await storeDraft());
    if (isStored) leaveEditor();
    else onUnsafeLeave();
  }

  /** Runs one action at a time. An action resolves to its toast, or to null to stay open. */
  async function runClosingAction(action: () => Promise<string | null>): Promise<void> {
    if (isActionRunning.current) return;
    isActionRunning.current = true;
    const toastMessage = await action().catch(error => {
      setActionError(describeError(error));
      return null;
    });
    if (toastMessage === null) {
      isActionRunning.current = false;
      return;
    }
    void closeDraft();
    leaveEditor();
    showToast(toastMessage);
  }

  async function saveNote(): Promise<string | null> {
    if (!(await recorder.finish())) return null;
    const finalDraft = getDraft();
    const note = buildNoteContent(finalDraft);
    if (!note) setActionError(EMPTY_NOTE_MESSAGE);
    if (!note || getNoteLengthError(finalDraft)) return null;
    // Writing an unchanged note would replace a newer edit from another device.
    if (hasChanges(finalDraft)) {
      await journal.save(
        { notes: [note] },
        { dropDraft: draftKey, openedVersions: { note: finalDraft.openedVersion } },
      );
    }
    return 'Note saved';
  }

  async function deleteNote(): Promise<string> {
    if (isSavedNote) await journal.remove('notes', { id: draft.id });
    await recorder.discard();
    return isSavedNote ? 'Note deleted' : 'Draft discarded';
  }

  return {
    draft,
    autosaveStatus,
    recorder,
    recorderStatus,
    isSavedNote,
    canDelete: isSavedNote || hasChanges(draft),
    error: getNoteLengthError(draft) ?? actionError,
    editDraft,
    leaveEditor,
    saveNote: () => void runClosingAction(saveNote),
    deleteNote: () => void runClosingAction(deleteNote),
  };
}

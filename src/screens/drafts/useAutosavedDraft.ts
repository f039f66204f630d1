import { useEffect, useState, useSyncExternalStore } from 'react';

import { showToast } from '../../components/Toast';
import { useDraftStore } from '../../hooks/useDrafts';
import { createObservableValue } from '../../platform/subscription';

export type AutosaveStatus = 'unchanged' | 'saved' | 'failed';

interface Options<Draft> {
  key: string;
  initialDraft: Draft;
  /** A draft without changes is removed from storage. */
  hasChanges(draft: Draft): boolean;
}

interface AutosavedDraft<Draft> {
  draft: Draft;
  autosaveStatus: AutosaveStatus;
  /** Returns the draft with every update so far, rendered or not. */
  getDraft(): Draft;
  /** Also stores the draft after the screen has unmounted, as a late recording needs. */
  updateDraft(changes: Partial<Draft>): void;
  /** Stores the draft again, and resolves to whether that succeeded. */
  storeDraft(): Promise<boolean>;
  /** Removes the stored draft and ends autosaving, once the draft is saved or discarded. */
  closeDraft(): Promise<boolean>;
}

/** Holds an editor's draft and stores it on every change. Only the first `options` are used. */
export function useAutosavedDraft<Draft>(options: Options<Draft>): AutosavedDraft<Draft> {
  const { saveDraft, clearDraft } = useDraftStore<Draft>(options.key);
  const [autosaveStatus, setAutosaveStatus] = useState<AutosaveStatus>('unchanged');

  const [controller] = useState(() => {
    const draft = createObservableValue(options.initialDraft);
    let isClosed = false;
    let canReportFailure = true;

    async function storeDraft(): Promise<boolean> {
      if (isClosed) return true;
      if (!options.hasChanges(draft.get())) {
        await clearDraft();
        setAutosaveStatus('unchanged');
        return true;
      }
      const isWritten = await saveDraft(draft.get());
      setAutosaveStatus(isWritten ? 'saved' : 'failed');
      if (!isWritten && canReportFailure) {
        canReportFailure = false;
        showToast('Your draft isn’t being kept. This phone may be out of space.', 'error');
      }
      return isWritten;
    }

    return {
      draft,
      storeDraft,
      updateDraft(changes: Partial<Draft>) {
        draft.set({ ...draft.get(), ...changes });
        void storeDraft();
      },
      start() {
        canReportFailure = true;
        void storeDraft();
        // A write after unmounting also fails when the session has ended, with space to spare.
        return () => {
          canReportFailure = false;
        };
      },
      closeDraft() {
        isClosed = true;
        return clearDraft();
      },
    };
  });

  useEffect(() => controller.start(), [controller]);
  return {
    draft: useSyncExternalStore(controller.draft.subscribe, controller.draft.get),
    autosaveStatus,
    getDraft: controller.draft.get,
    updateDraft: controller.updateDraft,
    storeDraft: controller.storeDraft,
    closeDraft: controller.closeDraft,
  };
}

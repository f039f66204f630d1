import { useEffect, useRef, useState } from 'react';

import { useUserSession } from '../contexts/AuthContext';
import { usePlatform } from '../contexts/PlatformContext';
import { describeError } from '../services/describeError';
import {
  ExportError,
  shareCheckInCsv,
  shareJournalJson,
  shareRecordings,
  type ExportResult,
} from '../services/export/shareExport';
import { useToday } from './useToday';

const EXPORTERS = { json: shareJournalJson, csv: shareCheckInCsv, recordings: shareRecordings };

export type ExportKind = keyof typeof EXPORTERS;

export type ExportState = { kind: ExportKind } & (
  | { status: 'syncing' }
  /** The server lacks `pendingCount` of this phone's changes, and the user has to decide. */
  | { status: 'unsynced'; pendingCount: number }
  | { status: 'preparing'; fraction: number }
  | ({ status: 'finished'; isSynced: boolean } & ExportResult)
  | { status: 'failed'; message: string }
);

export function isExportRunning(state: ExportState | null): boolean {
  return state?.status === 'syncing' || state?.status === 'preparing';
}

interface DataExport {
  /** Null before the first export and after `cancel`. */
  state: ExportState | null;
  start(kind: ExportKind, options?: { allowsUnsynced: boolean }): void;
  cancel(): void;
}

/** Runs one export at a time: sync, prepare, share. Unmounting cancels it. */
export function useDataExport(): DataExport {
  const platform = usePlatform();
  const { api, store, sync } = useUserSession();
  const today = useToday();
  const [state, setState] = useState<ExportState | null>(null);
  const abortController = useRef<AbortController>(undefined);
  useEffect(() => () => abortController.current?.abort(), []);

  async function runExport(kind: ExportKind, allowsUnsynced: boolean, signal: AbortSignal) {
    const updateState = (next: ExportState) => !signal.aborted && setState(next);
    try {
      updateState({ kind, status: 'syncing' });
      const isSynced = await sync.syncNow();
      if (signal.aborted) return;
      const { pendingCount } = sync.status.get();
      // Only the JSON is built from the server's copy; the others are built from the phone's.
      if (kind === 'json' && pendingCount > 0 && !allowsUnsynced) {
        updateState({ kind, status: 'unsynced', pendingCount });
        return;
      }
      const onProgress = (fraction: number) => updateState({ kind, status: 'preparing', fraction });
      const result = await EXPORTERS[kind]({ platform, api, store, today, signal, onProgress });
      updateState({ kind, status: 'finished', isSynced, ...result });
    } catch (error) {
      const message = error instanceof ExportError ? error.message : describeError(error);
      updateState({ kind, status: 'failed', message });
    }
  }

  function cancel(): void {
    abortController.current?.abort();
    setState(null);
  }

  return {
    state,
    cancel,
    start(kind, options) {
      cancel();
      abortController.current = new AbortController();
      void runExport(kind, options?.allowsUnsynced ?? false, abortController.current.signal);
    },
  };
}

import { useState } from 'react';

import { useUserSession } from '../contexts/AuthContext';
import { usePlatform } from '../contexts/PlatformContext';
import { yieldToEventLoop } from '../services/chunking';
import { describeError } from '../services/describeError';
import { ImportError } from '../services/import/importError';
import type { ImportChoices } from '../services/import/importRecords';
import { readImportFile, type ImportFile } from '../services/import/readImportFile';
import { runImport, type ImportProgress, type ImportSummary } from '../services/import/runImport';
import { useToday } from './useToday';

export type { Activity, ImportPreview, MoodLabel } from '../services/import/importPreview';
export type { ImportChoices, ImportFile, ImportProgress, ImportSummary };

type ImportState =
  | { status: 'idle' }
  | { status: 'reading' }
  | { status: 'refused'; message: string }
  /** `failure` explains why the last attempt to import `file` changed nothing. */
  | { status: 'previewing'; file: ImportFile; failure: string | null }
  | { status: 'importing'; file: ImportFile; progress: ImportProgress }
  | { status: 'finished'; summary: ImportSummary };

interface ImportFlow {
  state: ImportState;
  /** Cancelling the picker keeps the current state. */
  pickFile(): Promise<void>;
  /** Resolves to whether the import succeeded. It continues if the component unmounts. */
  importFile(file: ImportFile, choices: ImportChoices): Promise<boolean>;
}

function describeImportError(error: unknown): string {
  return error instanceof ImportError ? error.message : describeError(error);
}

export function useImport(): ImportFlow {
  const platform = usePlatform();
  const { store, sync } = useUserSession();
  const today = useToday();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  async function pickFile(): Promise<void> {
    try {
      const pickedDocument = await platform.documentPicker.pickDocument();
      if (!pickedDocument) return;
      setState({ status: 'reading' });
      await yieldToEventLoop();
      setState({
        status: 'previewing',
        file: await readImportFile(pickedDocument, today),
        failure: null,
      });
    } catch (error) {
      setState({ status: 'refused', message: describeImportError(error) });
    }
  }

  async function importFile(file: ImportFile, choices: ImportChoices): Promise<boolean> {
    try {
      const summary = await runImport({ platform, store, sync }, file.source, choices, progress =>
        setState({ status: 'importing', file, progress }),
      );
      setState({ status: 'finished', summary });
      return true;
    } catch (error) {
      setState({ status: 'previewing', file, failure: describeImportError(error) });
      return false;
    }
  }

  return { state, pickFile, importFile };
}

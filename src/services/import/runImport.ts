import { LIMITS } from '../../domain/limits';
import type { HabitContent } from '../../domain/records';
import { formatCount } from '../../domain/text';
import type { RecordCounts } from '../store/journalWriter';
import type { UserStore } from '../store/userStore';
import type { SyncEngine } from '../sync/syncEngine';
import { ImportError } from './importError';
import { buildImportRecords, type ImportChoices } from './importRecords';
import type { ImportSource } from './importSource';
import {
  restoreRecordings,
  type RecordingCounts,
  type RecordingPlatform,
} from './restoreRecordings';

interface ImportContext {
  platform: RecordingPlatform;
  store: UserStore;
  sync: Pick<SyncEngine, 'syncNow'>;
}

type ImportStep = 'syncing' | 'converting' | 'downloading' | 'saving';

export interface ImportProgress {
  step: ImportStep;
  /** Of the whole import, from 0 to 1. */
  fraction: number;
}

export interface ImportSummary {
  addedCounts: RecordCounts;
  /** Days on which the journal already had a check-in, which is unchanged. */
  keptDayCount: number;
  recordings: RecordingCounts;
}

/** The share of the progress bar at which each step starts and ends. */
const STEP_SPANS: Record<ImportStep, [start: number, end: number]> = {
  syncing: [0, 0.05],
  // A file needs one of these two steps, never both.
  converting: [0.05, 0.4],
  downloading: [0.05, 0.4],
  saving: [0.4, 1],
};

/** Each report renders the screen, which takes time from the import. */
const MIN_PROGRESS_STEP = 0.1;

function checkHabitLimit(existingHabits: HabitContent[], importedHabits: HabitContent[]): void {
  const habitCount = new Set([...existingHabits, ...importedHabits].map(habit => habit.id)).size;
  const excessCount = habitCount - Math.max(LIMITS.habitCount, existingHabits.length);
  if (excessCount > 0) {
    throw new ImportError(
      `A journal can have ${LIMITS.habitCount} habits, and this import would go over by ${formatCount(excessCount, 'habit')}. Bring in fewer, or delete some of yours first.`,
    );
  }
}

/** Adds the records of `source` that the journal lacks, in one atomic write. */
export async function runImport(
  { platform, store, sync }: ImportContext,
  source: ImportSource,
  choices: ImportChoices,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportSummary> {
  let lastProgress: ImportProgress | undefined;
  const createReporter = (step: ImportStep) => (stepFraction: number) => {
    const [start, end] = STEP_SPANS[step];
    const fraction = start + stepFraction * (end - start);
    if (step === lastProgress?.step && fraction - lastProgress.fraction < MIN_PROGRESS_STEP) return;
    lastProgress = { step, fraction };
    onProgress?.(lastProgress);
  };

  createReporter('syncing')(0);
  // Offline, this returns at once and the import goes by what the phone holds.
  await sync.syncNow();

  const habits = await store.reader.readHabits();
  const records = await buildImportRecords(source, choices, habits, createReporter('converting'));
  checkHabitLimit(habits, records.habits);

  const existingNoteIds = new Set((await store.reader.readNotes()).map(note => note.id));
  const { notes, counts: recordings } = await restoreRecordings(
    platform,
    store.userId,
    records.notes.filter(note => !existingNoteIds.has(note.id)),
    source.format === 'evenday' ? source.recordings : [],
    createReporter('downloading'),
  );

  const addedCounts = await store.writer.importMissing(
    { ...records, notes },
    createReporter('saving'),
  );
  return { addedCounts, keptDayCount: records.checkIns.length - addedCounts.checkIns, recordings };
}

import { LIMITS } from '../../domain/limits';
import type { DateRange, LocalDate } from '../../domain/localDate';
import type { Level } from '../../domain/records';
import { mapInChunks } from '../chunking';
import { ImportError } from './importError';
import type { EvendaySource, ImportSource, MoodLogSource } from './importSource';
import { normalizeLabel, truncateText } from './importText';

const MAX_MOOD_LABEL_COUNT = 100;

export interface MoodLabel {
  label: string;
  entryCount: number;
  /** Null for a custom label, which the user has to map. */
  defaultLevel: Level | null;
}

export interface Activity {
  /** `normalizeLabel` of the name in the file. */
  key: string;
  /** The habit's name: the first spelling in the file, within the length limit. */
  name: string;
  dayCount: number;
}

export interface ImportPreview {
  format: ImportSource['format'];
  /** Days with a check-in. */
  dayCount: number;
  /** Null when the file holds only habits. */
  range: DateRange | null;
  noteCount: number;
  habitCount: number;
  recordingCount: number;
  /** Most frequent first. */
  moodLabels: MoodLabel[];
  /** Most frequent first. */
  activities: Activity[];
  ignoredFields: string[];
}

function getDateRange(records: readonly { localDate: LocalDate }[]): DateRange | null {
  const dates = [...new Set(records.map(record => record.localDate))].sort();
  const [from, to] = [dates[0], dates[dates.length - 1]];
  return from && to ? { from, to } : null;
}

function listMoodLabels({ entries, knownMoodLevels }: MoodLogSource): MoodLabel[] {
  const entryCounts = new Map<string, number>();
  for (const { moodLabel } of entries) {
    entryCounts.set(moodLabel, (entryCounts.get(moodLabel) ?? 0) + 1);
  }
  if (entryCounts.size > MAX_MOOD_LABEL_COUNT) {
    throw new ImportError(
      `The “mood” column has ${entryCounts.size} different values, and Evenday can match up to ${MAX_MOOD_LABEL_COUNT}. Check that the columns haven’t moved.`,
    );
  }
  return Array.from(entryCounts, ([label, entryCount]) => ({
    label,
    entryCount,
    defaultLevel: knownMoodLevels.get(label) ?? null,
  })).sort((first, second) => second.entryCount - first.entryCount);
}

async function listActivities({ entries }: MoodLogSource): Promise<Activity[]> {
  const datesByName = new Map<string, LocalDate[]>();
  await mapInChunks(entries, ({ activities, localDate }) => {
    for (const name of activities) {
      const dates = datesByName.get(name) ?? [];
      datesByName.set(name, dates);
      dates.push(localDate);
    }
  });

  const usageByKey = new Map<string, { name: string; dates: Set<LocalDate> }>();
  for (const [name, dates] of datesByName) {
    const key = normalizeLabel(name);
    if (key === '') continue;
    const usage = usageByKey.get(key) ?? { name, dates: new Set() };
    usageByKey.set(key, usage);
    dates.forEach(date => usage.dates.add(date));
  }
  return Array.from(usageByKey, ([key, { name, dates }]) => ({
    key,
    name: truncateText(name, LIMITS.habitNameLength),
    dayCount: dates.size,
  })).sort((first, second) => second.dayCount - first.dayCount);
}

function previewEvendaySource({ records }: EvendaySource): ImportPreview {
  return {
    format: 'evenday',
    dayCount: records.checkIns.length,
    range: getDateRange([...records.checkIns, ...records.notes, ...records.habitLogs]),
    noteCount: records.notes.length,
    habitCount: records.habits.length,
    recordingCount: records.notes.filter(note => note.audioKey !== null).length,
    moodLabels: [],
    activities: [],
    ignoredFields: [],
  };
}

export async function createImportPreview(source: ImportSource): Promise<ImportPreview> {
  if (source.format === 'evenday') return previewEvendaySource(source);
  const { format, entries, ignoredFields } = source;
  return {
    format,
    dayCount: new Set(entries.map(entry => entry.localDate)).size,
    range: getDateRange(entries),
    noteCount: entries.filter(entry => entry.text !== '' || entry.title !== '').length,
    habitCount: 0,
    recordingCount: 0,
    moodLabels: listMoodLabels(source),
    activities: await listActivities(source),
    ignoredFields,
  };
}

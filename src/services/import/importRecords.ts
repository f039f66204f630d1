import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

import { LIMITS } from '../../domain/limits';
import type { LocalDate } from '../../domain/localDate';
import type { CheckInContent, HabitContent, HabitLogContent, Level } from '../../domain/records';
import { countCodePoints } from '../../domain/text';
import { mapInChunks } from '../chunking';
import type { Activity } from './importPreview';
import type { ImportRecords, ImportSource, MoodEntry } from './importSource';
import { normalizeLabel, splitText } from './importText';

/** Part of every derived id. Changing it, or an id's name, would duplicate re-imported records. */
const ID_NAMESPACE = parseUuid('0b8f6f3e-52c1-4d7a-9f0e-6a1d3c7b24e5');

export interface ImportChoices {
  /** The user's level for a mood label; it overrides the label's default. */
  moodLevels: ReadonlyMap<string, Level>;
  /** The activities to import as habits. */
  activities: readonly Activity[];
}

function groupEntriesByDate(entries: readonly MoodEntry[]): [LocalDate, MoodEntry[]][] {
  const entriesByDate = new Map<LocalDate, MoodEntry[]>();
  for (const entry of entries) {
    const dayEntries = entriesByDate.get(entry.localDate) ?? [];
    entriesByDate.set(entry.localDate, dayEntries);
    dayEntries.push(entry);
  }
  return [...entriesByDate].sort(([first], [second]) => (first < second ? -1 : 1));
}

/** Sorts one day's entries by time. If any time is missing, the file's order is all there is. */
function sortByTime(entries: MoodEntry[]): MoodEntry[] {
  if (entries.some(entry => entry.timestamp === null)) return entries;
  return [...entries].sort((first, second) => Number(first.timestamp) - Number(second.timestamp));
}

/** Returns the mean rounded half up, or null for no levels. */
function computeMeanLevel(levels: Level[]): Level | null {
  if (levels.length === 0) return null;
  return Math.round(levels.reduce((sum, level) => sum + level, 0) / levels.length) as Level;
}

function createCheckIn(
  localDate: LocalDate,
  entries: MoodEntry[],
  moodLevels: ReadonlyMap<string, Level>,
): CheckInContent {
  const moods = entries.map(entry => moodLevels.get(entry.moodLabel));
  const sleepQualities = entries.map(entry => entry.sleepQuality).filter(level => level !== null);
  return {
    localDate,
    kind: 'imported',
    mood: moods.every(mood => mood !== undefined) ? computeMeanLevel(moods) : null,
    sleepHours: null,
    sleepQuality: computeMeanLevel(sleepQualities),
    energyBalance: null,
    calm: null,
    focus: null,
    connection: null,
    positiveMoment: null,
    positiveText: null,
    stressors: [],
    note: null,
    supportRequested: false,
  };
}

/** Returns an entry's text as notes within the length limits, with no character left out. */
function splitIntoNotes({ title, text }: MoodEntry): { title: string | null; body: string }[] {
  const isTitleUsable = text !== '' && countCodePoints(title) <= LIMITS.noteTitleLength;
  const fullBody = isTitleUsable ? text : `${title}\n\n${text}`.trim();
  if (fullBody === '') return [];
  return splitText(fullBody, LIMITS.noteBodyLength).map(body => ({
    title: (isTitleUsable && title) || null,
    body,
  }));
}

function createNotes(localDate: LocalDate, entries: MoodEntry[]): ImportRecords['notes'] {
  const occurrenceCounts = new Map<string, number>();
  let previousTimestamp = -Infinity;

  return entries.flatMap(entry =>
    splitIntoNotes(entry).map(({ title, body }) => {
      // The id depends on the words only, so it survives reordered rows and changed whitespace.
      const content = `${title ?? ''}\0${body}`.replace(/\s+/g, ' ');
      const occurrence = (occurrenceCounts.get(content) ?? 0) + 1;
      occurrenceCounts.set(content, occurrence);
      // A day's notes are listed by `createdAt`, so it has to increase strictly.
      const timestamp = entry.timestamp ?? Date.parse(`${localDate}T12:00:00`);
      previousTimestamp = Math.max(timestamp, previousTimestamp + 1);
      return {
        id: createUuidV5(`note/${localDate}/${occurrence}/${content}`, ID_NAMESPACE),
        localDate,
        title,
        body,
        audioKey: null,
        audioSeconds: null,
        createdAt: new Date(previousTimestamp).toISOString(),
      };
    }),
  );
}

/** Returns the habit for `activity`: an existing one of the same name, or a new `observe` habit. */
function resolveActivityHabit(
  activity: Activity,
  existingHabits: readonly HabitContent[],
): HabitContent {
  const id = createUuidV5(`activity/${activity.key}`, ID_NAMESPACE);
  return (
    existingHabits.find(habit => habit.id === id) ??
    existingHabits.find(habit => normalizeLabel(habit.name) === activity.key) ?? {
      id,
      name: activity.name,
      type: 'observe',
      archivedAt: null,
    }
  );
}

type HabitFinder = (activityName: string) => HabitContent | undefined;

/** Normalises each distinct name once, since a file repeats a few names thousands of times. */
function createHabitFinder(habitsByKey: ReadonlyMap<string, HabitContent>): HabitFinder {
  const keysByName = new Map<string, string>();
  return name => {
    const key = keysByName.get(name) ?? normalizeLabel(name);
    keysByName.set(name, key);
    return habitsByKey.get(key);
  };
}

function createHabitLogs(
  localDate: LocalDate,
  entries: MoodEntry[],
  findHabit: HabitFinder,
): HabitLogContent[] {
  const habitIds = new Set<string>();
  for (const entry of entries) {
    for (const name of entry.activities) {
      const habit = findHabit(name);
      if (habit) habitIds.add(habit.id);
    }
  }
  return [...habitIds].map(habitId => ({ habitId, localDate, done: true }));
}

/** Converts a parsed file to journal records. A day with an unmapped mood label gets no mood. */
export async function buildImportRecords(
  source: ImportSource,
  choices: ImportChoices,
  existingHabits: readonly HabitContent[],
  onProgress?: (fraction: number) => void,
): Promise<ImportRecords> {
  if (source.format === 'evenday') return source.records;

  const moodLevels = new Map([...source.knownMoodLevels, ...choices.moodLevels]);
  const habitsByKey = new Map(
    choices.activities.map(activity => [
      activity.key,
      resolveActivityHabit(activity, existingHabits),
    ]),
  );

  const findHabit = createHabitFinder(habitsByKey);
  const habits = [...new Set(habitsByKey.values())];
  const records: ImportRecords = { checkIns: [], notes: [], habits, habitLogs: [] };

  await mapInChunks(
    groupEntriesByDate(source.entries),
    ([localDate, entries]) => {
      records.checkIns.push(createCheckIn(localDate, entries, moodLevels));
      for (const note of createNotes(localDate, sortByTime(entries))) records.notes.push(note);
      records.habitLogs.push(...createHabitLogs(localDate, entries, findHabit));
    },
    onProgress,
  );
  return records;
}

import type { LocalDate } from '../../domain/localDate';
import type { Level } from '../../domain/records';
import { mapInChunks } from '../chunking';
import { parseCsvTable, type CsvRow, type CsvTable } from './csvTable';
import { parseDateColumn } from './dateColumn';
import { ImportError, quoteValue } from './importError';
import type { MoodEntry, MoodLogSource } from './importSource';
import { cleanText, convertMarkupToText, normalizeLabel } from './importText';

/** Daylio's default labels from level 1 to 5, in English, Italian, Polish, French and German. */
const DEFAULT_MOOD_LABELS = [
  ['awful', 'bad', 'meh', 'good', 'rad'],
  ['malissimo', 'male', 'così così', 'bene', 'alla grande'],
  ['okropnie', 'źle', 'tak sobie', 'dobrze', 'wspaniale'],
  ['horrible', 'mauvais', 'mouais', 'bien', 'super'],
  ['lausig', 'schlecht', 'ok', 'gut', 'super'],
];
const MOOD_LEVELS = new Map(
  DEFAULT_MOOD_LABELS.flatMap(labels =>
    labels.map((label, index) => [label, (index + 1) as Level] as const),
  ),
);

const REQUIRED_COLUMNS = ['full_date', 'mood'];
/** Columns that are imported, or that only repeat `full_date`. */
const KNOWN_COLUMNS = [
  ...REQUIRED_COLUMNS,
  ...['year', 'date', 'weekday', 'time', 'activities', 'note_title', 'note'],
];
const TIME_PATTERN = /^(\d{1,2})[:.](\d{2})(?:[:.]\d{2})?(?:\s?([ap])\.?\s?m\.?)?$/i;

function isDaylioHeader(columnNames: string[]): boolean {
  const knownColumnCount = columnNames.filter(name => KNOWN_COLUMNS.includes(name)).length;
  return knownColumnCount >= 3 || REQUIRED_COLUMNS.every(name => columnNames.includes(name));
}

function checkRequiredColumns(columnNames: string[]): void {
  if (columnNames.includes('year') && !columnNames.includes('full_date')) {
    throw new ImportError(
      'This file is from an old version of Daylio and has no full dates. Update Daylio, export again, and choose the new file.',
    );
  }
  const missingName = REQUIRED_COLUMNS.find(name => !columnNames.includes(name));
  if (missingName) {
    throw new ImportError(
      `This file has no ${quoteValue(missingName)} column. Export it from Daylio again and keep that column.`,
    );
  }
}

/** Returns the instant of a wall time such as `21:10` or `5:01 PM` in the device's time zone. */
function parseTimestamp(localDate: LocalDate, time: string): number | null {
  const [, hourText, minuteText, meridiem] = TIME_PATTERN.exec(time.trim()) ?? [];
  if (!hourText) return null;
  const hour = meridiem
    ? (Number(hourText) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : Number(hourText);
  const timestamp = Date.parse(`${localDate}T${String(hour).padStart(2, '0')}:${minuteText}:00`);
  return Number.isNaN(timestamp) ? null : timestamp;
}

function listIgnoredColumns({ columnNames, rows }: CsvTable): string[] {
  return columnNames.filter(
    (name, index) => !KNOWN_COLUMNS.includes(name) && rows.some(row => row.cells[index]?.trim()),
  );
}

/** Parses a Daylio CSV export. Returns null when `text` has no Daylio header. */
export async function parseDaylioCsv(text: string): Promise<MoodLogSource | null> {
  const table = await parseCsvTable(text, isDaylioHeader);
  if (!table) return null;
  const { columnNames } = table;
  checkRequiredColumns(columnNames);

  const getCell = (row: CsvRow, columnName: string) =>
    row.cells[columnNames.indexOf(columnName)] ?? '';
  const rows = table.rows.filter(row => KNOWN_COLUMNS.some(name => getCell(row, name).trim()));
  const dates = await parseDateColumn(
    rows.map(row => getCell(row, 'full_date')),
    index => `Row ${rows[index]?.rowNumber}`,
  );

  const entries = await mapInChunks(rows, (row, index): MoodEntry => {
    const localDate = dates[index] as LocalDate;
    const moodLabel = normalizeLabel(getCell(row, 'mood'));
    if (moodLabel === '') {
      throw new ImportError(`Row ${row.rowNumber} has no mood. Add one or remove that row.`);
    }
    return {
      localDate,
      timestamp: parseTimestamp(localDate, getCell(row, 'time')),
      moodLabel,
      sleepQuality: null,
      activities: cleanText(getCell(row, 'activities'))
        .split('|')
        .map(name => name.trim()),
      title: cleanText(getCell(row, 'note_title')),
      text: cleanText(convertMarkupToText(getCell(row, 'note'))),
    };
  });

  return {
    format: 'daylio',
    // Daylio writes the newest row first.
    entries: entries.reverse(),
    knownMoodLevels: MOOD_LEVELS,
    ignoredFields: listIgnoredColumns(table),
  };
}

import type { LocalDate } from '../../domain/localDate';
import type { Level } from '../../domain/records';
import { mapInChunks } from '../chunking';
import { checkCsvIntegrity } from './csvIntegrity';
import { parseCsvTable, type CsvRow, type CsvTable } from './csvTable';
import { parseDateColumn } from './dateColumn';
import { ImportError, quoteValue } from './importError';
import type { MoodEntry, MoodLogSource } from './importSource';
import { cleanText, convertMarkupToText, normalizeLabel } from './importText';
import { parseTimeCell } from './timeCell';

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
/** What a spreadsheet leaves of text that starts with `=`, `+` or `-`. */
const FORMULA_ERROR_PATTERN = /^(?:#(?:NAME|NOM|NOME|NAZWA)\?|#(?:ERROR|VALUE)!|Err:5\d\d)$/;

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

function checkRow({ rowNumber, cells }: CsvRow, moodLabel: string): void {
  if (moodLabel === '') {
    throw new ImportError(`Row ${rowNumber} has no mood. Add one or remove that row.`);
  }
  const formulaError = cells.find(cell => FORMULA_ERROR_PATTERN.test(cell));
  if (formulaError) {
    throw new ImportError(
      `A spreadsheet has replaced some of your words in row ${rowNumber} with ${quoteValue(formulaError)}. Use the original export, which still has them.`,
    );
  }
}

function listIgnoredColumns({ columnNames, rows }: CsvTable): string[] {
  return columnNames.filter(
    (name, index) => !KNOWN_COLUMNS.includes(name) && rows.some(row => row.cells[index]?.trim()),
  );
}

/** Parses a Daylio CSV export. Returns null when `text` has no Daylio header. */
export async function parseDaylioCsv(
  text: string,
  today: LocalDate,
): Promise<MoodLogSource | null> {
  const table = await parseCsvTable(text, isDaylioHeader);
  if (!table) return null;
  const { columnNames } = table;
  checkRequiredColumns(columnNames);
  checkCsvIntegrity(table);

  const getCell = (row: CsvRow, columnName: string) =>
    row.cells[columnNames.indexOf(columnName)] ?? '';
  const rows = table.rows.filter(row => KNOWN_COLUMNS.some(name => getCell(row, name).trim()));
  const dates = await parseDateColumn(
    rows.map(row => getCell(row, 'full_date')),
    today,
    index => `Row ${rows[index]?.rowNumber}`,
  );

  const entries = await mapInChunks(rows, (row, index): MoodEntry => {
    const localDate = dates[index] as LocalDate;
    const moodLabel = normalizeLabel(getCell(row, 'mood'));
    checkRow(row, moodLabel);
    return {
      localDate,
      timestamp: parseTimeCell(localDate, getCell(row, 'time')),
      moodLabel,
      sleepQuality: null,
      activities: cleanText(getCell(row, 'activities'))
        .split('|')
        .map(name => name.trim()),
      title: cleanText(getCell(row, 'note_title')),
      text: cleanText(convertMarkupToText(getCell(row, 'note'))),
    };
  });

  const hasUnreadableTime = rows.some(
    (row, index) => entries[index]?.timestamp === null && getCell(row, 'time').trim() !== '',
  );

  return {
    format: 'daylio',
    // Daylio writes the newest row first.
    entries: entries.reverse(),
    knownMoodLevels: MOOD_LEVELS,
    ignoredFields: [
      ...listIgnoredColumns(table),
      ...(hasUnreadableTime ? ['unreadable times of day'] : []),
    ],
  };
}

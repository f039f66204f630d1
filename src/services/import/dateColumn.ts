import { addDays, isLocalDate, type LocalDate } from '../../domain/localDate';
import { mapInChunks } from '../chunking';
import { ImportError, quoteValue } from './importError';

/** Positions of the year, month and day among a date's three parts. */
type PartOrder = readonly [year: number, month: number, day: number];

const PART_ORDERS: readonly PartOrder[] = [
  [0, 1, 2],
  [2, 1, 0],
  [2, 0, 1],
];
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
// Spreadsheets append midnight to a date. Any other time could imply a time zone, so it is refused.
const DATE_PATTERN =
  /^(?:[a-z]+day,? )?(\w+)[-/., ]+(\w+)[-/., ]+(\d+)\.?(?:,?[ t]0?0:00(?::00)?|,? 12:00(?::00)?\sam)?$/;
const SERIAL_DATE_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
const MAX_DATE_LENGTH = 40;
const DATE_FORMAT_ADVICE = 'Write the dates like 2026-01-31, or use the original export.';

export const EARLIEST_IMPORT_DATE = '1970-01-01';

function parseMonth(part: string): string {
  const monthIndex = part.length < 3 ? -1 : MONTH_NAMES.findIndex(name => name.startsWith(part));
  return monthIndex === -1 ? part : String(monthIndex + 1);
}

function parseDate(text: string, order: PartOrder, latestDate: LocalDate): LocalDate | null {
  const match = text.length > MAX_DATE_LENGTH ? null : DATE_PATTERN.exec(text.toLowerCase());
  if (!match) return null;
  const [year = '', month = '', day = ''] = order.map(position => match[position + 1]);
  const monthNumber = parseMonth(month);
  if (year.length === 2) {
    // In `31/01/25` and `14-Jan-25`, the first part can only be the day.
    const isFutureYear = `20${year}` > latestDate;
    const precedesMonthName = order[0] === 0 && monthNumber !== month;
    if (isFutureYear || precedesMonthName) return null;
  }
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isLocalDate(date) ? date : null;
}

/** Returns the date that `text` denotes under each of `PART_ORDERS`, or null where it is invalid. */
function listCandidates(text: string, latestDate: LocalDate): (LocalDate | null)[] {
  return isLocalDate(text)
    ? PART_ORDERS.map(() => text)
    : PART_ORDERS.map(order => parseDate(text, order, latestDate));
}

function describeInvalidDate(text: string, candidates: (LocalDate | null)[]): string {
  if (SERIAL_DATE_PATTERN.test(text)) return 'is a spreadsheet’s day number, not a date';
  return candidates.some(date => date !== null)
    ? 'puts its day and month in a different order from the dates before it'
    : 'is not a date that Evenday can read';
}

function describeAmbiguity(text: string, dates: LocalDate[]): string {
  const yearCount = new Set(dates.map(date => date.slice(0, 4))).size;
  const cause =
    yearCount < new Set(dates).size
      ? 'No date in this file tells day from month'
      : 'The years in this file have only two digits';
  return `${cause}, so ${quoteValue(text)} could be read two ways. ${DATE_FORMAT_ADVICE}`;
}

/**
 * Parses the dates of one file, which share one order of year, month and day. Throws unless the
 * values determine that order. `describeLocation` names the position of `values[index]` for the user.
 */
export async function parseDateColumn(
  values: readonly string[],
  today: LocalDate,
  describeLocation: (index: number) => string,
): Promise<LocalDate[]> {
  // An entry that was written in a time zone further east can be dated tomorrow.
  const latestDate = addDays(today, 1);
  const candidatesByText = new Map<string, (LocalDate | null)[]>();
  let orderIndexes = PART_ORDERS.map((_, index) => index);

  const rows = await mapInChunks(values, (value, index) => {
    const text = value.trim();
    const candidates = candidatesByText.get(text) ?? listCandidates(text, latestDate);
    candidatesByText.set(text, candidates);
    orderIndexes = orderIndexes.filter(orderIndex => candidates[orderIndex] !== null);
    if (orderIndexes.length > 0) return { text, candidates };

    const location = describeLocation(index);
    if (text === '') throw new ImportError(`${location} has no date. Add one or remove it.`);
    const cause = describeInvalidDate(text, candidates);
    throw new ImportError(`${location}: ${quoteValue(text)} ${cause}. ${DATE_FORMAT_ADVICE}`);
  });

  return rows.map(({ text, candidates }, index) => {
    const dates = orderIndexes.map(orderIndex => candidates[orderIndex] as LocalDate);
    const [date] = dates;
    if (!date || dates.some(other => other !== date)) {
      throw new ImportError(describeAmbiguity(text, dates));
    }
    if (date >= EARLIEST_IMPORT_DATE && date <= latestDate) return date;
    const problem =
      date > latestDate
        ? 'is in the future. Check it, and the date on this phone'
        : 'is before 1970. Check its year';
    throw new ImportError(`${describeLocation(index)}: ${quoteValue(text)} ${problem}.`);
  });
}

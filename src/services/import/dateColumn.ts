import { isLocalDate, type LocalDate } from '../../domain/localDate';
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
  /^(\w+)[-/., ]+(\w+)[-/., ]+(\d+)\.?(?:[ t]0?0:00(?::00)?| 12:00(?::00)? am)?$/;
const MAX_DATE_LENGTH = 40;
const DATE_FORMAT_ADVICE = 'Write the dates like 2026-01-31, or use the original export.';

function parseMonth(part: string): string {
  const monthIndex = part.length < 3 ? -1 : MONTH_NAMES.findIndex(name => name.startsWith(part));
  return monthIndex === -1 ? part : String(monthIndex + 1);
}

function parseDate(text: string, order: PartOrder): LocalDate | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const match = DATE_PATTERN.exec(text.toLowerCase());
  if (!match) return null;
  const [year = '', month = '', day = ''] = order.map(position => match[position + 1]);
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${parseMonth(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isLocalDate(date) ? date : null;
}

/** Returns the date that `text` denotes under each of `PART_ORDERS`, or null where it is invalid. */
function listReadings(text: string): (LocalDate | null)[] {
  return isLocalDate(text)
    ? PART_ORDERS.map(() => text)
    : PART_ORDERS.map(order => parseDate(text, order));
}

/**
 * Parses the dates of one file, which share one order of year, month and day. Throws unless the
 * values determine that order. `describeLocation` names the position of `values[index]` for the user.
 */
export async function parseDateColumn(
  values: readonly string[],
  describeLocation: (index: number) => string,
): Promise<LocalDate[]> {
  const readingsByText = new Map<string, (LocalDate | null)[]>();
  let orderIndexes = PART_ORDERS.map((_, index) => index);

  const readingsByRow = await mapInChunks(values, (value, index) => {
    const text = value.trim();
    const readings = readingsByText.get(text) ?? listReadings(text);
    readingsByText.set(text, readings);
    orderIndexes = orderIndexes.filter(orderIndex => readings[orderIndex] !== null);
    if (orderIndexes.length > 0) return readings;

    const location = describeLocation(index);
    if (text === '') throw new ImportError(`${location} has no date. Add one or remove it.`);
    const cause = readings.some(date => date !== null)
      ? 'puts its day and month in a different order from the dates before it'
      : 'is not a date that Evenday can read';
    throw new ImportError(`${location}: ${quoteValue(text)} ${cause}. ${DATE_FORMAT_ADVICE}`);
  });

  return readingsByRow.map((readings, index) => {
    const [date, ...alternatives] = orderIndexes.map(orderIndex => readings[orderIndex]);
    if (date && alternatives.every(alternative => alternative === date)) return date;
    throw new ImportError(
      `No date in this file tells day from month, so ${quoteValue(values[index] ?? '')} could be read two ways. ${DATE_FORMAT_ADVICE}`,
    );
  });
}

/** A calendar date, `YYYY-MM-DD`. Values compare chronologically as strings. */
export type LocalDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** 0 is Sunday, 6 is Saturday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns midnight UTC of `date`. UTC has no offset changes, so day arithmetic on it is exact. */
export function toUtcDate(date: LocalDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: LocalDate): number {
  return toUtcDate(date).getTime() / MILLISECONDS_PER_DAY;
}

function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const dayNumber = toDayNumber(text);
  return !Number.isNaN(dayNumber) && fromDayNumber(dayNumber) === text;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function getWeekday(date: LocalDate): Weekday {
  return toUtcDate(date).getUTCDay() as Weekday;
}

export function getStartOfWeek(date: LocalDate, weekStart: Weekday): LocalDate {
  return addDays(date, -((getWeekday(date) - weekStart + 7) % 7));
}

/** Returns the range of `dayCount` days that ends on `lastDate`. */
export function getTrailingRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { from: addDays(lastDate, 1 - dayCount), to: lastDate };
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

export function listDates(range: DateRange): LocalDate[] {
  const firstDayNumber = toDayNumber(range.from);
  const dayCount = toDayNumber(range.to) - firstDayNumber + 1;
  return Array.from({ length: dayCount }, (_, index) => fromDayNumber(firstDayNumber + index));
}

export interface LocalTime {
  date: LocalDate;
  /** 0 to 23. */
  hour: number;
}

/** A format costs far more to create than to use. Each one names its zone, so none goes stale. */
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      hourCycle: 'h23',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/** Returns the calendar date and hour of the instant `epochMilliseconds` in `timeZone`. */
export function getLocalTime(epochMilliseconds: number, timeZone: string): LocalTime {
  const parts = getDateTimeFormat(timeZone).formatToParts(epochMilliseconds);
  const getPart = (type: string) => parts.find(part => part.type === type)?.value;
  return {
    date: `${getPart('year')}-${getPart('month')}-${getPart('day')}`,
    hour: Number(getPart('hour')),
  };
}

import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { getWeekday, listDates } from './localDate';
import type { DateRange, LocalDate, Weekday } from './localDate';

export const DAYS_PER_WEEK = 7;
export const MIN_YEAR = 1900;

/** A calendar month, identified by its first date. */
export type Month = LocalDate;

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getStartOfMonth(date: LocalDate): Month {
  return `${date.slice(0, 8)}01`;
}

export function shiftMonth(month: Month, monthCount: number): Month {
  return formatISO(addMonths(parseISO(month), monthCount), { representation: 'date' });
}

export function setYear(month: Month, year: number): Month {
  return `${year}${month.slice(4)}`;
}

export function getMonthRange(month: Month): DateRange {
  return { from: month, to: `${month.slice(0, 8)}${getDaysInMonth(parseISO(month))}` };
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function listMonths(year: number): Month[] {
  return Array.from({ length: 12 }, (_, index) => shiftMonth(getYearRange(year).from, index));
}

/** Returns the rows of `month`'s calendar, 7 cells each. A cell outside the month is null. */
export function listWeeks(month: Month, weekStart: Weekday): (LocalDate | null)[][] {
  const dates = listDates(getMonthRange(month));
  const offset = (getWeekday(month) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, row) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, column) => dates[row * DAYS_PER_WEEK + column - offset] ?? null,
    ),
  );
}

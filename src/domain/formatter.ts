import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from './localDate';

export interface FormatSettings {
  localeTag: string;
  uses24HourClock: boolean;
  decimalSeparator: string;
}

// Each style has a day-first and a month-first date-fns pattern.
const DATE_PATTERNS = {
  /** Sunday 10 January */
  long: ['EEEE d MMMM', 'EEEE, MMMM d'],
  /** Sunday 10 January 2027 */
  full: ['EEEE d MMMM yyyy', 'EEEE, MMMM d, yyyy'],
  /** 10 Jan 2027 */
  medium: ['d MMM yyyy', 'MMM d, yyyy'],
  /** 10 Jan */
  short: ['d MMM', 'MMM d'],
  monthYear: ['MMMM yyyy', 'MMMM yyyy'],
  month: ['MMMM', 'MMMM'],
  monthShort: ['MMM', 'MMM'],
  weekday: ['EEEE', 'EEEE'],
  weekdayShort: ['EEE', 'EEE'],
  weekdayInitial: ['EEEEE', 'EEEEE'],
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatter {
  formatDate(date: LocalDate, style: DateStyle): string;
  formatTime(hour: number, minute: number): string;
  /** Formats `value` with exactly `fractionDigits` decimals (default 1). */
  formatDecimal(value: number, fractionDigits?: number): string;
}

function isMonthBeforeDay(localeTag: string): boolean {
  const partTypes = new Intl.DateTimeFormat(localeTag).formatToParts(0).map(part => part.type);
  return partTypes.indexOf('month') < partTypes.indexOf('day');
}

/** Returns English formatting that follows the device's date order, clock and decimal separator. */
export function createFormatter(settings: FormatSettings): Formatter {
  const patternIndex = isMonthBeforeDay(settings.localeTag) ? 1 : 0;
  // Calendars and habit cards format the same few dates on every render.
  const dateTexts = new Map<string, string>();
  return {
    formatDate(date, style) {
      const key = `${date}/${style}`;
      const text = dateTexts.get(key) ?? format(parseISO(date), DATE_PATTERNS[style][patternIndex]);
      dateTexts.set(key, text);
      return text;
    },
    formatTime: (hour, minute) =>
      format(new Date(2000, 0, 1, hour, minute), settings.uses24HourClock ? 'HH:mm' : 'h:mm aaa'),
    formatDecimal: (value, fractionDigits = 1) =>
      value.toFixed(fractionDigits).replace('.', settings.decimalSeparator),
  };
}

import type { LocalDate } from '../../domain/localDate';

const MINUTES_PER_DAY = 24 * 60;
/** A spreadsheet stores a time as a fraction of a day. `0.25` is excluded: it also spells 00:25. */
const DAY_FRACTION_PATTERN = /^0[.,](?:\d|\d{3,})$/;
/** A spreadsheet may put its epoch's date before the time. */
const CLOCK_TIME_PATTERN =
  /^(?:[\d./-]{6,10},?[ t])?(\d{1,2})[:.](\d{2})(?:[:.]\d{2})?(?:\s?([ap])\.?\s?m\.?)?$/i;

function parseMinuteOfDay(text: string): number | null {
  if (DAY_FRACTION_PATTERN.test(text)) {
    return Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY);
  }
  const [, hourText, minuteText, meridiem] = CLOCK_TIME_PATTERN.exec(text) ?? [];
  if (!hourText || Number(minuteText) >= 60) return null;
  const hour = meridiem
    ? (Number(hourText) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : Number(hourText);
  return hour * 60 + Number(minuteText);
}

/**
 * Returns the epoch milliseconds of a `time` such as `21:10` or `5:01 PM` on `localDate`, in the
 * device's time zone. Returns null when `time` is unreadable.
 */
export function parseTimeCell(localDate: LocalDate, time: string): number | null {
  const minuteOfDay = parseMinuteOfDay(time.trim());
  if (minuteOfDay === null || minuteOfDay >= MINUTES_PER_DAY) return null;
  return new Date(`${localDate}T12:00:00`).setHours(0, minuteOfDay);
}

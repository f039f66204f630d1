import { toUtcDate, type LocalDate } from './localDate';

const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;

export interface WallTime {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

/**
 * Returns a function that converts a date and wall time in `timeZone` to epoch milliseconds. A
 * repeated wall time takes its first occurrence; a skipped one moves forward by the gap's length.
 */
export function createWallTimeResolver(
  timeZone: string,
): (date: LocalDate, time: WallTime) => number {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });

  function getUtcOffset(instant: number): number {
    const parts = formatter.formatToParts(instant);
    const getPart = (type: string) => Number(parts.find(part => part.type === type)?.value);
    const midnight = Date.UTC(getPart('year'), getPart('month') - 1, getPart('day'));
    return (
      midnight + (getPart('hour') * 60 + getPart('minute')) * MILLISECONDS_PER_MINUTE - instant
    );
  }

  return (date, { hour, minute }) => {
    const timeAsUtc = toUtcDate(date).getTime() + (hour * 60 + minute) * MILLISECONDS_PER_MINUTE;
    const offsetBefore = getUtcOffset(timeAsUtc - MILLISECONDS_PER_DAY);
    const offsetAfter = getUtcOffset(timeAsUtc + MILLISECONDS_PER_DAY);
    if (offsetBefore === offsetAfter) return timeAsUtc - offsetBefore;
    const offset = [offsetBefore, offsetAfter].find(
      candidate => getUtcOffset(timeAsUtc - candidate) === candidate,
    );
    return timeAsUtc - (offset ?? offsetBefore);
  };
}

/** Formats `time` as `HH:mm`. */
export function serializeWallTime({ hour, minute }: WallTime): string {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}

/** Parses `HH:mm`. */
export function parseWallTime(text: string): WallTime {
  return { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3, 5)) };
}

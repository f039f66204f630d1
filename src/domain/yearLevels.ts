import { formatPositiveMoment, LEVEL_LABELS } from './areas';
import type { AreaId } from './areas';
import type { LocalDate } from './localDate';
import { LEVELS } from './records';
import type { Level } from './records';
import type { DatedAnswers } from './statistics';
import { formatCount } from './text';

/** The levels whose colours stand for the two answers about a positive moment. */
const POSITIVE_MOMENT_LEVELS = { no: 2, yes: 5 } as const;

export interface LegendEntry {
  level: Level;
  label: string;
}

function getAreaLevel(checkIn: DatedAnswers, area: AreaId): Level | null {
  if (area === 'sleep') return checkIn.sleepQuality;
  if (area !== 'positiveMoments') return checkIn[area];
  if (checkIn.positiveMoment === null) return null;
  return POSITIVE_MOMENT_LEVELS[checkIn.positiveMoment ? 'yes' : 'no'];
}

/** Returns the level of `area` on each date that has an answer. Sleep uses its quality. */
export function getLevelsByDate(
  checkIns: readonly DatedAnswers[],
  area: AreaId,
): Map<LocalDate, Level> {
  const levels = new Map<LocalDate, Level>();
  for (const checkIn of checkIns) {
    const level = getAreaLevel(checkIn, area);
    if (level !== null) levels.set(checkIn.localDate, level);
  }
  return levels;
}

/** Returns the possible answers of `area`, in ascending order. */
export function listLegendEntries(area: AreaId): LegendEntry[] {
  if (area === 'positiveMoments') {
    return [
      { level: POSITIVE_MOMENT_LEVELS.no, label: formatPositiveMoment(false) },
      { level: POSITIVE_MOMENT_LEVELS.yes, label: formatPositiveMoment(true) },
    ];
  }
  const labels = LEVEL_LABELS[area === 'sleep' ? 'sleepQuality' : area];
  return LEVELS.map(level => ({ level, label: labels[level] }));
}

/** Returns each answer of `area` with its number of occurrences in `levels`. */
export function countAnswers(
  levels: readonly Level[],
  area: AreaId,
): (LegendEntry & { dayCount: number })[] {
  return listLegendEntries(area).map(entry => ({
    ...entry,
    dayCount: levels.filter(level => level === entry.level).length,
  }));
}

/** Returns a spoken summary of `levels`, such as "Low on 2 days, Good on 1 day". */
export function describeLevels(levels: readonly Level[], area: AreaId): string {
  if (levels.length === 0) return 'no answers';
  return countAnswers(levels, area)
    .filter(({ dayCount }) => dayCount > 0)
    .map(({ label, dayCount }) => `${label} on ${formatCount(dayCount, 'day')}`)
    .join(', ');
}

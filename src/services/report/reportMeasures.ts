import { AREA_IDS, AREAS, type AreaId, type NumericField } from '../../domain/areas';
import {
  computeMean,
  computeMovingAverage,
  listDailyValues,
  type DailyValue,
} from '../../domain/statistics';
import type { ReportInput } from './reportInput';

/** Above this many days a daily line is unreadable, and charts show a moving average. */
const MAX_DAILY_LINE_DAY_COUNT = 92;
const MAX_WEEKLY_AVERAGE_DAY_COUNT = 550;

export type MeasureField = NumericField | 'positiveMoment';

/** One row of the summary and one chart. For `positiveMoment`, a value is 1 for yes and 0 for no. */
export interface Measure {
  field: MeasureField;
  name: string;
  color: string;
  days: DailyValue[];
  /** The moving average; null for a range that is drawn day by day. */
  averageDays: DailyValue[] | null;
  answers: number[];
}

export function listValues(days: readonly DailyValue[]): number[] {
  return days.flatMap(day => day.value ?? []);
}

/** Returns the width in days of the moving average for a range of `dayCount` days; 1 for none. */
export function getAverageWindow(dayCount: number): number {
  if (dayCount <= MAX_DAILY_LINE_DAY_COUNT) return 1;
  return dayCount <= MAX_WEEKLY_AVERAGE_DAY_COUNT ? 7 : 31;
}

function getMeasureName(area: AreaId, field: MeasureField): string {
  if (field === 'sleepHours') return 'Sleep length';
  return field === 'sleepQuality' ? 'Sleep quality' : AREAS[area].name;
}

/** Returns the measures of the chosen areas, mood first. */
export function listMeasures({ journal, range, areas, palette }: ReportInput): Measure[] {
  const orderedAreas: AreaId[] = ['mood', ...AREA_IDS.filter(area => area !== 'mood')];
  return orderedAreas
    .filter(area => areas.includes(area))
    .flatMap(area => {
      const fields =
        area === 'positiveMoments' ? (['positiveMoment'] as const) : AREAS[area].fields;
      return fields.map(field => {
        const days = listDailyValues(journal.checkIns, field, range);
        const windowDayCount = getAverageWindow(days.length);
        return {
          field,
          name: getMeasureName(area, field),
          color: palette.areaColors[area].color,
          days,
          averageDays: windowDayCount === 1 ? null : computeMovingAverage(days, windowDayCount),
          answers: listValues(days),
        };
      });
    });
}

/** Formats a mean of answers: "3.5", "7.0 h" or "60%". */
export function formatMean(
  field: MeasureField,
  values: readonly number[],
  { formatter }: ReportInput,
): string {
  const mean = computeMean(values);
  if (mean === null) return '–';
  if (field === 'positiveMoment') return `${Math.round(mean * 100)}%`;
  return `${formatter.formatDecimal(mean)}${field === 'sleepHours' ? ' h' : ''}`;
}

import { type AreaId, AREAS, MOOD_FIRST_AREA_IDS } from '../../domain/areas';
import {
  computeMean,
  computeMovingAverage,
  listDailyValues,
  type DailyValue,
} from '../../domain/statistics';
import { listTrendFields, type TrendField } from '../../domain/trend';
import type { ReportInput } from './reportInput';

/** Above this many days a daily line is unreadable, and charts show a moving average. */
const MAX_DAILY_LINE_DAY_COUNT = 92;

/** One row of the summary and one chart. For `positiveMoment`, a value is 1 for yes and 0 for no. */
export interface Measure {
  field: TrendField;
  name: string;
  color: string;
  days: DailyValue[];
  /** The 7-day moving average; null for a range that is drawn day by day. */
  averageDays: DailyValue[] | null;
  answers: number[];
}

export function listValues(days: readonly DailyValue[]): number[] {
  return days.flatMap(day => day.value ?? []);
}

function getMeasureName(area: AreaId, field: TrendField): string {
  if (field === 'sleepHours') return 'Sleep length';
  return field === 'sleepQuality' ? 'Sleep quality' : AREAS[area].name;
}

/** Returns the measures of the chosen areas, mood first. */
export function listMeasures({ journal, range, areas, palette }: ReportInput): Measure[] {
  return MOOD_FIRST_AREA_IDS.filter(area => areas.includes(area)).flatMap(area =>
    listTrendFields(area).map(field => {
      const days = listDailyValues(journal.checkIns, field, range);
      return {
        field,
        name: getMeasureName(area, field),
        color: palette.areaColors[area].color,
        days,
        averageDays: days.length > MAX_DAILY_LINE_DAY_COUNT ? computeMovingAverage(days) : null,
        answers: listValues(days),
      };
    }),
  );
}

/** Formats a mean of answers: "3.5", "7.0 h" or "60%". */
export function formatMean(
  field: TrendField,
  values: readonly number[],
  { formatter }: ReportInput,
): string {
  const mean = computeMean(values);
  if (mean === null) return '–';
  if (field === 'positiveMoment') return `${Math.round(mean * 100)}%`;
  return `${formatter.formatDecimal(mean)}${field === 'sleepHours' ? ' h' : ''}`;
}

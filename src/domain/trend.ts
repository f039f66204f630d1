import { AREAS, formatAnswer, getFieldArea, type AreaId, type NumericField } from './areas';
import type { Formatter } from './formatter';
import { getTrailingRange, type LocalDate } from './localDate';
import type { Answers } from './records';
import {
  computeFieldSignal,
  computePositiveMomentSignal,
  describeFieldSignal,
  describePositiveMomentSignal,
  formatRangeBounds,
  type HistorySupport,
} from './signals';
import {
  computeMean,
  computeMovingAverage,
  computeSum,
  listDailyValues,
  type DailyValue,
  type DatedAnswers,
} from './statistics';
import { formatCount } from './text';
import { MIN_RANGE_DAY_COUNT, type UsualRange } from './usualRange';

export const TREND_DAY_COUNTS = [7, 28, 90] as const;

export type TrendField = keyof Answers;

interface TrendSignal {
  /** Today's answer, as in `DailyValue`. */
  value: number | null;
  usualRange: UsualRange | null;
  historySupport: HistorySupport;
  signalText: string;
  /** Null for `positiveMoment`, which has no range. */
  rangeText: string | null;
}

/** One field over a period that ends today, with today's three signals. */
export interface Trend extends TrendSignal {
  field: TrendField;
  days: DailyValue[];
  /** The non-null values of `days`. */
  answers: number[];
  /** The 7-day moving average; empty where the daily line is readable on its own. */
  averageDays: DailyValue[];
}

export function listTrendFields(area: AreaId): readonly TrendField[] {
  return area === 'positiveMoments' ? ['positiveMoment'] : AREAS[area].fields;
}

export function getFieldName(field: TrendField): string {
  if (field === 'sleepHours') return 'Hours of sleep';
  if (field === 'sleepQuality') return 'Sleep quality';
  return AREAS[field === 'positiveMoment' ? 'positiveMoments' : getFieldArea(field)].name;
}

export function formatTrendValue(field: TrendField, value: number): string {
  if (field !== 'positiveMoment') return formatAnswer(field, value);
  return value === 1 ? 'A good moment' : 'No';
}

/** Formats `average` as "7 h 20 min" for `sleepHours`, otherwise as "3.4 of 5". */
export function formatAverage(
  field: NumericField,
  average: number,
  formatDecimal: Formatter['formatDecimal'],
): string {
  return field === 'sleepHours' ? formatAnswer(field, average) : `${formatDecimal(average)} of 5`;
}

function computeTrendSignal(
  checkIns: readonly DatedAnswers[],
  field: TrendField,
  today: LocalDate,
): TrendSignal {
  if (field === 'positiveMoment') {
    const signal = computePositiveMomentSignal(checkIns, today);
    return {
      value: signal.value === null ? null : Number(signal.value),
      usualRange: null,
      historySupport: signal.historySupport,
      signalText: describePositiveMomentSignal(signal),
      rangeText: null,
    };
  }
  const signal = computeFieldSignal(checkIns, field, today);
  const { value, usualRange, historySupport, dayCount } = signal;
  const rangeText = usualRange
    ? `Your usual range: ${formatRangeBounds(field, usualRange)}`
    : `Your usual range appears after ${MIN_RANGE_DAY_COUNT} days; ${dayCount} so far`;
  return {
    value,
    usualRange,
    historySupport,
    rangeText,
    signalText: describeFieldSignal(field, signal),
  };
}

export function computeTrend(
  checkIns: readonly DatedAnswers[],
  field: TrendField,
  today: LocalDate,
  dayCount: number,
): Trend {
  const days = listDailyValues(checkIns, field, getTrailingRange(today, dayCount));
  const answers = days.flatMap(day => day.value ?? []);
  const isDense = dayCount > (field === 'positiveMoment' ? 7 : 28);
  const movingAverage = isDense ? computeMovingAverage(days) : [];
  const averageDays = movingAverage.some(day => day.value !== null) ? movingAverage : [];
  return { field, days, answers, averageDays, ...computeTrendSignal(checkIns, field, today) };
}

/** Returns the text that a screen reader speaks in place of the chart. */
export function describeTrend(
  { field, days, answers, rangeText }: Trend,
  formatDecimal: Formatter['formatDecimal'],
): string {
  const subject = `${getFieldName(field)} over the last ${days.length} days`;
  const average = computeMean(answers);
  if (average === null) return `${subject}: no check-ins.`;

  const coverage = `${subject}: ${formatCount(answers.length, 'day')} with a check-in.`;
  if (field === 'positiveMoment')
    return `${coverage} A good moment on ${computeSum(answers)} of them.`;

  const averageText = formatAverage(field, average, formatDecimal);
  const extremes = { lowerBound: Math.min(...answers), upperBound: Math.max(...answers) };
  return `${coverage} Average ${averageText}. Answers: ${formatRangeBounds(field, extremes)}. ${rangeText}.`;
}

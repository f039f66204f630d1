import { formatAnswer, type NumericField } from './areas';
import type { LocalDate } from './localDate';
import { countPositiveMoments, type DatedAnswers, type PositiveMomentCount } from './statistics';
import {
  computeUsualRange,
  countHistoryDays,
  findAnswer,
  getHistoryRange,
  MIN_RANGE_DAY_COUNT,
  type UsualRange,
} from './usualRange';

const STRONG_HISTORY_DAY_COUNT = 21;

export type Comparison = 'below' | 'within' | 'above';
export type HistorySupport = 'low' | 'moderate' | 'strong';

export interface FieldSignal {
  value: number | null;
  usualRange: UsualRange | null;
  /** Null when `value` or `usualRange` is null. */
  comparison: Comparison | null;
  historySupport: HistorySupport;
  dayCount: number;
}

export interface PositiveMomentSignal extends PositiveMomentCount {
  value: boolean | null;
  historySupport: HistorySupport;
}

const BUILDING_RANGE_LABEL = 'Building your range';

const COMPARISON_LABELS: Record<Comparison, string> = {
  below: 'Lower than your usual',
  within: 'Within your usual',
  above: 'Higher than your usual',
};

export const HISTORY_SUPPORT_LABELS: Record<HistorySupport, string> = {
  low: 'Low history',
  moderate: 'Moderate history',
  strong: 'Strong history',
};

export function getHistorySupport(dayCount: number): HistorySupport {
  if (dayCount < MIN_RANGE_DAY_COUNT) return 'low';
  return dayCount < STRONG_HISTORY_DAY_COUNT ? 'moderate' : 'strong';
}

function compareWithRange(value: number | null, usualRange: UsualRange | null): Comparison | null {
  if (value === null || usualRange === null) return null;
  if (value < usualRange.lowerBound) return 'below';
  return value > usualRange.upperBound ? 'above' : 'within';
}

export function computeFieldSignal(
  checkIns: readonly DatedAnswers[],
  field: NumericField,
  date: LocalDate,
): FieldSignal {
  const value = findAnswer(checkIns, field, date);
  const usualRange = computeUsualRange(checkIns, field, date);
  const dayCount = countHistoryDays(checkIns, field, date);
  return {
    value,
    usualRange,
    comparison: compareWithRange(value, usualRange),
    historySupport: getHistorySupport(dayCount),
    dayCount,
  };
}

export function computePositiveMomentSignal(
  checkIns: readonly DatedAnswers[],
  date: LocalDate,
): PositiveMomentSignal {
  const count = countPositiveMoments(checkIns, getHistoryRange(checkIns, 'positiveMoment', date));
  return {
    ...count,
    value: findAnswer(checkIns, 'positiveMoment', date),
    historySupport: getHistorySupport(count.dayCount),
  };
}

/** Formats the bounds as "Okay to Good" or "Slept okay to well", or as "Okay" when they are equal. */
export function formatRangeBounds(field: NumericField, usualRange: UsualRange): string {
  const lowerLabel = formatAnswer(field, usualRange.lowerBound);
  if (usualRange.lowerBound === usualRange.upperBound) return lowerLabel;
  return `${lowerLabel} to ${formatAnswer(field, usualRange.upperBound).replace('Slept ', '')}`;
}

/** Returns "Usually Okay to Good", "Usually Okay" or "Building your range". */
export function describeUsualRange(field: NumericField, usualRange: UsualRange | null): string {
  if (!usualRange) return BUILDING_RANGE_LABEL;
  return `Usually ${formatRangeBounds(field, usualRange).replace('Slept', 'slept')}`;
}

/** Returns the comparison's label, or describes the range when there is nothing to compare. */
export function describeFieldSignal(field: NumericField, signal: FieldSignal): string {
  return signal.comparison
    ? COMPARISON_LABELS[signal.comparison]
    : describeUsualRange(field, signal.usualRange);
}

export function describePositiveMomentSignal(signal: PositiveMomentSignal): string {
  return signal.dayCount < MIN_RANGE_DAY_COUNT
    ? BUILDING_RANGE_LABEL
    : `On ${signal.yesCount} of your last ${signal.dayCount} check-ins`;
}

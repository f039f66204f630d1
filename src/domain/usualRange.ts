import type { NumericField } from './areas';
import { addDays, getTrailingRange, type DateRange, type LocalDate } from './localDate';
import type { Answers } from './records';
import { listAnswers, type DatedAnswers } from './statistics';

export const HISTORY_DAY_COUNT = 28;
export const MIN_RANGE_DAY_COUNT = 7;

/** Both bounds are inclusive, and each is a value that the user reported. */
export interface UsualRange {
  lowerBound: number;
  upperBound: number;
}

/** Returns the dates that the usual range and the signals of `referenceDate` read. */
export function getSignalRange(referenceDate: LocalDate): DateRange {
  return getTrailingRange(referenceDate, HISTORY_DAY_COUNT + 1);
}

export function findAnswer<Field extends keyof Answers>(
  checkIns: readonly DatedAnswers[],
  field: Field,
  date: LocalDate,
): Answers[Field] | null {
  return checkIns.find(checkIn => checkIn.localDate === date)?.[field] ?? null;
}

/** Returns the 28 days ending on `referenceDate` if it has `field`, else on the day before. */
export function getHistoryRange(
  checkIns: readonly DatedAnswers[],
  field: keyof Answers,
  referenceDate: LocalDate,
): DateRange {
  const isAnswered = findAnswer(checkIns, field, referenceDate) !== null;
  return getTrailingRange(addDays(referenceDate, isAnswered ? 0 : -1), HISTORY_DAY_COUNT);
}

export function countHistoryDays(
  checkIns: readonly DatedAnswers[],
  field: keyof Answers,
  referenceDate: LocalDate,
): number {
  return listAnswers(checkIns, field, getHistoryRange(checkIns, field, referenceDate)).length;
}

function getNearestRankPercentile(sortedValues: readonly number[], fraction: number): number {
  const value = sortedValues[Math.ceil(fraction * sortedValues.length) - 1];
  if (value === undefined) throw new RangeError('sortedValues must not be empty');
  return value;
}

/**
 * Returns the 25th to 75th percentile of `field` over the 28 days before `referenceDate`, or null
 * below 7 days of history. The answer on `referenceDate` counts as history but is not in the sample.
 */
export function computeUsualRange(
  checkIns: readonly DatedAnswers[],
  field: NumericField,
  referenceDate: LocalDate,
): UsualRange | null {
  if (countHistoryDays(checkIns, field, referenceDate) < MIN_RANGE_DAY_COUNT) return null;
  const sampleRange = getTrailingRange(addDays(referenceDate, -1), HISTORY_DAY_COUNT);
  const sortedValues = listAnswers(checkIns, field, sampleRange).sort((a, b) => a - b);
  return {
    lowerBound: getNearestRankPercentile(sortedValues, 0.25),
    upperBound: getNearestRankPercentile(sortedValues, 0.75),
  };
}

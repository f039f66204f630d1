import type { NumericField } from './areas';
import { isInRange, listDates, type DateRange, type LocalDate } from './localDate';
import type { Answers } from './records';

const MOVING_AVERAGE_RADIUS = 3;
const MIN_MOVING_AVERAGE_COUNT = 3;

/** The part of a check-in that statistics read. */
export type DatedAnswers = Answers & { localDate: LocalDate };

export interface DailyValue {
  date: LocalDate;
  /** Null on a day without an answer. */
  value: number | null;
}

export interface FieldSummary {
  /** Null when `dayCount` is 0. */
  average: number | null;
  dayCount: number;
}

export interface PositiveMomentCount {
  yesCount: number;
  dayCount: number;
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the arithmetic mean, or null when `values` is empty. */
export function computeMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : computeSum(values) / values.length;
}

/** Returns the non-null answers to `field` in `range`, in the order of `checkIns`. */
export function listAnswers<Field extends keyof Answers>(
  checkIns: readonly DatedAnswers[],
  field: Field,
  range: DateRange,
): NonNullable<Answers[Field]>[] {
  return checkIns
    .filter(checkIn => isInRange(checkIn.localDate, range))
    .flatMap(checkIn => {
      const answer: Answers[Field] = checkIn[field];
      return answer === null ? [] : [answer];
    });
}

/** Returns one entry per date of `range`, oldest first. `positiveMoment` maps to 1 and 0. */
export function listDailyValues(
  checkIns: readonly DatedAnswers[],
  field: keyof Answers,
  range: DateRange,
): DailyValue[] {
  const answersByDate = new Map(checkIns.map(checkIn => [checkIn.localDate, checkIn[field]]));
  return listDates(range).map(date => {
    const answer = answersByDate.get(date) ?? null;
    return { date, value: answer === null ? null : Number(answer) };
  });
}

/** Averages `field` over the days of `range` that have an answer. */
export function summarizeField(
  checkIns: readonly DatedAnswers[],
  field: NumericField,
  range: DateRange,
): FieldSummary {
  const answers = listAnswers(checkIns, field, range);
  return { average: computeMean(answers), dayCount: answers.length };
}

export function countPositiveMoments(
  checkIns: readonly DatedAnswers[],
  range: DateRange,
): PositiveMomentCount {
  const answers = listAnswers(checkIns, 'positiveMoment', range);
  return { yesCount: answers.filter(Boolean).length, dayCount: answers.length };
}

/**
 * Returns the mean of the 7 days centred on each of `days`. It is null where fewer than 3 of them
 * are answered, and before the first or after the last answer within them.
 */
export function computeMovingAverage(days: readonly DailyValue[]): DailyValue[] {
  const listValues = (start: number, end: number) =>
    days.slice(Math.max(0, start), end).flatMap(day => day.value ?? []);
  return days.map(({ date, value }, index) => {
    const before = listValues(index - MOVING_AVERAGE_RADIUS, index);
    const after = listValues(index + 1, index + 1 + MOVING_AVERAGE_RADIUS);
    const values = [...before, ...(value === null ? [] : [value]), ...after];
    const isEnclosed = value !== null || (before.length > 0 && after.length > 0);
    const hasAverage = isEnclosed && values.length >= MIN_MOVING_AVERAGE_COUNT;
    return { date, value: hasAverage ? computeMean(values) : null };
  });
}

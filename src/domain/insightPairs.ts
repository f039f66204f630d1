import { SCALE_FIELDS, type ScaleField } from './areas';
import {
  getLocalTime,
  getTrailingRange,
  getWeekday,
  listDates,
  type DateRange,
  type LocalDate,
} from './localDate';
import type { Habit, HabitLogContent } from './records';
import type { DatedAnswers } from './statistics';

export const INSIGHT_WINDOW_DAY_COUNT = 180;
export const SLEEP_HOURS_THRESHOLD = 7;

/** `sleepHours` stands for `sleepHours >= SLEEP_HOURS_THRESHOLD`. */
export type Predictor = 'sleepHours' | 'positiveMoment' | `habit:${string}`;

export interface InsightSource {
  checkIns: readonly DatedAnswers[];
  habits: readonly Habit[];
  habitLogs: readonly HabitLogContent[];
}

/** Two consecutive dates, D and D+1. */
export interface Pair {
  /** The predictor on D. */
  isPresent: boolean;
  /** The answer on D+1. */
  outcome: number;
  /** The same item on D. */
  previousOutcome: number | null;
  /** Whether D+1 is a Saturday or Sunday. */
  isWeekend: boolean;
}

export interface PairSample {
  predictor: Predictor;
  area: ScaleField;
  pairs: Pair[];
}

interface Day {
  date: LocalDate;
  isWeekend: boolean;
  checkIn: DatedAnswers | undefined;
}

/** A predictor's value on each day of the window; null where it is unknown. */
type PredictorSeries = [Predictor, (boolean | null)[]];

export function getInsightWindow(referenceDate: LocalDate): DateRange {
  return getTrailingRange(referenceDate, INSIGHT_WINDOW_DAY_COUNT);
}

export function getHabitPredictor(habitId: string): Predictor {
  return `habit:${habitId}`;
}

function listDays(checkIns: readonly DatedAnswers[], referenceDate: LocalDate): Day[] {
  const checkInsByDate = new Map(checkIns.map(checkIn => [checkIn.localDate, checkIn]));
  return listDates(getInsightWindow(referenceDate)).map(date => ({
    date,
    isWeekend: [0, 6].includes(getWeekday(date)),
    checkIn: checkInsByDate.get(date),
  }));
}

function listHabitSeries(source: InsightSource, days: Day[], timeZone: string): PredictorSeries[] {
  const tickDatesByHabit = new Map(source.habits.map(habit => [habit.id, new Set<LocalDate>()]));
  for (const log of source.habitLogs) {
    if (log.done) tickDatesByHabit.get(log.habitId)?.add(log.localDate);
  }
  const toLocalDate = (instant: string) => getLocalTime(Date.parse(instant), timeZone).date;

  return source.habits.map(habit => {
    const tickDates = tickDatesByHabit.get(habit.id) ?? new Set<LocalDate>();
    const firstDate = [...tickDates].reduce(
      (earliest, date) => (date < earliest ? date : earliest),
      toLocalDate(habit.createdAt),
    );
    const lastDate = habit.archivedAt === null ? null : toLocalDate(habit.archivedAt);
    const values = days.map(({ date, checkIn }) => {
      if (tickDates.has(date)) return true;
      const isActive = date >= firstDate && (lastDate === null || date <= lastDate);
      return checkIn && isActive ? false : null;
    });
    return [getHabitPredictor(habit.id), values];
  });
}

function listCheckInSeries(days: Day[]): PredictorSeries[] {
  const sleepValues = days
    .map(day => day.checkIn?.sleepHours ?? null)
    .map(hours => (hours === null ? null : hours >= SLEEP_HOURS_THRESHOLD));
  return [
    ['sleepHours', sleepValues],
    ['positiveMoment', days.map(day => day.checkIn?.positiveMoment ?? null)],
  ];
}

function listPairs(days: Day[], predictorValues: (boolean | null)[], area: ScaleField): Pair[] {
  const pairs: Pair[] = [];
  days.forEach(({ checkIn, isWeekend }, index) => {
    const isPresent = predictorValues[index - 1] ?? null;
    const outcome = checkIn?.[area] ?? null;
    if (isPresent === null || outcome === null) return;
    const previousOutcome = days[index - 1]?.checkIn?.[area] ?? null;
    pairs.push({ isPresent, outcome, previousOutcome, isWeekend });
  });
  return pairs;
}

/**
 * Returns the pairs of every predictor and outcome in the window ending on `referenceDate`.
 * `timeZone` converts a habit's `createdAt` and `archivedAt` to calendar dates.
 */
export function listPairSamples(
  source: InsightSource,
  referenceDate: LocalDate,
  timeZone: string,
): PairSample[] {
  const days = listDays(source.checkIns, referenceDate);
  return [...listCheckInSeries(days), ...listHabitSeries(source, days, timeZone)].flatMap(
    ([predictor, values]) =>
      SCALE_FIELDS.map(area => ({ predictor, area, pairs: listPairs(days, values, area) })),
  );
}

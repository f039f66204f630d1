import { SCALE_FIELDS, type NumericField } from './areas';
import { listGoodMoments, type GoodMoment } from './goodMoments';
import {
  addDays,
  getStartOfWeek,
  getTrailingRange,
  isInRange,
  listDates,
  toDayNumber,
  type DateRange,
  type LocalDate,
  type Weekday,
} from './localDate';
import type { CheckInContent, HabitContent, HabitLogContent, Level } from './records';
import {
  countPositiveMoments,
  summarizeField,
  type FieldSummary,
  type PositiveMomentCount,
} from './statistics';
import { computeUsualRange, type UsualRange } from './usualRange';

export const MIN_WEEK_CHECK_IN_COUNT = 3;

const REVIEWED_FIELDS: readonly NumericField[] = [
  'sleepHours',
  'sleepQuality',
  ...SCALE_FIELDS.filter(field => field !== 'sleepQuality'),
];

const REFLECTION_PROMPTS = [
  'What from last week would you like to carry into this one?',
  'When did you feel most like yourself last week?',
  'What took more out of you than you expected?',
  'Who or what made last week a little easier?',
  'What would you say to a friend who had the week you had?',
  'What did you do last week that deserves some credit?',
  'What is one small thing you would like to make room for?',
  'What surprised you last week?',
] as const;

export interface WeekFieldSummary extends FieldSummary {
  field: NumericField;
  usualRange: UsualRange | null;
}

export interface WeekReview {
  range: DateRange;
  checkInCount: number;
  days: { date: LocalDate; mood: Level | null; hasCheckIn: boolean }[];
  fields: WeekFieldSummary[];
  positiveMomentCount: PositiveMomentCount;
  goodMoments: GoodMoment[];
  /** Habits with one tick or more in `range`. */
  habitCounts: { habit: HabitContent; dayCount: number }[];
  prompt: string;
}

interface WeekReviewSource {
  /** Must cover `getSignalRange(today)`, which contains last week. */
  checkIns: readonly CheckInContent[];
  habits: readonly HabitContent[];
  habitLogs: readonly HabitLogContent[];
}

/** Returns the last complete calendar week before `today`. */
export function getLastWeek(today: LocalDate, weekStart: Weekday): DateRange {
  return getTrailingRange(addDays(getStartOfWeek(today, weekStart), -1), 7);
}

function getReflectionPrompt(week: DateRange): string {
  const weekNumber = Math.floor(toDayNumber(week.from) / 7);
  return REFLECTION_PROMPTS[weekNumber % REFLECTION_PROMPTS.length] ?? REFLECTION_PROMPTS[0];
}

/** Returns null below 3 check-ins in last week. Usual ranges are those of `today`, as on Today. */
export function computeWeekReview(
  { checkIns, habits, habitLogs }: WeekReviewSource,
  today: LocalDate,
  weekStart: Weekday,
): WeekReview | null {
  const range = getLastWeek(today, weekStart);
  const days = listDates(range).map(date => ({
    date,
    checkIn: checkIns.find(checkIn => checkIn.localDate === date),
  }));
  const checkInCount = days.filter(day => day.checkIn).length;
  if (checkInCount < MIN_WEEK_CHECK_IN_COUNT) return null;

  const ticks = habitLogs.filter(log => log.done && isInRange(log.localDate, range));
  return {
    range,
    checkInCount,
    days: days.map(({ date, checkIn }) => ({
      date,
      mood: checkIn?.mood ?? null,
      hasCheckIn: checkIn !== undefined,
    })),
    fields: REVIEWED_FIELDS.map(field => ({
      field,
      ...summarizeField(checkIns, field, range),
      usualRange: computeUsualRange(checkIns, field, today),
    })),
    positiveMomentCount: countPositiveMoments(checkIns, range),
    goodMoments: listGoodMoments(checkIns, range),
    habitCounts: habits
      .map(habit => ({ habit, dayCount: ticks.filter(tick => tick.habitId === habit.id).length }))
      .filter(({ dayCount }) => dayCount > 0),
    prompt: getReflectionPrompt(range),
  };
}

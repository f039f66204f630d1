import {
  getTrailingRange,
  getWeekday,
  listDates,
  type LocalDate,
} from '../../src/domain/localDate';
import type {
  CheckIn,
  Habit,
  HabitType,
  Journal,
  Level,
  Note,
  Timestamps,
} from '../../src/domain/records';
import { GOOD_MOMENTS, HIGH_TEXTS, LOW_TEXTS, NEUTRAL_TEXTS, STRESSORS } from './sampleTexts';
import type { ToneTexts } from './sampleTexts';
import { createSeededRandom, type SeededRandom } from './seededRandom';

export interface JournalOptions {
  seed: number;
  dayCount: number;
  lastDate: LocalDate;
  /** The default is 5. The fifth habit is archived halfway through the journal. */
  habitCount?: number;
  /** The default is one note per four days. */
  noteCount?: number;
  /** The default is 0.1. The first and the last day always have a check-in. */
  missedDayProbability?: number;
}

/** Ten years: 3,650 check-ins, 2,000 notes, 10 habits and about 18,000 habit logs. */
export const LARGE_JOURNAL_OPTIONS = {
  dayCount: 3650,
  habitCount: 10,
  noteCount: 2000,
  missedDayProbability: 0,
};

const HABIT_TEMPLATES: { name: string; type: HabitType; probability: number }[] = [
  { name: 'Evening walk', type: 'build', probability: 0.55 },
  { name: 'Read before bed', type: 'build', probability: 0.6 },
  { name: 'Late scrolling', type: 'reduce', probability: 0.35 },
  { name: 'Afternoon coffee', type: 'observe', probability: 0.45 },
  { name: 'Morning pages', type: 'build', probability: 0.4 },
  { name: 'Stretching', type: 'build', probability: 0.6 },
  { name: 'Cook at home', type: 'build', probability: 0.7 },
  { name: 'Skipping lunch', type: 'reduce', probability: 0.3 },
  { name: 'Work from home', type: 'observe', probability: 0.5 },
  { name: 'Time outdoors', type: 'build', probability: 0.7 },
];
const CALMING_HABIT_INDEX = 0;
const ARCHIVED_HABIT_INDEX = 4;

/** Next-day effects in scale points: 7 hours of sleep on mood, and the first habit on calm. */
const SLEEP_EFFECT_ON_MOOD = 0.9;
const HABIT_EFFECT_ON_CALM = 0.9;

interface DayState {
  /** A slow drift that all answers share, so that good and hard days come in runs. */
  baseline: number;
  hadLongSleep: boolean;
  hadCalmingHabit: boolean;
}

function toLevel(value: number): Level {
  return Math.min(5, Math.max(1, Math.round(value))) as Level;
}

function createTimestamps(localDate: LocalDate, minute = 0): Timestamps {
  const instant = new Date(Date.parse(`${localDate}T12:00:00Z`) + minute * 60_000).toISOString();
  return { createdAt: instant, updatedAt: instant };
}

function getToneTexts(mood: Level | null): ToneTexts {
  if (mood === null || mood === 3) return NEUTRAL_TEXTS;
  return mood < 3 ? LOW_TEXTS : HIGH_TEXTS;
}

function generateCheckIn(random: SeededRandom, localDate: LocalDate, state: DayState): CheckIn {
  const weekendShift = [0, 6].includes(getWeekday(localDate)) ? 0.35 : 0;
  const drawLevel = (mean: number) => toLevel(random.nextGaussian(mean + state.baseline, 0.65));
  const sleepHours = Math.round(random.nextGaussian(6.9 + weekendShift, 0.9) * 2) / 2;
  const mood = drawLevel(3 + weekendShift + (state.hadLongSleep ? SLEEP_EFFECT_ON_MOOD : 0));
  const calm = drawLevel(2.9 + (state.hadCalmingHabit ? HABIT_EFFECT_ON_CALM : 0));
  const positiveMoment = random.nextBoolean(0.25 + mood * 0.1);
  const isFull = random.nextBoolean(0.25);
  const stressorCount = isFull ? random.nextInteger(0, calm < 3 ? 3 : 1) : 0;
  return {
    localDate,
    kind: isFull ? 'full' : 'quick',
    mood,
    sleepHours,
    sleepQuality: drawLevel(3.4 + (sleepHours - 7) * 0.5),
    energyBalance: drawLevel(3.2 + (sleepHours - 7) * 0.25),
    calm,
    focus: drawLevel(3.4 - weekendShift),
    connection: drawLevel(3.4 + 2 * weekendShift),
    positiveMoment,
    positiveText: positiveMoment && random.nextBoolean(0.7) ? random.pickItem(GOOD_MOMENTS) : null,
    stressors: [
      ...new Set(Array.from({ length: stressorCount }, () => random.pickItem(STRESSORS))),
    ],
    note: isFull ? random.pickItem(getToneTexts(mood).reflections) : null,
    supportRequested: false,
    ...createTimestamps(localDate),
  };
}

function generateNote(random: SeededRandom, { localDate, mood }: CheckIn): Note {
  return {
    id: random.nextUuid(),
    localDate,
    ...random.pickItem(getToneTexts(mood).notes),
    audioKey: null,
    audioSeconds: null,
    ...createTimestamps(localDate, random.nextInteger(1, 240)),
  };
}

/** Returns `dayCount` days of plausible records. Equal options give an equal journal. */
export function generateJournal({
  seed,
  dayCount,
  lastDate,
  habitCount = 5,
  noteCount = Math.floor(dayCount / 4),
  missedDayProbability = 0.1,
}: JournalOptions): Journal {
  if (habitCount > HABIT_TEMPLATES.length) {
    throw new RangeError(`habitCount is ${habitCount}; the maximum is ${HABIT_TEMPLATES.length}.`);
  }
  const random = createSeededRandom(seed);
  const range = getTrailingRange(lastDate, dayCount);
  const archiveDate = getTrailingRange(lastDate, Math.ceil(dayCount / 2)).from;
  const habitPlans = HABIT_TEMPLATES.slice(0, habitCount).map(
    ({ name, type, probability }, index) => {
      const archivedAt =
        index === ARCHIVED_HABIT_INDEX ? createTimestamps(archiveDate).createdAt : null;
      const timestamps = createTimestamps(range.from, index);
      const habit: Habit = { id: random.nextUuid(), name, type, archivedAt, ...timestamps };
      return { habit, probability };
    },
  );
  const journal: Journal = {
    checkIns: [],
    notes: [],
    habits: habitPlans.map(plan => plan.habit),
    habitLogs: [],
  };

  let state: DayState = { baseline: 0, hadLongSleep: true, hadCalmingHabit: false };
  for (const localDate of listDates(range)) {
    const checkIn = generateCheckIn(random, localDate, state);
    const doneHabits = habitPlans
      .filter(plan => random.nextBoolean(plan.probability))
      .map(plan => plan.habit)
      .filter(habit => habit.archivedAt === null || localDate < archiveDate);
    state = {
      baseline: random.nextGaussian(state.baseline * 0.8, 0.22),
      hadLongSleep: (checkIn.sleepHours ?? 0) >= 7,
      hadCalmingHabit: doneHabits.some(habit => habit === journal.habits[CALMING_HABIT_INDEX]),
    };

    const isRangeBound = localDate === range.from || localDate === range.to;
    if (!isRangeBound && random.nextBoolean(missedDayProbability)) continue;
    journal.checkIns.push(checkIn);
    for (const { id } of doneHabits) {
      journal.habitLogs.push({
        habitId: id,
        localDate,
        done: true,
        ...createTimestamps(localDate),
      });
    }
  }

  journal.notes = Array.from({ length: noteCount }, (_, index) => {
    // One note per equal span of check-ins spreads the notes over the whole journal.
    const offset = Math.floor(((index + random.nextFloat()) / noteCount) * journal.checkIns.length);
    return generateNote(random, journal.checkIns[offset]!);
  });
  return journal;
}

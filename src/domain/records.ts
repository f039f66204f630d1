import type { LocalDate } from './localDate';

/** An answer on a five-point scale; 5 is always the favourable end. */
export type Level = 1 | 2 | 3 | 4 | 5;

export const LEVELS: readonly Level[] = [1, 2, 3, 4, 5];

/** ISO 8601 instants in UTC, set by the store. */
export interface Timestamps {
  createdAt: string;
  updatedAt: string;
}

/** The eight answers. A value is null only in an imported check-in or an unfinished draft. */
export interface Answers {
  mood: Level | null;
  sleepHours: number | null;
  sleepQuality: Level | null;
  energyBalance: Level | null;
  calm: Level | null;
  focus: Level | null;
  connection: Level | null;
  positiveMoment: boolean | null;
}

export type CheckInKind = 'quick' | 'full' | 'imported';

/** Identified by `localDate`. The combined score is derived by `computeCombinedScore`. */
export interface CheckInContent extends Answers {
  localDate: LocalDate;
  kind: CheckInKind;
  positiveText: string | null;
  stressors: string[];
  note: string | null;
  supportRequested: boolean;
}

export interface NoteContent {
  id: string;
  localDate: LocalDate;
  title: string | null;
  body: string;
  /** The recording's UUID, assigned on the device before upload. */
  audioKey: string | null;
  audioSeconds: number | null;
}

export type HabitType = 'build' | 'reduce' | 'observe';

export interface HabitContent {
  id: string;
  name: string;
  type: HabitType;
  /** ISO 8601 instant; null while the habit is active. */
  archivedAt: string | null;
}

/** Identified by `habitId` and `localDate`. `done` means "it happened" for every habit type. */
export interface HabitLogContent {
  habitId: string;
  localDate: LocalDate;
  done: boolean;
}

export type CheckIn = CheckInContent & Timestamps;
export type Note = NoteContent & Timestamps;
export type Habit = HabitContent & Timestamps;
export type HabitLog = HabitLogContent & Timestamps;

export interface Journal {
  checkIns: CheckIn[];
  notes: Note[];
  habits: Habit[];
  habitLogs: HabitLog[];
}

export type CollectionName = keyof Journal;

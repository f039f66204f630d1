import type { LocalDate } from '../../domain/localDate';
import type {
  CheckInContent,
  HabitContent,
  HabitLogContent,
  Level,
  NoteContent,
} from '../../domain/records';

/** `createdAt` is set where the source has one; the store otherwise uses the import time. */
type Imported<Content> = Content & { createdAt?: string };

export interface ImportRecords {
  checkIns: Imported<CheckInContent>[];
  notes: Imported<NoteContent>[];
  habits: Imported<HabitContent>[];
  habitLogs: Imported<HabitLogContent>[];
}

export interface RecordingLink {
  audioKey: string;
  url: string;
  expiresAt: string;
}

export interface EvendaySource {
  format: 'evenday';
  records: ImportRecords;
  recordings: RecordingLink[];
}

/** One Daylio row or Pixy item. A date can have several. */
export interface MoodEntry {
  localDate: LocalDate;
  /** Epoch milliseconds; null when the file has no readable time. */
  timestamp: number | null;
  /** Normalised by `normalizeLabel`. */
  moodLabel: string;
  sleepQuality: Level | null;
  activities: string[];
  title: string;
  text: string;
}

export interface MoodLogSource {
  format: 'daylio' | 'pixy';
  /** Oldest first where timestamps are equal or missing. */
  entries: MoodEntry[];
  knownMoodLevels: ReadonlyMap<string, Level>;
  /** What the file holds that is not imported, in words for the user. */
  ignoredFields: string[];
}

export type ImportSource = EvendaySource | MoodLogSource;

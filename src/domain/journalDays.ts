import { formatAnswer } from './areas';
import { getYear } from './calendar';
import type { Formatter } from './formatter';
import { addDays } from './localDate';
import type { LocalDate } from './localDate';
import type { CheckInContent, HabitContent, HabitLogContent, NoteContent } from './records';
import { formatCount } from './text';
import { formatDuration, VOICE_NOTE_BODY } from './voiceNote';

/** A date with a check-in, a note or both. */
export interface JournalDay {
  date: LocalDate;
  checkIn: CheckInContent | null;
  notes: NoteContent[];
}

/** Returns the dates that have a record, newest first. */
export function listJournalDays(
  checkIns: readonly CheckInContent[],
  notes: readonly NoteContent[],
): JournalDay[] {
  const days = new Map<LocalDate, JournalDay>(
    checkIns.map(checkIn => [checkIn.localDate, { date: checkIn.localDate, checkIn, notes: [] }]),
  );
  for (const note of notes) {
    const day = days.get(note.localDate) ?? { date: note.localDate, checkIn: null, notes: [] };
    day.notes.push(note);
    days.set(day.date, day);
  }
  return [...days.values()].sort((first, second) => (first.date < second.date ? 1 : -1));
}

/** Returns "Today", "Yesterday" or the date, with its year when that differs from `today`'s. */
export function formatDayName(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  return formatter.formatDate(date, getYear(date) === getYear(today) ? 'long' : 'full');
}

/** Returns null for a recording without typed text. */
export function getTypedBody({ body, audioKey }: NoteContent): string | null {
  return audioKey !== null && body === VOICE_NOTE_BODY ? null : body;
}

export function describeRecording({ audioSeconds }: NoteContent): string {
  return audioSeconds === null
    ? VOICE_NOTE_BODY
    : `${VOICE_NOTE_BODY} · ${formatDuration(audioSeconds)}`;
}

function describeCheckIn(checkIn: CheckInContent | null): string {
  if (!checkIn) return 'no check-in';
  return checkIn.mood === null ? 'checked in' : `mood ${formatAnswer('mood', checkIn.mood)}`;
}

/** Returns the spoken form of a calendar marker. */
export function describeDayMarker(day: JournalDay | undefined): string {
  const description = describeCheckIn(day?.checkIn ?? null);
  return day?.notes.length
    ? `${description}, ${formatCount(day.notes.length, 'note')}`
    : description;
}

/** Returns one preview of `day`, preferring the user's own text to an answer. */
export function getDayPreview({ checkIn, notes: [note] }: JournalDay): string {
  const checkInText = checkIn?.positiveText || checkIn?.note;
  if (checkInText) return checkInText;
  if (note) return note.title ?? getTypedBody(note) ?? describeRecording(note);
  return checkIn?.mood ? `Mood: ${formatAnswer('mood', checkIn.mood)}` : 'Checked in';
}

/** Returns the active habits, and the archived ones with an entry in one date's `logs`. */
export function listDayHabits(
  habits: readonly HabitContent[],
  logs: readonly HabitLogContent[],
): { habit: HabitContent; isDone: boolean }[] {
  return habits.flatMap(habit => {
    const log = logs.find(({ habitId }) => habitId === habit.id);
    return habit.archivedAt === null || log ? { habit, isDone: log?.done ?? false } : [];
  });
}

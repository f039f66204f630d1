import { addDays, getLocalTime, getWeekday, type LocalDate, type Weekday } from './localDate';
import { createWallTimeResolver, type WallTime } from './wallTime';

/**
 * The last entries of a schedule are a week apart. The system limits pending notifications, and
 * this makes a daily schedule of 50 last 14 weeks with the app closed, instead of 7.
 */
const WEEKLY_TAIL_COUNT = 8;

export interface ReminderSettings {
  isEnabled: boolean;
  time: WallTime;
  weekdays: Weekday[];
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isEnabled: false,
  time: { hour: 20, minute: 0 },
  weekdays: [0, 1, 2, 3, 4, 5, 6],
};

/** Visible on the lock screen, so it says nothing about the journal's subject or content. */
export const REMINDER_TEXT = { title: 'Evenday', body: 'A minute for yourself, if you like.' };

export interface ReminderOccurrence {
  localDate: LocalDate;
  /** Epoch milliseconds. */
  timestamp: number;
}

export interface ReminderScheduleInput {
  settings: ReminderSettings;
  /** Epoch milliseconds. */
  now: number;
  timeZone: string;
  checkInDates: readonly LocalDate[];
  occurrenceCount: number;
}

/**
 * Returns the next `occurrenceCount` reminders, earliest first. Each is a separate instant, since
 * a repeating trigger cannot skip a day and, on Android, shifts by an hour with daylight saving.
 */
export function computeReminderSchedule(input: ReminderScheduleInput): ReminderOccurrence[] {
  const { settings, now, timeZone, checkInDates, occurrenceCount } = input;
  if (!settings.isEnabled || settings.weekdays.length === 0) return [];

  const resolveWallTime = createWallTimeResolver(timeZone);
  const consecutiveCount = occurrenceCount - WEEKLY_TAIL_COUNT;
  const occurrences: ReminderOccurrence[] = [];
  let localDate = getLocalTime(now, timeZone).date;
  while (occurrences.length < occurrenceCount) {
    if (settings.weekdays.includes(getWeekday(localDate)) && !checkInDates.includes(localDate)) {
      const timestamp = resolveWallTime(localDate, settings.time);
      if (timestamp > now) occurrences.push({ localDate, timestamp });
    }
    const isInTail = occurrences.length >= Math.max(1, consecutiveCount);
    localDate = addDays(localDate, isInTail ? 7 : 1);
  }
  return occurrences;
}

/**
 * Returns the earlier day that a tap on the reminder for `reminderDate` offers: yesterday, if the
 * reminder was yesterday's and yesterday has no check-in. Otherwise returns null.
 */
export function findOfferedDate(
  reminderDate: LocalDate,
  today: LocalDate,
  checkInDates: readonly LocalDate[],
): LocalDate | null {
  const isMissedYesterday =
    reminderDate === addDays(today, -1) && !checkInDates.includes(reminderDate);
  return isMissedYesterday ? reminderDate : null;
}

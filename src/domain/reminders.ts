import { z } from 'zod';

import { addDays, getLocalTime, getWeekday, type LocalDate } from './localDate';
import { formatCount } from './text';
import { createWallTimeResolver } from './wallTime';

/**
 * The last entries of a schedule are a week apart. The system limits pending notifications, and
 * this makes a daily schedule of 50 last 14 weeks with the app closed, instead of 7.
 */
const WEEKLY_TAIL_COUNT = 8;

export const reminderSettingsSchema = z.object({
  isEnabled: z.boolean(),
  time: z.object({ hour: z.int().min(0).max(23), minute: z.int().min(0).max(59) }),
  weekdays: z.array(z.literal([0, 1, 2, 3, 4, 5, 6])),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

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

interface ReminderScheduleInput {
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

/** Returns "Every day", "Weekdays", "Weekends" or a count, such as "3 days a week". */
export function describeWeekdays(weekdays: ReminderSettings['weekdays']): string {
  const weekendCount = weekdays.filter(weekday => weekday === 0 || weekday === 6).length;
  if (weekdays.length === 7) return 'Every day';
  if (weekdays.length === 5 && weekendCount === 0) return 'Weekdays';
  if (weekdays.length === 2 && weekendCount === 2) return 'Weekends';
  return `${formatCount(weekdays.length, 'day')} a week`;
}

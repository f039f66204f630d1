import type { LocalDate } from '../domain/localDate';
import type { Permission } from './permission';
import type { Unsubscribe } from './subscription';

/** iOS keeps at most 64 pending notifications, and notifee on Android at most 50. */
export const MAX_SCHEDULED_REMINDERS = 50;

/** One notification. Reminders do not repeat, so that a day with a check-in can be left out. */
export interface ScheduledReminder {
  id: string;
  /** Epoch milliseconds. */
  timestamp: number;
  title: string;
  body: string;
  /** The day that the reminder is for, returned in its `ReminderTap`. */
  localDate: LocalDate;
}

export interface ReminderTap {
  localDate: LocalDate;
}

/** Local notifications. Scheduled reminders survive an app exit and a reboot. */
export interface PushService {
  permission: Permission;
  /**
   * Makes `reminders` the whole schedule; an entry whose timestamp has passed is skipped. Takes at
   * most `MAX_SCHEDULED_REMINDERS` entries. Calls take effect in call order.
   */
  replaceReminders(reminders: ScheduledReminder[]): Promise<void>;
  /** Removes the delivered reminder for `localDate` from the notification list. */
  dismissReminder(localDate: LocalDate): Promise<void>;
  /** Removes all scheduled and delivered reminders. */
  cancelReminders(): Promise<void>;
  /**
   * A tap that arrives with no subscriber, such as the one that launched the app, is delivered
   * once to the next subscriber.
   */
  subscribeToTaps(listener: (tap: ReminderTap) => void): Unsubscribe;
}

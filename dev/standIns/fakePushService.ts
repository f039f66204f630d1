import type { LocalDate } from '../../src/domain/localDate';
import type { Clock, PushService, ReminderTap, ScheduledReminder } from '../../src/platform';
import { MAX_SCHEDULED_REMINDERS } from '../../src/platform/pushService';
import { createBufferedEmitter } from '../../src/platform/subscription';
import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakePushService extends PushService {
  permission: FakePermission;
  /** Returns the reminders whose timestamp is still ahead of the clock. */
  getScheduledReminders(): ScheduledReminder[];
  tapReminder(localDate: LocalDate): void;
}

/** An in-memory scheduler. It uses no browser API, so unit tests share it with the preview. */
export function createFakePushService(clock: Clock): FakePushService {
  const taps = createBufferedEmitter<ReminderTap>();
  let reminders: ScheduledReminder[] = [];

  const isDelivered = (reminder: ScheduledReminder) => reminder.timestamp <= clock.now();

  function dismissReminder(localDate: LocalDate): void {
    reminders = reminders.filter(
      reminder => !isDelivered(reminder) || reminder.localDate !== localDate,
    );
  }

  return {
    permission: createFakePermission(),
    async replaceReminders(nextReminders) {
      if (nextReminders.length > MAX_SCHEDULED_REMINDERS) {
        throw new RangeError(`reminders has more than ${MAX_SCHEDULED_REMINDERS} entries`);
      }
      reminders = [
        ...reminders.filter(isDelivered),
        ...nextReminders.filter(reminder => !isDelivered(reminder)),
      ];
    },
    dismissReminder: async localDate => dismissReminder(localDate),
    async cancelReminders() {
      reminders = [];
    },
    subscribeToTaps: taps.subscribe,
    getScheduledReminders: () => reminders.filter(reminder => !isDelivered(reminder)),
    tapReminder(localDate) {
      dismissReminder(localDate);
      taps.emit({ localDate });
    },
  };
}

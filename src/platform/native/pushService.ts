import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { openSettings } from 'react-native-permissions';

import type { Clock } from '../device';
import type { Permission } from '../permission';
import {
  MAX_SCHEDULED_REMINDERS,
  type PushService,
  type ReminderTap,
  type ScheduledReminder,
} from '../pushService';
import { type BufferedEmitter, createBufferedEmitter } from '../subscription';
import { SerialQueue } from '../serialQueue';

const CHANNEL = { id: 'reminders', name: 'Check-in reminders' };

/** notifee rejects a timestamp that has passed by the time that it validates the trigger. */
const MINIMUM_LEAD_MS = 1000;

async function allowsReminders({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
  return !(await notifee.isChannelBlocked(CHANNEL.id));
}

const permission: Permission = {
  isGranted: async () => allowsReminders(await notifee.getNotificationSettings()),
  request: async () => allowsReminders(await notifee.requestPermission({ badge: false })),
  openSettings: () => openSettings('notifications'),
};

/** Android 14 withholds exact alarms by default, and an exact alarm is then never scheduled. */
async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

function toNotification(reminder: ScheduledReminder): Notification {
  const { id, title, body, localDate, timestamp } = reminder;
  return {
    id,
    title,
    body,
    data: { localDate, timestamp: String(timestamp) },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PUBLIC,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function replaceReminders(reminders: ScheduledReminder[], clock: Clock): Promise<void> {
  if (reminders.length > MAX_SCHEDULED_REMINDERS) {
    throw new RangeError(`reminders has more than ${MAX_SCHEDULED_REMINDERS} entries`);
  }
  const isUpcoming = ({ timestamp }: ScheduledReminder) =>
    timestamp > clock.now() + MINIMUM_LEAD_MS;

  // Triggers are replaced by id, so the schedule is never empty if the app is closed midway.
  const keptIds = new Set(reminders.filter(isUpcoming).map(reminder => reminder.id));
  const staleIds = (await notifee.getTriggerNotificationIds()).filter(id => !keptIds.has(id));
  if (staleIds.length > 0) await notifee.cancelTriggerNotifications(staleIds);

  await notifee.createChannel({ ...CHANNEL, sound: 'default' });
  const alarmType = await getAlarmType();
  for (const reminder of reminders) {
    if (!isUpcoming(reminder)) continue;
    await notifee.createTriggerNotification(toNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.timestamp,
      alarmManager: { type: alarmType },
    });
  }
}

function observeTaps(): BufferedEmitter<ReminderTap> {
  const taps = createBufferedEmitter<ReminderTap>();
  let lastTimestamp: unknown;

  // The tap that launches the app arrives twice: as the initial notification and as an event.
  function reportTap(notification: Notification | undefined): void {
    const { localDate, timestamp } = notification?.data ?? {};
    if (typeof localDate !== 'string' || timestamp === lastTimestamp) return;
    lastTimestamp = timestamp;
    taps.emit({ localDate });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  void notifee.getInitialNotification().then(initial => reportTap(initial?.notification));
  return taps;
}

/** Call while the entry point loads: notifee needs its background handler before the first render. */
export function createPushService(clock: Clock): PushService {
  const queue = new SerialQueue();
  return {
    permission,
    replaceReminders: reminders => queue.run(() => replaceReminders(reminders, clock)),
    async dismissReminder(localDate) {
      for (const { id, notification } of await notifee.getDisplayedNotifications()) {
        if (id && notification.data?.localDate === localDate) {
          await notifee.cancelDisplayedNotification(id);
        }
      }
    },
    cancelReminders: () => queue.run(() => notifee.cancelAllNotifications()),
    subscribeToTaps: observeTaps().subscribe,
  };
}

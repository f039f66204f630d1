import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';

import { createFakeClock } from '../../../test/fakes/platform';
import { createPushService } from './pushService';

const mockTriggers = new Map();

jest.mock('react-native-permissions', () => ({}));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    createChannel: jest.fn(),
    isChannelBlocked: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1, android: {} })),
    getTriggerNotificationIds: async () => [...mockTriggers.keys()],
    createTriggerNotification: async (notification, trigger) =>
      mockTriggers.set(notification.id, { notification, trigger }),
    cancelTriggerNotifications: async ids => ids.forEach(id => mockTriggers.delete(id)),
    cancelAllNotifications: async () => mockTriggers.clear(),
  },
}));

const clock = createFakeClock();

function createReminder(localDate) {
  const timestamp = Date.parse(`${localDate}T21:00:00Z`);
  return { id: localDate, timestamp, title: 'Title', body: 'Body', localDate };
}

async function createScheduledNotification(localDate) {
  await createPushService(clock).replaceReminders([createReminder(localDate)]);
  return mockTriggers.get(localDate).notification;
}

beforeEach(() => mockTriggers.clear());

describe('scheduling', () => {
  it('removes the reminders that a new schedule leaves out', async () => {
    const pushService = createPushService(clock);
    await pushService.replaceReminders(['2026-03-10', '2026-03-11'].map(createReminder));
    await pushService.replaceReminders(['2026-03-11', '2026-03-12'].map(createReminder));
    expect([...mockTriggers.keys()]).toEqual(['2026-03-11', '2026-03-12']);
  });

  it('skips a reminder whose time has passed', async () => {
    await createPushService(clock).replaceReminders(
      ['2026-03-09', '2026-03-10'].map(createReminder),
    );
    expect([...mockTriggers.keys()]).toEqual(['2026-03-10']);
  });

  it('leaves nothing scheduled when cancelled during a replacement', async () => {
    const pushService = createPushService(clock);
    await Promise.all([
      pushService.replaceReminders([createReminder('2026-03-11')]),
      pushService.cancelReminders(),
    ]);
    expect(mockTriggers.size).toBe(0);
  });

  it.each([
    [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('with exact-alarm setting %d uses alarm type %d', async (alarm, expectedType) => {
    jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce({ android: { alarm } });
    await createPushService(clock).replaceReminders([createReminder('2026-03-11')]);
    expect(mockTriggers.get('2026-03-11').trigger.alarmManager.type).toBe(expectedType);
  });
});

describe('permission', () => {
  it.each([
    [false, true],
    [true, false],
  ])('with isChannelBlocked %s has isGranted %s', async (isBlocked, expected) => {
    jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(isBlocked);
    expect(await createPushService(clock).permission.isGranted()).toBe(expected);
  });
});

describe('taps', () => {
  async function emitEvent(type, notification) {
    const [handleEvent] = jest.mocked(notifee.onForegroundEvent).mock.lastCall;
    await handleEvent({ type, detail: { notification } });
  }

  it('delivers the tap that launched the app once, to a later subscriber', async () => {
    const notification = await createScheduledNotification('2026-03-11');
    jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce({ notification });
    const pushService = createPushService(clock);
    await Promise.resolve();

    const listener = jest.fn();
    pushService.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[{ localDate: '2026-03-11' }]]);

    await emitEvent(EventType.PRESS, notification);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a press but not a delivery', async () => {
    const deliveredNotification = await createScheduledNotification('2026-03-11');
    const pressedNotification = await createScheduledNotification('2026-03-12');
    const listener = jest.fn();
    createPushService(clock).subscribeToTaps(listener);

    await emitEvent(EventType.DELIVERED, deliveredNotification);
    await emitEvent(EventType.PRESS, pressedNotification);

    expect(listener.mock.calls).toEqual([[{ localDate: '2026-03-12' }]]);
  });
});

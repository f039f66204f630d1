import { addDays } from './localDate';
import {
  computeReminderSchedule,
  DEFAULT_REMINDER_SETTINGS,
  describeWeekdays,
  findOfferedDate,
} from './reminders';

function computeSchedule(now, { timeZone = 'Europe/Berlin', checkInDates = [], ...settings } = {}) {
  return computeReminderSchedule({
    settings: {
      ...DEFAULT_REMINDER_SETTINGS,
      isEnabled: true,
      time: { hour: 21, minute: 0 },
      ...settings,
    },
    now: Date.parse(now),
    timeZone,
    checkInDates,
    occurrenceCount: 50,
  });
}

test('reminders are off by default', () => {
  expect(computeSchedule('2026-10-24T10:00Z', DEFAULT_REMINDER_SETTINGS)).toEqual([]);
});

test('no weekdays give no reminders', () => {
  expect(computeSchedule('2026-10-24T10:00Z', { weekdays: [] })).toEqual([]);
});

test('21:00 in Berlin stays at 21:00 when daylight saving ends', () => {
  expect(computeSchedule('2026-10-24T10:00Z').slice(0, 2)).toEqual([
    { localDate: '2026-10-24', timestamp: Date.parse('2026-10-24T19:00Z') },
    { localDate: '2026-10-25', timestamp: Date.parse('2026-10-25T20:00Z') },
  ]);
});

test('in New York the reminder is at 21:00 New York time', () => {
  const [first] = computeSchedule('2026-10-26T22:00Z', { timeZone: 'America/New_York' });
  expect(first).toEqual({
    localDate: '2026-10-26',
    timestamp: Date.parse('2026-10-26T21:00-04:00'),
  });
});

test('a check-in at 17:00 skips the 18:00 reminder and keeps the next', () => {
  const [first] = computeSchedule('2026-03-10T17:00+01:00', {
    time: { hour: 18, minute: 0 },
    checkInDates: ['2026-03-10'],
  });
  expect(first.localDate).toBe('2026-03-11');
});

test('a time that has passed is not scheduled', () => {
  expect(computeSchedule('2026-03-10T21:00+01:00')[0].localDate).toBe('2026-03-11');
});

test('only the chosen weekdays are scheduled', () => {
  const schedule = computeSchedule('2026-03-10T10:00Z', { weekdays: [1, 5] });
  expect(schedule.slice(0, 3).map(({ localDate }) => localDate)).toEqual([
    '2026-03-13',
    '2026-03-16',
    '2026-03-20',
  ]);
});

test('a daily schedule covers every day for 6 weeks, then one day a week for 8 more', () => {
  const dayOffsets = [...Array(42).keys(), 48, 55, 62, 69, 76, 83, 90, 97];
  expect(computeSchedule('2026-03-10T10:00Z').map(({ localDate }) => localDate)).toEqual(
    dayOffsets.map(dayOffset => addDays('2026-03-10', dayOffset)),
  );
});

test.each([
  ['after midnight, with yesterday empty', '2026-03-11', [], '2026-03-10'],
  ['after midnight, with yesterday answered', '2026-03-11', ['2026-03-10'], null],
  ['on the same day', '2026-03-10', [], null],
  ['two days later', '2026-03-12', [], null],
])('the offered date for a reminder tapped %s', (_, today, checkInDates, expected) => {
  expect(findOfferedDate('2026-03-10', today, checkInDates)).toBe(expected);
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[6, 0], 'Weekends'],
  [[0, 1, 2, 3, 4], '5 days a week'],
  [[3], '1 day a week'],
])('weekdays %j read "%s"', (weekdays, expected) => {
  expect(describeWeekdays(weekdays)).toBe(expected);
});

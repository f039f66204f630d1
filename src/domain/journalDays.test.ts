import { buildCheckIn, buildHabit, buildNote } from '../../test/support/records';
import { createFormatter } from './formatter';
import {
  describeDayMarker,
  formatDayName,
  getDayPreview,
  listDayHabits,
  listJournalDays,
} from './journalDays';

const DATE = '2026-03-10';

test('days with a check-in or a note are listed once, newest first', () => {
  const days = listJournalDays(
    [buildCheckIn('2026-03-01', { mood: null }), buildCheckIn(DATE, { mood: 4 })],
    [buildNote('2026-03-05'), buildNote(DATE), buildNote(DATE)],
  );

  expect(days.map(day => [day.date, describeDayMarker(day)])).toEqual([
    [DATE, 'mood Good, 2 notes'],
    ['2026-03-05', 'no check-in, 1 note'],
    ['2026-03-01', 'checked in'],
  ]);
});

test.each([
  [{ positiveText: 'Sunshine', note: 'Long day' }, [{ title: 'Plans' }], 'Sunshine'],
  [{ note: 'Long day' }, [{ title: 'Plans' }], 'Long day'],
  [{}, [{ title: 'Plans' }], 'Plans'],
  [{}, [{ body: 'Untitled text' }], 'Untitled text'],
  [{}, [{ body: 'Voice note', audioKey: 'key', audioSeconds: 72 }], 'Voice note · 1:12'],
  [{}, [], 'Mood: Okay'],
  [{ mood: null }, [], 'Checked in'],
])('the preview of check-in %j and notes %j is "%s"', (checkIn, notes, expectedPreview) => {
  const day = {
    date: DATE,
    checkIn: buildCheckIn(DATE, checkIn),
    notes: notes.map(note => buildNote(DATE, note)),
  };
  expect(getDayPreview(day)).toBe(expectedPreview);
});

test.each([
  [DATE, 'Today'],
  ['2026-03-09', 'Yesterday'],
  ['2026-03-08', 'Sunday 8 March'],
  ['2025-03-10', 'Monday 10 March 2025'],
])('%s is named "%s"', (date, expectedName) => {
  const settings = { localeTag: 'en-GB', uses24HourClock: true, decimalSeparator: '.' };
  expect(formatDayName(date, DATE, createFormatter(settings))).toBe(expectedName);
});

test('an archived habit is listed only on a day that has its log', () => {
  const archivedAt = '2026-04-01T00:00:00.000Z';
  const activeHabit = buildHabit();
  const loggedHabit = buildHabit({ archivedAt });
  const logs = [{ habitId: loggedHabit.id, localDate: DATE, done: true }];

  expect(listDayHabits([activeHabit, loggedHabit, buildHabit({ archivedAt })], logs)).toEqual([
    { habit: activeHabit, isDone: false },
    { habit: loggedHabit, isDone: true },
  ]);
});

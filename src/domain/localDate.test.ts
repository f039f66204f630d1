import { addDays, getLocalTime, getStartOfWeek, isLocalDate, listDates } from './localDate';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('listDates has each date once across a daylight saving change', () => {
  expect(listDates({ from: '2026-10-24', to: '2026-10-26' })).toEqual([
    '2026-10-24',
    '2026-10-25',
    '2026-10-26',
  ]);
});

test.each(['2026-02-30', '2026-13-01', '26-01-01', ''])('isLocalDate rejects %j', text => {
  expect(isLocalDate(text)).toBe(false);
});

test.each([
  [1, '2026-02-23'],
  [0, '2026-03-01'],
])('with weekStart %i, the week of 2026-03-01 starts on %s', (weekStart, expectedDate) => {
  expect(getStartOfWeek('2026-03-01', weekStart)).toBe(expectedDate);
});

test.each([
  ['America/Los_Angeles', { date: '2026-03-10', hour: 8 }],
  ['Asia/Tokyo', { date: '2026-03-11', hour: 0 }],
])('getLocalTime follows %s', (timeZone, expectedTime) => {
  expect(getLocalTime(Date.parse('2026-03-10T15:30:00Z'), timeZone)).toEqual(expectedTime);
});

import { parseTimeCell } from './timeCell';

test.each([
  ['21:15', '21:15'],
  ['21.15', '21:15'],
  ['9:15:00\u202FPM', '21:15'],
  ['12:20 a.m.', '00:20'],
  ['12/30/1899 9:15 PM', '21:15'],
  ['0.885416667', '21:15'],
  ['0,5', '12:00'],
])('reads %s as %s', (cell, expectedTime) => {
  expect(parseTimeCell('2025-06-01', cell)).toBe(Date.parse(`2025-06-01T${expectedTime}:00`));
});

test.each(['', 'evening', '24:00', '0.75'])('gives no time for %j', cell => {
  expect(parseTimeCell('2025-06-01', cell)).toBeNull();
});

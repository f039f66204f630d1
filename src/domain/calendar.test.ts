import { getMonthRange, listMonths, listWeeks, shiftMonth } from './calendar';
import { listDates } from './localDate';

test.each([
  { weekStart: 1, expectedColumn: 7 },
  { weekStart: 0, expectedColumn: 1 },
  { weekStart: 6, expectedColumn: 2 },
] as const)(
  '1 March 2026 is in column $expectedColumn when the week starts on weekday $weekStart',
  ({ weekStart, expectedColumn }) => {
    expect(listWeeks('2026-03-01', weekStart)[0]!.indexOf('2026-03-01') + 1).toBe(expectedColumn);
  },
);

test('a calendar holds each date of its month once, in rows of seven', () => {
  for (const month of listMonths(2024)) {
    const weeks = listWeeks(month, 1);
    expect(weeks.flat().filter(Boolean)).toEqual(listDates(getMonthRange(month)));
    expect(weeks.every(week => week.length === 7)).toBe(true);
  }
});

test('a calendar has no empty row', () => {
  expect(listWeeks('2026-02-01', 0)).toHaveLength(4);
  expect(listWeeks('2026-03-01', 1)).toHaveLength(6);
});

test('February follows the leap-year rule', () => {
  expect(getMonthRange('2024-02-01').to).toBe('2024-02-29');
  expect(getMonthRange('1900-02-01').to).toBe('1900-02-28');
});

test('shifting a month crosses years in both directions', () => {
  expect(shiftMonth('2026-01-01', -1)).toBe('2025-12-01');
  expect(shiftMonth('2025-12-01', 1)).toBe('2026-01-01');
});

import { parseDateColumn } from './dateColumn';

function parseDates(values: string[]) {
  return parseDateColumn(values, '2026-03-10', index => `Row ${index + 1}`);
}

test.each([
  ['31.01.2025', '02.01.2025'],
  ['31.01.25', '02.01.25'],
  ['1/31/25', '1/2/25'],
  ['31-Jan-25', '02-Jan-25'],
  ['Friday, January 31, 2025', 'Thursday, January 2, 2025'],
  ['2025/1/31', '2025/1/2'],
  ['1/31/25, 12:00\u202FAM', '1/2/25, 12:00\u202FAM'],
])('reads %s and %s in one order', async (...values) => {
  expect(await parseDates(values)).toEqual(['2025-01-31', '2025-01-02']);
});

test('reads the part before a month’s name as the day', async () => {
  expect(await parseDates(['14-Jan-25'])).toEqual(['2025-01-14']);
});

test('accepts tomorrow’s date', async () => {
  expect(await parseDates(['2026-03-11'])).toEqual(['2026-03-11']);
});

test.each([
  [['2025-02-30'], /Row 1: “2025-02-30” is not a date/],
  [['45700'], /Row 1: “45700” is a spreadsheet’s day number/],
  [['2025-01-01T23:00:00Z'], /is not a date/],
  [['02.01.2025', '03.01.2025'], /tells day from month/],
  [['14/01/25'], /years in this file have only two digits/],
  [['14/01/2025', '01/15/2025'], /Row 2.* different order/],
  [['2026-03-10', '2026-03-12'], /Row 2: “2026-03-12” is in the future/],
  [['0026-03-01'], /Row 1: “0026-03-01” is before 1970/],
])('refuses %j and names the cause', async (values, expectedMessage) => {
  await expect(parseDates(values)).rejects.toThrow(expectedMessage);
});

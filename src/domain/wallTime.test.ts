import { createWallTimeResolver } from './wallTime';

test.each([
  ['midnight', 'Europe/Berlin', '2026-01-15', 0, 0, '2026-01-14T23:00Z'],
  ['a skipped time', 'Europe/Berlin', '2026-03-29', 2, 30, '2026-03-29T01:30Z'],
  ['a repeated time', 'Europe/Berlin', '2026-10-25', 2, 30, '2026-10-25T00:30Z'],
  ['just after a change', 'America/New_York', '2026-03-08', 3, 0, '2026-03-08T07:00Z'],
  ['a 45-minute offset', 'Asia/Kathmandu', '2026-01-15', 21, 0, '2026-01-15T15:15Z'],
  ['a 14-hour offset', 'Pacific/Kiritimati', '2026-01-15', 8, 0, '2026-01-14T18:00Z'],
])('resolves %s in %s', (_, timeZone, date, hour, minute, expected) => {
  expect(createWallTimeResolver(timeZone)(date, { hour, minute })).toBe(Date.parse(expected));
});

import { formatDuration } from './voiceNote';

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [65, '1:05'],
  [300, '5:00'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

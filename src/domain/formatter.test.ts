import { createFormatter } from './formatter';

const american = createFormatter({
  localeTag: 'en-US',
  uses24HourClock: false,
  decimalSeparator: '.',
});
const german = createFormatter({
  localeTag: 'de-DE',
  uses24HourClock: true,
  decimalSeparator: ',',
});

test('date order follows the locale', () => {
  expect(american.formatDate('2027-01-10', 'long')).toBe('Sunday, January 10');
  expect(german.formatDate('2027-01-10', 'long')).toBe('Sunday 10 January');
});

test('time follows the clock setting', () => {
  expect(american.formatTime(21, 5)).toBe('9:05 pm');
  expect(german.formatTime(21, 5)).toBe('21:05');
});

test('decimals use the separator of the device', () => {
  expect(german.formatDecimal(3.5)).toBe('3,5');
});

import { describeExcessLength, formatCount, removeUnstorableCharacters } from './text';

test('removeUnstorableCharacters drops NUL and lone surrogates, and keeps emoji', () => {
  expect(removeUnstorableCharacters('a\0b\uD83Dc🙂\uDE42')).toBe('abc🙂');
});

test('describeExcessLength counts code points', () => {
  expect(describeExcessLength('🙂🙂', 2)).toBeUndefined();
  expect(describeExcessLength('🙂🙂🙂', 2)).toContain('1 over the limit of 2');
});

test.each([
  [1, '1 day'],
  [365, '365 days'],
  [3650, '3,650 days'],
  [1_000_000, '1,000,000 days'],
])('formatCount formats %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'day')).toBe(expected);
});

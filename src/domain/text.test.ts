import { describeExcessLength, removeUnstorableCharacters } from './text';

test('removeUnstorableCharacters drops NUL and lone surrogates, and keeps emoji', () => {
  expect(removeUnstorableCharacters('a\0b\uD83Dc🙂\uDE42')).toBe('abc🙂');
});

test('describeExcessLength counts code points', () => {
  expect(describeExcessLength('🙂🙂', 2)).toBeUndefined();
  expect(describeExcessLength('🙂🙂🙂', 2)).toContain('1 over the limit of 2');
});

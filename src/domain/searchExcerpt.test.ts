import fc from 'fast-check';

import { parseSearchTerms } from './journalSearch';
import { createExcerpt, highlightTerms } from './searchExcerpt';

test.each([
  ['cafe', 'A Café, a cafe\u0301.', 'A [Café], a [cafe\u0301].'],
  ['ende', 'Große Straße zu Ende', 'Große Straße zu [Ende]'],
  ['strasse', 'Die Straße hier', 'Die [Straße] hier'],
  ['sun', '🙂 … sun 🙂', '🙂 … [sun] 🙂'],
  ['مرحبا', 'قال مَرْحَبًا له', 'قال [مَرْحَبًا] له'],
  ['walk long', 'A long, slow walk', 'A [long], slow [walk]'],
  ['sun unny', 'So sunny', 'So [sunny]'],
])('"%s" is highlighted in "%s"', (query, text, expectedText) => {
  const segments = highlightTerms(text, parseSearchTerms(query));
  expect(segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(
    expectedText,
  );
});

test('highlighting neither adds nor removes text', () => {
  const character = fc.constantFrom(...'aAéßsﬁ… 🙂がｶﾞ한𝐀\u0301\u200d');
  const text = fc.array(character, { maxLength: 12 }).map(characters => characters.join(''));
  fc.assert(
    fc.property(text, text, (body, query) => {
      const segments = highlightTerms(body, parseSearchTerms(query));
      expect(segments.map(segment => segment.text).join('')).toBe(body);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a short text is its own excerpt, on one line', () => {
  expect(createExcerpt('Slow morning.\n\nLong walk.', ['walk'])).toBe('Slow morning. Long walk.');
});

test('the excerpt of a long text starts at a word shortly before the match', () => {
  const text = `${'Größe '.repeat(500)}café ${'after '.repeat(500)}`;
  expect(createExcerpt(text, ['cafe'])).toMatch(/^…(Größe ){4}café (after ){32}aft…$/);
});

test('without a match, the excerpt is the start of the text, cut between code points', () => {
  expect(createExcerpt('🙂'.repeat(300), ['title'])).toBe(`${'🙂'.repeat(200)}…`);
});

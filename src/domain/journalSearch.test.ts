import { buildCheckIn, buildNote } from '../../test/support/records';
import { buildSearchIndex, parseSearchTerms, searchJournal } from './journalSearch';

function isMatch(query: string, body: string, title: string | null = null) {
  const index = buildSearchIndex([], [buildNote('2026-03-10', { body, title })]);
  return searchJournal(index, parseSearchTerms(query)).length === 1;
}

test('titles, bodies, check-in notes and positive moments are found, newest first', () => {
  const index = buildSearchIndex(
    [
      buildCheckIn('2026-03-01', { positiveText: 'By the river' }),
      buildCheckIn('2026-03-03', { note: 'The river froze' }),
    ],
    [
      buildNote('2026-03-02', { title: 'River walk' }),
      buildNote('2026-03-04', { body: 'Upriver' }),
      buildNote('2026-03-05', { body: 'The sea' }),
    ],
  );

  expect(searchJournal(index, ['river']).map(({ date, source }) => [date, source])).toEqual([
    ['2026-03-04', 'note'],
    ['2026-03-03', 'checkInNote'],
    ['2026-03-02', 'note'],
    ['2026-03-01', 'positiveMoment'],
  ]);
});

test.each([
  ['cafe', 'CAFÉ'],
  ['CAFÉ', 'cafe'],
  ['café', 'cafe\u0301'],
  ['strasse', 'Straße'],
  ['istanbul', 'İstanbul'],
  ['lodz', 'Łódź'],
  ['οδοσ', 'ΟΔΌΣ'],
  ['елка', 'Ёлка'],
  ['مرحبا', 'مَرْحَبًا'],
  ['שלום', 'שָׁלוֹם'],
  ['てれび', 'テレビ'],
  ['친구', '내 친구와'],
  ['很好', '今天很好'],
  ["didn't", 'didn’t'],
  ['❤', '❤️'],
  ['(a+b)*', 'so (a+b)* it is'],
])('"%s" finds "%s"', (query, body) => expect(isMatch(query, body)).toBe(true));

test.each([
  ['かき', 'かぎ'],
  ['하', '한'],
  ['कम', 'काम'],
  ['ดน', 'ดิน'],
  ['.*', 'anything'],
  ['  ', 'any text'],
  ['\u0301', 'café'],
])('"%s" does not find "%s"', (query, body) => expect(isMatch(query, body)).toBe(false));

test('every word must occur, in any order, in the title or the body', () => {
  expect(isMatch('river  morning', 'By the river', 'Slow morning')).toBe(true);
  expect(isMatch('river evening', 'By the river', 'Slow morning')).toBe(false);
});

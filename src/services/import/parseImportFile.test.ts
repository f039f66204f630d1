import { LIMITS } from '../../domain/limits';
import { checkImportFileSize, parseImportFile } from './parseImportFile';

const HEADER = 'full_date,mood,note\n';

test.each([
  ['an empty file', ' \n', /is empty/],
  ['a header without rows', HEADER, /no entries/],
  ['another kind of table', 'name,price\npen,2', /doesn’t look like an export/],
  ['another kind of JSON', '{"name": "pen"}', /doesn’t look like an export/],
  ['a workbook', 'PK\x03\x04…', /workbook or ZIP/],
  ['JSON that is cut short', '{"items": [{"date"', /isn’t valid JSON/],
  ['JSON below a comment', '// copy\n{"items": []}', /isn’t valid JSON/],
  ['a legacy encoding', `${HEADER}2025-01-01,good,M\uFFFDde`, /UTF-8/],
  [
    'the oldest Daylio layout',
    'year,date,weekday,time,mood\n2017,May 1,Mon,9:00,rad',
    /old version/,
  ],
  ['a missing mood column', 'full_date,time,note\n2025-01-01,9:00,x', /no “mood” column/],
  [
    'a repeated column',
    'full_date,mood,note,Note\n2025-01-01,good,a,b',
    /two columns named “note”/,
  ],
  ['a row without a mood', `${HEADER}2025-01-01,,x`, /Row 2 has no mood/],
  ['a row without a date', `${HEADER}\n,good,x`, /Row 3 has no date/],
  ['an unquoted separator', `${HEADER}2025-01-01,good,one, two`, /Row 2 has text in a column/],
  ['an unclosed quote', `${HEADER}2025-01-02,good,\n2025-01-01,good,"cut`, /Row 3 .* quotation/],
  ['an impossible date', `${HEADER}2025-02-30,good,`, /Row 2: “2025-02-30” is not a date/],
  ['a serial date', `${HEADER}45700,good,`, /Row 2: “45700” is not a date/],
  ['a date with a time zone', `${HEADER}2025-01-01T23:00:00Z,good,`, /is not a date/],
  ['ambiguous dates', `${HEADER}02.01.2025,good,\n03.01.2025,bad,`, /tells day from month/],
  ['an ambiguous short year', `${HEADER}14/01/25,good,`, /could be read two ways/],
  ['mixed date orders', `${HEADER}14/01/2025,good,\n01/15/2025,bad,`, /Row 3.* different order/],
])('refuses %s and names the cause', async (_description, text, expectedMessage) => {
  await expect(parseImportFile(text)).rejects.toMatchObject({
    name: 'ImportError',
    message: expect.stringMatching(expectedMessage),
  });
});

test('refuses a file only above the size limit', () => {
  expect(() => checkImportFileSize(LIMITS.importFileBytes)).not.toThrow();
  expect(() => checkImportFileSize(LIMITS.importFileBytes + 1)).toThrow(/50 MB/);
});

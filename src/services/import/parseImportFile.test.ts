import { IMPORT_DATE, readImportFixture } from '../../../test/fixtures/importFiles';
import { parseImportFile } from './parseImportFile';

const HEADER = 'full_date,mood,note\n';

/** Returns `text` as the app reads it from a file that was saved in `encoding`. */
function resaveText(text: string, encoding: BufferEncoding): string {
  return Buffer.from(text, encoding).toString('utf8');
}

test.each([
  ['an empty file', ' \n', /is empty/],
  ['a header without rows', HEADER, /no entries/],
  ['another kind of table', 'name,price\npen,2', /doesn’t look like an export/],
  ['another kind of JSON', '{"name": "pen"}', /doesn’t look like an export/],
  ['a workbook', 'PK\x03\x04…', /workbook or ZIP/],
  ['JSON that is cut short', '{"items": [{"date"', /isn’t valid JSON/],
  ['JSON below a comment', '// copy\n{"items": []}', /isn’t valid JSON/],
  ['Latin-1', resaveText(`${HEADER}2025-01-01,good,Müde`, 'latin1'), /UTF-8/],
  [
    'an Evenday export in Latin-1',
    resaveText(readImportFixture('evenday-v1.json'), 'latin1'),
    /UTF-8/,
  ],
  ['UTF-16', resaveText(readImportFixture('daylio.csv'), 'utf16le'), /UTF-8/],
  ['UTF-16 without a byte order mark', resaveText(`${HEADER}2025-01-01,good,`, 'utf16le'), /UTF-8/],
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
  [
    'a last row that is cut short',
    'full_date,mood,activities,note\n2025-01-02,good,,\n2025-01-01,go',
    /Row 3 .* cut short/,
  ],
  [
    'a quote that a later row closes',
    `${HEADER}2025-01-02,good,"Open\n2025-01-01,bad,A 12"`,
    /Row 2 has other rows/,
  ],
  ['rows saved as one cell', `${HEADER}"2025-01-01,good,""Walk"""\n`, /Row 2 .* in one cell/],
  [
    'a note that ran as a formula',
    `${HEADER}2025-01-01,good,#NAME?`,
    /words in row 2 with “#NAME\?”/,
  ],
])('refuses %s and names the cause', async (_description, text, expectedMessage) => {
  await expect(parseImportFile(text, IMPORT_DATE)).rejects.toMatchObject({
    name: 'ImportError',
    message: expect.stringMatching(expectedMessage),
  });
});

test('reads a file whose rows all omit their empty last cells', async () => {
  const text = 'full_date,mood,activities,note\n2025-01-02,good\n2025-01-01,bad';

  expect(await parseImportFile(text, IMPORT_DATE)).toMatchObject({
    entries: [{ moodLabel: 'bad' }, { moodLabel: 'good' }],
  });
});

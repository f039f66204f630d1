import { format, parseISO } from 'date-fns';
import fc from 'fast-check';
import Papa from 'papaparse';

import { convertImportText, readImportFixture } from '../../../test/fixtures/importFiles';
import { addDays } from '../../domain/localDate';
import { countCodePoints } from '../../domain/text';
import { ImportError } from './importError';
import { splitText } from './importText';

const PROPERTY_OPTIONS = { seed: 61, numRuns: 150 };
const COLUMN_NAMES = ['full_date', 'time', 'mood', 'activities', 'note'] as const;

const textArbitrary = fc
  .array(fc.constantFrom('a', 'é', '今', '🙂', ' ', ',', ';', '\t', '"', '\n', '<', '&', ', "'))
  .map(parts => parts.join(''));

const rowArbitrary = fc.record({
  full_date: fc.nat(790).map(dayCount => addDays('2024-01-01', dayCount)),
  time: fc.constantFrom('08:05', '12:30 AM', '5:01 PM', '21:10'),
  mood: fc.constantFrom('rad', 'Good', 'meh ', 'bad', 'custom'),
  activities: fc.subarray(['walk', 'tea, green', 'work']).map(names => names.join(' | ')),
  note: textArbitrary,
});

const dialectArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', ', '),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  datePattern: fc.constantFrom(
    ...['yyyy-MM-dd', 'yyyy/M/d', 'dd.MM.yyyy', 'M/d/yyyy', 'M/d/yy', 'd MMM yyyy', 'MMMM d, yyyy'],
  ),
  columnNames: fc.shuffledSubarray([...COLUMN_NAMES], { minLength: COLUMN_NAMES.length }),
  isHeaderUpperCase: fc.boolean(),
  preamble: fc.constantFrom('', '\uFEFF', 'sep=;\n', 'My diary\n\n'),
  hasBlankRows: fc.boolean(),
});

type Row = Record<(typeof COLUMN_NAMES)[number], string>;
type Dialect = typeof dialectArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function writeResavedCsv(rows: Row[], dialect: Dialect): string {
  const { columnNames, delimiter, newline } = dialect;
  const header = columnNames.map(name => (dialect.isHeaderUpperCase ? name.toUpperCase() : name));
  const table = rows.flatMap(row => {
    const values = { ...row, full_date: format(parseISO(row.full_date), dialect.datePattern) };
    const cells = columnNames.map(name => values[name]);
    return dialect.hasBlankRows ? [cells, cells.map(() => '')] : [cells];
  });
  const quotes = dialect.quotes || delimiter === ', ';
  return dialect.preamble + Papa.unparse([header, ...table], { delimiter, newline, quotes });
}

test('a re-saved Daylio file gives the clean result, or is refused for ambiguous dates', async () => {
  const rowsArbitrary = fc.array(rowArbitrary, { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, dialectArbitrary, async (rows, dialect) => {
      const clean = await convertImportText(Papa.unparse(rows));
      const outcome = await convertImportText(writeResavedCsv(rows, dialect)).catch(error => error);

      if (outcome instanceof ImportError) {
        expect(outcome.message).toMatch(/tells day from month/);
        expect(rows.filter(row => Number(row.full_date.slice(8)) > 12)).toEqual([]);
      } else {
        expect(outcome.records).toEqual(clean.records);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('every Daylio note arrives with its text on its date', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1 }), async rows => {
      const { records } = await convertImportText(Papa.unparse(rows));
      const expectedNotes = rows
        .filter(row => row.note.trim() !== '')
        .map(row => `${row.full_date} ${row.note.trim()}`);

      expect(records.notes.map(note => `${note.localDate} ${note.body}`).sort()).toEqual(
        expectedNotes.sort(),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['daylio.csv', 'pixy.json', 'evenday-v1.json'] as const)(
  'a damaged %s is read or refused, and never crashes the parser',
  async fixtureName => {
    const text = readImportFixture(fixtureName);
    const insertionArbitrary = fc.constantFrom('', '"', ',', '\n', 'null', '0', '{}', '\0');
    await fc.assert(
      fc.asyncProperty(
        fc.nat(text.length),
        fc.nat(30),
        insertionArbitrary,
        async (index, removedLength, insertion) => {
          const damagedText = text.slice(0, index) + insertion + text.slice(index + removedLength);
          const outcome = await convertImportText(damagedText).catch(error => error);

          expect(outcome instanceof Error ? outcome.name : 'read').toMatch(/^(read|ImportError)$/);
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);

test('splitText keeps every visible character and respects the limit', () => {
  fc.assert(
    fc.property(textArbitrary, fc.integer({ min: 1, max: 12 }), (text, maxLength) => {
      const parts = splitText(text, maxLength);

      expect(parts.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(parts.filter(part => countCodePoints(part) > maxLength)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

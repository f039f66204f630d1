import { buildDailyCheckIns } from '../../../test/fixtures/dailyCheckIns';
import { buildHabit, buildNote } from '../../../test/support/records';
import { AREA_IDS } from '../../domain/areas';
import { createFormatter } from '../../domain/formatter';
import { getTrailingRange } from '../../domain/localDate';
import type { CheckInContent } from '../../domain/records';
import { lightAreaColors, lightColors } from '../../theme/colors';
import { getPaperSize } from './printReport';
import { buildReportHtml } from './reportHtml';
import type { ReportInput } from './reportInput';

const TODAY = '2026-03-10';
const TIMESTAMPS = { createdAt: '2026-03-01T09:00:00Z', updatedAt: '2026-03-01T09:00:00Z' };

function buildHtml(
  entries: (Partial<CheckInContent> | null)[],
  overrides: Partial<ReportInput> = {},
  userText = 'Words',
): string {
  const note = buildNote(TODAY, { title: `${userText} title`, body: `${userText} body` });
  const earlierNote = buildNote('2020-01-01', { body: 'Out of range' });
  return buildReportHtml({
    journal: {
      checkIns: buildDailyCheckIns(TODAY, entries).map(content => ({ ...content, ...TIMESTAMPS })),
      notes: [note, earlierNote].map(content => ({ ...content, ...TIMESTAMPS })),
      habits: [{ ...buildHabit({ name: `${userText} habit` }), ...TIMESTAMPS }],
      habitLogs: [],
    },
    range: getTrailingRange(TODAY, entries.length),
    areas: AREA_IDS,
    includesNotes: false,
    displayName: 'Demo',
    createdOn: TODAY,
    formatter: createFormatter({
      localeTag: 'en-GB',
      uses24HourClock: true,
      decimalSeparator: '.',
    }),
    palette: { ...lightColors, areaColors: lightAreaColors },
    ...overrides,
  });
}

function extractText(markup: string): string {
  return markup.replace(/<style>[^]*<\/style>|<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

test('a day without data is a gap in the line and is left out of the average', () => {
  const markup = buildHtml([{ sleepHours: 8 }, null, { sleepHours: 6 }], { areas: ['sleep'] });

  expect(extractText(markup)).toContain('Sleep length Average 7.0 h over 2 days');
  expect(markup).not.toMatch(/class="series" d="[^"]*[CL]/);
});

test('compares the halves of the range', () => {
  const text = extractText(buildHtml([{ mood: 1 }, { mood: 2 }, { mood: 4 }, { mood: 5 }]));

  expect(text).toContain('Mood Very low (1) to Great (5) 3.0 near “Okay” 1.5 → 4.5');
});

test('counts the days at 1 or 2 beside the days with an answer', () => {
  const entries = [{ mood: 1 }, { mood: 2 }, null, { mood: 3 }] as const;

  expect(extractText(buildHtml([...entries], { areas: ['mood'] }))).toContain('1.5 → 3.0 2 3');
});

test('an area without answers has no chart and no zero average', () => {
  const text = extractText(buildHtml([{ kind: 'imported', calm: null }]));

  expect(text).toContain('Calm Very tense (1) to Very calm (5) No answers in these dates');
  expect(text).not.toContain('Calm Average');
});

test('leaves out an area that was not chosen, and its text', () => {
  const entries = [{ positiveMoment: true, positiveText: 'Sunshine' }];
  const text = extractText(buildHtml(entries, { areas: ['mood'], includesNotes: true }));

  expect(text).not.toMatch(/Sleep|Calm|Positive moments|Sunshine/);
});

test('with notes on, has all the text of the range and none from outside it', () => {
  const entries = [{ positiveText: 'Sunshine', stressors: ['Work', 'Money'], note: 'Tired' }];
  const text = extractText(buildHtml(entries, { includesNotes: true }));

  expect(text).toMatch(/Sunshine .* Work, Money .* Tired Words title Words body/);
  expect(text).not.toContain('Out of range');
});

test('is the same whether or not support was requested', () => {
  const options = { includesNotes: true };

  expect(buildHtml([{ supportRequested: true }], options)).toBe(buildHtml([{}], options));
});

test('escapes every kind of user text', () => {
  const text = '<img src="x">';
  const entries = [{ positiveText: text, stressors: [text], note: text }];
  const markup = buildHtml(entries, { includesNotes: true, displayName: text }, text);

  expect(markup).not.toContain('<img');
  expect(markup.split('&lt;img src=&quot;x&quot;&gt;')).toHaveLength(8);
});

test.each([1, 93, 600])('draws %i days with finite coordinates', dayCount => {
  const entries = Array.from({ length: dayCount }, (_, index) => (index % 40 > 5 ? null : {}));

  expect(buildHtml(entries)).not.toMatch(/NaN|Infinity|undefined|null/);
});

test('uses Letter paper in the regions that do, and A4 elsewhere', () => {
  expect(['US', 'CA', 'GB', 'ZZ'].map(getPaperSize)).toEqual(['Letter', 'Letter', 'A4', 'A4']);
});

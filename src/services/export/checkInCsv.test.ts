import Papa from 'papaparse';

import { buildDailyCheckIns } from '../../../test/fixtures/dailyCheckIns';
import type { CheckInContent } from '../../domain/records';
import { buildCheckInCsv } from './checkInCsv';

function buildRows(...entries: Partial<CheckInContent>[]) {
  const checkIns = buildDailyCheckIns('2026-03-10', entries)
    .map(content => ({ ...content, createdAt: '', updatedAt: '' }))
    .reverse();
  return Papa.parse<Record<string, string>>(buildCheckInCsv(checkIns), { header: true }).data;
}

test('writes one row per day, oldest first, with a missing answer left empty', () => {
  expect(buildRows({ sleepHours: 7.5 }, { kind: 'imported', calm: null })).toMatchObject([
    { localDate: '2026-03-09', sleepHours: '7.5', calm: '3', combinedScore: '50' },
    { localDate: '2026-03-10', kind: 'imported', calm: '', combinedScore: '' },
  ]);
});

test('keeps quotes, separators, line breaks and any script', () => {
  const note = 'a, "b"; 今天\n🙂';

  expect(buildRows({ note })[0]?.note).toBe(note);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '＝1', '=1\nsecond line'])(
  'prefixes %j so that it cannot run as a formula',
  text => {
    expect(buildRows({ note: text, positiveText: text, stressors: [text] })).toMatchObject([
      { note: `'${text}`, positiveText: `'${text}`, stressors: `'${text}` },
    ]);
  },
);

test('starts with a byte order mark', () => {
  expect(buildCheckInCsv([])).toMatch(/^\uFEFF"?localDate/);
});

import { execFileSync } from 'node:child_process';

import { generateJournal } from '../../dev/demo/generateJournal';
import { buildDailyCheckIns } from '../fixtures/dailyCheckIns';
import { shareReport } from '../support/dataTransfer';
import { expect, test } from '../support/fixtures';
import { openMeRow } from '../support/navigation';
import { blockApi } from '../support/networkFaults';
import { buildCheckIn, buildHabit, buildNote } from '../support/records';

const MEASURE_NAMES = 'Mood|Sleep length|Sleep quality|Energy balance|Calm|Focus|Connection';

test('acceptance check 10: a 30-day report has charts and averages but no notes, and is shared', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const privateTexts = {
    positiveText: 'PRIVATE moment',
    stressors: ['PRIVATE'],
    note: 'PRIVATE note',
  };
  const habit = buildHabit({ name: 'Evening walk' });
  const checkIns = buildDailyCheckIns(today, [
    { mood: 1 },
    ...Array<null>(27).fill(null),
    { mood: 2, sleepHours: 8 },
    null,
    { mood: 5, sleepHours: 6, kind: 'full', positiveMoment: true, ...privateTexts },
  ]);
  const journal = {
    checkIns,
    notes: [buildNote(today, { title: 'PRIVATE title', body: 'PRIVATE body' })],
    habits: [habit],
    habitLogs: [{ habitId: habit.id, localDate: today, done: true }],
  };
  await openApp({ account: await createAccount({ journal }) });
  await openMeRow(page, 'Export report');
  await expect(page.getByText('2 check-ins in these dates')).toBeVisible();

  const { name, text } = await shareReport(page);

  expect(name).toMatch(new RegExp(`^evenday-report-.*-to-${today}\\.pdf$`));
  expect(text).toContain('Not a clinical measure');
  expect(text).toContain('Days with a check-in: 2 of 30');
  expect(text).toContain('Mood Average 3.5 of 5 over 2 days');
  expect(text).toContain('Sleep length Average 7.0 h over 2 days');
  expect(text).toMatch(/Great · 5 1 day Good · 4 0 days Okay · 3 0 days Low · 2 1 day/);
  expect(text).toContain('Evening walk aiming for more 1 day');
  expect(text).not.toContain('PRIVATE');
});

test('a report with notes draws every script and keeps markup literal, with no server', async ({
  page,
  backend,
  today,
  createAccount,
  openApp,
}) => {
  const notes = [buildNote(today, { body: '今天很好 مرحبا Привет 🙂 a<b & c' })];
  await openApp({
    account: await createAccount({ journal: { notes, checkIns: [buildCheckIn(today)] } }),
  });
  await openMeRow(page, 'Export report');
  await expect(page.getByText('1 check-in in these dates')).toBeVisible();
  // The preview prints over HTTP, so only the API is cut off.
  await blockApi(page, backend.apiUrl);
  await page.getByRole('switch', { name: 'Include notes' }).click();

  const { text } = await shareReport(page);

  // pdftotext puts glyphs in reading order by position, so reversed Arabic would not match.
  for (const expectedText of ['今天很好', 'مرحبا', 'Привет', '🙂', 'a<b & c']) {
    expect(text.normalize('NFKC')).toContain(expectedText);
  }
});

test('a one-year report is on the region’s paper and keeps each chart on one page', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const { checkIns } = generateJournal({ seed: 6, dayCount: 365, lastDate: today });
  await openApp({ account: await createAccount({ region: 'DE', journal: { checkIns } }) });
  await openMeRow(page, 'Export report');
  await page.getByRole('radio', { name: '1 year' }).click();
  await expect(page.getByText(`${checkIns.length} check-ins in these dates`)).toBeVisible();

  const { pages, content } = await shareReport(page);

  // A whole chart is its caption, its axis labels and then its five dates.
  const wholeChart = new RegExp(`(${MEASURE_NAMES}) Average .*?(?:\\w+ \\d+, \\d{4} ){5}`, 'g');
  expect(pages.flatMap(text => [...text.matchAll(wholeChart)].map(match => match[1]))).toEqual(
    MEASURE_NAMES.split('|'),
  );
  expect(execFileSync('pdfinfo', ['-'], { input: content, encoding: 'utf8' })).toContain('(A4)');
});

test('a custom range without data gives one page that says so', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const lastYear = Number(today.slice(0, 4)) - 1;
  await openApp({ account: await createAccount({ journal: { checkIns: [buildCheckIn(today)] } }) });
  await openMeRow(page, 'Export report');
  await page.getByLabel('From', { exact: true }).fill(`${lastYear}-03-01`);
  await page.getByLabel('To', { exact: true }).fill(`${lastYear}-03-14`);

  const { pages } = await shareReport(page);

  expect(pages).toEqual([expect.stringMatching(/check-in: 0 of 14 .* No answers in these dates/)]);
});

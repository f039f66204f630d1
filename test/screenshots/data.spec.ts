import { generateJournal } from '../../dev/demo/generateJournal';
import { PDF_PRINT_PATH } from '../../dev/standIns/pdfPrintPath';
import { getTrailingRange, listDates, type LocalDate } from '../../src/domain/localDate';
import { readImportFixture } from '../fixtures/importFiles';
import { chooseImportFile, shareFile } from '../support/dataTransfer';
import { expect, test } from '../support/fixtures';
import { openMeRow } from '../support/navigation';
import { holdRequests } from '../support/networkFaults';

const MOODS = ['good', 'meh', 'cosy', 'rad', 'good', 'completely wiped out after work', 'bad'];
const ACTIVITIES = ['work', 'friends', 'family', 'reading', 'good sleep', 'cooking', 'movies & tv'];

function buildDaylioCsv(today: LocalDate): string {
  const rows = listDates(getTrailingRange(today, 400)).map((date, index) =>
    [date, MOODS[index % 7], ACTIVITIES[index % 7], 'Water: 6', index % 3 ? '' : 'A note'].join(),
  );
  return ['full_date,mood,activities,scales,note', ...rows].join('\n');
}

test('report', async ({ page, today, createAccount, openApp, captureState, consoleLog }) => {
  consoleLog.allowMessage(/Failed to load resource/);
  const journal = generateJournal({ seed: 3, dayCount: 60, lastDate: today });
  await openApp({ account: await createAccount({ journal }) });
  await openMeRow(page, 'Export report');
  await expect(page.getByText(/\d+ check-ins in these dates/)).toBeVisible();
  await captureState('report-options', { includesFullHeight: true, includesSmallLargeText: true });

  await page.route(`**${PDF_PRINT_PATH}`, route => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Preview report' }).click();
  await expect(page.getByText('The report couldn’t be made')).toBeVisible();
  await captureState('report-error');

  const releasePrint = await holdRequests(page, `**${PDF_PRINT_PATH}`);
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureState('report-loading');
  releasePrint();
  await expect(page.getByText(/\d+ pages/)).toBeVisible({ timeout: 60_000 });
  await captureState('report-preview');

  await page.evaluate(() => {
    HTMLAnchorElement.prototype.click = () => {
      throw new Error('Simulated share failure');
    };
  });
  await page.getByRole('button', { name: 'Share PDF' }).click();
  await expect(page.getByText('The share sheet didn’t open')).toBeVisible();
  await captureState('report-share-failed');
});

test('report and export of an empty journal', async ({
  page,
  createAccount,
  openApp,
  captureState,
}) => {
  await openApp({ account: await createAccount() });
  await openMeRow(page, 'Export report');
  await expect(page.getByText('No check-ins in these dates')).toBeVisible();
  await page.getByRole('button', { name: 'Preview report' }).click();
  await expect(page.getByText(/^1 page · /)).toBeVisible({ timeout: 60_000 });
  await captureState('report-empty');
  await page.getByRole('button', { name: 'Back' }).click();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await captureState('report-no-areas');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Export data' }).click();
  await expect(page.getByText('No check-ins yet')).toBeVisible();
  await captureState('export-empty', { includesFullHeight: true });
});

test('export data', async ({
  page,
  context,
  today,
  createAccount,
  openApp,
  captureState,
  consoleLog,
}) => {
  consoleLog.allowMessage(/Failed to load resource/);
  const journal = generateJournal({ seed: 3, dayCount: 60, lastDate: today });
  await openApp({ account: await createAccount({ journal }) });
  await openMeRow(page, 'Export data');
  await expect(page.getByText(/· \d+ check-ins/)).toBeVisible();
  await captureState('export-idle', { includesFullHeight: true });
  await shareFile(page, 'Export everything');
  await captureState('export-shared');

  const json = { id: 'job', status: 'pending', progress: 0.4, url: null };
  await page.route(/\/export\/[\w-]+$/, route => route.fulfill({ json }));
  await page.getByRole('button', { name: 'Export everything' }).click();
  await expect(page.getByText(/40%/)).toBeVisible();
  await captureState('export-progress');
  json.status = 'failed';
  await expect(page.getByText(/couldn’t finish/)).toBeVisible();
  await captureState('export-error');

  await context.setOffline(true);
  await shareFile(page, 'Export check-ins');
  await captureState('export-offline', { includesFullHeight: true });
});

test('import', async ({ page, today, createAccount, openApp, captureState, consoleLog }) => {
  consoleLog.allowMessage(/Failed to load resource/);
  const journal = generateJournal({ seed: 3, dayCount: 10, lastDate: today });
  await openApp({ account: await createAccount({ journal }) });
  await openMeRow(page, 'Import');
  await captureState('import-intro');

  await chooseImportFile(page, 'diary.csv', 'full_date;mood\n02.01.2025;gut');
  await expect(page.getByText(/tells day from month/)).toBeVisible();
  await captureState('import-refused');

  await chooseImportFile(page, 'daylio_export.csv', buildDaylioCsv(today));
  await page.getByRole('radiogroup', { name: 'cosy' }).getByRole('radio', { name: 'Good' }).click();
  await captureState('import-preview', { includesFullHeight: true, includesSmallLargeText: true });
  await page.getByRole('radiogroup', { name: 'wiped' }).getByRole('radio').nth(1).click();

  const releaseSync = await holdRequests(page, /\/checkins/);
  await page.getByRole('button', { name: 'Import 400 days' }).click();
  await captureState('import-progress');
  releaseSync();
  await expect(page.getByText('Your history is here')).toBeVisible({ timeout: 30_000 });
  await captureState('import-summary');
});

test('import of an Evenday file', async ({
  page,
  createAccount,
  openApp,
  captureState,
  consoleLog,
}) => {
  consoleLog.allowMessage(/Failed to load resource/);
  const file = JSON.parse(readImportFixture('evenday-v1.json'));
  file.recordings[0].expiresAt = '2999-01-01T00:00:00Z';
  await openApp({ account: await createAccount() });
  await openMeRow(page, 'Import');
  const importButton = page.getByRole('button', { name: 'Import 3 days' });

  await page.route(/\/downloads\//, route => route.abort());
  await chooseImportFile(page, 'evenday-2025-06-04.json', JSON.stringify(file));
  await importButton.click();
  await expect(page.getByText(/Nothing was changed/)).toBeVisible();
  await captureState('import-failed');

  await page.unroute(/\/downloads\//);
  await page.route(/\/notes$/, route => route.abort());
  await importButton.click();
  await expect(page.getByText(/couldn’t be restored/)).toBeVisible();
  await captureState('import-without-recording');

  await chooseImportFile(page, 'evenday-2025-06-04.json', JSON.stringify(file));
  await importButton.click();
  await expect(page.getByText('Nothing new to add')).toBeVisible();
  await captureState('import-nothing-new');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Export data' }).click();
  await page.getByRole('button', { name: 'Export everything' }).click();
  await expect(page.getByText('Not everything is backed up')).toBeVisible();
  await captureState('export-unsynced');
});

test('import of a file with long names and hundreds of activities', async ({
  page,
  today,
  createAccount,
  openApp,
  captureState,
}) => {
  const rows = listDates(getTrailingRange(today, 300)).map((date, index) =>
    [date, MOODS[index % 2], index === 299 ? MOODS.join(' and ') : `activity ${index + 1}`].join(),
  );
  await openApp({ account: await createAccount() });
  await openMeRow(page, 'Import');
  await chooseImportFile(
    page,
    `daylio_export_${today} (copy from my old phone).csv`,
    ['full_date,mood,activities', ...rows.reverse()].join('\n'),
  );
  await page.getByRole('button', { name: /recognised moods/ }).click();
  await captureState('import-long-content', { includesFullHeight: true });

  await page.getByRole('button', { name: 'Show 160 more' }).click();
  await captureState('import-all-activities', {
    prepareVariant: () => page.getByText(/^Left out/).scrollIntoViewIfNeeded(),
  });
});

test('import of a file that is slow to read', async ({
  page,
  createAccount,
  openApp,
  captureState,
}) => {
  await openApp({ account: await createAccount() });
  await openMeRow(page, 'Import');
  await page.evaluate(() => {
    File.prototype.text = () => new Promise(() => {});
  });
  await chooseImportFile(page, 'daylio_export.csv', 'full_date,mood');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState('import-reading');
});

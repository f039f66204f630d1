import { generateJournal } from '../../dev/demo/generateJournal';
import { getAnswer } from '../support/checkInFlow';
import { getFirstSyncProgress, holdFirstSync } from '../support/firstSync';
import { test } from '../support/fixtures';
import { getCalendarDay, getSearchInput, openHistory } from '../support/history';
import { getButton, getHeading } from '../support/locators';
import { buildCheckIn, buildNote } from '../support/records';
import { READ_STATES, restartWithReadFault } from '../support/storageFaults';
import { waitForBackup } from '../support/syncState';

const TIME = '2026-03-19T15:00:00Z';

test.use({ timezoneId: 'UTC' });

test('empty journal', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount(), time: TIME });
  await openHistory(page);
  await getCalendarDay(page, 'Today').waitFor();
  await captureState('month-empty');
  await openHistory(page, 'Year');
  await getHeading(page, 'Mood in 2026').waitFor();
  await captureState('year-empty');
  await openHistory(page, 'Notes');
  await getHeading(page, 'Room for your own words').waitFor();
  await captureState('notes-empty');
  await getButton(page, 'Search').click();
  await captureState('search-start');
  await getSearchInput(page).fill('lighthouse');
  await getHeading(page, 'Nothing found').waitFor();
  await captureState('search-no-results');
});

test('filled journal', async ({ page, createAccount, openApp, captureState }) => {
  const journal = generateJournal({
    seed: 1,
    dayCount: 450,
    lastDate: '2026-03-19',
    habitCount: 1,
  });
  await openApp({ account: await createAccount({ journal }), time: TIME });
  await waitForBackup(page);
  await openHistory(page, 'Notes');
  await getHeading(page, 'Your notes').waitFor();
  await captureState('notes');

  await openHistory(page, 'Month');
  await getHeading(page, 'Recent days').waitFor();
  await captureState('month', { includesFullHeight: true });
  await getButton(page, /choose a month$/).click();
  await captureState('month-picker');
  await getButton(page, /choose a year$/).click();
  await captureState('year-picker');
  await getButton(page, 'Close').click();

  await openHistory(page, 'Year');
  await getButton(page, 'Previous year').click();
  await getHeading(page, 'Mood in 2025').waitFor();
  await captureState('year', { includesFullHeight: true });
  await getAnswer(page, 'Moments').click();
  await captureState('year-moments', {
    includesFullHeight: true,
    prepareVariant: () => getAnswer(page, 'Moments').scrollIntoViewIfNeeded(),
  });

  await getButton(page, 'Search').click();
  await getSearchInput(page).fill('walk');
  await page.getByText(/^\d+ results$/).waitFor();
  await captureState('search-results');
});

test('first sync', async ({ page, createAccount, openApp, captureState }) => {
  const journal = generateJournal({ seed: 1, dayCount: 60, lastDate: '2026-03-19' });
  await holdFirstSync(page);
  await openApp({ account: await createAccount({ journal }), time: TIME });
  await openHistory(page);
  await getFirstSyncProgress(page).waitFor();
  await captureState('first-sync');
});

test('long notes', async ({ page, createAccount, openApp, captureState }) => {
  const title =
    'Everything I want to remember from the long weekend by the sea with my oldest friends';
  const notes = [
    buildNote('2026-03-18', { title, body: 'We walked until the light went. '.repeat(40) }),
    buildNote('2025-09-17', { body: `https://example.com/${'playlist'.repeat(12)}` }),
  ];
  await openApp({ account: await createAccount({ journal: { notes } }), time: TIME });
  await waitForBackup(page);
  await openHistory(page, 'Notes');
  await getHeading(page, 'Your notes').waitFor();
  await captureState('notes-long');
});

for (const { stateName, kind, getIndicator } of READ_STATES) {
  test(`${kind} note reads`, async ({ page, createAccount, openApp, captureState }) => {
    const account = await createAccount({ journal: { notes: [buildNote('2026-03-18')] } });
    await openApp({ account, time: TIME });
    await waitForBackup(page);
    await restartWithReadFault(page, { kind, collection: 'notes' });
    await openHistory(page);
    await getIndicator(page).waitFor();
    await captureState(`month-${stateName}`);
    await openHistory(page, 'Notes');
    await getIndicator(page).waitFor();
    await captureState(`notes-${stateName}`);
    await getButton(page, 'Search').click();
    await getSearchInput(page).fill('walk');
    await getIndicator(page).waitFor();
    await captureState(`search-${stateName}`);
  });

  test(`${kind} check-in reads`, async ({ page, createAccount, openApp, captureState }) => {
    const account = await createAccount({ journal: { checkIns: [buildCheckIn('2026-03-18')] } });
    await openApp({ account, time: TIME });
    await waitForBackup(page);
    await restartWithReadFault(page, { kind, collection: 'checkIns' });
    await openHistory(page, 'Year');
    await getIndicator(page).waitFor();
    await captureState(`year-${stateName}`);
  });
}

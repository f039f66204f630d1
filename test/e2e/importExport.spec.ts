import type { Page } from '@playwright/test';

import { getTrailingRange, listDates } from '../../src/domain/localDate';
import { buildDailyCheckIns } from '../fixtures/dailyCheckIns';
import { readImportFixture } from '../fixtures/importFiles';
import { chooseImportFile, shareFile } from '../support/dataTransfer';
import { expect, test } from '../support/fixtures';
import { makeFriends, shareStreak } from '../support/friends';
import { openMeRow, openTab } from '../support/navigation';
import { buildCheckIn, buildHabit, buildNote } from '../support/records';
import { expectServerRecords } from '../support/serverRecords';
import { fillStorageAfter } from '../support/storageFaults';

async function importText(page: Page, text: string): Promise<void> {
  await chooseImportFile(page, 'export', text);
  await page.getByRole('button', { name: /^Import \d+ days?$/ }).click();
}

test('a Daylio file is previewed, mapped and imported with the chosen activities', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await openMeRow(page, 'Import');
  await chooseImportFile(page, 'daylio.csv', readImportFixture('daylio.csv'));

  await expect(page.getByText('Nov 14, 2025 to Nov 19, 2025')).toBeVisible();
  await expect(page.getByText('Not imported: scales.')).toBeVisible();
  const importButton = page.getByRole('button', { name: 'Import 3 days' });
  await expect(importButton).toBeDisabled();
  await page.getByRole('radiogroup', { name: 'cosy' }).getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('checkbox', { name: 'cooking' }).click();
  await importButton.click();

  await expect(page.getByText('3 notes added')).toBeVisible();
  await expectServerRecords(
    account,
    '/checkins',
    [2, 4, 5].map(mood => ({ kind: 'imported', mood })),
  );
  await expectServerRecords(account, '/habits', [{ name: 'cycling' }]);
});

test('an export that is imported twice into a new account adds each record once', async ({
  page,
  today,
  createAccount,
  openApp,
  openSecondDevice,
}) => {
  const checkIns = buildDailyCheckIns(today, [{ mood: 1 }, { mood: 4 }, { sleepHours: 8.5 }]);
  const notes = [buildNote(today, { title: 'Title', body: 'Café 今天 🙂' })];
  const habits = [buildHabit({ archivedAt: '2025-06-03T20:00:00.000Z' })];
  await openApp({ account: await createAccount({ journal: { checkIns, notes, habits } }) });
  await openMeRow(page, 'Export data');
  const file = await shareFile(page, 'Export everything');
  expect(file.name).toBe(`evenday-${today}.json`);

  const newAccount = await createAccount();
  const newPage = await openSecondDevice({ account: newAccount });
  await openMeRow(newPage, 'Import');
  await importText(newPage, file.content.toString());
  await expect(newPage.getByText('3 days added')).toBeVisible();
  await importText(newPage, file.content.toString());
  await expect(newPage.getByText('Nothing new to add')).toBeVisible();

  await expectServerRecords(newAccount, '/checkins', checkIns);
  await expectServerRecords(newAccount, '/notes', notes);
  await expectServerRecords(newAccount, '/habits', habits);
});

test('nine imported days and today’s check-in make a streak of 10 and a usual range', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const account = await createAccount({
    journal: { checkIns: [buildCheckIn(today, { mood: 4 })] },
  });
  const friend = await createAccount();
  await makeFriends(friend, account);
  await shareStreak(account, friend);
  await shareStreak(friend, account);
  const rows = listDates(getTrailingRange(today, 10))
    .slice(0, 9)
    .map(date => `${date},good`);

  await openApp({ account });
  await openMeRow(page, 'Import');
  await importText(page, ['full_date,mood', ...rows].join('\n'));
  await page.getByRole('button', { name: 'Open History' }).click();
  await openTab(page, 'Today');

  await expect(page.getByRole('button', { name: /^Mood.*Within your usual/ })).toBeVisible();
  await expect
    .poll(() => friend.request('GET', '/friends'))
    .toMatchObject({ friends: [{ streak: 10 }] });
});

test('a file with one unreadable row names that row and imports nothing', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await openMeRow(page, 'Import');
  await chooseImportFile(page, 'daylio.csv', 'full_date,mood\n2025-02-27,good\n2025-02-30,bad');

  await expect(page.getByText(/Row 3: “2025-02-30” is not a date/)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Export data' }).click();
  await expect(page.getByText('No check-ins yet')).toBeVisible();
});

test('an import during which storage fills up adds nothing', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const rows = listDates(getTrailingRange(today, 400)).map(date => `${date},good,A note`);
  await openApp({ account: await createAccount() });
  await openMeRow(page, 'Import');
  await fillStorageAfter(page, 300);

  await importText(page, ['full_date,mood,note', ...rows].join('\n'));

  await expect(page.getByText(/out of space.*Nothing was changed/)).toBeVisible();
  await page.reload();
  await openMeRow(page, 'Export data');
  await expect(page.getByText('No check-ins yet')).toBeVisible();
});

test('the check-in CSV is shared offline, with a note that sync was not possible', async ({
  page,
  context,
  today,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount({ journal: { checkIns: [buildCheckIn(today)] } }) });
  await openMeRow(page, 'Export data');
  await expect(page.getByText('CSV · 1 check-in')).toBeVisible();
  await context.setOffline(true);

  const file = await shareFile(page, 'Export check-ins');

  expect(file.content.toString()).toContain(`"${today}","quick",3,7,`);
  await expect(page.getByText(/couldn’t sync first/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export everything' })).toBeDisabled();
});

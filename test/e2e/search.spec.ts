import { expect, test } from '../support/fixtures';
import { getSearchInput, openHistory } from '../support/history';
import { getButton, getHeading, getVisibleText } from '../support/locators';
import { getNoteInput, saveNote } from '../support/noteEditor';
import { buildCheckIn, buildNote } from '../support/records';
import { waitForBackup } from '../support/syncState';

test.beforeEach(async ({ page, context, createAccount, openApp }) => {
  const journal = {
    checkIns: [
      buildCheckIn('2024-05-01', { positiveMoment: true, positiveText: 'The CAFÉ was open' }),
      buildCheckIn('2024-05-02', { kind: 'full', note: 'No cafe today' }),
    ],
    notes: [
      buildNote('2024-05-03', { body: `${'Many words. '.repeat(200)}Then a café by the river.` }),
      buildNote('2024-05-04'),
    ],
  };
  await openApp({ account: await createAccount({ journal }) });
  await waitForBackup(page);
  await openHistory(page);
  await context.setOffline(true);
  await getButton(page, 'Search').click();
});

test('offline, search ignores case and accents and highlights each match', async ({ page }) => {
  await getSearchInput(page).fill('Cafe');

  await expect(getVisibleText(page, '3 results')).toBeVisible();
  for (const match of ['CAFÉ', 'cafe', 'café']) {
    await expect(getVisibleText(page, match)).toBeVisible();
  }
  await getButton(page, /Good moment/).click();
  await expect(getHeading(page, 'May 1, 2024')).toBeVisible();
});

test('the results follow an edit of the opened note', async ({ page }) => {
  await getSearchInput(page).fill('river');
  await getButton(page, /by the river/).click();
  await getNoteInput(page).fill('By the sea.');
  await saveNote(page);

  await expect(getHeading(page, 'Nothing found')).toBeVisible();
});

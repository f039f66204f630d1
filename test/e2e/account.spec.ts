import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getButton, getField, getHeading } from '../support/locators';
import { openMeRow } from '../support/navigation';
import { buildCheckIn, buildHabit, buildNote } from '../support/records';
import { signInFromWelcome } from '../support/signIn';

/** Returns every value that the preview has stored in IndexedDB, as JSON. */
async function readDeviceStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('acceptance check 11: a deleted account cannot sign in and its rows are gone', async ({
  page,
  today,
  createAccount,
  openApp,
  queryDatabase,
}) => {
  const account = await createAccount({
    journal: { checkIns: [buildCheckIn(today)], notes: [buildNote(today)], habits: [buildHabit()] },
  });
  async function listTablesWithRows(): Promise<string[]> {
    const tables = await queryDatabase(
      `SELECT table_name FROM information_schema.columns
       WHERE table_schema = 'public' AND column_name = 'user_id'`,
    );
    const selects = tables.map(
      ({ table_name: name }) => `SELECT '${name}' AS name FROM "${name}" WHERE user_id = $1`,
    );
    return (await queryDatabase(selects.join(' UNION '), [account.id])).map(row => row.name);
  }
  expect((await listTablesWithRows()).length).toBeGreaterThan(3);

  await openApp({ account });
  await openMeRow(page, 'Delete account');
  await getField(page, 'Type DELETE to confirm').fill('DELET');
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await signInFromWelcome(page, account);

  await expect(page.getByRole('alert')).toContainText(/e-mail and password don.t match/);
  expect(await listTablesWithRows()).toEqual([]);
});

test('another device clears its data after the deletion', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const note = buildNote(today);
  const account = await createAccount({ journal: { notes: [note] } });
  await openApp({ account });
  await expect.poll(() => readDeviceStorage(page)).toContain(note.body);
  await account.request('DELETE', '/account');

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(note.body);
});

test('a deletion that fails offline keeps the account and says why', async ({
  page,
  context,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await openMeRow(page, 'Delete account');
  await context.setOffline(true);
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();

  await expect(page.getByRole('alert')).toContainText('Check your connection');
});

for (const buttonName of ['Sign out other devices', 'Sign out Browser preview']) {
  test(`"${buttonName}" ends the other session only`, async ({
    page,
    createAccount,
    openApp,
    openSecondDevice,
  }) => {
    const account = await createAccount();
    const otherDevice = await openSecondDevice({ account });
    await openApp({ account });
    await openMeRow(page, 'Signed-in devices');
    await getButton(page, buttonName).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

    await expect(page.getByText('You’re signed in only here')).toBeVisible();
    await expect(getHeading(otherDevice, 'Welcome back')).toBeVisible();
  });
}

test('the privacy page opens from Sign up', async ({ page, openApp }) => {
  await openApp();
  await getButton(page, 'Create account').click();
  await getButton(page, 'How your data is handled').click();

  await expect(page.getByText(/not end-to-end encrypted/)).toBeVisible();
});

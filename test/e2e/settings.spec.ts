import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { openTab } from '../support/navigation';

test('a changed name is saved to the profile', async ({ page, createAccount, openApp }) => {
  const account = await createAccount({ displayName: 'User A' });
  await openApp({ account });
  await openTab(page, 'Me');
  await getButton(page, /^User A/).click();
  await page.getByLabel('Name', { exact: true }).fill('Renamed');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Renamed/)).toBeVisible();
  expect(await account.request('GET', '/account')).toMatchObject({ displayName: 'Renamed' });
});

test('leaving an edited profile asks first', async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount({ displayName: 'User A' }) });
  await openTab(page, 'Me');
  await getButton(page, /^User A/).click();
  await page.getByLabel('Name', { exact: true }).fill('Renamed');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Renamed');
});

test('the chosen appearance outlives a restart', async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount() });
  await openTab(page, 'Me');
  await getButton(page, 'Appearance, System').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await getButton(page, 'Back').click();

  await page.reload();

  await expect(getHeading(page, 'Today')).toHaveCSS('color', 'rgb(242, 242, 246)');
});

import { resumeApp, setAppStatus } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getHeading } from '../support/locators';
import { openMeRow } from '../support/navigation';
import { enableAppLock, removePasscode } from '../support/security';

test.beforeEach(async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount() });
  await openMeRow(page, 'App lock');
  await enableAppLock(page);
  await getButton(page, 'Back').click();
});

test('a launch is locked, with Support one tap away', async ({ page }) => {
  await page.reload();
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect(await page.evaluate(() => window.previewControls.isPreviewHidden())).toBe(true);

  await getButton(page, "I'd like support options").click();
  await expect(page.getByText(/in immediate danger/)).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Unlock').click();
  await getButton(page, 'Authenticate').click();
  await expect(getButton(page, 'Quick check-in')).toBeVisible();
});

test('a return from the background hides the open sheet, and keeps it and typed text', async ({
  page,
}) => {
  await getButton(page, /^Demo/).click();
  await getField(page, 'Name').fill('Unsaved name');
  await getButton(page, /^Country or region/).click();
  await resumeApp(page);
  await getButton(page, 'Cancel').click();

  await expect(page.getByRole('heading')).toHaveText(['Evenday is locked']);
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await getButton(page, 'Unlock').click();
  await getButton(page, 'Authenticate').click();
  await getButton(page, 'Close').click();
  await expect(getField(page, 'Name')).toHaveValue('Unsaved name');
});

test('an inactive app is covered, and returns without a prompt', async ({ page }) => {
  await setAppStatus(page, 'inactive');
  await expect(page.getByRole('heading')).toHaveCount(0);
  await setAppStatus(page, 'active');
  await expect(getHeading(page, 'Me')).toBeVisible();
});

test('a phone whose passcode was removed explains it and opens', async ({ page }) => {
  await removePasscode(page);
  await resumeApp(page);
  await expect(getHeading(page, 'App lock is paused')).toBeVisible();
  await getButton(page, 'Open my journal').click();
  await expect(getHeading(page, 'Me')).toBeVisible();
});

import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getButton, getField, getHeading } from '../support/locators';
import { openMeRow } from '../support/navigation';
import { signInFromWelcome, submitSignIn, tapSignOut } from '../support/signIn';

const NEW_PASSWORD = 'a brand new passphrase';

async function submitNewPassword(page: Page): Promise<void> {
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
}

test('a forgotten password is reset through the mail and its landing page, once', async ({
  page,
  createAccount,
  openApp,
  waitForMail,
}) => {
  const { email } = await createAccount();
  await openApp();
  await getButton(page, 'Sign in').click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send link').click();
  await expect(getHeading(page, 'Check your e-mail')).toBeVisible();

  const link = (await waitForMail(email)).links[0]!;
  await page.goto(link);
  await page.getByRole('link', { name: 'Open Evenday' }).click();
  await submitNewPassword(page);
  await submitSignIn(page, { email, password: NEW_PASSWORD });
  await expect(getButton(page, 'Quick check-in')).toBeVisible();

  await page.goto(link);
  await page.getByRole('link', { name: 'Get a new link' }).click();
  await expect(getField(page, 'E-mail')).toHaveValue(email);
});

test('a reset while signed in ends the session and does not reopen the link', async ({
  page,
  createAccount,
  openApp,
  waitForMail,
}) => {
  const account = await createAccount();
  await account.request('POST', '/auth/forgot', { email: account.email });
  const { search } = new URL((await waitForMail(account.email)).links[0]!);
  await openApp({ account, path: `/reset-password${search}` });
  await submitNewPassword(page);

  await expect(getHeading(page, 'Welcome back')).toBeVisible();
  await submitSignIn(page, { email: account.email, password: NEW_PASSWORD });
  await expect(getButton(page, 'Quick check-in')).toBeVisible();
});

test('a launch link survives a session that has expired', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account, path: '/reset-password?token=unknown' });
  await expect(getHeading(page, 'Choose a new password')).toBeVisible();
  await account.request('POST', '/auth/signout');

  await expect(page.getByText('Welcome back')).toBeAttached();
  await expect(getHeading(page, 'Choose a new password')).toBeVisible();
});

test('a launch link that was closed stays closed after sign-in', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ path: '/forgot-password' });
  await getButton(page, 'Back').click();
  await signInFromWelcome(page, account);

  await expect(getButton(page, 'Quick check-in')).toBeVisible();
});

test('an unknown reset token offers a new link', async ({ page, openApp }) => {
  await openApp({ path: '/reset-password?token=unknown' });
  await submitNewPassword(page);
  await getButton(page, 'Get a new link').click();

  await expect(getHeading(page, 'Forgot your password?')).toBeVisible();
});

test('changing the password needs the current one', async ({ page, createAccount, openApp }) => {
  const account = await createAccount();
  await openApp({ account });
  await openMeRow(page, 'Change password');
  await getField(page, 'Current password').fill('not the password');
  await submitNewPassword(page);
  await expect(page.getByRole('alert')).toContainText(/password isn.t right/);

  await getField(page, 'Current password').fill(account.password);
  await submitNewPassword(page);
  await tapSignOut(page);
  await signInFromWelcome(page, { email: account.email, password: NEW_PASSWORD });
  await expect(getButton(page, 'Quick check-in')).toBeVisible();
});

import { shareFile } from '../support/dataTransfer';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getHeading } from '../support/locators';
import { openMeRow } from '../support/navigation';
import { enableTwoFactor, generateCode, readSetupKey } from '../support/security';
import { signInFromWelcome, tapSignOut } from '../support/signIn';

const RECOVERY_CODE_PATTERN = /\b(\w{4}-){3}\w{4}\b/g;

test('acceptance check 12: with two-factor on, sign-in needs a code and rejects a wrong one', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await openMeRow(page, 'Two-factor sign-in');
  await getButton(page, 'Set up').click();
  await expect(page.getByRole('img', { name: 'QR code of your key' })).toBeVisible();
  const secret = await readSetupKey(page);
  await getField(page, 'Password').fill(account.password);
  await getField(page, '6-digit code').fill(generateCode(secret));
  await expect(page.getByRole('listitem')).toHaveCount(10);
  await getButton(page, 'I’ve saved them').click();
  await expect(getHeading(page, 'Two-factor is on')).toBeVisible();
  await getButton(page, 'Back').click();
  await tapSignOut(page);

  await signInFromWelcome(page, account);
  await getField(page, '6-digit code').fill(generateCode(secret, 100));
  await expect(page.getByRole('alert')).toContainText(/code isn.t right/);
  // Pasted with a space, after the refused code.
  await page.keyboard.insertText(generateCode(secret, 1).replace(/^.{3}/, '$& '));
  await expect(getButton(page, 'Quick check-in')).toBeVisible();
});

test('a recovery code signs in and is used up', async ({ page, createAccount, openApp }) => {
  const account = await createAccount();
  const { recoveryCodes } = await enableTwoFactor(account);
  await openApp();
  await signInFromWelcome(page, account);
  await getButton(page, 'Use a recovery code instead').click();
  await getField(page, 'Recovery code').fill(recoveryCodes[0]);
  await getButton(page, 'Continue').click();
  await openMeRow(page, 'Two-factor sign-in');

  await expect(getButton(page, 'New recovery codes, 9 left')).toBeVisible();
});

test('an expired challenge returns to Sign in with a message', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const { secret } = await enableTwoFactor(account);
  await openApp();
  await signInFromWelcome(page, account);
  await expect(getHeading(page, 'Enter your code')).toBeVisible();
  // Revoking the pending session gives the same answer as its expiry.
  await account.request('DELETE', '/auth/sessions');
  await getField(page, '6-digit code').fill(generateCode(secret, 1));

  await expect(page.getByRole('alert')).toContainText('Please sign in again');
  await expect(getField(page, 'E-mail')).toHaveValue(account.email);
});

test('new recovery codes can be shared, and one of them turns two-factor off', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const { secret, recoveryCodes: oldCodes } = await enableTwoFactor(account);
  await openApp({ account });
  await openMeRow(page, 'Two-factor sign-in');
  await getButton(page, /^New recovery codes/).click();
  await getField(page, 'Password').fill(account.password);
  await getField(page, '6-digit code').fill(generateCode(secret, 1));
  await getButton(page, 'Get new codes').click();
  const { content } = await shareFile(page, 'Share');
  const newCodes = content.toString().match(RECOVERY_CODE_PATTERN)!;
  expect(newCodes).toHaveLength(10);
  await getButton(page, 'I’ve saved them').click();

  await getButton(page, 'Turn off two-factor').click();
  await getField(page, 'Password').fill(account.password);
  await getButton(page, 'Use a recovery code instead').click();
  await getField(page, 'Recovery code').fill(oldCodes[0]);
  await getButton(page, 'Turn off').click();
  await expect(page.getByRole('alert')).toContainText(/code isn.t right/);
  await getField(page, 'Recovery code').fill(newCodes[0]);
  await getButton(page, 'Turn off').click();

  await expect(getButton(page, 'Set up')).toBeVisible();
  expect(await account.request('GET', '/auth/2fa')).toMatchObject({ isEnabled: false });
});

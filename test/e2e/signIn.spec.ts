import { answerQuestions, completeQuickCheckIn, getAreaCard } from '../support/checkInFlow';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { signInFromWelcome, submitSignIn, tapSignOut } from '../support/signIn';

test('a wrong password is shown inline', async ({ page, createAccount, openApp }) => {
  const { email } = await createAccount();
  await openApp();
  await signInFromWelcome(page, { email, password: 'not the password' });

  await expect(page.getByRole('alert')).toContainText(/e-mail and password don.t match/);
});

test('a server that does not answer in 10 s gives the retry message', async ({ page, openApp }) => {
  await openApp();
  await page.route('**/auth/signin', () => undefined);
  await signInFromWelcome(page, { email: 'user@example.com', password: 'any password' });

  await expect(page.getByRole('alert')).toContainText('try again', { timeout: 30_000 });
});

test('a taken e-mail is refused at its field', async ({ page, createAccount, openApp }) => {
  const { email, password } = await createAccount();
  await openApp();
  await getButton(page, 'Create account').click();
  await page.getByLabel('Name', { exact: true }).fill('User B');
  await page.getByLabel('E-mail').fill(email.toUpperCase());
  await page.getByLabel('Password').fill(password);
  await getButton(page, 'Create account').click();

  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(/already/);
});

test('a second account on the same phone sees nothing of the first', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await completeQuickCheckIn(page);
  await tapSignOut(page);

  await signInFromWelcome(page, await createAccount());

  await expect(getButton(page, 'Quick check-in')).toBeVisible();
  await expect(getAreaCard(page, 'Mood')).toContainText('Not yet');
});

test('sign-out with an unsynced check-in asks first', async ({
  page,
  context,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await context.setOffline(true);
  await completeQuickCheckIn(page);
  await tapSignOut(page);

  await expect(page.getByRole('dialog')).toContainText('1 change');
  await getButton(page, 'Stay signed in').click();
  await expect(getHeading(page, 'Me')).toBeVisible();
});

test('a draft outlives a revoked session and a restart, for its own user only', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const text = 'a'.repeat(500);
  await openApp({ account });
  await getButton(page, 'Quick check-in').click();
  await answerQuestions(page);
  await page.getByLabel('What was it?').fill(text);
  await account.request('POST', '/auth/signout');
  await getHeading(page, 'Welcome back').waitFor();
  await page.reload();

  await submitSignIn(page, await createAccount());
  await expect(getButton(page, 'Quick check-in')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeHidden();
  await tapSignOut(page);

  await signInFromWelcome(page, account);
  await getButton(page, 'Continue').click();
  await expect(page.getByLabel('What was it?')).toHaveValue(text);
});

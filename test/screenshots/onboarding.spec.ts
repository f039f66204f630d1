import { test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { signInFromWelcome } from '../support/signIn';

test('welcome and sign-up', async ({ page, openApp, captureState }) => {
  await openApp();
  await getButton(page, 'Create account').waitFor();
  await captureState('welcome');
  await getButton(page, 'Create account').click();
  await captureState('sign-up');
  await getButton(page, 'Create account').click();
  await captureState('sign-up-invalid');
});

test('sign-in', async ({ page, context, openApp, captureState }) => {
  await openApp();
  await signInFromWelcome(page, { email: 'demo@example.com', password: 'not the password' });
  await page.getByRole('alert').waitFor();
  await captureState('sign-in-refused');
  await context.setOffline(true);
  await getButton(page, 'Sign in').click();
  await page.getByText('Check your connection').waitFor();
  await captureState('sign-in-offline');
});

test('disclaimer', async ({ page, context, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount({ hasAcceptedDisclaimer: false }) });
  await getHeading(page, 'Before you start').waitFor();
  await captureState('disclaimer');
  await context.setOffline(true);
  await getButton(page, 'I understand').click();
  await page.getByRole('alert').waitFor();
  await captureState('disclaimer-offline', {
    prepareVariant: () => getButton(page, 'Not now, sign out').scrollIntoViewIfNeeded(),
  });
});

test('a pending sign-in', async ({ page, openApp, captureState }) => {
  await openApp();
  await page.route('**/auth/signin', () => undefined);
  await signInFromWelcome(page, { email: 'demo@example.com', password: 'any password' });
  await captureState('sign-in-loading');
});

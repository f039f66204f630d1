import { resumeApp, setAppStatus } from '../support/device';
import { test } from '../support/fixtures';
import { getButton, getField, getHeading } from '../support/locators';
import { openMeRow } from '../support/navigation';
import {
  enableAppLock,
  enableTwoFactor,
  generateCode,
  readSetupKey,
  removePasscode,
} from '../support/security';
import { signInFromWelcome } from '../support/signIn';

test('password reset', async ({ page, openApp, captureState }) => {
  await openApp({ path: '/reset-password?token=unknown' });
  await getField(page, 'New password').fill('a brand new passphrase');
  await captureState('reset-password');
  await getButton(page, 'Save password').click();
  await getHeading(page, 'This link has expired').waitFor();
  await captureState('reset-link-expired');
  await getButton(page, 'Get a new link').click();
  await getField(page, 'E-mail').fill('demo@example.com');
  await captureState('forgot-password');
  await getButton(page, 'Send link').click();
  await getHeading(page, 'Check your e-mail').waitFor();
  await captureState('forgot-password-sent');
});

test('two-factor settings', async ({ page, createAccount, openApp, captureState }) => {
  const account = await createAccount();
  await openApp({ account });
  await openMeRow(page, 'Two-factor sign-in');
  await captureState('two-factor-off');
  await getButton(page, 'Set up').click();
  const secret = await readSetupKey(page);
  await captureState('two-factor-setup', { includesFullHeight: true });
  await getField(page, 'Password').fill(account.password);
  await getField(page, '6-digit code').fill(generateCode(secret));
  await getButton(page, 'I’ve saved them').waitFor();
  await captureState('recovery-codes');
  await getButton(page, 'I’ve saved them').click();
  await captureState('two-factor-on');
  await getButton(page, /^New recovery codes/).click();
  await captureState('two-factor-new-codes');
  await getButton(page, 'Back').click();
  await getButton(page, 'Turn off two-factor').click();
  await captureState('two-factor-turn-off');
});

test('two-factor sign-in', async ({ page, createAccount, openApp, captureState }) => {
  const account = await createAccount();
  const { secret } = await enableTwoFactor(account);
  await openApp();
  await signInFromWelcome(page, account);
  await getField(page, '6-digit code').fill(generateCode(secret, 100));
  await page.getByRole('alert').waitFor();
  await captureState('code-refused');
  await getButton(page, 'Use a recovery code instead').click();
  await captureState('recovery-code-entry');
});

test('app lock', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await openMeRow(page, 'App lock');
  await enableAppLock(page);
  await captureState('app-lock');
  await setAppStatus(page, 'inactive');
  await captureState('inactive-cover');
  await resumeApp(page);
  await getButton(page, 'Cancel').click();
  await captureState('locked');
  await removePasscode(page);
  await resumeApp(page);
  await getButton(page, 'Open my journal').waitFor();
  await captureState('locked-without-passcode');
  await getButton(page, 'Open my journal').click();
  await captureState('app-lock-without-passcode');
});

test('account', async ({ page, createAccount, openApp, captureState }) => {
  const account = await createAccount();
  const { email, password } = account;
  const deviceName = 'The old tablet that stays on the kitchen table';
  await account.request('POST', '/auth/signin', { email, password, deviceName });
  await openApp({ account });
  await openMeRow(page, 'Signed-in devices');
  await getButton(page, 'Sign out other devices').waitFor();
  await captureState('devices');
  await getButton(page, 'Sign out other devices').click();
  await captureState('devices-sign-out');
  await getButton(page, 'Not now').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Change password').click();
  await captureState('change-password');
  await getButton(page, 'Save password').click();
  await captureState('change-password-invalid');
  await getButton(page, 'Back').click();
  await getButton(page, 'Privacy').click();
  await captureState('privacy', { includesFullHeight: true });
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete account').click();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await captureState('delete-account');
});

test('expired challenge', async ({ page, createAccount, openApp, captureState }) => {
  const account = await createAccount();
  const { secret } = await enableTwoFactor(account);
  await openApp();
  await signInFromWelcome(page, account);
  await getField(page, '6-digit code').waitFor();
  await account.request('DELETE', '/auth/sessions');
  await getField(page, '6-digit code').fill(generateCode(secret, 1));
  await page.getByText('That took a little too long').waitFor();
  await captureState('challenge-expired');
});

test('expired session', async ({ page, createAccount, openApp, captureState }) => {
  const account = await createAccount();
  await openApp({ account });
  await openMeRow(page, 'Signed-in devices');
  await page.getByText('You’re signed in only here').waitFor();
  await captureState('devices-single');
  await account.request('POST', '/auth/signout');
  await getHeading(page, 'Welcome back').waitFor();
  await captureState('session-expired');
});

test('loading and failing', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });

  async function captureRequestStates(name: string, url: string, openScreen: () => Promise<void>) {
    let releaseResponse = () => {};
    const release = new Promise<void>(resolve => (releaseResponse = resolve));
    await page.route(url, async route => {
      await release;
      await route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Unavailable' } });
    });
    await openScreen();
    await captureState(`${name}-loading`);
    releaseResponse();
    await getButton(page, 'Try again').waitFor();
    await captureState(`${name}-error`);
  }

  await captureRequestStates('devices', '**/auth/sessions', () =>
    openMeRow(page, 'Signed-in devices'),
  );
  await getButton(page, 'Back').click();
  await openMeRow(page, 'Two-factor sign-in');
  await captureRequestStates('two-factor-setup', '**/auth/2fa/setup', () =>
    getButton(page, 'Set up').click(),
  );
});

test('offline', async ({ page, context, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await context.setOffline(true);
  await openMeRow(page, 'Signed-in devices');
  await getHeading(page, 'You’re offline').waitFor();
  await captureState('devices-offline');
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete account').click();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await page.getByRole('alert').waitFor();
  await captureState('delete-account-offline', {
    prepareVariant: () => getButton(page, 'Delete my account').scrollIntoViewIfNeeded(),
  });
});

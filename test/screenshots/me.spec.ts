import { completeQuickCheckIn } from '../support/checkInFlow';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openTab } from '../support/navigation';

test('settings', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount({ displayName: 'Demo' }) });
  await openTab(page, 'Me');
  await page.getByText('Everything is backed up').waitFor();
  await captureState('me', { includesFullHeight: true });
  await getButton(page, /^Demo/).click();
  await captureState('profile');
  await getButton(page, 'Back').click();
  await getButton(page, /^Appearance/).click();
  await captureState('appearance');
  await getButton(page, 'Back').click();
  await getButton(page, 'Backup').click();
  await captureState('backup');
});

test('unsynced changes', async ({ page, context, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await context.setOffline(true);
  await completeQuickCheckIn(page);
  await openTab(page, 'Me');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Stay signed in').waitFor();
  await captureState('sign-out-unsynced');
});

test('refused record', async ({ page, createAccount, openApp, captureState }) => {
  const fields = [{ field: 'records.0.localDate', message: 'That date is too far ahead.' }];
  await page.route('**/checkins', route =>
    route.fulfill({ status: 422, json: { code: 'invalid_input', message: 'Invalid', fields } }),
  );
  await openApp({ account: await createAccount() });
  await completeQuickCheckIn(page);
  await openTab(page, 'Me');
  await getButton(page, 'Backup').click();
  await getButton(page, 'Discard').waitFor();
  await captureState('backup-refused');
});

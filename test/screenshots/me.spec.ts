import type { Page } from '@playwright/test';

import { completeQuickCheckIn } from '../support/checkInFlow';
import { test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { openMeRow, openTab } from '../support/navigation';
import { holdRequests } from '../support/networkFaults';

/** Returns once the toast of the save has gone. */
async function checkInAndOpenMe(page: Page): Promise<void> {
  await completeQuickCheckIn(page);
  await page.getByRole('status').waitFor();
  await openTab(page, 'Me');
  await page.getByRole('status').waitFor({ state: 'hidden' });
}

test('settings', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount({ displayName: 'Demo' }) });
  await openTab(page, 'Me');
  await page.getByText('Everything is backed up').waitFor();
  await captureState('me', { includesFullHeight: true });
  await getButton(page, /^Demo/).click();
  await captureState('profile');
  await getButton(page, /^Country or region/).click();
  await captureState('profile-region');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Appearance/).click();
  await captureState('appearance');
  await getButton(page, 'Back').click();
  await getButton(page, 'Backup').click();
  await captureState('backup');
});

test('offline, long name', async ({ page, context, createAccount, openApp, captureState }) => {
  const displayName = 'Demo account with a very long nickname';
  await openApp({ account: await createAccount({ displayName }) });
  await context.setOffline(true);
  await checkInAndOpenMe(page);
  await page.getByText('1 change waiting to back up').waitFor();
  await captureState('me-offline');
  await getButton(page, 'Backup').click();
  await captureState('backup-offline');
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Stay signed in').waitFor();
  await captureState('sign-out-unsynced');
});

test('profile errors', async ({ page, context, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount({ displayName: 'Demo' }) });
  await openMeRow(page, 'Demo');
  await getField(page, 'Name').clear();
  await getButton(page, 'Save').click();
  await captureState('profile-invalid');
  await context.setOffline(true);
  await getField(page, 'Name').fill('Demo account with a very long nickname');
  await getButton(page, 'Save').click();
  await page.getByText('Check your connection').waitFor();
  await captureState('profile-offline');
});

test('sync in progress', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await holdRequests(page, '**/checkins');
  await checkInAndOpenMe(page);
  await getButton(page, 'Backup').click();
  await captureState('backup-syncing');
});

test('refused record', async ({ page, createAccount, openApp, captureState }) => {
  const fields = [{ field: 'records.0.localDate', message: 'That date is too far ahead.' }];
  await page.route('**/checkins', route =>
    route.fulfill({ status: 422, json: { code: 'invalid_input', message: 'Invalid', fields } }),
  );
  await openApp({ account: await createAccount() });
  await checkInAndOpenMe(page);
  await getButton(page, 'Backup').click();
  await getButton(page, 'Discard').waitFor();
  await captureState('backup-refused');
});

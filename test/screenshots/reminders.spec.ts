import { test } from '../support/fixtures';
import { injectReadFault } from '../support/localReads';
import { getReminderSwitch, openReminders, setNotificationPermission } from '../support/reminders';

test('Reminders', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await openReminders(page);
  await captureState('off');

  await setNotificationPermission(page, 'denied');
  await getReminderSwitch(page).click();
  await page.getByRole('button', { name: 'Open settings' }).waitFor();
  await captureState('denied');

  await setNotificationPermission(page, 'granted');
  await getReminderSwitch(page).click();
  const saturday = page.getByRole('checkbox', { name: 'Saturday' });
  await saturday.click();
  await captureState('on', { prepareVariant: () => saturday.scrollIntoViewIfNeeded() });

  await injectReadFault(page, 'settings/reminders', 'pending');
  await openApp();
  await openReminders(page);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureState('loading');
});

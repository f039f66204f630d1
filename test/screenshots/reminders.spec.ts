import { test } from '../support/fixtures';
import { openMeRow } from '../support/navigation';
import { getReminderSwitch, setNotificationPermission } from '../support/reminders';

test('Reminders', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await openMeRow(page, 'Reminders');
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
});

import {
  answerQuestions,
  completeQuickCheckIn,
  getAnswer,
  saveCheckIn,
} from '../support/checkInFlow';
import { resumeApp, setTimeZone } from '../support/device';
import { expect, test as base } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { openMeRow, openTab } from '../support/navigation';
import { getReminderSwitch, setNotificationPermission } from '../support/reminders';

const test = base.extend({
  openRemindersAt: ({ page, createAccount, openApp }, use) =>
    use(async time => {
      const account = await createAccount();
      await openApp({ account, time });
      await openMeRow(page, 'Reminders');
      return account;
    }),
});

test.use({ timezoneId: 'Europe/Berlin' });

async function enableReminder(page, time) {
  await getReminderSwitch(page).click();
  await page.getByLabel('Reminder time').fill(time);
}

/** Waits until the schedule starts with the ISO 8601 `instants`, or is empty if there are none. */
async function expectNextReminders(page, instants) {
  const readTimestamps = async () => {
    const reminders = await page.evaluate(() =>
      window.previewControls.pushService.getScheduledReminders(),
    );
    return reminders.slice(0, instants.length || 1).map(reminder => reminder.timestamp);
  };
  await expect.poll(readTimestamps).toEqual(instants.map(Date.parse));
}

async function tapReminder(page, localDate) {
  await page.evaluate(date => window.previewControls.pushService.tapReminder(date), localDate);
}

test('21:00 keeps its wall time over the end of daylight saving, then in New York', async ({
  page,
  openRemindersAt,
}) => {
  await openRemindersAt('2026-10-24T10:00:00Z');
  await enableReminder(page, '21:00');
  await expectNextReminders(page, ['2026-10-24T19:00Z', '2026-10-25T20:00Z']);

  await page.clock.setSystemTime('2026-10-26T18:00:00Z');
  await setTimeZone(page, 'America/New_York');
  await resumeApp(page);

  await expectNextReminders(page, ['2026-10-26T21:00-04:00']);
});

test('an offline check-in at 17:00 skips the 18:00 reminder and keeps tomorrow’s', async ({
  page,
  context,
  openRemindersAt,
}) => {
  await openRemindersAt('2026-03-10T17:00:00+01:00');
  await enableReminder(page, '18:00');
  await expectNextReminders(page, ['2026-03-10T18:00+01:00']);
  await getButton(page, 'Back').click();
  await openTab(page, 'Today');

  await context.setOffline(true);
  await completeQuickCheckIn(page);

  await expectNextReminders(page, ['2026-03-11T18:00+01:00']);
});

test('a cleared weekday is skipped, and Me shows the choice', async ({ page, openRemindersAt }) => {
  await openRemindersAt('2026-03-13T12:00:00+01:00');
  await getReminderSwitch(page).click();

  await page.getByRole('checkbox', { name: 'Saturday' }).click();

  await expectNextReminders(page, ['2026-03-13T20:00+01:00', '2026-03-15T20:00+01:00']);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Reminders, 6 days a week, 8:00 pm')).toBeVisible();
});

test('a tap opens the check-in', async ({ page, openRemindersAt }) => {
  await openRemindersAt('2026-03-10T22:05:00+01:00');

  await tapReminder(page, '2026-03-10');

  await expect(getHeading(page, 'How is your mood today?')).toBeVisible();
});

test('a reminder tapped at 00:20 offers the empty yesterday by name', async ({
  page,
  openRemindersAt,
}) => {
  const account = await openRemindersAt('2026-03-11T00:20:00+01:00');

  await tapReminder(page, '2026-03-10');
  await answerQuestions(page);
  await expect(page.getByText('Tuesday, March 10 has no check-in yet.')).toBeVisible();
  await getAnswer(page, 'Tue Mar 10').click();
  await saveCheckIn(page);

  await expect
    .poll(async () => (await account.request('GET', '/checkins')).records)
    .toMatchObject([{ localDate: '2026-03-10' }]);
});

test('a denied permission is explained, with a link to settings, until it is granted', async ({
  page,
  openRemindersAt,
}) => {
  await openRemindersAt('2026-03-10T12:00:00+01:00');
  await setNotificationPermission(page, 'denied');

  await getReminderSwitch(page).click();
  await getButton(page, 'Open settings').click();

  await expect(getReminderSwitch(page)).not.toBeChecked();
  expect(
    await page.evaluate(() => window.previewControls.pushService.permission.openSettingsCount),
  ).toBe(1);
  await setNotificationPermission(page, 'granted');
  await resumeApp(page);
  await expect(getButton(page, 'Open settings')).toBeHidden();
});

test('turning reminders off empties the schedule', async ({ page, openRemindersAt }) => {
  await openRemindersAt('2026-03-10T12:00:00+01:00');
  await getReminderSwitch(page).click();
  await expectNextReminders(page, ['2026-03-10T20:00+01:00']);

  await getReminderSwitch(page).click();

  await expectNextReminders(page, []);
});

test('signing out empties the schedule', async ({ page, openRemindersAt }) => {
  await openRemindersAt('2026-03-10T12:00:00+01:00');
  await getReminderSwitch(page).click();
  await expectNextReminders(page, ['2026-03-10T20:00+01:00']);

  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expectNextReminders(page, []);
});

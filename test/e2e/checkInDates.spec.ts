import type { Page } from '@playwright/test';

import {
  answerQuestions,
  completeQuickCheckIn,
  getAnswer,
  saveCheckIn,
} from '../support/checkInFlow';
import { shareReport } from '../support/dataTransfer';
import { resumeApp, setTimeZone } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openMeRow } from '../support/navigation';
import { expectServerRecords } from '../support/serverRecords';

test.use({ timezoneId: 'America/Los_Angeles' });

test('acceptance check 3: check-ins at 23:50 and 00:10 have consecutive dates', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account, time: '2026-03-10T23:50:00-07:00' });
  await completeQuickCheckIn(page);

  await page.clock.fastForward('20:00');
  await completeQuickCheckIn(page);

  await expectServerRecords(account, '/checkins', [
    { localDate: '2026-03-10' },
    { localDate: '2026-03-11' },
  ]);
});

test('a check-in keeps its date when the device moves to another timezone', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account, time: '2026-03-10T23:30:00-07:00' });
  await completeQuickCheckIn(page);

  await setTimeZone(page, 'Asia/Tokyo');
  await resumeApp(page);

  await expect(page.getByText('Wednesday, March 11')).toBeVisible();
  await expect(getButton(page, 'Quick check-in')).toBeVisible();
  await expectServerRecords(account, '/checkins', [{ localDate: '2026-03-10' }]);
});

test('an early check-in east of UTC has the local date in the app, the API and the report', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await setTimeZone(page, 'Asia/Shanghai');
  await openApp({ account, time: '2026-11-20T04:00:00+08:00' });
  await completeQuickCheckIn(page);

  await expect(page.getByText('Friday, November 20')).toBeVisible();
  await expect(getButton(page, "Edit today's check-in")).toBeVisible();
  await expectServerRecords(account, '/checkins', [{ localDate: '2026-11-20' }]);
  await openMeRow(page, 'Export report');
  await page.getByLabel('From', { exact: true }).fill('2026-11-20');
  expect((await shareReport(page)).text).toMatch(/check-in: 1 of 1\b/);
});

test('resuming the next morning shows the new date and both buttons', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount(), time: '2026-03-10T22:00:00-07:00' });
  await completeQuickCheckIn(page);

  await page.clock.setSystemTime('2026-03-11T07:00:00-07:00');
  await resumeApp(page);

  await expect(page.getByText('Wednesday, March 11')).toBeVisible();
  await expect(getButton(page, 'Quick check-in')).toBeVisible();
  await expect(getButton(page, 'Full reflection')).toBeVisible();
});

test.describe('a check-in that crosses midnight', () => {
  async function answerAcrossMidnight(page: Page) {
    await getButton(page, 'Quick check-in').click();
    await answerQuestions(page);
    await page.clock.fastForward('15:00');
  }

  test('takes the save-time date by default', async ({ page, createAccount, openApp }) => {
    const account = await createAccount();
    await openApp({ account, time: '2026-03-10T23:50:00-07:00' });
    await answerAcrossMidnight(page);
    await saveCheckIn(page);

    await expectServerRecords(account, '/checkins', [{ localDate: '2026-03-11' }]);
  });

  test('is continued by the offer for that day', async ({ page, createAccount, openApp }) => {
    const account = await createAccount();
    await openApp({ account, time: '2026-03-10T23:50:00-07:00' });
    await answerAcrossMidnight(page);
    await getButton(page, 'Close check-in').click();
    await getButton(page, /^Check in for Tuesday/).click();
    await saveCheckIn(page);

    await expectServerRecords(account, '/checkins', [{ localDate: '2026-03-10', mood: 4 }]);
  });

  test('can be saved on the day it was started', async ({ page, createAccount, openApp }) => {
    const account = await createAccount();
    await openApp({ account, time: '2026-03-10T23:50:00-07:00' });
    await answerAcrossMidnight(page);
    await getAnswer(page, 'Tue Mar 10').click();
    await saveCheckIn(page);

    await expectServerRecords(account, '/checkins', [{ localDate: '2026-03-10' }]);
  });
});

test('before 04:00, Today offers the missing day before', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account, time: '2026-03-11T01:30:00-07:00' });
  await getButton(page, /^Check in for Tuesday/).click();
  await answerQuestions(page);
  await saveCheckIn(page);

  await expectServerRecords(account, '/checkins', [{ localDate: '2026-03-10' }]);
});

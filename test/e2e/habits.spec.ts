import type { Page } from '@playwright/test';

import { addDays } from '../../src/domain/localDate';
import { setAppStatus } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { openTab } from '../support/navigation';
import { buildCheckIn, buildHabit } from '../support/records';
import { expectServerRecords } from '../support/serverRecords';

const getTodayTick = (page: Page) => page.getByRole('checkbox', { name: 'Evening walk, today' });
const getNameInput = (page: Page) => page.getByRole('textbox', { name: 'Name' });

test('acceptance check 8: a new habit is ticked today, and archiving hides it', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await openTab(page, 'Habits');
  await getButton(page, 'Add a habit').click();
  await getNameInput(page).fill('Evening walk');
  await page.getByRole('radio', { name: 'Build' }).click();
  await getButton(page, 'Save').click();
  await getTodayTick(page).click();

  await expect(getTodayTick(page)).toBeChecked();
  await expectServerRecords(account, '/habitlogs', [{ localDate: today, done: true }]);

  await getButton(page, /^Edit Evening walk/).click();
  await getButton(page, /^Archive,/).click();

  await expect(getButton(page, 'Archived habits (1)')).toBeVisible();
  await expect(getTodayTick(page)).toBeHidden();
  await expectServerRecords(account, '/habits', [
    { name: 'Evening walk', type: 'build', archived: true },
  ]);
});

test('a day six days ago is ticked and unticked', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ journal: { habits: [buildHabit()] } });
  await openApp({ account });
  await openTab(page, 'Habits');
  const firstDay = page.getByRole('checkbox', { name: /^Evening walk, \w+day,/ }).first();
  await firstDay.click();
  await expect(page.getByText('Build · 1 of the last 7 days')).toBeVisible();

  await firstDay.click();

  await expectServerRecords(account, '/habitlogs', [
    { localDate: addDays(today, -6), done: false },
  ]);
});

test.describe('overnight', () => {
  test.use({ timezoneId: 'UTC' });

  test('a tick after resuming the app next morning is on the new date', async ({
    page,
    createAccount,
    openApp,
  }) => {
    const journal = { habits: [buildHabit()], checkIns: [buildCheckIn('2026-03-10')] };
    const account = await createAccount({ journal });
    await openApp({ account, time: '2026-03-10T22:00:00Z' });
    await openTab(page, 'Habits');
    await expect(getTodayTick(page)).toBeVisible();
    await setAppStatus(page, 'background');
    await page.clock.setSystemTime('2026-03-11T07:00:00Z');
    await setAppStatus(page, 'active');

    await getTodayTick(page).click();

    await expectServerRecords(account, '/habitlogs', [{ localDate: '2026-03-11', done: true }]);
    await openTab(page, 'Today');
    await expect(getButton(page, 'Quick check-in')).toBeVisible();
    await expect(getButton(page, 'Full reflection')).toBeVisible();
  });
});

test('a suggestion is added with one tap', async ({ page, createAccount, openApp }) => {
  const account = await createAccount();
  await openApp({ account });
  await openTab(page, 'Habits');

  await getButton(page, 'Add Late scrolling').click();

  await expectServerRecords(account, '/habits', [{ name: 'Late scrolling', type: 'reduce' }]);
});

test('an edit asks before it is abandoned, and is saved', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount({ journal: { habits: [buildHabit()] } }) });
  await openTab(page, 'Habits');
  await getButton(page, /^Edit Evening walk/).click();
  await getNameInput(page).fill('Long walk');
  await page.getByRole('radio', { name: 'Observe' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Edit Long walk, Observe/)).toBeVisible();
});

test('a restored habit returns with its ticks', async ({ page, today, createAccount, openApp }) => {
  const habit = buildHabit({ archivedAt: new Date().toISOString() });
  const habitLogs = [{ habitId: habit.id, localDate: today, done: true }];
  await openApp({ account: await createAccount({ journal: { habits: [habit], habitLogs } }) });
  await openTab(page, 'Habits');
  await getButton(page, 'Archived habits (1)').click();
  await getButton(page, 'Restore Evening walk').click();
  await getButton(page, 'Back to habits').click();

  await expect(getTodayTick(page)).toBeChecked();
});

test('deleting a habit asks first and deletes its logs', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const habit = buildHabit();
  const habitLogs = [{ habitId: habit.id, localDate: today, done: true }];
  const account = await createAccount({ journal: { habits: [habit], habitLogs } });
  await openApp({ account });
  await openTab(page, 'Habits');
  await getButton(page, /^Edit Evening walk/).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete habit').click();

  await expect(getButton(page, 'Add your own habit')).toBeVisible();
  await expectServerRecords(account, '/habitlogs', [{ deletedAt: expect.any(String) }]);
});

test('a 201st habit is refused with the limit', async ({ page, createAccount, openApp }) => {
  const habits = Array.from({ length: 200 }, () => buildHabit());
  await openApp({ account: await createAccount({ journal: { habits } }) });
  await openTab(page, 'Habits');
  await expect(getTodayTick(page).first()).toBeVisible();

  await getButton(page, 'Add a habit').click();

  await expect(getHeading(page, 'You have 200 habits')).toBeVisible();
});

import { answerQuestions, getAnswer, saveCheckIn } from '../support/checkInFlow';
import { expect, test } from '../support/fixtures';
import { getCalendarDay, openDay, openHistory, requestCheckInDeletion } from '../support/history';
import { getButton, getVisibleText } from '../support/locators';
import { getNoteInput, saveNote } from '../support/noteEditor';
import { buildCheckIn, buildHabit, buildNote } from '../support/records';
import { expectServerRecords } from '../support/serverRecords';

const TIME = '2026-02-26T15:00:00Z';
const DATE = '2026-02-03';
const DAY_NAME = 'February 3';

test.use({ timezoneId: 'UTC' });

test('a day shows its answers, score and texts', async ({ page, createAccount, openApp }) => {
  const checkIn = buildCheckIn(DATE, {
    kind: 'full',
    sleepHours: 6.5,
    positiveMoment: true,
    positiveText: 'Tea outside',
    stressors: ['Money'],
    note: 'A long day',
  });
  const journal = { checkIns: [checkIn], notes: [buildNote(DATE, { body: 'a<b & c' })] };
  await openApp({ account: await createAccount({ journal }), time: TIME });
  await openDay(page, DAY_NAME);

  await expect(page.getByRole('img', { name: 'Combined score 50 of 100' })).toBeVisible();
  for (const text of [
    'Not a clinical measure',
    '6 h 30 min · Slept okay',
    'Tea outside',
    'Money',
    'A long day',
    'a<b & c',
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('an imported day shows gaps and no score', async ({ page, createAccount, openApp }) => {
  const checkIns = [buildCheckIn(DATE, { kind: 'imported', calm: null, focus: null })];
  await openApp({ account: await createAccount({ journal: { checkIns } }), time: TIME });
  await openDay(page, DAY_NAME);

  await expect(getVisibleText(page, 'No answer')).toHaveCount(2);
  await expect(getVisibleText(page, 'Combined score')).toBeHidden();
});

test('a check-in of 01-22 edited on 02-26 stays on 01-22', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ journal: { checkIns: [buildCheckIn('2026-01-22')] } });
  await openApp({ account, time: TIME });
  await openHistory(page);
  await getButton(page, 'Previous month').click();
  await getCalendarDay(page, 'January 22').click();

  await getButton(page, 'Edit check-in').click();
  await getAnswer(page, 'Great').click();
  await saveCheckIn(page);
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Thursday, January 22, mood Great')).toBeVisible();
  await getButton(page, 'Next month').click();
  await expect(getCalendarDay(page, 'Today')).toHaveAccessibleName(/no check-in/);
  await expectServerRecords(account, '/checkins', [{ localDate: '2026-01-22', mood: 5 }]);
});

test('a missed day gets a check-in, a note and a habit tick', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ journal: { habits: [buildHabit()] } });
  await openApp({ account, time: TIME });
  await openDay(page, DAY_NAME);

  await getButton(page, 'Check in for this day').click();
  await answerQuestions(page);
  await saveCheckIn(page);
  await getButton(page, 'Add note').click();
  await getNoteInput(page).fill('Remembered later');
  await saveNote(page);
  await page.getByRole('checkbox', { name: 'Evening walk' }).click();

  await expect(page.getByRole('checkbox', { name: 'Evening walk' })).toBeChecked();
  await expect(getButton(page, 'Remembered later')).toBeVisible();
  await expectServerRecords(account, '/checkins', [{ localDate: DATE, mood: 4 }]);
  await expectServerRecords(account, '/notes', [{ localDate: DATE }]);
  await expectServerRecords(account, '/habitlogs', [{ localDate: DATE, done: true }]);
});

test('deleting a check-in asks first and keeps the notes of its day', async ({
  page,
  createAccount,
  openApp,
}) => {
  const journal = { checkIns: [buildCheckIn(DATE)], notes: [buildNote(DATE)] };
  const account = await createAccount({ journal });
  await openApp({ account, time: TIME });
  await openDay(page, DAY_NAME);

  await requestCheckInDeletion(page);
  await getButton(page, 'Keep it').click();
  await requestCheckInDeletion(page);
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Check in for this day')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getCalendarDay(page, DAY_NAME)).toHaveAccessibleName(/no check-in, 1 note$/);
  await expectServerRecords(account, '/checkins', [{ deletedAt: expect.any(String) }]);
});

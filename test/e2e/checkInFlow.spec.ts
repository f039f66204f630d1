import { addDays } from '../../src/domain/localDate';
import {
  answerQuestions,
  completeQuickCheckIn,
  getAnswer,
  getAreaCard,
  saveCheckIn,
} from '../support/checkInFlow';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { blockApi } from '../support/networkFaults';
import { buildCheckIn, buildHabit } from '../support/records';
import { expectServerRecords } from '../support/serverRecords';

test('a full reflection saves its stressors, habit ticks and note', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const habit = buildHabit();
  const account = await createAccount({ journal: { habits: [habit] } });
  await openApp({ account });
  await getButton(page, 'Full reflection').click();
  await answerQuestions(page);
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await page.getByLabel('Something else').fill('Moving house');
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: habit.name }).click();
  await getButton(page, 'Next').click();
  await page.getByLabel('Your note').fill('Tired, but glad.');
  await saveCheckIn(page);

  await expectServerRecords(account, '/checkins', [
    { kind: 'full', stressors: ['Work', 'Moving house'], note: 'Tired, but glad.' },
  ]);
  await expectServerRecords(account, '/habitlogs', [{ localDate: today, done: true }]);
});

test('upgrading a saved quick check-in keeps its answers', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const checkIns = [buildCheckIn(today, { mood: 5, sleepHours: 6.5 })];
  const account = await createAccount({ journal: { checkIns } });
  await openApp({ account });
  await getButton(page, "Edit today's check-in").click();
  await getButton(page, 'Add a full reflection').click();
  await page.getByRole('checkbox', { name: 'Money' }).click();
  await saveCheckIn(page);

  await expectServerRecords(account, '/checkins', [
    { kind: 'full', mood: 5, sleepHours: 6.5, stressors: ['Money'] },
  ]);
});

test('an edit can be saved from any page', async ({ page, today, createAccount, openApp }) => {
  await openApp({ account: await createAccount({ journal: { checkIns: [buildCheckIn(today)] } }) });
  await getButton(page, "Edit today's check-in").click();
  await getAnswer(page, 'Great').click();
  await saveCheckIn(page);

  await expect(getAreaCard(page, 'Mood')).toContainText('Great');
});

test('sleep starts at the last reported value, however long ago', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const checkIns = [buildCheckIn(addDays(today, -100), { sleepHours: 8.5 })];
  await openApp({ account: await createAccount({ journal: { checkIns } }) });
  await getButton(page, 'Good').click();

  await expect(page.getByText('8 h 30 min')).toBeVisible();
});

test('an abandoned check-in resumes at its question after a restart', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Low').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Close check-in').click();
  await getButton(page, 'Continue').waitFor();

  await page.reload();
  await getButton(page, 'Continue').click();

  await expect(getHeading(page, 'How well did you sleep?')).toBeVisible();
});

test('a saved check-in leaves no draft behind', async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount() });
  await completeQuickCheckIn(page);
  await page.reload();

  await expect(getButton(page, "Edit today's check-in")).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeHidden();
});

test('text past its limit is kept and blocks saving', async ({ page, createAccount, openApp }) => {
  const text = '🙂'.repeat(501);
  await openApp({ account: await createAccount() });
  await getButton(page, 'Quick check-in').click();
  await answerQuestions(page);
  await page.getByLabel('What was it?').fill(text);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('1 over the limit of 500');
  await expect(page.getByLabel('What was it?')).toHaveValue(text);
});

test('asking for support is recorded on that check-in', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await getButton(page, 'Quick check-in').click();
  await getButton(page, "I'd like support options").click();
  await getButton(page, 'Close').click();
  await answerQuestions(page);
  await saveCheckIn(page);

  await expectServerRecords(account, '/checkins', [{ supportRequested: true }]);
});

test('a check-in saved offline shows at once and reaches the server on reconnect', async ({
  page,
  context,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await context.setOffline(true);
  await completeQuickCheckIn(page);
  await expect(getAreaCard(page, 'Mood')).toContainText('Good');
  await expectServerRecords(account, '/checkins', []);

  await context.setOffline(false);

  await expectServerRecords(account, '/checkins', [{ mood: 4, combinedScore: 63 }]);
});

test('the app starts with its journal while the server is unreachable', async ({
  page,
  backend,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await completeQuickCheckIn(page);
  await blockApi(page, backend.apiUrl);
  await page.routeWebSocket('**/live', socket => socket.close());

  await page.reload();

  await expect(getAreaCard(page, 'Mood')).toContainText('Good');
});

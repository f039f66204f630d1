import {
  answerQuestions,
  completeQuickCheckIn,
  getAnswer,
  getAreaCard,
  saveCheckIn,
} from '../support/checkInFlow';
import { expect, test } from '../support/fixtures';
import { openDay, requestCheckInDeletion } from '../support/history';
import { getButton, getHeading } from '../support/locators';
import { openTab } from '../support/navigation';
import { buildCheckIn, buildHabit } from '../support/records';
import { expectServerRecords } from '../support/serverRecords';
import { restartWithReadFault, setStorageFull } from '../support/storageFaults';

test('a double tap answers one question', async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Good').click();
  await getButton(page, 'Next').click();
  await getAnswer(page, 'Slept well').click({ trial: true });
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await getAnswer(page, 'Slept well').dblclick({ force: true, delay: 40 });

  await expect(getHeading(page, 'How is your energy?')).toBeVisible();
});

test('closing asks first when the draft cannot be stored', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Quick check-in').click();
  await setStorageFull(page, true);
  await getAnswer(page, 'Low').click();

  await getButton(page, 'Close check-in').click();
  await getButton(page, 'Keep editing').click();

  await expect(getHeading(page, 'How long did you sleep?')).toBeVisible();
});

test('words that arrive from another device mid-flow are kept as a note', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await getButton(page, 'Quick check-in').click();
  await answerQuestions(page);
  const otherCheckIn = buildCheckIn(today, { positiveMoment: true, positiveText: 'Sunshine' });
  await account.seedJournal({ checkIns: [otherCheckIn] });
  await page.getByText('Combined score').waitFor({ state: 'attached' });

  await saveCheckIn(page);

  await expectServerRecords(account, '/checkins', [{ mood: 4 }]);
  await expectServerRecords(account, '/notes', [{ localDate: today, body: 'Sunshine' }]);
});

test('a draft that ticks a deleted habit is saved without the tick', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ journal: { habits: [buildHabit()] } });
  await openApp({ account });
  await getButton(page, 'Full reflection').click();
  await answerQuestions(page);
  await getButton(page, 'Next').click();
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Evening walk' }).click();
  await getButton(page, 'Close check-in').click();
  await openTab(page, 'Habits');
  await getButton(page, /^Edit Evening walk/).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete habit').click();

  await openTab(page, 'Today');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Next').click();
  await saveCheckIn(page);

  await expectServerRecords(account, '/checkins', [{ kind: 'full' }]);
  await expectServerRecords(account, '/habitlogs', []);
});

test('an imported check-in is edited without filling its gaps', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const gaps = { calm: null, positiveMoment: null };
  const checkIns = [buildCheckIn(today, { kind: 'imported', ...gaps })];
  const account = await createAccount({ journal: { checkIns } });
  await openApp({ account });
  await getButton(page, "Edit today's check-in").click();
  await getAnswer(page, 'Great').click();
  for (let pageNumber = 2; pageNumber < 8; pageNumber++) await getButton(page, 'Next').click();

  await saveCheckIn(page);

  await expectServerRecords(account, '/checkins', [{ kind: 'imported', mood: 5, ...gaps }]);
});

test('unreadable habits do not prevent a check-in', async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount({ journal: { habits: [buildHabit()] } }) });
  await openTab(page, 'Habits');
  await getButton(page, /^Edit Evening walk/).waitFor();
  await restartWithReadFault(page, { kind: 'rejected', collection: 'habits' });

  await completeQuickCheckIn(page);

  await expect(getButton(page, "Edit today's check-in")).toBeVisible();
});

test('saving an unchanged edit keeps a newer answer from another device', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ journal: { checkIns: [buildCheckIn(today)] } });
  await openApp({ account });
  await getButton(page, "Edit today's check-in").click();
  await getHeading(page, 'How is your mood today?').waitFor();
  await account.seedJournal({ checkIns: [buildCheckIn(today, { calm: 5 })] });
  await page.getByText('Very calm').waitFor({ state: 'attached' });

  await saveCheckIn(page);

  await expect(getAreaCard(page, 'Calm')).toContainText('Very calm');
});

test('deleting a check-in also drops its abandoned edit', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount({ journal: { checkIns: [buildCheckIn(today)] } }) });
  await getButton(page, "Edit today's check-in").click();
  await getAnswer(page, 'Great').click();
  await getButton(page, 'Close check-in').click();
  await openDay(page, 'Today');
  await requestCheckInDeletion(page);
  await getButton(page, 'Delete').click();
  await page.getByText('Check-in deleted').waitFor();

  await getButton(page, 'Check in for this day').click();

  await expect(getAnswer(page, 'Great')).not.toBeChecked();
});

import { LIMITS } from '../../src/domain/limits';
import { addDays } from '../../src/domain/localDate';
import { test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { openTab } from '../support/navigation';
import { openRoute } from '../support/openRoute';
import { buildHabit } from '../support/records';
import { READ_STATES, restartWithReadFault, setStorageFull } from '../support/storageFaults';
import { waitForBackup } from '../support/syncState';

const LONG_NAME = 'Stretch for ten minutes after sitting at the desk all day';

test('no habits', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await openTab(page, 'Habits');
  await captureState('empty');
  await getButton(page, 'Add your own habit').click();
  await getButton(page, 'Save').click();
  await captureState('new-without-name');
});

test('a week of habits', async ({ page, today, createAccount, openApp, captureState }) => {
  const archivedAt = new Date().toISOString();
  const habitsWithDaysAgo = [
    [buildHabit(), [0, 1, 3, 5, 6]],
    [buildHabit({ name: 'Read before bed' }), [1, 3, 4, 5]],
    [buildHabit({ name: 'Late scrolling', type: 'reduce' }), [2, 6]],
    [buildHabit({ name: 'Afternoon coffee', type: 'observe' }), [0, 2, 4, 6]],
    [buildHabit({ name: LONG_NAME, archivedAt }), []],
    [buildHabit({ name: 'Naps', type: 'observe', archivedAt }), []],
  ] as const;
  const habits = habitsWithDaysAgo.map(([habit], index) => ({
    ...habit,
    createdAt: new Date(Date.UTC(2026, 0, 1 + index)).toISOString(),
  }));
  const habitLogs = habitsWithDaysAgo.flatMap(([{ id }, daysAgo]) =>
    daysAgo.map(dayCount => ({ habitId: id, localDate: addDays(today, -dayCount), done: true })),
  );
  await openApp({ account: await createAccount({ journal: { habits, habitLogs } }) });
  await openTab(page, 'Habits');
  await page.getByText('5 of the last 7 days').waitFor();
  await captureState('list');
  await getButton(page, /^Edit Late scrolling/).click();
  await captureState('edit');
  await getButton(page, 'Back').click();
  await getButton(page, 'Archived habits (2)').click();
  await captureState('archived');
  await getButton(page, 'Delete Naps').click();
  await captureState('delete');
});

test('long name, full storage', async ({ page, createAccount, openApp, captureState }) => {
  const habits = [buildHabit({ name: LONG_NAME })];
  await openApp({ account: await createAccount({ journal: { habits } }) });
  await waitForBackup(page);
  await openTab(page, 'Habits');
  await getButton(page, /^Edit Stretch/).waitFor();
  await captureState('long-name');
  await getButton(page, /^Edit Stretch/).click();
  await page.getByRole('radio', { name: /^Observe/ }).click();
  await setStorageFull(page, true);
  await getButton(page, 'Save').click();
  await page.getByText('out of space').waitFor();
  await captureState('save-failed');
});

test('limit', async ({ page, createAccount, openApp, captureState }) => {
  const habits = Array.from({ length: LIMITS.habitCount }, () => buildHabit());
  await openApp({ account: await createAccount({ journal: { habits } }) });
  await waitForBackup(page);
  await openTab(page, 'Habits');
  await getButton(page, 'Add a habit').click();
  await getHeading(page, `You have ${LIMITS.habitCount} habits`).waitFor();
  await captureState('limit');
});

test('no archived habits', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await openRoute(page, 'ArchivedHabits', undefined);
  await getHeading(page, 'Nothing archived').waitFor();
  await captureState('archived-empty');
});

for (const { stateName, kind, getIndicator } of READ_STATES) {
  test(`${kind} reads`, async ({ page, createAccount, openApp, captureState }) => {
    await openApp({ account: await createAccount({ journal: { habits: [buildHabit()] } }) });
    await waitForBackup(page);
    await restartWithReadFault(page, { kind, collection: 'habits' });
    await openTab(page, 'Habits');
    await getIndicator(page).waitFor();
    await captureState(stateName);
    await getButton(page, 'Add a habit').click();
    await getIndicator(page).waitFor();
    await captureState(`editor-${stateName}`);
    await getButton(page, 'Back').click();
    await openRoute(page, 'ArchivedHabits', undefined);
    await getIndicator(page).waitFor();
    await captureState(`archived-${stateName}`);
  });
}

test('a deleted habit', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await openRoute(page, 'HabitEditor', { habitId: buildHabit().id });
  await getHeading(page, 'This habit isn’t here').waitFor();
  await captureState('gone');
});

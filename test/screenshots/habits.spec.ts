import { LIMITS } from '../../src/domain/limits';
import { addDays } from '../../src/domain/localDate';
import { test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { openTab } from '../support/navigation';
import { openRoute } from '../support/openRoute';
import { buildHabit } from '../support/records';
import { restartWithReadFault } from '../support/storageFaults';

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
    [
      buildHabit({ name: 'Stretch for ten minutes after sitting at the desk all day', archivedAt }),
      [],
    ],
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

test('limit, loading and unreadable', async ({ page, createAccount, openApp, captureState }) => {
  const habits = Array.from({ length: LIMITS.habitCount }, () => buildHabit());
  const habitsTab = page.getByRole('tab', { name: 'Habits' });
  await openApp({ account: await createAccount({ journal: { habits } }) });
  await habitsTab.click();
  await getButton(page, /^Edit Evening walk/)
    .first()
    .waitFor();
  await getButton(page, 'Add a habit').click();
  await captureState('limit');
  await restartWithReadFault(page, { kind: 'pending', collection: 'habits' });
  await habitsTab.click();
  await captureState('loading');
  await restartWithReadFault(page, { kind: 'rejected', collection: 'habits' });
  await habitsTab.click();
  await getButton(page, 'Try again').waitFor();
  await captureState('read-error');
});

test('a deleted habit', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await openRoute(page, 'HabitEditor', { habitId: buildHabit().id });
  await getHeading(page, 'This habit is gone').waitFor();
  await captureState('gone');
});

import { addDays } from '../../src/domain/localDate';
import { answerQuestions, getAnswer, saveCheckIn } from '../support/checkInFlow';
import { resumeApp } from '../support/device';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openTab } from '../support/navigation';
import { startReflectionRecording } from '../support/noteEditor';
import { openRoute } from '../support/openRoute';
import { buildCheckIn, buildHabit } from '../support/records';
import { READ_STATES, restartWithReadFault, setStorageFull } from '../support/storageFaults';
import { waitForBackup } from '../support/syncState';

test('quick check-in', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Good').click();
  await getButton(page, 'Previous question').click();
  await captureState('mood', { includesSmallLargeText: true });
  await getAnswer(page, 'Good').click();
  await getButton(page, 'Half an hour more').click();
  await captureState('sleep-hours', { includesSmallLargeText: true });
  await getButton(page, 'Next').click();
  await getAnswer(page, 'Slept well').click();
  await getAnswer(page, 'Steady').click();
  await captureState('scale', { includesSmallLargeText: true });
  for (const answer of ['Calm', 'Okay', 'Close', 'Yes']) await getAnswer(page, answer).click();
  await page.getByLabel('What was it?').fill('Soup on the balcony');
  await captureState('positive-moment', { includesSmallLargeText: true });
  await saveCheckIn(page);
  await captureState('saved');
});

test('full reflection', async ({ page, createAccount, openApp, captureState }) => {
  const habits = [buildHabit(), buildHabit({ name: 'Late scrolling', type: 'reduce' })];
  await openApp({ account: await createAccount({ journal: { habits } }) });
  await getButton(page, 'Full reflection').click();
  await answerQuestions(page);
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await captureState('stressors', { includesSmallLargeText: true });
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Evening walk' }).click();
  await captureState('habits');
  await getButton(page, 'Next').click();
  await captureState('note');
  await page.getByLabel('Your note').fill('A long day, and a longer evening. '.repeat(300));
  await captureState('note-too-long');
});

test('voice note', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await startReflectionRecording(page);
  await getButton(page, 'Pause recording').click();
  await captureState('recording');
});

test('long content', async ({ page, today, createAccount, openApp, captureState }) => {
  const names = ['Stretch for ten minutes after sitting at the desk all day', 'Naps', 'Cook'];
  const habits = [...names, 'Time outside', 'Call a friend', 'Read before bed', 'Tidy up'].map(
    name => buildHabit({ name }),
  );
  const stressors = ['Finding a new flat before the lease runs out in the spring', 'Exams'];
  const checkIns = [buildCheckIn(addDays(today, -1), { kind: 'full', stressors })];
  await openApp({ account: await createAccount({ journal: { habits, checkIns } }) });
  await waitForBackup(page);
  await openTab(page, 'Today');
  await getButton(page, 'Full reflection').click();
  await answerQuestions(page);
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: stressors[0] }).click();
  await captureState('stressors-long');
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: names[0] }).click();
  await captureState('habits-long');
});

test('editing', async ({ page, today, createAccount, openApp, captureState }) => {
  const checkIns = [buildCheckIn(today)];
  await openApp({ account: await createAccount({ journal: { checkIns } }) });
  await getButton(page, "Edit today's check-in").click();
  await captureState('edit', { includesSmallLargeText: true });
});

test('full storage', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Quick check-in').click();
  await setStorageFull(page, true);
  await answerQuestions(page);
  await getButton(page, 'Save').click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureState('save-failed');
  await getButton(page, 'Close check-in').click();
  await captureState('leave');
});

test('after midnight', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Quick check-in').click();
  await answerQuestions(page);
  await page.clock.install();
  await page.clock.setSystemTime(Date.now() + 10 * 3_600_000);
  await resumeApp(page);
  await getAnswer(page, 'Today').waitFor();
  await captureState('earlier-day', { includesSmallLargeText: true });
});

for (const { stateName, kind, getIndicator } of READ_STATES) {
  test(`${kind} reads`, async ({ page, today, createAccount, openApp, captureState }) => {
    await openApp({
      account: await createAccount({ journal: { checkIns: [buildCheckIn(today)] } }),
    });
    await waitForBackup(page);
    await restartWithReadFault(page, { kind, collection: 'checkIns' });
    await openRoute(page, 'CheckIn', { kind: 'quick' });
    await getIndicator(page).waitFor({ state: 'attached' });
    await captureState(stateName);
  });
}

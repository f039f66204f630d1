import { test } from '../support/fixtures';
import { openDay } from '../support/history';
import { getButton } from '../support/locators';
import { getNoteInput, getTitleInput, recordVoiceNote, saveNote } from '../support/noteEditor';
import { openRoute } from '../support/openRoute';
import { buildCheckIn, buildHabit, buildImportedCheckIn, buildNote } from '../support/records';
import { READ_STATES, restartWithReadFault } from '../support/storageFaults';
import { waitForBackup } from '../support/syncState';

const TIME = '2026-09-25T15:00:00Z';

test.use({ timezoneId: 'UTC' });

test('days of every kind', async ({ page, context, createAccount, openApp, captureState }) => {
  const habits = [buildHabit(), buildHabit({ name: 'Late scrolling', type: 'reduce' })];
  const checkIns = [
    buildCheckIn('2026-09-23', {
      kind: 'full',
      mood: 4,
      sleepHours: 7.5,
      sleepQuality: 4,
      connection: 4,
      positiveMoment: true,
      positiveText: 'Soup on the balcony',
      stressors: ['Work', 'Money'],
      note: 'Nervous all morning, then lighter once the meeting was behind me.',
    }),
    buildImportedCheckIn('2026-09-04'),
  ];
  const habitLogs = [{ habitId: habits[0]!.id, localDate: '2026-09-23', done: true }];
  const account = await createAccount({ journal: { checkIns, habits, habitLogs } });
  await openApp({ account, time: TIME });
  const habitCheckbox = page.getByRole('checkbox', { name: 'Late scrolling' });

  await openDay(page, 'September 5');
  await habitCheckbox.waitFor();
  await captureState('missed');
  await getButton(page, 'Back').click();

  await openDay(page, 'September 4');
  await getButton(page, 'Edit check-in').waitFor();
  await captureState('imported');
  await getButton(page, 'Back').click();

  await openDay(page, 'September 23');
  await getButton(page, 'Edit check-in').waitFor();
  await captureState('reflection');
  await getButton(page, 'More options').click();
  await captureState('menu');
  await getButton(page, 'Delete check-in').click();
  await captureState('delete');
  await getButton(page, 'Keep it').click();

  await context.setOffline(true);
  await getButton(page, 'Add note').click();
  await getTitleInput(page).fill('After the phone call');
  await getNoteInput(page).fill('I put it off all week, and it took five minutes.');
  await recordVoiceNote(page);
  await saveNote(page);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureState('voice-note-offline', {
    includesFullHeight: true,
    prepareVariant: () => getButton(page, 'Play voice note').scrollIntoViewIfNeeded(),
  });
});

test('long content', async ({ page, createAccount, openApp, captureState }) => {
  const longName = 'Waiting to hear back about the flat on the far side of town';
  const body = `今天很好 مرحبا Привет 🙂 ${'One more thought before sleep. '.repeat(40)}`;
  const journal = {
    checkIns: [buildCheckIn('2026-09-02', { kind: 'full', stressors: [longName, 'Health'] })],
    notes: [buildNote('2026-09-02', { title: longName, body })],
    habits: [buildHabit({ name: longName })],
  };
  await openApp({ account: await createAccount({ journal }), time: TIME });
  await openDay(page, 'September 2');
  await captureState('long-content', {
    prepareVariant: () => page.getByRole('checkbox').scrollIntoViewIfNeeded(),
  });
});

for (const { stateName, kind, getIndicator } of READ_STATES) {
  test(`${kind} reads`, async ({ page, createAccount, openApp, captureState }) => {
    const account = await createAccount({ journal: { notes: [buildNote('2026-09-02')] } });
    await openApp({ account, time: TIME });
    await waitForBackup(page);
    await restartWithReadFault(page, { kind, collection: 'notes' });
    await openRoute(page, 'DayDetail', { localDate: '2026-09-02' });
    await getIndicator(page).waitFor();
    await captureState(stateName);
  });
}

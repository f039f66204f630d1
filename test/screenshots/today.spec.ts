import { generateJournal } from '../../dev/demo/generateJournal';
import { addDays } from '../../src/domain/localDate';
import { getAreaCard } from '../support/checkInFlow';
import { getFirstSyncProgress, holdFirstSync } from '../support/firstSync';
import { test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { writeNote } from '../support/noteEditor';
import { buildCheckIn, buildImportedCheckIn } from '../support/records';
import { clearReadFault, restartWithReadFault } from '../support/storageFaults';

test('new account', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount({ displayName: 'Demo' }) });
  await getButton(page, 'Quick check-in').waitFor();
  await captureState('new-account', { includesFullHeight: true, includesSmallLargeText: true });
});

test('checked in', async ({ page, today, createAccount, openApp, captureState }) => {
  const journal = generateJournal({ seed: 1, dayCount: 200, lastDate: today });
  await openApp({ account: await createAccount({ journal }) });
  await page.getByText(/patterns? to look at/).waitFor();
  await captureState('checked-in', { includesFullHeight: true, includesSmallLargeText: true });
});

test('unfinished draft, offline, long name', async ({
  page,
  context,
  today,
  createAccount,
  openApp,
  captureState,
}) => {
  const journal = generateJournal({ seed: 2, dayCount: 40, lastDate: addDays(today, -1) });
  const displayName = 'Demo account with a very long nickname';
  await openApp({ account: await createAccount({ journal, displayName }) });
  await page.getByText('Strong history').first().waitFor();
  await context.setOffline(true);
  await getButton(page, 'Low').click();
  await getButton(page, 'Close check-in').click();
  await getButton(page, 'Continue').waitFor();
  await captureState('draft-offline', { includesFullHeight: true });
  await getButton(page, 'Discard').click();
  await captureState('discard-draft');
});

test('area cards', async ({ page, today, createAccount, openApp, captureState }) => {
  const checkIns = [
    ...generateJournal({ seed: 1, dayCount: 20, lastDate: addDays(today, -1) }).checkIns,
    buildCheckIn(today, { sleepHours: 10.5, sleepQuality: 1, energyBalance: 2, focus: 5 }),
  ];
  await openApp({ account: await createAccount({ journal: { checkIns } }) });
  await page.getByText('Moderate history').first().waitFor();
  await captureState('area-cards', {
    includesSmallLargeText: true,
    prepareVariant: () => getAreaCard(page, 'Sleep').evaluate(card => card.scrollIntoView()),
  });
});

test('first sync', async ({ page, today, createAccount, openApp, captureState }) => {
  const journal = generateJournal({ seed: 1, dayCount: 60, lastDate: today });
  await holdFirstSync(page);
  await openApp({ account: await createAccount({ journal }) });
  await getFirstSyncProgress(page).waitFor();
  await captureState('first-sync');
});

test('imported day with only a mood', async ({
  page,
  today,
  createAccount,
  openApp,
  captureState,
}) => {
  const checkIns = [buildImportedCheckIn(today)];
  await openApp({ account: await createAccount({ journal: { checkIns } }) });
  await page.getByText('Answer the remaining questions').waitFor();
  await getFirstSyncProgress(page).waitFor({ state: 'hidden' });
  await captureState('partial-check-in');
});

test.describe('after midnight', () => {
  test.use({ timezoneId: 'UTC' });

  test('with a note draft', async ({ page, createAccount, openApp, captureState }) => {
    await openApp({ account: await createAccount(), time: '2026-03-19T00:30:00Z' });
    await writeNote(page, 'Could not sleep, so I made tea and watched the rain. '.repeat(5));
    await getButton(page, 'Back').click();
    await getButton(page, 'Continue').waitFor();
    await captureState('after-midnight', {
      prepareVariant: () => getButton(page, /^Check in for/).scrollIntoViewIfNeeded(),
    });
  });
});

test('loading and unreadable', async ({ page, today, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount({ journal: { checkIns: [buildCheckIn(today)] } }) });
  await getButton(page, "Edit today's check-in").waitFor();
  await restartWithReadFault(page, { kind: 'pending', collection: 'checkIns' });
  await getHeading(page, 'Today').waitFor();
  await captureState('loading');
  await restartWithReadFault(page, { kind: 'rejected', collection: 'checkIns' });
  await getButton(page, 'Try again').waitFor();
  await captureState('read-error');
  await clearReadFault(page);
  await getButton(page, 'Try again').click();
  await getButton(page, "Edit today's check-in").waitFor();
});

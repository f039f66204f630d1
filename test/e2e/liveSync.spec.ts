import { generateJournal } from '../../dev/demo/generateJournal';
import { completeQuickCheckIn } from '../support/checkInFlow';
import { getFirstSyncProgress, holdFirstSync } from '../support/firstSync';
import { expect, test } from '../support/fixtures';
import { getCalendarDay, openDay, openHistory, requestCheckInDeletion } from '../support/history';
import { getButton } from '../support/locators';
import { openTab } from '../support/navigation';
import { getNoteInput, openSavedNote, saveNote } from '../support/noteEditor';
import { buildNote } from '../support/records';
import { expectServerRecords } from '../support/serverRecords';
import { waitForBackup, waitForSyncState } from '../support/syncState';

test('a save and a deletion appear live on a second device', async ({
  page,
  createAccount,
  openApp,
  openSecondDevice,
}) => {
  const account = await createAccount();
  await openApp({ account });
  const secondPage = await openSecondDevice({ account });
  await waitForBackup(secondPage);
  await openHistory(secondPage);

  await completeQuickCheckIn(page, 'Great');
  await expect(getCalendarDay(secondPage, 'Today')).toHaveAccessibleName(/mood Great$/);

  await openDay(page, 'Today');
  await requestCheckInDeletion(page);
  await getButton(page, 'Delete').click();
  await expect(getCalendarDay(secondPage, 'Today')).toHaveAccessibleName(/no check-in$/);
});

test('an offline check-in yields to a later one from another device', async ({
  page,
  context,
  createAccount,
  openApp,
  openSecondDevice,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await waitForBackup(page);
  await context.setOffline(true);
  await openTab(page, 'Today');
  await completeQuickCheckIn(page, 'Low');
  await waitForSyncState(page, '1 change waiting to back up');
  const secondPage = await openSecondDevice({ account });
  await completeQuickCheckIn(secondPage, 'Good');
  await expectServerRecords(account, '/checkins', [{ mood: 4 }]);

  await context.setOffline(false);

  for (const devicePage of [page, secondPage]) {
    await waitForBackup(devicePage);
    await openHistory(devicePage);
    await expect(getCalendarDay(devicePage, 'Today')).toHaveAccessibleName(/mood Good$/);
  }
  await expectServerRecords(account, '/checkins', [{ mood: 4 }]);
});

test('concurrent edits of a note leave both texts on both devices', async ({
  page,
  context,
  today,
  createAccount,
  openApp,
  openSecondDevice,
}) => {
  const notes = [buildNote(today, { body: 'Original text' })];
  const account = await createAccount({ journal: { notes } });
  await openApp({ account });
  await openSavedNote(page, 'Original text');
  await context.setOffline(true);
  await getNoteInput(page).fill('Written offline');
  await saveNote(page);
  const secondPage = await openSecondDevice({ account });
  await openSavedNote(secondPage, 'Original text');
  await getNoteInput(secondPage).fill('Written online');
  await saveNote(secondPage);
  await expectServerRecords(account, '/notes', [{ body: 'Written online' }]);

  await context.setOffline(false);

  for (const devicePage of [page, secondPage]) {
    await expect(getButton(devicePage, 'Today Written online')).toBeVisible();
    await expect(
      getButton(devicePage, 'Today Copy from another device Written offline'),
    ).toBeVisible();
    await expect(getButton(devicePage, /Written/)).toHaveCount(2);
  }
});

test('a first sync shows progress, with recent days ready before it ends', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const journal = generateJournal({ seed: 1, dayCount: 60, lastDate: today });
  const releaseFirstSync = await holdFirstSync(page);
  await openApp({ account: await createAccount({ journal }) });

  const progressBar = getFirstSyncProgress(page);
  await expect(progressBar).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await openHistory(page);
  await expect(progressBar).toBeVisible();
  await expect(getCalendarDay(page, 'Today')).toHaveAccessibleName(/mood/);

  releaseFirstSync();
  await expect(progressBar).toBeHidden();
});

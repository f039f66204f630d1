import { generateJournal } from '../../dev/demo/generateJournal';
import { addDays } from '../../src/domain/localDate';
import { getButton } from '../support/checkInFlow';
import { test } from '../support/fixtures';

test('new account', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount({ displayName: 'Demo' }) });
  await getButton(page, 'Quick check-in').waitFor();
  await captureState('new-account', { includesFullHeight: true });
});

test('checked in', async ({ page, today, createAccount, openApp, captureState }) => {
  const journal = generateJournal({ seed: 1, dayCount: 200, lastDate: today });
  await openApp({ account: await createAccount({ journal }) });
  await page.getByText('Strong history').first().waitFor();
  await captureState('checked-in', { includesFullHeight: true });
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

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  getNoteInput,
  getTitleInput,
  openSavedNote,
  saveNote,
  writeNote,
} from '../support/noteEditor';
import { buildNote } from '../support/records';
import { expectServerRecords } from '../support/serverRecords';
import { setStorageFull } from '../support/storageFaults';

test.describe('across midnight', () => {
  test.use({ timezoneId: 'UTC' });

  test('a note opened at 23:58 and saved at 00:02 is one note on its first date', async ({
    page,
    createAccount,
    openApp,
  }) => {
    const account = await createAccount();
    await openApp({ account, time: '2026-03-10T23:58:00Z' });
    await writeNote(page, 'Before midnight.');
    await page.clock.fastForward('04:00');
    await getNoteInput(page).pressSequentially(' And after.');
    await saveNote(page);

    await expect(page.getByText('Wednesday, March 11')).toBeVisible();
    await expectServerRecords(account, '/notes', [
      { localDate: '2026-03-10', body: 'Before midnight. And after.' },
    ]);
  });
});

test('with the keyboard open, the caret and Save stay visible and 40 lines are kept', async ({
  page,
  createAccount,
  openApp,
}) => {
  const KEYBOARD_HEIGHT = 300;
  const text = Array.from({ length: 40 }, (_, index) => index + 1).join('\n');
  await openApp({ account: await createAccount() });
  await getButton(page, 'Write a note').click();
  await page.setViewportSize({ width: 360, height: 640 - KEYBOARD_HEIGHT });
  const input = getNoteInput(page);
  await input.pressSequentially(text);

  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await expect(input).toBeInViewport({ ratio: 1 });
  const { visibleHeight, heightBelowFold } = await input.evaluate(element => ({
    visibleHeight: element.clientHeight,
    heightBelowFold: element.scrollHeight - element.scrollTop - element.clientHeight,
  }));
  expect(visibleHeight).toBeGreaterThan(100);
  expect(heightBelowFold).toBeLessThan(10);

  await page.setViewportSize({ width: 360, height: 640 });
  await getButton(page, 'Back').click();
  await getButton(page, 'Write a note').click();
  await expect(input).toHaveValue(text);
});

test('a draft survives a restart, and Today offers it until it is saved', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await writeNote(page, 'Half a thought');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await page.reload();
  await getButton(page, 'Continue').click();
  await getTitleInput(page).fill('Evening');
  await saveNote(page);

  await expectServerRecords(account, '/notes', [{ title: 'Evening', body: 'Half a thought' }]);
  await expect(page.getByText('Unfinished note')).toBeHidden();
});

test('a draft is discarded from Today after confirmation', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await writeNote(page, 'Half a thought');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard draft').click();
  await expect(page.getByText('Unfinished note')).toBeHidden();

  await getButton(page, 'Write a note').click();
  await expect(getNoteInput(page)).toHaveValue('');
});

test('an empty note is refused', async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount() });
  await writeNote(page, ' ');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('Write a few words');
});

test('text past the limit is refused and not truncated', async ({
  page,
  createAccount,
  openApp,
}) => {
  const text = '🙂'.repeat(10_001);
  await openApp({ account: await createAccount() });
  await writeNote(page, text);

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('1 over the limit of 10,000');
  await expect(getNoteInput(page)).toHaveValue(text);
});

test('with full storage the text stays on screen, and saves once there is space', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await writeNote(page, 'Worth');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await setStorageFull(page, true);
  await getNoteInput(page).fill('Worth keeping');
  await expect(page.getByText('Draft not saved')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('out of space');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await setStorageFull(page, false);
  await saveNote(page);

  await expectServerRecords(account, '/notes', [{ body: 'Worth keeping' }]);
});

test('a note changed on another device while open here loses neither text', async ({
  page,
  today,
  createAccount,
  openApp,
  openSecondDevice,
}) => {
  const account = await createAccount({ journal: { notes: [buildNote(today)] } });
  await openApp({ account });
  await openSavedNote(page, 'A quiet evening');
  await getNoteInput(page).fill('From the first phone');
  const secondPage = await openSecondDevice({ account });
  await openSavedNote(secondPage, 'A quiet evening');
  await getNoteInput(secondPage).fill('From the second phone');
  await saveNote(secondPage);
  await expectServerRecords(account, '/notes', [{ body: 'From the second phone' }]);

  await saveNote(page);

  await expect(page.getByRole('button', { name: /From the first phone/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Copy from another device/ })).toContainText(
    'From the second phone',
  );
});

test('a saved note is deleted after confirmation', async ({
  page,
  today,
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ journal: { notes: [buildNote(today)] } });
  await openApp({ account });
  await openSavedNote(page, 'A quiet evening');
  await getButton(page, 'Delete note').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete note' }).click();

  await expectServerRecords(account, '/notes', [{ deletedAt: expect.any(String) }]);
  await expect(getNoteInput(page)).toBeHidden();
});

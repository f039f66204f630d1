import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { loseFirstWriteResponses } from '../support/networkFaults';
import {
  expectPlayback,
  openSavedNote,
  RECORDING_FIELDS,
  recordVoiceNote,
  saveNote,
  startRecording,
  writeNote,
} from '../support/noteEditor';
import { expectServerRecords } from '../support/serverRecords';

test('acceptance check 7: a voice note saved offline is uploaded and plays on a second device', async ({
  page,
  context,
  createAccount,
  openApp,
  openSecondDevice,
}) => {
  const account = await createAccount();
  await openApp({ account });
  const secondPage = await openSecondDevice({ account });
  await context.setOffline(true);
  await writeNote(page, 'Thoughts from the plane');
  await recordVoiceNote(page, 2);
  await saveNote(page);
  await openSavedNote(page, 'Thoughts from the plane');
  await expect(page.getByText(/^Saved on this phone/)).toBeVisible();
  await expectPlayback(page);
  await expectServerRecords(account, '/notes', []);

  await context.setOffline(false);

  await expect(page.getByText(/^Saved on this phone/)).toBeHidden();
  await openSavedNote(secondPage, 'Thoughts from the plane');
  await expectPlayback(secondPage);
});

test('a refused upload keeps the note playable, and other devices show "Still uploading"', async ({
  page,
  backend,
  createAccount,
  openApp,
  openSecondDevice,
}) => {
  const account = await createAccount();
  await page.route(`${backend.apiUrl}/audio`, route =>
    route.fulfill({ status: 413, json: { code: 'too_large', message: 'The limit is 15 MB.' } }),
  );
  await openApp({ account });
  await writeNote(page, 'Kept here');
  await recordVoiceNote(page);
  const refusal = page.waitForResponse(`${backend.apiUrl}/audio`);
  await saveNote(page);
  await refusal;

  await openSavedNote(page, 'Kept here');
  await expect(page.getByText(/^Saved on this phone/)).toBeVisible();
  await expectPlayback(page);
  const secondPage = await openSecondDevice({ account });
  await openSavedNote(secondPage, 'Kept here');
  await expect(secondPage.getByText('Still uploading')).toBeVisible();
});

test('a purged recording is reported as deleted, and plays once a phone has uploaded it again', async ({
  page,
  context,
  createAccount,
  openApp,
  openSecondDevice,
  queryDatabase,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await writeNote(page, 'Revived');
  await recordVoiceNote(page, 2);
  const upload = page.waitForResponse('**/audio');
  await saveNote(page);
  await upload;
  await context.setOffline(true);
  await queryDatabase('UPDATE recordings SET is_purged = true WHERE user_id = $1', [account.id]);

  const secondPage = await openSecondDevice({ account });
  await openSavedNote(secondPage, 'Revived');
  await expect(secondPage.getByText('This recording was deleted earlier')).toBeVisible();

  await context.setOffline(false);
  await expectPlayback(secondPage);
});

test('Save twice while recording, with lost responses, gives one note and one file', async ({
  page,
  backend,
  createAccount,
  openApp,
  queryDatabase,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await loseFirstWriteResponses(page);
  const uploads: unknown[] = [];
  page.on('response', response => {
    if (response.url() === `${backend.apiUrl}/audio`) uploads.push(response);
  });
  await getButton(page, 'Write a note').click();
  await startRecording(page);

  await getButton(page, 'Save').dblclick();

  await expect.poll(() => uploads.length).toBe(2);
  await expectServerRecords(account, '/notes', [{ body: 'Voice note', ...RECORDING_FIELDS }]);
  const rows = await queryDatabase('SELECT id FROM recordings WHERE user_id = $1', [account.id]);
  expect(rows).toHaveLength(1);
});

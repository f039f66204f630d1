import { randomUUID } from 'node:crypto';

import { test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import {
  denyMicrophone,
  getNoteInput,
  getTitleInput,
  openSavedNote,
  recordVoiceNote,
  startRecording,
  startReflectionRecording,
  writeNote,
} from '../support/noteEditor';
import { openRoute } from '../support/openRoute';
import { buildNote } from '../support/records';
import { READ_STATES, restartWithReadFault, setStorageFull } from '../support/storageFaults';
import { waitForBackup } from '../support/syncState';

const TITLE = 'Soup on the balcony';
const BODY =
  'It was too cold for it, so we sat outside in coats and let the bowls warm our hands. Nobody looked at a phone until the streetlights came on.';

test('writing and recording', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Write a note').click();
  await captureState('new');
  await getTitleInput(page).fill(TITLE);
  await getNoteInput(page).fill(BODY);
  await startRecording(page, 3);
  await getButton(page, 'Pause recording').click();
  await captureState('recording-paused');
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Play voice note').waitFor();
  await page.getByRole('slider').click();
  await captureState('recorded');
  await getButton(page, 'Discard draft').click();
  await captureState('discard-draft');
  await getButton(page, 'Keep it').click();
  await getButton(page, 'Back').click();
  await captureState('draft-on-today', {
    prepareVariant: () => getButton(page, 'Continue').scrollIntoViewIfNeeded(),
  });
});

test('refusals', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await writeNote(page, BODY);
  await denyMicrophone(page);
  await getButton(page, /^Record a voice note/).click();
  await captureState('microphone-denied');
  await getButton(page, 'Open settings').click();
  await getButton(page, 'Allow').click();
  await startRecording(page);
  await setStorageFull(page, true);
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Try again').waitFor();
  await captureState('storage-full');
});

test('in a full reflection', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await startReflectionRecording(page);
  await getButton(page, 'Pause recording').click();
  await captureState('reflection-recording');
});

test('a saved note', async ({ page, context, today, createAccount, openApp, captureState }) => {
  const note = buildNote(today, {
    title: 'What made the hardest part of last week a little easier to carry?',
    body: BODY,
    audioKey: randomUUID(),
    audioSeconds: 42,
  });
  await openApp({ account: await createAccount({ journal: { notes: [note] } }) });
  await openSavedNote(page, 'What made the hardest part');
  await page.getByText('Still uploading').waitFor();
  await captureState('still-uploading');
  await context.setOffline(true);
  await getNoteInput(page).fill(`${BODY}\n\n`.repeat(72));
  await captureState('too-long-offline');
});

test('a lost recording and failed playback', async ({
  page,
  createAccount,
  openApp,
  captureState,
}) => {
  await openApp({ account: await createAccount() });
  await writeNote(page, BODY);
  await startRecording(page, 2);
  await page.reload();
  await getButton(page, 'Continue').click();
  await captureState('recording-lost');
  await recordVoiceNote(page);
  await page.evaluate(() => {
    HTMLMediaElement.prototype.play = () => Promise.reject(new Error('Unsupported source'));
  });
  await getButton(page, 'Play voice note').click();
  await captureState('playback-failed');
});

test('a deleted note', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await openRoute(page, 'NoteEditor', { noteId: randomUUID() });
  await getHeading(page, 'This note is gone').waitFor();
  await captureState('gone');
});

for (const { stateName, kind, getIndicator } of READ_STATES) {
  test(`${kind} reads`, async ({ page, today, createAccount, openApp, captureState }) => {
    const note = buildNote(today);
    await openApp({ account: await createAccount({ journal: { notes: [note] } }) });
    await waitForBackup(page);
    await restartWithReadFault(page, { kind, collection: 'notes' });
    await openRoute(page, 'NoteEditor', { noteId: note.id });
    await getIndicator(page).waitFor();
    await captureState(stateName);
  });
}

test('a draft that cannot be stored', async ({ page, createAccount, openApp, captureState }) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Write a note').click();
  await setStorageFull(page, true);
  await getNoteInput(page).fill(BODY);
  await page.getByText('Draft not saved').waitFor();
  await captureState('draft-not-saved');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').waitFor();
  await captureState('leave');
});

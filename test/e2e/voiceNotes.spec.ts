import type { Page } from '@playwright/test';

import { saveCheckIn } from '../support/checkInFlow';
import { setAppStatus } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import {
  denyMicrophone,
  expectPlayback,
  getNoteInput,
  RECORDING_FIELDS,
  recordVoiceNote,
  saveNote,
  startRecording,
  startReflectionRecording,
  writeNote,
} from '../support/noteEditor';
import { expectServerRecords } from '../support/serverRecords';
import { submitSignIn } from '../support/signIn';
import { setStorageFull } from '../support/storageFaults';

function isKeptAwake(page: Page): Promise<boolean> {
  return page.evaluate(() => window.previewControls.isKeptAwake());
}

test('the screen stays on while recording, and locking the phone keeps the recording', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Write a note').click();
  await startRecording(page, 2);
  expect(await isKeptAwake(page)).toBe(true);

  await setAppStatus(page, 'background');

  await expect(page.getByText('Recording was interrupted')).toBeVisible();
  await expect(page.getByText('Draft saved')).toBeVisible();
  expect(await isKeptAwake(page)).toBe(false);
  await page.reload();
  await getButton(page, 'Continue').click();
  await expectPlayback(page);
});

test('the meter follows the microphone, and a paused recording resumes', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Write a note').click();
  await startRecording(page);
  const countBarHeights = () =>
    page
      .getByTestId('level-meter')
      .evaluate(meter => new Set([...meter.children].map(bar => bar.clientHeight)).size);
  await expect.poll(countBarHeights).toBeGreaterThan(1);

  await getButton(page, 'Pause recording').click();
  await expect(page.getByRole('timer')).toContainText('Paused');
  const pausedTime = (await page.getByRole('timer').innerText()).slice(0, 4);
  await getButton(page, 'Resume recording').click();

  await expect(page.getByRole('timer')).not.toContainText(pausedTime);
});

test('going back while recording keeps the recording as a draft', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Write a note').click();
  await startRecording(page);

  await getButton(page, 'Back').click();

  await getButton(page, 'Continue').click();
  await expectPlayback(page);
});

test('a recording in progress outlives a revoked session', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await getButton(page, 'Write a note').click();
  await startRecording(page, 2);
  await account.request('POST', '/auth/signout');
  await getHeading(page, 'Welcome back').waitFor();

  await submitSignIn(page, account);
  await getButton(page, 'Continue').click();

  await expectPlayback(page);
});

test('a recording cut off by a crash is reported, and the text is kept', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await writeNote(page, 'Still here.');
  await startRecording(page, 2);

  await page.reload();
  await getButton(page, 'Continue').click();

  await expect(page.getByText('closed before your recording could be kept')).toBeVisible();
  await expect(getNoteInput(page)).toHaveValue('Still here.');
});

test('the recorder can be reached in a short window', async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Write a note').click();
  await page.setViewportSize({ width: 360, height: 420 });

  await getButton(page, 'Show voice note controls').click();
  await recordVoiceNote(page);

  await expect(getButton(page, 'Play voice note')).toBeInViewport();
});

test('a tap on the seek bar moves the position', async ({ page, createAccount, openApp }) => {
  await openApp({ account: await createAccount() });
  await getButton(page, 'Write a note').click();
  await recordVoiceNote(page, 2);
  const slider = page.getByRole('slider');
  const durationSeconds = Number(await slider.getAttribute('aria-valuemax'));
  const { width } = (await slider.boundingBox())!;

  await slider.click({ position: { x: (width * 1.5) / durationSeconds, y: 20 } });

  await expect(slider).toHaveAttribute('aria-valuenow', '1');
});

test('deleting a voice note asks first and keeps the text', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await writeNote(page, 'Only words');
  await recordVoiceNote(page);
  await getButton(page, 'Delete voice note').click();
  await getButton(page, 'Delete recording').click();
  await expect(getButton(page, /^Record a voice note/)).toBeVisible();
  await saveNote(page);

  await expectServerRecords(account, '/notes', [{ body: 'Only words', audioKey: null }]);
});

test('a denied microphone is explained, and works after a visit to settings', async ({
  page,
  createAccount,
  openApp,
}) => {
  await openApp({ account: await createAccount() });
  await denyMicrophone(page);
  await getButton(page, 'Write a note').click();
  await getButton(page, /^Record a voice note/).click();
  await expect(page.getByText('allow Evenday to use the microphone')).toBeVisible();

  await getButton(page, 'Open settings').click();
  await getButton(page, 'Allow').click();

  await expect(getButton(page, 'Open settings')).toBeHidden();
  await recordVoiceNote(page);
});

test('a recording that meets full storage is saved once there is space', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await openApp({ account });
  await getButton(page, 'Write a note').click();
  await startRecording(page);
  await setStorageFull(page, true);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Your recording isn’t saved yet');
  await expect(getNoteInput(page)).toBeVisible();

  await setStorageFull(page, false);
  await saveNote(page);

  await expectServerRecords(account, '/notes', [RECORDING_FIELDS]);
});

test.describe('in a full reflection, a recording in progress', () => {
  test('is saved as a note by Save', async ({ page, today, createAccount, openApp }) => {
    const account = await createAccount();
    await openApp({ account });
    await startReflectionRecording(page);

    await saveCheckIn(page);

    await expectServerRecords(account, '/notes', [
      { localDate: today, body: 'Voice note', ...RECORDING_FIELDS },
    ]);
  });

  const buttonNamesByAction = {
    Support: ["I'd like support options", 'Close'],
    Back: ['Previous question', 'Next'],
    Close: ['Close check-in', 'Continue'],
  };
  for (const [name, buttonNames] of Object.entries(buttonNamesByAction)) {
    test(`is kept by ${name}`, async ({ page, createAccount, openApp }) => {
      await openApp({ account: await createAccount() });
      await startReflectionRecording(page);

      for (const buttonName of buttonNames) await getButton(page, buttonName).click();

      await expectPlayback(page);
    });
  }
});

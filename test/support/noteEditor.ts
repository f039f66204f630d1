import { expect, type Locator, type Page } from '@playwright/test';

import { answerQuestions } from './checkInFlow';
import { openHistory } from './history';
import { getButton, getField } from './locators';

/** Matches the fields of a server note that has a recording. */
export const RECORDING_FIELDS = { audioKey: expect.any(String), audioSeconds: expect.any(Number) };

export function getNoteInput(page: Page): Locator {
  return getField(page, 'Note');
}

export function getTitleInput(page: Page): Locator {
  return getField(page, 'Title');
}

/** Starts on Today. */
export async function writeNote(page: Page, body: string): Promise<void> {
  await getButton(page, 'Write a note').click();
  await getNoteInput(page).fill(body);
}

export async function saveNote(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(getNoteInput(page)).toBeHidden();
}

/** Starts on any tab, and opens the note that shows `text` from History's list of notes. */
export async function openSavedNote(page: Page, text: string): Promise<void> {
  await openHistory(page, 'Notes');
  await page.getByRole('button', { name: new RegExp(text) }).click();
  await expect(getNoteInput(page)).toBeVisible();
}

/** Returns while still recording, once `minSeconds` have been recorded. */
export async function startRecording(page: Page, minSeconds = 1): Promise<void> {
  await getButton(page, /^Record a voice note/).click();
  const readSeconds = async () => Number((await page.getByRole('timer').innerText()).slice(2, 4));
  await expect.poll(readSeconds).toBeGreaterThanOrEqual(minSeconds);
}

export async function recordVoiceNote(page: Page, minSeconds?: number): Promise<void> {
  await startRecording(page, minSeconds);
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Play voice note')).toBeEnabled();
}

/** Starts on Today, with no check-in and no habits. */
export async function startReflectionRecording(page: Page): Promise<void> {
  await getButton(page, 'Full reflection').click();
  await answerQuestions(page);
  await getButton(page, 'Next').click();
  await getButton(page, 'Next').click();
  await startRecording(page);
}

/** Presses play and waits until the browser's audio element has advanced. */
export async function expectPlayback(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    delete document.body.dataset.playedSeconds;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('timeupdate', () => {
        document.body.dataset.playedSeconds = String(this.currentTime);
      });
      return play.call(this);
    };
  });
  await getButton(page, 'Play voice note').click();
  await page.waitForFunction(() => Number(document.body.dataset.playedSeconds) > 0.5);
}

export async function denyMicrophone(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.previewControls.microphonePermission.status = 'denied';
  });
}

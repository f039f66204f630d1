import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

export async function chooseImportFile(page: Page, name: string, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose|Import) (a|another) file$/ }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Presses `buttonName` and returns the file that reaches the preview's share sheet, a download. */
export async function shareFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Returns the text of each page of `pdf`, in reading order, with whitespace collapsed. */
export function readPdfPages(pdf: Buffer): string[] {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map(pageText => pageText.replace(/\s+/g, ' '));
}

export async function shareReport(page: Page) {
  await page.getByRole('button', { name: 'Preview report' }).click();
  await expect(page.getByText(/^\d+ pages? · /)).toBeVisible({ timeout: 60_000 });
  const file = await shareFile(page, 'Share PDF');
  const pages = readPdfPages(file.content);
  return { ...file, pages, text: pages.join(' ') };
}

import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../dev/findChromium';
import { FULL_HEIGHT_SUFFIX, SCREENSHOT_DIRECTORY } from './screenshots';

const CELL_WIDTH = 300;
const MAX_COLUMN_COUNT = 6;

/** Returns the images written since `startTime`, grouped by state, in the order of capture. */
function listNewImages(directory: string, startTime: number): string[] {
  const images = readdirSync(directory)
    .map(name => ({ name, time: statSync(path.join(directory, name)).mtimeMs }))
    .filter(({ name, time }) => time >= startTime && !name.endsWith(FULL_HEIGHT_SUFFIX))
    .sort((first, second) => first.time - second.time);
  const stateNames = new Set(images.map(({ name }) => name.split('.')[0]));
  return [...stateNames].flatMap(stateName =>
    images
      .filter(({ name }) => name.startsWith(`${stateName}.`))
      .map(({ name }) => path.join(directory, name)),
  );
}

function renderSheet(imagePaths: string[]): string {
  const columnCount = Math.min(MAX_COLUMN_COUNT, imagePaths.length);
  const figures = imagePaths.map(
    imagePath => `<figure>
      <figcaption>${path.basename(imagePath, '.png')}</figcaption>
      <img src="data:image/png;base64,${readFileSync(imagePath, 'base64')}" />
    </figure>`,
  );
  return `<style>
    body { display: grid; grid-template-columns: repeat(${columnCount}, ${CELL_WIDTH}px); gap: 12px;
      width: max-content; margin: 0; padding: 12px; background: #444450; color: white;
      font: 15px/24px sans-serif; }
    figure { margin: 0; }
    img { display: block; width: 100%; }
  </style>${figures.join('')}`;
}

/** Writes `screenshots/NAME.png` for each spec file that wrote images since `startTime`. */
export async function writeContactSheets(startTime: number): Promise<void> {
  if (!existsSync(SCREENSHOT_DIRECTORY)) return;
  const sheets = readdirSync(SCREENSHOT_DIRECTORY, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => path.join(SCREENSHOT_DIRECTORY, entry.name))
    .map(directory => ({ directory, imagePaths: listNewImages(directory, startTime) }))
    .filter(sheet => sheet.imagePaths.length > 0);
  if (sheets.length === 0) return;

  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { directory, imagePaths } of sheets) {
      await page.setContent(`<!doctype html>${renderSheet(imagePaths)}`);
      await page.locator('body').screenshot({ path: `${directory}.png` });
    }
  } finally {
    await browser.close();
  }
}

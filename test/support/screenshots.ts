import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../dev/paths';
import { findAccessibilityViolations } from './accessibility';

export const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
export const FULL_HEIGHT_SUFFIX = '.full.png';

export interface CaptureOptions {
  /** Also writes one image that is tall enough for all the scrollable content. */
  includesFullHeight?: boolean;
  /** Also writes the small screen with 200% text. */
  includesSmallLargeText?: boolean;
  /** Runs before each image, for example to scroll an element into view. */
  prepareVariant?(): Promise<unknown>;
}

interface Variant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  textScale: number;
}

const LIGHT: Variant = {
  name: 'light',
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  textScale: 1,
};
const COLOR_VARIANTS: Variant[] = [LIGHT, { ...LIGHT, name: 'dark', colorScheme: 'dark' }];
const SMALL: Variant = { ...LIGHT, name: 'small', viewport: { width: 320, height: 568 } };
const LARGE_TEXT: Variant = { ...LIGHT, name: 'large-text', textScale: 2 };
const SIZE_VARIANTS = [SMALL, LARGE_TEXT].flatMap((variant): Variant[] => [
  variant,
  { ...variant, name: `${variant.name}-dark`, colorScheme: 'dark' },
]);
const SMALL_LARGE_TEXT: Variant = { ...SMALL, name: 'small-large-text', textScale: 2 };
const MAX_FULL_HEIGHT = 4_000;

/** Waits until the document stops changing. A looping animation ends the wait by timeout. */
async function waitForStableDocument(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 6;
    const MAX_FRAME_COUNT = 60;
    let previousHtml = '';
    let unchangedFrameCount = 0;
    for (let frame = 0; frame < MAX_FRAME_COUNT; frame++) {
      await new Promise(requestAnimationFrame);
      const html = document.body.innerHTML;
      unchangedFrameCount = html === previousHtml ? unchangedFrameCount + 1 : 0;
      if (unchangedFrameCount === STABLE_FRAME_COUNT) return;
      previousHtml = html;
    }
  });
}

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('textscalechange', { detail })),
    variant.textScale,
  );
  await waitForStableDocument(page);
}

function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .filter(element => !element.closest('[aria-hidden="true"], [inert]'))
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/** Writes each variant of the current screen, checks it with axe-core, and restores the first. */
export async function captureState(
  page: Page,
  specPath: string,
  stateName: string,
  options: CaptureOptions = {},
): Promise<void> {
  const basePath = path.join(SCREENSHOT_DIRECTORY, path.basename(specPath, '.spec.ts'), stateName);
  const variants = [...COLOR_VARIANTS, ...(process.env.QUICK_SCREENSHOTS ? [] : SIZE_VARIANTS)];
  if (options.includesSmallLargeText) variants.push(SMALL_LARGE_TEXT);
  // A touch screen has no pointer that hovers over the last control.
  await page.mouse.move(0, 0);

  for (const variant of variants) {
    await applyVariant(page, variant);
    await options.prepareVariant?.();
    await page.screenshot({ path: `${basePath}.${variant.name}.png` });
    if (COLOR_VARIANTS.includes(variant)) {
      const violations = await findAccessibilityViolations(page);
      expect.soft(violations, `axe-core on ${stateName}, ${variant.name}`).toEqual([]);
    }
  }
  await applyVariant(page, LIGHT);

  if (options.includesFullHeight) {
    const overflow = await measureScrollOverflow(page);
    const height = Math.min(MAX_FULL_HEIGHT, LIGHT.viewport.height + overflow);
    await applyVariant(page, { ...LIGHT, viewport: { ...LIGHT.viewport, height } });
    await page.screenshot({ path: basePath + FULL_HEIGHT_SUFFIX });
    await applyVariant(page, LIGHT);
  }
}

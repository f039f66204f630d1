import type { Locator } from '@playwright/test';

import { LEVEL_LABELS } from '../../src/domain/areas';
import { listAnswerControls } from '../support/checkInFlow';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ createAccount, openApp }) => {
  await openApp({ account: await createAccount(), path: '/?textScale=2' });
});

/** Expects that `control` can be scrolled wholly into view and tapped, with no text cut off. */
async function expectUsable(control: Locator): Promise<void> {
  await control.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await expect(control).toBeInViewport({ ratio: 0.99 });
  await control.click({ trial: true });
  const overflowingTexts = await control.evaluate(element =>
    [element, ...element.querySelectorAll('[dir]')]
      .filter(part => part.scrollWidth > part.clientWidth + 1)
      .map(part => part.textContent),
  );
  expect(overflowingTexts).toEqual([]);
}

test('at 200% text, every control on Today can be read and tapped', async ({ page }) => {
  const names = [
    ...Object.values(LEVEL_LABELS.mood),
    'Quick check-in',
    'Full reflection',
    'Support',
  ];

  for (const name of names) await expectUsable(getButton(page, name));
});

test('at 200% text, every answer and the support link can be read and tapped', async ({ page }) => {
  await getButton(page, 'Quick check-in').click();

  for (const nextControl of [page.getByRole('radio').first(), ...listAnswerControls(page)]) {
    await nextControl.waitFor();
    for (const answer of await page.getByRole('radio').all()) await expectUsable(answer);
    await expectUsable(getButton(page, "I'd like support options"));
    await nextControl.click();
  }
  await expectUsable(getButton(page, 'Save'));
});

test('at 200% text, every way to reach support can be read and tapped', async ({ page }) => {
  await getButton(page, 'Support').click();
  const actions = getButton(page, /^(Call|Text|Open|Visit)\b/);
  await actions.first().waitFor();

  for (const action of await actions.all()) await expectUsable(action);
  await expectUsable(getButton(page, 'Close'));
});

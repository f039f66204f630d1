import { expect, type Page } from '@playwright/test';
import { TOTP } from 'otpauth';

import type { ApiAccount } from '../../dev/demo/apiAccount';
import { getButton } from './locators';

const TOTP_STEP_MS = 30_000;

/** The server accepts a step once, so a second code in a test needs `stepOffset` 1. */
export function generateCode(secret: string, stepOffset = 0): string {
  const timestamp = Date.now() + stepOffset * TOTP_STEP_MS;
  return new TOTP({ secret }).generate({ timestamp });
}

export async function enableTwoFactor(account: ApiAccount) {
  const { secret } = await account.request<{ secret: string }>('POST', '/auth/2fa/setup');
  const { recoveryCodes } = await account.request<{ recoveryCodes: [string, ...string[]] }>(
    'POST',
    '/auth/2fa/enable',
    { password: account.password, code: generateCode(secret) },
  );
  return { secret, recoveryCodes };
}

/** Starts on the two-factor setup screen. */
export async function readSetupKey(page: Page): Promise<string> {
  const groupedKey = await page.getByText(/^([A-Z2-7]{4} ){7}[A-Z2-7]{4}$/).innerText();
  return groupedKey.replaceAll(' ', '');
}

export async function removePasscode(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.previewControls.hasPasscode = false;
  });
}

/** Starts on the App lock screen. */
export async function enableAppLock(page: Page): Promise<void> {
  const lockSwitch = page.getByRole('switch', { name: 'Lock Evenday' });
  await lockSwitch.click();
  await getButton(page, 'Authenticate').click();
  await expect(lockSwitch).toBeChecked();
}

import type { CDPSession, Page } from '@playwright/test';

import type { ApiAccount } from '../../dev/demo/apiAccount';
import { TOKEN_STORAGE_KEY } from '../../dev/standIns/device';

export interface LaunchOptions {
  /** Without an account, the app opens signed out. */
  account?: Pick<ApiAccount, 'token'>;
  /** A deep link, such as `/reset-password?token=abc`. */
  path?: string;
  /** An ISO 8601 instant from which the device's clock runs. Change it later with `page.clock`. */
  time?: string;
}

const cdpSessions = new WeakMap<Page, CDPSession>();

/** Changes the time zone of `page`, also while the app is running. */
export async function setTimeZone(page: Page, timezoneId: string): Promise<void> {
  // Only the session that set an override may change it.
  const session = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, session);
  await session.send('Emulation.setTimezoneOverride', { timezoneId });
}

/** Writes `token` once, so that a sign-out survives a reload. */
async function storeToken(page: Page, token: string): Promise<void> {
  await page.route('/blank', route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.unroute('/blank');
  await page.evaluate(entry => localStorage.setItem(entry.key, entry.token), {
    key: TOKEN_STORAGE_KEY,
    token,
  });
}

export async function launchApp(page: Page, options: LaunchOptions = {}): Promise<void> {
  if (options.account) await storeToken(page, options.account.token);
  if (options.time) await page.clock.install({ time: options.time });
  await page.goto(options.path ?? '/');
  await page.locator('.status-bar').waitFor({ timeout: 60_000 });
}

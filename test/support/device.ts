import { randomUUID } from 'node:crypto';

import type { CDPSession, Page } from '@playwright/test';

import type { ApiAccount } from '../../dev/demo/apiAccount';
import type { AppStatus } from '../../src/platform';
import type { User } from '../../src/services/api/account';

export interface LaunchOptions {
  /** Without an account, the app opens signed out. */
  account?: ApiAccount;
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

async function setLaunchSession(page: Page, account: ApiAccount): Promise<void> {
  const session = { token: account.token, user: await account.request<User>('GET', '/account') };
  await page.addInitScript(
    ({ session, launchId }) => {
      // The session applies to one page load, so that a sign-out survives a reload.
      if (!location.protocol.startsWith('http') || sessionStorage.getItem(launchId)) return;
      sessionStorage.setItem(launchId, 'used');
      window.launchSession = session;
    },
    { session, launchId: randomUUID() },
  );
}

export async function launchApp(page: Page, options: LaunchOptions = {}): Promise<void> {
  if (options.account) await setLaunchSession(page, options.account);
  if (options.time) await page.clock.install({ time: options.time });
  await page.goto(options.path ?? '/');
  await page.locator('.status-bar').waitFor({ timeout: 60_000 });
}

export async function setAppStatus(page: Page, status: AppStatus): Promise<void> {
  await page.evaluate(value => window.previewControls.setAppStatus(value), status);
}

/** Sends the app to the background and back to the foreground. */
export async function resumeApp(page: Page): Promise<void> {
  await setAppStatus(page, 'background');
  await setAppStatus(page, 'active');
}

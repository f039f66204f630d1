import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';
import type { QueryResultRow } from 'pg';

import { queryDatabase } from '../../dev/backend/database';
import type { Mail } from '../../dev/backend/smtpSink';
import { type ApiAccount, signIn } from '../../dev/demo/apiAccount';
import { getLocalTime, type LocalDate } from '../../src/domain/localDate';
import { type AccountOptions, createTestAccount } from './accounts';
import type { BackendLocations } from './backend';
import { ConsoleLog } from './consoleLog';
import { launchApp, type LaunchOptions, setTimeZone } from './device';
import { readMail } from './mailbox';
import { type CaptureOptions, captureState } from './screenshots';

const MAIL_TIMEOUT_MS = 45_000;

interface Fixtures {
  backend: BackendLocations;
  consoleLog: ConsoleLog;
  createContext(): Promise<BrowserContext>;
  /** The date on a device whose clock and time zone the test has not changed. */
  today: LocalDate;
  createAccount(options?: AccountOptions): Promise<ApiAccount>;
  /** Opens the app in `page`. */
  openApp(options?: LaunchOptions): Promise<void>;
  /** Opens the app with its own storage and, given an account, its own session. */
  openSecondDevice(options?: LaunchOptions): Promise<Page>;
  /** Returns the mail with this zero-based `index` among those sent to `recipient`. */
  waitForMail(recipient: string, index?: number): Promise<Mail>;
  queryDatabase(statement: string, parameters?: unknown[]): Promise<QueryResultRow[]>;
  captureState(stateName: string, options?: CaptureOptions): Promise<void>;
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
export const test = base.extend<Fixtures>({
  backend: ({}, use) => use(JSON.parse(process.env.TEST_BACKEND!)),

  consoleLog: async ({}, use) => {
    const consoleLog = new ConsoleLog();
    await use(consoleLog);
    expect(consoleLog.getUnexpectedMessages(), 'console errors and warnings').toEqual([]);
  },

  createContext: async ({ browser, consoleLog }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      // A context's time zone is fixed, so each page gets it from setTimeZone instead.
      const context = await browser.newContext({ timezoneId: undefined });
      consoleLog.watchContext(context);
      contexts.push(context);
      return context;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  context: async ({ createContext }, use) => use(await createContext()),

  page: async ({ page, timezoneId }, use) => {
    await setTimeZone(page, timezoneId!);
    await use(page);
  },

  today: ({ timezoneId }, use) => use(getLocalTime(Date.now(), timezoneId!).date),

  createAccount: ({ backend, timezoneId }, use) =>
    use(options => createTestAccount(backend.apiUrl, { timezone: timezoneId, ...options })),

  openApp: ({ page }, use) => use(options => launchApp(page, options)),

  openSecondDevice: ({ backend, createContext, timezoneId }, use) =>
    use(async ({ account, ...options } = {}) => {
      const page = await (await createContext()).newPage();
      await setTimeZone(page, timezoneId!);
      const session = account && (await signIn(backend.apiUrl, account));
      await launchApp(page, { ...options, account: session });
      return page;
    }),

  waitForMail: ({ backend }, use) =>
    use(async (recipient, index = 0) => {
      const findMail = () => readMail(backend.mailDirectory, recipient)[index];
      await expect
        .poll(findMail, { message: `mail to ${recipient}`, timeout: MAIL_TIMEOUT_MS })
        .toBeDefined();
      return findMail()!;
    }),

  queryDatabase: ({ backend }, use) =>
    use((statement, parameters) => queryDatabase(backend.databaseUrl, statement, parameters)),

  captureState: ({ page }, use, testInfo) =>
    use((stateName, options) => captureState(page, testInfo.file, stateName, options)),
});

export { expect };

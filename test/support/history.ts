import type { Locator, Page } from '@playwright/test';

import { getButton } from './checkInFlow';

export async function openHistory(page: Page, view?: 'Month' | 'Year' | 'Notes'): Promise<void> {
  await page.getByRole('tab', { name: 'History' }).click();
  if (view) await page.getByRole('radio', { name: view, exact: true }).click();
}

/** Returns the calendar cell of a day up to today. `dayName` is such as "March 1" or "Today". */
export function getCalendarDay(page: Page, dayName: string): Locator {
  return getButton(page, new RegExp(`(^|, )${dayName}, .*(mood|check)`));
}

/** Starts on any tab, with History on the month of the day. */
export async function openDay(page: Page, dayName: string): Promise<void> {
  await openHistory(page);
  await getCalendarDay(page, dayName).click();
}

/** Starts on Day detail. */
export async function requestCheckInDeletion(page: Page): Promise<void> {
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete check-in').click();
}

export function getSearchInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Search your journal' });
}

/** Returns the visible element whose whole text is `text`, ignoring the screens beneath. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Starts on any tab and ends on Me, once it shows the sync state `title`. */
export async function waitForSyncState(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'Me' }).click();
  await getVisibleText(page, title).waitFor();
}

export function waitForBackup(page: Page): Promise<void> {
  return waitForSyncState(page, 'Everything is backed up');
}

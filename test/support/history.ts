import type { Locator, Page } from '@playwright/test';

import { getButton } from './locators';
import { openTab } from './navigation';

export async function openHistory(page: Page, view?: 'Month' | 'Year' | 'Notes'): Promise<void> {
  await openTab(page, 'History');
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

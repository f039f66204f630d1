import type { Page } from '@playwright/test';

type TabName = 'Today' | 'History' | 'Habits' | 'Reading' | 'Me';

export async function openTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Starts on any tab, and opens the row of Me whose name starts with `label`. */
export async function openMeRow(page: Page, label: string): Promise<void> {
  await openTab(page, 'Me');
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
}

import type { Page } from '@playwright/test';

import { getVisibleText } from './locators';
import { openTab } from './navigation';

/** Starts on any tab and ends on Me, once it shows the sync state `title`. */
export async function waitForSyncState(page: Page, title: string): Promise<void> {
  await openTab(page, 'Me');
  await getVisibleText(page, title).waitFor();
}

export function waitForBackup(page: Page): Promise<void> {
  return waitForSyncState(page, 'Everything is backed up');
}

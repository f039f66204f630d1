import type { Locator, Page } from '@playwright/test';

import { holdRequests } from './networkFaults';

/** Holds a first sync after its recent days, until the returned function is called. */
export function holdFirstSync(page: Page): Promise<() => void> {
  return holdRequests(page, /\/habitlogs(?!.*fromDate=)/);
}

export function getFirstSyncProgress(page: Page): Locator {
  return page.getByRole('progressbar', { name: /^Bringing your journal/ });
}

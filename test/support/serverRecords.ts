import { expect } from '@playwright/test';

import type { ApiAccount } from '../../dev/demo/apiAccount';

/** Waits until the collection at `path` holds exactly `expectedRecords`, matched by given fields. */
export async function expectServerRecords(
  account: ApiAccount,
  path: string,
  expectedRecords: Record<string, unknown>[],
): Promise<void> {
  await expect.poll(() => account.request('GET', path)).toMatchObject({ records: expectedRecords });
}

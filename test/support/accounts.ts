import { randomInt, randomUUID } from 'node:crypto';

import {
  acceptDisclaimer,
  type ApiAccount,
  type JournalSeed,
  signUp,
  type SignUpDetails,
} from '../../dev/demo/apiAccount';

export const TEST_PASSWORD = 'correct horse battery';

export interface AccountOptions extends Partial<SignUpDetails> {
  /** The default is true. */
  hasAcceptedDisclaimer?: boolean;
  journal?: JournalSeed;
}

function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createTestAccount(
  apiUrl: string,
  { hasAcceptedDisclaimer = true, journal = {}, ...details }: AccountOptions = {},
): Promise<ApiAccount> {
  // As behind a reverse proxy, each account has its own client address and so its own rate limits.
  const clientAddress = `2001:db8:${randomInt(0x10000).toString(16)}::1`;
  const account = await signUp(
    apiUrl,
    {
      email: createUniqueEmail(),
      password: TEST_PASSWORD,
      displayName: 'Demo',
      region: 'US',
      timezone: 'UTC',
      ...details,
    },
    { 'x-forwarded-for': clientAddress },
  );
  if (hasAcceptedDisclaimer) await acceptDisclaimer(account);
  await account.seedJournal(journal);
  return account;
}

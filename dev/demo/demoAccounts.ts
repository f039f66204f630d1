import { addDays, getLocalTime } from '../../src/domain/localDate';
import { acceptDisclaimer, type ApiAccount, signUp } from './apiAccount';
import { generateJournal } from './generateJournal';

export const DEMO_PASSWORD = 'evenday-demo';

export const DEMO_LOGINS = [
  { email: 'demo@example.com', displayName: 'Demo', description: '200 days of history' },
  { email: 'new@example.com', displayName: 'Newcomer', description: 'no check-ins yet' },
  { email: 'friend@example.com', displayName: 'Demo Friend', description: "Demo's friend" },
  { email: 'neighbour@example.com', displayName: 'Neighbour', description: 'sent Demo a request' },
] as const;

async function shareStreaks(requester: ApiAccount, addressee: ApiAccount): Promise<void> {
  await requester.request('POST', '/friends', { userId: addressee.id });
  await addressee.request('POST', `/friends/${requester.id}/accept`);
  await requester.request('PATCH', `/friends/${addressee.id}`, { shareStreak: true });
  await addressee.request('PATCH', `/friends/${requester.id}`, { shareStreak: true });
}

/** Creates the demo accounts that are missing. An existing account is left as it is. */
export async function seedDemoAccounts(apiUrl: string, existingEmails: string[]): Promise<void> {
  const timezone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const lastDate = addDays(getLocalTime(Date.now(), timezone).date, -1);

  const accounts = await Promise.all(
    DEMO_LOGINS.map(async ({ email, displayName }) => {
      if (existingEmails.includes(email)) return null;
      const details = { email, password: DEMO_PASSWORD, displayName, region: 'US', timezone };
      const account = await signUp(apiUrl, details);
      await acceptDisclaimer(account);
      return account;
    }),
  );
  const [demo, , friend, neighbour] = accounts;

  await demo?.seedJournal(generateJournal({ seed: 1, dayCount: 200, lastDate }));
  await friend?.seedJournal(
    generateJournal({ seed: 2, dayCount: 12, lastDate, missedDayProbability: 0 }),
  );
  if (demo && friend) await shareStreaks(friend, demo);
  if (demo) await neighbour?.request('POST', '/friends', { userId: demo.id });

  for (const account of accounts) await account?.request('POST', '/auth/signout');
}

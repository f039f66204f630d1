import { randomUUID } from 'node:crypto';

import type { CollectionName, Journal, Timestamps } from '../../src/domain/records';
import { requestApi } from './apiRequest';

const BATCH_RECORD_COUNT = 200;

/** In upload order: a habit log needs its habit. */
const COLLECTION_PATHS: [CollectionName, string][] = [
  ['checkIns', '/checkins'],
  ['notes', '/notes'],
  ['habits', '/habits'],
  ['habitLogs', '/habitlogs'],
];

/** Records to upload. Missing timestamps default to the current time. */
export type JournalSeed = {
  [Name in CollectionName]?: (Omit<Journal[Name][number], keyof Timestamps> &
    Partial<Timestamps>)[];
};

export interface Credentials {
  email: string;
  password: string;
}

export interface SignUpDetails extends Credentials {
  displayName: string;
  region: string;
  timezone: string;
}

/** An account with one session, used directly through the API. */
export interface ApiAccount extends Credentials {
  id: string;
  displayName: string;
  token: string;
  request<Result>(method: string, path: string, body?: unknown): Promise<Result>;
  seedJournal(journal: JournalSeed): Promise<void>;
}

async function openSession(
  apiUrl: string,
  authPath: string,
  details: Credentials,
  headers?: Record<string, string>,
): Promise<ApiAccount> {
  const { token, user } = await requestApi<{
    token: string;
    user: { id: string; displayName: string };
  }>('POST', apiUrl + authPath, { body: { ...details, deviceName: 'Browser preview' }, headers });

  function request<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    return requestApi(method, apiUrl + path, { token, body, headers });
  }

  async function seedJournal(journal: JournalSeed): Promise<void> {
    const now = new Date().toISOString();
    for (const [name, path] of COLLECTION_PATHS) {
      const records = (journal[name] ?? []).map(record => ({
        createdAt: now,
        updatedAt: now,
        writeId: randomUUID(),
        ...record,
      }));
      for (let offset = 0; offset < records.length; offset += BATCH_RECORD_COUNT) {
        await request('PUT', path, { records: records.slice(offset, offset + BATCH_RECORD_COUNT) });
      }
    }
  }

  const { email, password } = details;
  return {
    id: user.id,
    displayName: user.displayName,
    email,
    password,
    token,
    request,
    seedJournal,
  };
}

/** `headers` are sent with every request of the returned account. */
export function signUp(
  apiUrl: string,
  details: SignUpDetails,
  headers?: Record<string, string>,
): Promise<ApiAccount> {
  return openSession(apiUrl, '/auth/signup', details, headers);
}

/** Requires an account without two-factor authentication. */
export function signIn(apiUrl: string, { email, password }: Credentials): Promise<ApiAccount> {
  return openSession(apiUrl, '/auth/signin', { email, password });
}

export async function acceptDisclaimer(account: ApiAccount): Promise<void> {
  await account.request('PATCH', '/account', { disclaimerAccepted: true });
}

import { z } from 'zod';

import type { KeyValueStorage } from '../../platform';
import type { User } from '../api/account';
import { parseJson } from '../store/parseJson';

export const DEVICE_STORAGE_NAME = 'device';

const SESSION_KEY = 'session/v1';

const userSchema: z.ZodType<User> = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  tag: z.string(),
  region: z.string(),
  timezone: z.string(),
  isFindable: z.boolean(),
  disclaimerAcceptedAt: z.string().nullable(),
  twoFactorEnabled: z.boolean(),
  createdAt: z.string(),
});

const sessionRecordSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('active'), user: userSchema }),
  /** The token is kept only to learn whether the account has been deleted. */
  z.object({ state: z.literal('expired'), email: z.string(), userId: z.string().optional() }),
  /** Written before a user's data is cleared, so that an interrupted sign-out is completed. */
  z.object({ state: z.literal('clearing'), userId: z.string() }),
  /** The user has signed out. The token is kept only to revoke their session on the server. */
  z.object({ state: z.literal('revoking') }),
]);

export type SessionRecord = z.infer<typeof sessionRecordSchema>;

/** An unreadable record asks for a new sign-in, which finds the user's journal untouched. */
export async function readSessionRecord(storage: KeyValueStorage): Promise<SessionRecord | null> {
  return parseJson((await storage.getMany([SESSION_KEY]))[SESSION_KEY], sessionRecordSchema);
}

export function writeSessionRecord(storage: KeyValueStorage, record: SessionRecord): Promise<void> {
  return storage.setMany({ [SESSION_KEY]: JSON.stringify(record) });
}

export function removeSessionRecord(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([SESSION_KEY]);
}

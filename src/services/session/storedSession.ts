import type { KeyValueStorage, Platform } from '../../platform';
import type { User } from '../api/account';
import type { SignedInResponse } from '../api/auth';
import { getUserStorageName } from '../store/userStore';
import {
  DEVICE_STORAGE_NAME,
  readSessionRecord,
  removeSessionRecord,
  type SessionRecord,
  writeSessionRecord,
} from './sessionRecord';

/** The session record and the token, written in an order that a crash at any step leaves safe. */
export class StoredSession {
  private readonly storage: KeyValueStorage;

  constructor(private readonly platform: Platform) {
    this.storage = platform.openStorage(DEVICE_STORAGE_NAME);
  }

  /** Returns the record, after completing an interrupted sign-out. */
  async load(): Promise<SessionRecord | null> {
    const record = await readSessionRecord(this.storage);
    if (record?.state !== 'clearing') return record;
    await this.clearUserData(record.userId);
    return readSessionRecord(this.storage);
  }

  async begin({ token, user }: SignedInResponse): Promise<void> {
    await this.releaseSharedResources();
    // No crash between these writes pairs the token with another user's record.
    await removeSessionRecord(this.storage);
    await this.platform.tokenStorage.setToken(token);
    await this.writeUser(user);
  }

  writeUser(user: User): Promise<void> {
    return writeSessionRecord(this.storage, { state: 'active', user });
  }

  async expire({ id, email }: User): Promise<void> {
    await this.releaseSharedResources();
    await writeSessionRecord(this.storage, { state: 'expired', email, userId: id });
  }

  async readExpiredSession(): Promise<{ userId: string; token: string } | null> {
    const record = await this.load();
    if (record?.state !== 'expired' || !record.userId) return null;
    const token = await this.platform.tokenStorage.getToken();
    return token ? { userId: record.userId, token } : null;
  }

  async markClearing(userId: string): Promise<void> {
    // A full storage must not prevent the sign-out that frees it.
    await writeSessionRecord(this.storage, { state: 'clearing', userId }).catch(() => undefined);
  }

  /** Leaves only the token, for `readTokenToRevoke`. */
  async clearUserData(userId: string): Promise<void> {
    await this.platform.openStorage(getUserStorageName(userId)).clear();
    await this.platform.recordingFiles.clear(userId);
    await this.releaseSharedResources();
    await writeSessionRecord(this.storage, { state: 'revoking' });
  }

  /** Returns the token of a signed-out session that the server may still accept. */
  async readTokenToRevoke(): Promise<string | null> {
    const record = await this.load();
    return record?.state === 'revoking' ? this.platform.tokenStorage.getToken() : null;
  }

  async remove(): Promise<void> {
    await this.platform.tokenStorage.removeToken();
    await removeSessionRecord(this.storage);
  }

  /** Removes what is not stored per user, and would reach the next person who signs in. */
  private async releaseSharedResources(): Promise<void> {
    await this.platform.pushService.cancelReminders();
    await this.platform.exportFiles.clear();
  }
}

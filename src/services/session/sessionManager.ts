import type { Platform } from '../../platform';
import { SerialQueue } from '../../platform/serialQueue';
import { createObservableValue } from '../../platform/subscription';
import type { User } from '../api/account';
import {
  answerChallenge,
  createAccount,
  createSession,
  revokeCurrentSession,
  type SignedInResponse,
  type SignInRequest,
  type SignUpRequest,
  type VerifyTwoFactorRequest,
} from '../api/auth';
import { type ApiClient, createApiClient } from '../api/client';
import { getUserStorageName } from '../store/userStore';
import {
  DEVICE_STORAGE_NAME,
  readSessionRecord,
  removeSessionRecord,
  writeSessionRecord,
} from './sessionRecord';
import { type SessionListener, UserSession } from './userSession';

export type SignUpDetails = Omit<SignUpRequest, 'timezone' | 'deviceName'>;
export type Credentials = Omit<SignInRequest, 'deviceName'>;

export type SignedInState = { status: 'signedIn'; user: User; session: UserSession };

export type AuthState =
  | { status: 'loading' }
  /** `expiredEmail` is set when the server ended the session; that user's data is still stored. */
  | { status: 'signedOut'; expiredEmail: string | null }
  | SignedInState;

/** Owns who is signed in on this device, and what happens to their data when that changes. */
export class SessionManager {
  readonly state = createObservableValue<AuthState>({ status: 'loading' });
  /** Sends no token. */
  readonly publicApi: ApiClient;

  private readonly deviceStorage;
  private readonly transitions = new SerialQueue();
  private readonly sessionListener: SessionListener = {
    onProfile: (session, user) => this.setUser(session, user),
    onEnd: (session, code) => {
      const transition =
        code === 'account_deleted' ? this.clearSession(session) : this.expireSession(session);
      // If storage fails here, the next launch gets the same answer and repeats the transition.
      transition.catch(() => undefined);
    },
  };

  constructor(private readonly platform: Platform) {
    this.publicApi = createApiClient({ baseUrl: platform.apiUrl });
    this.deviceStorage = platform.openStorage(DEVICE_STORAGE_NAME);
  }

  /** Restores the stored session without the network. */
  restore(): Promise<void> {
    return this.transitions.run(async () => {
      const record = await readSessionRecord(this.deviceStorage);
      if (record?.state === 'active') {
        const token = await this.platform.tokenStorage.getToken();
        if (token) await this.openSession({ token, user: record.user });
        else this.state.set({ status: 'signedOut', expiredEmail: record.user.email });
        return;
      }
      if (record?.state === 'clearing') await this.clearUserData(record.userId);
      // The iOS keychain survives a reinstall, so a token without an active record is not trusted.
      await this.platform.tokenStorage.removeToken();
      const expiredEmail = record?.state === 'expired' ? record.email : null;
      this.state.set({ status: 'signedOut', expiredEmail });
    });
  }

  /** Releases the session's resources and keeps it stored, as when the app exits. */
  close(): Promise<void> {
    return this.transitions.run(async () => {
      const state = this.state.get();
      this.state.set({ status: 'loading' });
      if (state.status === 'signedIn') await state.session.close();
    });
  }

  async signUp(details: SignUpDetails): Promise<void> {
    const { clock, deviceName } = this.platform;
    const request = { ...details, timezone: clock.getTimeZone(), deviceName };
    await this.beginSession(await createAccount(this.publicApi, request));
  }

  /** With two-factor on, resolves to the challenge that `verifyTwoFactor` answers. */
  async signIn(credentials: Credentials): Promise<{ challengeToken: string | null }> {
    const request = { ...credentials, deviceName: this.platform.deviceName };
    const response = await createSession(this.publicApi, request);
    if ('challengeToken' in response) return response;
    await this.beginSession(response);
    return { challengeToken: null };
  }

  async verifyTwoFactor(request: VerifyTwoFactorRequest): Promise<void> {
    await this.beginSession(await answerChallenge(this.publicApi, request));
  }

  setUser(session: UserSession, user: User): Promise<void> {
    return this.runIfCurrent(session, async state => {
      if (JSON.stringify(user) === JSON.stringify(state.user)) return;
      this.state.set({ ...state, user });
      await writeSessionRecord(this.deviceStorage, { state: 'active', user });
    });
  }

  async signOut(session: UserSession): Promise<void> {
    await this.clearSession(session);
    // Signing out also works offline. The session can then be revoked from another device.
    revokeCurrentSession(session.api).catch(() => undefined);
  }

  /** Ends `session` on this device and deletes everything that is stored for its user. */
  clearSession(session: UserSession): Promise<void> {
    return this.runIfCurrent(session, async ({ user }) => {
      // A full storage must not prevent the sign-out that frees it.
      await writeSessionRecord(this.deviceStorage, { state: 'clearing', userId: user.id }).catch(
        () => undefined,
      );
      this.state.set({ status: 'signedOut', expiredEmail: null });
      await session.close();
      await this.clearUserData(user.id);
    });
  }

  private expireSession(session: UserSession): Promise<void> {
    return this.runIfCurrent(session, async ({ user }) => {
      this.state.set({ status: 'signedOut', expiredEmail: user.email });
      await session.close();
      await this.releaseSharedResources();
      await writeSessionRecord(this.deviceStorage, { state: 'expired', email: user.email });
    });
  }

  private beginSession(response: SignedInResponse): Promise<void> {
    return this.transitions.run(async () => {
      if (this.state.get().status === 'signedIn') return;
      // No crash between these writes pairs the token with another user's record.
      await removeSessionRecord(this.deviceStorage);
      await this.platform.tokenStorage.setToken(response.token);
      await writeSessionRecord(this.deviceStorage, { state: 'active', user: response.user });
      await this.openSession(response);
    });
  }

  private async openSession({ token, user }: SignedInResponse): Promise<void> {
    const session = await UserSession.open(this.platform, user.id, token, this.sessionListener);
    this.state.set({ status: 'signedIn', user, session });
  }

  private async clearUserData(userId: string): Promise<void> {
    await this.releaseSharedResources();
    await this.platform.openStorage(getUserStorageName(userId)).clear();
    await this.platform.recordingFiles.clear(userId);
    await removeSessionRecord(this.deviceStorage);
  }

  /** Removes what is not stored per user, and would reach the next person who signs in. */
  private async releaseSharedResources(): Promise<void> {
    await this.platform.tokenStorage.removeToken();
    await this.platform.pushService.cancelReminders();
    await this.platform.exportFiles.clear();
  }

  /** Ignores a late result of a session that has ended. */
  private runIfCurrent(
    session: UserSession,
    transition: (state: SignedInState) => Promise<void>,
  ): Promise<void> {
    return this.transitions.run(async () => {
      const state = this.state.get();
      if (state.status === 'signedIn' && state.session === session) await transition(state);
    });
  }
}

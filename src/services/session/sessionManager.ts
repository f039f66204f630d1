import type { Platform, Unsubscribe } from '../../platform';
import { SerialQueue } from '../../platform/serialQueue';
import { createObservableValue } from '../../platform/subscription';
import { isAccountDeleted, type User } from '../api/account';
import { ApiError } from '../api/apiError';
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
import { StoredSession } from './storedSession';
import { type SessionListener, UserSession } from './userSession';

export type SignUpDetails = Omit<SignUpRequest, 'timezone' | 'deviceName'>;
export type Credentials = Omit<SignInRequest, 'deviceName'>;

export type SignedInState = { status: 'signedIn'; user: User; session: UserSession };

export type AuthState =
  | { status: 'loading' }
  /** `expiredEmail` names a user who must sign in again, and whose data is still stored. */
  | { status: 'signedOut'; expiredEmail: string | null }
  | SignedInState;

/** Owns who is signed in on this device, and what happens to their data when that changes. */
export class SessionManager {
  readonly state = createObservableValue<AuthState>({ status: 'loading' });
  /** Sends no token. */
  readonly publicApi: ApiClient;

  private readonly storedSession: StoredSession;
  private subscriptions: Unsubscribe[] = [];
  private hasRestoreFailed = false;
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
    this.storedSession = new StoredSession(platform);
  }

  /** Restores the stored session without the network. It never rejects. */
  async restore(): Promise<void> {
    const { appState, network } = this.platform;
    this.subscriptions = [
      appState.subscribe(status => {
        if (status === 'active') this.handleForeground();
      }),
      network.subscribe(() => this.cleanUpEndedSession()),
    ];
    await this.transitions.run(() => this.openStoredSession());
    this.cleanUpEndedSession();
  }

  /** Releases the session's resources and keeps it stored, as when the app exits. */
  close(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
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
      await this.storedSession.writeUser(user);
    });
  }

  /** Does not wait for the server, which is told now or as soon as it can be reached. */
  async signOut(session: UserSession): Promise<void> {
    await this.runIfCurrent(session, state => this.endAndClear(state));
    this.cleanUpEndedSession();
  }

  /** Deletes everything that is stored for an account that the server has deleted. */
  clearSession(session: UserSession): Promise<void> {
    return this.runIfCurrent(session, async state => {
      await this.endAndClear(state);
      await this.storedSession.remove();
    });
  }

  private async endAndClear({ user, session }: SignedInState): Promise<void> {
    await this.storedSession.markClearing(user.id);
    this.state.set({ status: 'signedOut', expiredEmail: null });
    await session.close();
    await this.storedSession.clearUserData(user.id);
  }

  private expireSession(session: UserSession): Promise<void> {
    return this.runIfCurrent(session, async ({ user }) => {
      this.state.set({ status: 'signedOut', expiredEmail: user.email });
      // Restoring the server from a backup ends every session.
      await session.store.replica.requestReconciliation().finally(() => session.close());
      await this.storedSession.expire(user);
    });
  }

  private beginSession(response: SignedInResponse): Promise<void> {
    return this.transitions.run(async () => {
      if (this.state.get().status === 'signedIn') return;
      const previousToken = await this.storedSession.readTokenToRevoke();
      // The last attempt, since the new token takes its place. The server has just answered.
      if (previousToken) this.revokeToken(previousToken).catch(() => undefined);
      await this.storedSession.begin(response);
      await this.openSession(response);
    });
  }

  /** A failure, as from a locked keychain, shows the signed-out screens and deletes nothing. */
  private async openStoredSession(): Promise<void> {
    const { tokenStorage } = this.platform;
    let expiredEmail: string | null = null;
    this.hasRestoreFailed = false;
    try {
      const record = await this.storedSession.load();
      if (record?.state === 'active') {
        expiredEmail = record.user.email;
        const token = await tokenStorage.getToken();
        if (token) return await this.openSession({ token, user: record.user });
      }
      if (record?.state === 'expired') expiredEmail = record.email;
      // The iOS keychain survives a reinstall, so a token without a record is not trusted.
      if (!record) await tokenStorage.removeToken();
    } catch {
      this.hasRestoreFailed = true;
    }
    this.state.set({ status: 'signedOut', expiredEmail });
  }

  private handleForeground(): void {
    void this.transitions.run(async () => {
      const isSignedOut = this.state.get().status === 'signedOut';
      if (isSignedOut && this.hasRestoreFailed) await this.openStoredSession();
    });
    this.cleanUpEndedSession();
  }

  private cleanUpEndedSession(): void {
    if (this.state.get().status !== 'signedOut' || !this.platform.network.isOnline()) return;
    // After a failure the token stays stored, for the next launch, foreground or reconnect.
    this.revokeStoredToken().catch(() => undefined);
    this.clearExpiredSessionIfDeleted().catch(() => undefined);
  }

  private async clearExpiredSessionIfDeleted(): Promise<void> {
    const expiredSession = await this.transitions.run(() =>
      this.storedSession.readExpiredSession(),
    );
    if (!expiredSession) return;
    const { userId, token } = expiredSession;
    if (!(await isAccountDeleted(createApiClient({ baseUrl: this.platform.apiUrl, token }))))
      return;
    await this.transitions.run(async () => {
      if ((await this.storedSession.readExpiredSession())?.token !== token) return;
      await this.storedSession.markClearing(userId);
      await this.storedSession.clearUserData(userId);
      await this.storedSession.remove();
      this.state.set({ status: 'signedOut', expiredEmail: null });
    });
  }

  /** The request runs outside `transitions`, so that a slow server delays no sign-in. */
  private async revokeStoredToken(): Promise<void> {
    const token = await this.transitions.run(() => this.storedSession.readTokenToRevoke());
    if (!token) return;
    await this.revokeToken(token);
    await this.transitions.run(async () => {
      if ((await this.storedSession.readTokenToRevoke()) === token)
        await this.storedSession.remove();
    });
  }

  private async revokeToken(token: string): Promise<void> {
    try {
      await revokeCurrentSession(createApiClient({ baseUrl: this.platform.apiUrl, token }));
    } catch (error) {
      const hasAlreadyEnded = error instanceof ApiError && error.status === 401;
      if (!hasAlreadyEnded) throw error;
    }
  }

  private async openSession({ token, user }: SignedInResponse): Promise<void> {
    const session = await UserSession.open(this.platform, user.id, token, this.sessionListener);
    this.state.set({ status: 'signedIn', user, session });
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

import type { Platform, Unsubscribe } from '../../platform';
import { getCurrentDate } from '../../platform/device';
import { fetchProfile, patchProfile, type ProfileUpdate, type User } from '../api/account';
import { type ApiClient, createApiClient, type SessionEndCode } from '../api/client';
import { SerialQueue } from '../../platform/serialQueue';
import { adoptOwnedLegacyNotes } from '../store/legacyNotes';
import { openUserStore, type UserStore } from '../store/userStore';
import { readBacklog } from '../sync/backlog';
import { SyncEngine } from '../sync/syncEngine';
import { DEVICE_STORAGE_NAME } from './sessionRecord';

/** Sign-out waits this long for a last sync, which goes on while the user is asked. */
const FINAL_SYNC_TIMEOUT_MS = 5_000;

export interface UnsyncedCounts {
  recordCount: number;
  recordingCount: number;
  draftCount: number;
}

export interface SessionListener {
  onProfile(session: UserSession, user: User): Promise<void>;
  onEnd(session: UserSession, code: SessionEndCode): void;
}

/** The store, API client and sync engine of the signed-in user. */
export class UserSession {
  readonly api: ApiClient;
  readonly sync: SyncEngine;

  /** Keeps a slow refresh from replacing the result of a later update. */
  private readonly profileRequests = new SerialQueue();
  private subscriptions: Unsubscribe[] = [];

  private constructor(
    private readonly platform: Platform,
    readonly store: UserStore,
    token: string,
    private readonly listener: SessionListener,
  ) {
    this.api = createApiClient({
      baseUrl: platform.apiUrl,
      token,
      onSessionEnd: code => listener.onEnd(this, code),
    });
    this.sync = new SyncEngine(platform, store, this.api, token);
  }

  /** Opens the user's store and starts syncing. It does not wait for the network. */
  static async open(
    platform: Platform,
    userId: string,
    token: string,
    listener: SessionListener,
  ): Promise<UserSession> {
    const store = await openUserStore(platform, userId);
    const today = getCurrentDate(platform.clock);
    // A failure leaves the notes where they are, for the next launch.
    await adoptOwnedLegacyNotes(platform.openStorage(DEVICE_STORAGE_NAME), store, today).catch(
      () => undefined,
    );
    const session = new UserSession(platform, store, token, listener);
    await session.start();
    return session;
  }

  /** Stops syncing and waits for the writes that are under way. */
  async close(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.sync.stop();
    await this.store.database.close();
  }

  updateProfile(update: ProfileUpdate): Promise<void> {
    return this.profileRequests.run(async () =>
      this.listener.onProfile(this, await patchProfile(this.api, update)),
    );
  }

  /** Syncs if the server may lack anything, then counts what a sign-out would lose. */
  async prepareSignOut(): Promise<UnsyncedCounts> {
    const counts = await this.countUnsynced();
    const hasBacklog = counts.recordCount + counts.recordingCount > 0;
    if (!hasBacklog && !this.store.replica.needsReconciliation()) return counts;
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, FINAL_SYNC_TIMEOUT_MS);
      void this.sync.syncNow().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    return this.countUnsynced();
  }

  private async countUnsynced(): Promise<UnsyncedCounts> {
    const { recordCount, queuedAudioKeys } = await readBacklog(this.store);
    const draftCount = (await this.store.drafts.readAllTexts()).length;
    return { recordCount, recordingCount: queuedAudioKeys.length, draftCount };
  }

  private async start(): Promise<void> {
    await this.sync.start();
    this.subscriptions = [
      this.platform.appState.subscribe(status => {
        if (status === 'active') this.refreshProfile({ shouldSendTimezone: true });
      }),
      this.platform.network.subscribe(() => this.refreshProfile({ shouldSendTimezone: true })),
      // Two devices in different timezones would otherwise answer each other's update forever.
      this.sync.topics.subscribe(topic => {
        if (topic === 'account') this.refreshProfile({ shouldSendTimezone: false });
      }),
    ];
    this.refreshProfile({ shouldSendTimezone: true });
  }

  private refreshProfile({ shouldSendTimezone }: { shouldSendTimezone: boolean }): void {
    if (!this.platform.network.isOnline()) return;
    this.profileRequests
      .run(async () => {
        const user = await fetchProfile(this.api);
        await this.listener.onProfile(this, user);
        const timezone = this.platform.clock.getTimeZone();
        if (shouldSendTimezone && user.timezone !== timezone) {
          await this.listener.onProfile(this, await patchProfile(this.api, { timezone }));
        }
      })
      // The stored profile stays in use until the next foreground or reconnect.
      .catch(() => undefined);
  }
}

import type { CollectionName } from '../../domain/records';
import type { Platform, Unsubscribe } from '../../platform';
import { createObservableValue } from '../../platform/subscription';
import { ApiError, UNREACHABLE_CODE } from '../api/apiError';
import type { ApiClient } from '../api/client';
import { Emitter } from '../emitter';
import { saveRecoveredNotes } from '../store/recovery';
import { COLLECTION_NAMES } from '../store/storedRecord';
import type { UserStore } from '../store/userStore';
import { readBacklog, type Refusal } from './backlog';
import { LiveConnection, type LiveTopic } from './liveConnection';
import { deleteUnusedRecordings, updateUploadQueue, uploadQueuedRecordings } from './recordings';
import { RecordSync } from './recordSync';
import { RetryingTask } from './retryingTask';
import { computeSyncStatus, INITIAL_SYNC_STATUS } from './syncStatus';

export type SyncPlatform = Pick<Platform, 'apiUrl' | 'network' | 'appState' | 'recordingFiles'>;

/** Decides when records and recordings sync, and reports the state. */
export class SyncEngine {
  readonly status = createObservableValue(INITIAL_SYNC_STATUS);
  /** Emits each topic that the server reports as changed, and every topic after a reconnect. */
  readonly topics = new Emitter<LiveTopic>();

  private readonly recordSync: RecordSync;
  private readonly liveConnection: LiveConnection;
  // Uploads have their own task, so that a slow one does not hold back records.
  private readonly recordTask = this.createTask(() => this.syncRecords());
  private readonly uploadTask = this.createTask(() => this.uploadRecordings());
  private readonly statusTask = new RetryingTask(
    () => this.publishStatus(),
    () => undefined,
  );
  private subscriptions: Unsubscribe[] = [];
  /** The files that existed at launch. A later one may be a recording that is not yet saved. */
  private cleanupCandidates: string[] = [];

  constructor(
    private readonly platform: SyncPlatform,
    private readonly store: UserStore,
    private readonly api: ApiClient,
    token: string,
  ) {
    this.recordSync = new RecordSync(api, store, () => this.refreshStatus());
    this.liveConnection = new LiveConnection(platform.apiUrl, token, topic =>
      this.handleTopic(topic),
    );
  }

  /** Syncs now, and from then on after each save, foreground, reconnect and live message. */
  async start(): Promise<void> {
    const { platform, store } = this;
    // A failure only postpones the cleanup to the next launch.
    this.cleanupCandidates = await platform.recordingFiles
      .listAudioKeys(store.userId)
      .catch(() => []);
    await this.recordSync.detectFirstSync();
    // A failure leaves the refusal listed, where the user can retry it.
    await this.retryRefusedUploads().catch(() => undefined);
    this.subscriptions = [
      store.writer.edits.subscribe(() => this.requestSync([])),
      platform.network.subscribe(() => this.handleDeviceChange()),
      platform.appState.subscribe(() => this.handleDeviceChange()),
      ...COLLECTION_NAMES.map(collection =>
        store.tables.get(collection).corruptions.subscribe(() => this.requestSync([collection])),
      ),
    ];
    this.handleDeviceChange();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    for (const task of [this.recordTask, this.uploadTask, this.statusTask]) task.stop();
    this.liveConnection.disconnect();
  }

  /** Resolves to whether the device and the server now hold the same journal. It never rejects. */
  async syncNow(): Promise<boolean> {
    this.recordSync.markStale(COLLECTION_NAMES);
    const isSynced = (await this.recordTask.request()) && (await this.uploadTask.request());
    await this.statusTask.request();
    return isSynced && this.status.get().pendingCount === 0;
  }

  async retryRefusal({ id, record }: Refusal): Promise<void> {
    if (record) await this.store.replica.setRefusal(record.collection, record.key, id, null);
    else await this.store.uploads.setRefusal(id, null);
    await this.syncNow();
  }

  /** A record returns to the server's version. A recording stays playable on this device. */
  async discardRefusal({ id, record }: Refusal): Promise<void> {
    if (record) await this.store.replica.discard(record.collection, record.key, id);
    else await this.store.uploads.remove(id);
    await this.syncNow();
  }

  private createTask(operation: () => Promise<void>): RetryingTask {
    return new RetryingTask(
      async () => {
        if (!this.platform.network.isOnline()) {
          throw new ApiError({ code: UNREACHABLE_CODE, message: 'The device is offline' });
        }
        await operation();
      },
      () => this.refreshStatus(),
    );
  }

  private requestSync(staleCollections: readonly CollectionName[]): void {
    this.recordSync.markStale(staleCollections);
    this.refreshStatus();
    void this.recordTask.request();
  }

  private handleDeviceChange(): void {
    const appStatus = this.platform.appState.getStatus();
    const isReachable = this.platform.network.isOnline() && appStatus !== 'background';
    if (isReachable) this.liveConnection.connect();
    else this.liveConnection.disconnect();
    this.requestSync(appStatus === 'active' ? COLLECTION_NAMES : []);
  }

  private handleTopic(topic: LiveTopic): void {
    const collection = COLLECTION_NAMES.find(name => name.toLowerCase() === topic);
    if (collection) this.requestSync([collection]);
    this.topics.emit(topic);
  }

  private async syncRecords(): Promise<void> {
    await this.recordSync.run();
    await saveRecoveredNotes(this.store);
    await updateUploadQueue(this.store);
    void this.uploadTask.request();
    await deleteUnusedRecordings(this.store, this.platform.recordingFiles, this.cleanupCandidates);
    this.cleanupCandidates = [];
  }

  private uploadRecordings(): Promise<void> {
    return uploadQueuedRecordings(this.api, this.store, this.platform.recordingFiles, () =>
      this.refreshStatus(),
    );
  }

  private async retryRefusedUploads(): Promise<void> {
    for (const { audioKey, refusal } of await this.store.uploads.list()) {
      if (refusal) await this.store.uploads.setRefusal(audioKey, null);
    }
  }

  private refreshStatus(): void {
    void this.statusTask.request();
  }

  private async publishStatus(): Promise<void> {
    const backlog = await readBacklog(this.store);
    const tasks = [this.recordTask, this.uploadTask];
    const status = computeSyncStatus(backlog, this.recordSync.firstSync, tasks);
    if (JSON.stringify(status) !== JSON.stringify(this.status.get())) this.status.set(status);
  }
}

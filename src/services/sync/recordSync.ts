import { addDays } from '../../domain/localDate';
import type { CollectionName } from '../../domain/records';
import { getCurrentDate } from '../../platform/device';
import type { ApiClient } from '../api/client';
import { fetchCollectionStatuses } from '../api/records';
import { COLLECTION_NAMES } from '../store/storedRecord';
import type { UserStore } from '../store/userStore';
import { pullCollection, pullRecentDates } from './pull';
import { pushCollection } from './push';
import { detectServerRollback, reconcileJournal } from './reconciliation';

/** Covers the usual range that Today shows, with a margin. */
const RECENT_DAY_COUNT = 45;

/** A write can make the server add a conflict copy, or tombstone the logs of a habit. */
const AFFECTED_COLLECTIONS: Record<CollectionName, CollectionName[]> = {
  checkIns: ['checkIns', 'notes'],
  notes: ['notes'],
  habits: ['habits', 'habitLogs'],
  habitLogs: ['habitLogs'],
};

export interface FirstSyncProgress {
  receivedCount: number;
  /** From 0 to 1. */
  fraction: number;
}

/** One round of sync for the four collections: push what is pending, then pull what is stale. */
export class RecordSync {
  /** Null once every collection has been pulled to its end on this device. */
  firstSync: FirstSyncProgress | null = null;

  private readonly staleCollections = new Set<CollectionName>(COLLECTION_NAMES);
  /** Null until the recent dates of a first sync have been pulled. */
  private totalCount: number | null = null;

  constructor(
    private readonly api: ApiClient,
    private readonly store: UserStore,
    private readonly onProgress: () => void,
  ) {}

  markStale(collections: readonly CollectionName[]): void {
    for (const collection of collections) this.staleCollections.add(collection);
  }

  async detectFirstSync(): Promise<void> {
    const cursors = await Promise.all(
      COLLECTION_NAMES.map(collection => this.store.replica.readCursor(collection)),
    );
    const isComplete = cursors.every(cursor => cursor.hasReachedEnd);
    this.firstSync = isComplete ? null : (this.firstSync ?? { receivedCount: 0, fraction: 0 });
    this.onProgress();
  }

  async run(): Promise<void> {
    // Every collection is stale after a launch, foreground or reconnect, but not after a save.
    const isCatchingUp = this.staleCollections.size === COLLECTION_NAMES.length;
    if (isCatchingUp && !this.firstSync) await detectServerRollback(this.api, this.store);
    if (this.store.replica.needsReconciliation()) {
      this.markStale(COLLECTION_NAMES);
      await reconcileJournal(this.api, this.store);
    }
    for (const collection of COLLECTION_NAMES) {
      await pushCollection(this.api, this.store, collection, () => {
        this.markStale(AFFECTED_COLLECTIONS[collection]);
        this.onProgress();
      });
    }
    if (this.firstSync && this.totalCount === null) {
      await this.pullRecent();
      const statuses = Object.values(await fetchCollectionStatuses(this.api));
      this.totalCount = statuses.reduce((sum, status) => sum + status.recordCount, 0);
    }
    for (const collection of COLLECTION_NAMES) {
      if (this.staleCollections.delete(collection)) await this.pull(collection);
    }
    this.firstSync = null;
  }

  private async pullRecent(): Promise<void> {
    const { clock } = this.store;
    const today = getCurrentDate(clock.deviceClock);
    const fromDate = addDays(today, -RECENT_DAY_COUNT);
    for (const collection of COLLECTION_NAMES) {
      await pullRecentDates(this.api, this.store, collection, fromDate);
    }
  }

  private async pull(collection: CollectionName): Promise<void> {
    try {
      await pullCollection(this.api, this.store, collection, ({ records }) => {
        if (!this.firstSync) return;
        const receivedCount = this.firstSync.receivedCount + records.length;
        const fraction = receivedCount / Math.max(this.totalCount ?? 0, receivedCount, 1);
        this.firstSync = { receivedCount, fraction };
        this.onProgress();
      });
    } catch (error) {
      this.markStale([collection]);
      throw error;
    }
  }
}

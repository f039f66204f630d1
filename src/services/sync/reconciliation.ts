import type { ApiClient } from '../api/client';
import { fetchCollectionStatuses } from '../api/records';
import { COLLECTION_NAMES } from '../store/storedRecord';
import type { UserStore } from '../store/userStore';
import { fetchAllRecords } from './pull';

/** Requests a reconciliation if the server is behind a cursor, as after a restore from a backup. */
export async function detectServerRollback(api: ApiClient, { replica }: UserStore): Promise<void> {
  const statuses = await fetchCollectionStatuses(api);
  for (const collection of COLLECTION_NAMES) {
    const { revision } = await replica.readCursor(collection);
    if (statuses[collection].latestRevision < revision) return replica.requestReconciliation();
  }
}

/** Compares the whole journal with the server's, and queues what the server has lost. */
export async function reconcileJournal(api: ApiClient, store: UserStore): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    const serverRecords = await fetchAllRecords(api, store, collection);
    await store.replica.requeueLostRecords(collection, serverRecords);
  }
  await store.replica.completeReconciliation();
}

import type { CollectionName } from '../../domain/records';
import { ApiError } from '../api/apiError';
import type { ApiClient } from '../api/client';
import { putRecords } from '../api/records';
import type { PendingRecord } from '../store/replica';
import type { UserStore } from '../store/userStore';
import { toRecordWrites, toServerRecord } from './wireFormat';

const MAX_BATCH_WRITES = 200;

/** Far below the 10 MB request limit, so that a batch finishes in time on a slow connection. */
const MAX_BATCH_CHARACTERS = 120_000;

function takeBatch(records: PendingRecord[]): PendingRecord[] {
  const batch: PendingRecord[] = [];
  let characterCount = 0;
  let writeCount = 0;
  for (const record of records) {
    writeCount += record.pending.priorDeletion ? 2 : 1;
    characterCount += JSON.stringify(record.content).length;
    const isFull = writeCount > MAX_BATCH_WRITES || characterCount > MAX_BATCH_CHARACTERS;
    if (isFull && batch.length > 0) break;
    batch.push(record);
  }
  return batch;
}

/** The server refuses a batch as a whole, so a refused batch is bisected to its invalid records. */
async function pushBatch(
  api: ApiClient,
  store: UserStore,
  collection: CollectionName,
  batch: PendingRecord[],
): Promise<void> {
  const requestTime = store.clock.deviceClock.now();
  const writes = batch.flatMap(record => toRecordWrites(collection, record));
  try {
    const { records, serverTime } = await putRecords(api, collection, writes);
    await store.clock.calibrate(serverTime, requestTime);
    const serverRecords = records.map(record => toServerRecord(collection, record));
    await store.replica.acknowledge(collection, batch, serverRecords);
  } catch (error) {
    if (!(error instanceof ApiError && error.isInvalidInput)) throw error;
    const [record] = batch;
    if (record && batch.length === 1) {
      await store.replica.setRefusal(collection, record.key, record.pending.writeId, error.reason);
    } else {
      const middleIndex = Math.ceil(batch.length / 2);
      await pushBatch(api, store, collection, batch.slice(0, middleIndex));
      await pushBatch(api, store, collection, batch.slice(middleIndex));
    }
  }
}

/** Sends the pending writes of `collection`, and calls `onBatch` after each answered batch. */
export async function pushCollection(
  api: ApiClient,
  store: UserStore,
  collection: CollectionName,
  onBatch: () => void,
): Promise<void> {
  let records = await store.replica.readPushable(collection);
  while (records.length > 0) {
    const batch = takeBatch(records);
    await pushBatch(api, store, collection, batch);
    onBatch();
    records = records.slice(batch.length);
  }
}

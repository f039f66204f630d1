import type { LocalDate } from '../../domain/localDate';
import type { CollectionName } from '../../domain/records';
import type { ApiClient } from '../api/client';
import { fetchRecords } from '../api/records';
import type { ServerRecord } from '../store/replica';
import type { UserStore } from '../store/userStore';
import { toServerRecord } from './wireFormat';

/** Pages of long texts are smaller, so that they finish in time on a slow connection. */
const PAGE_SIZES: Record<CollectionName, number> = {
  checkIns: 500,
  notes: 200,
  habits: 1000,
  habitLogs: 1000,
};

export interface PulledPage {
  records: ServerRecord[];
  /** The highest revision of this page and the ones before it. */
  lastRevision: number;
  hasMore: boolean;
}

async function fetchPage(
  api: ApiClient,
  store: UserStore,
  collection: CollectionName,
  afterRevision: number,
  fromDate?: LocalDate,
): Promise<PulledPage> {
  const requestTime = store.clock.deviceClock.now();
  const limit = PAGE_SIZES[collection];
  const page = await fetchRecords(api, collection, { afterRevision, limit, fromDate });
  await store.clock.calibrate(page.serverTime, requestTime);
  return {
    records: page.records.map(record => toServerRecord(collection, record)),
    lastRevision: page.records.at(-1)?.revision ?? afterRevision,
    hasMore: page.hasMore,
  };
}

/** Stores every change after the collection's cursor, and moves the cursor with each page. */
export async function pullCollection(
  api: ApiClient,
  store: UserStore,
  collection: CollectionName,
  onPage: (page: PulledPage) => void,
): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    const from = await store.replica.readCursor(collection);
    const page = await fetchPage(api, store, collection, from.revision);
    const to = { revision: page.lastRevision, hasReachedEnd: from.hasReachedEnd || !page.hasMore };
    const isApplied = await store.replica.applyPage(collection, page.records, { from, to });
    if (isApplied) onPage(page);
    isComplete = isApplied && !page.hasMore;
  }
}

/** Stores the records from `fromDate` on, without moving the cursor. */
export async function pullRecentDates(
  api: ApiClient,
  store: UserStore,
  collection: CollectionName,
  fromDate: LocalDate,
): Promise<void> {
  let page: PulledPage | undefined;
  do {
    page = await fetchPage(api, store, collection, page?.lastRevision ?? 0, fromDate);
    await store.replica.applyPage(collection, page.records);
  } while (page.hasMore);
}

/** Returns every record of `collection`, tombstones included, without storing any. */
export async function fetchAllRecords(
  api: ApiClient,
  store: UserStore,
  collection: CollectionName,
): Promise<ServerRecord[]> {
  const records: ServerRecord[] = [];
  let page: PulledPage | undefined;
  do {
    page = await fetchPage(api, store, collection, page?.lastRevision ?? 0);
    records.push(...page.records);
  } while (page.hasMore);
  return records;
}

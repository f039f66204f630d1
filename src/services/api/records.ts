import type { CollectionName } from '../../domain/records';
import type { ApiClient, ApiSchemas } from './client';
import type { paths } from './schema.generated';

const COLLECTION_PATHS = {
  checkIns: '/checkins',
  notes: '/notes',
  habits: '/habits',
  habitLogs: '/habitlogs',
} as const;

type Operations = paths[(typeof COLLECTION_PATHS)[CollectionName]];

export type RecordPage = Operations['get']['responses'][200]['content']['application/json'];
export type WriteResult = Operations['put']['responses'][200]['content']['application/json'];
export type PageQuery = Operations['get']['parameters']['query'];
export type RecordResponse = RecordPage['records'][number];

type WriteBatch = Operations['put']['requestBody']['content']['application/json'];
export type RecordWrite = WriteBatch['records'][number];

export function fetchRecords(
  api: ApiClient,
  collection: CollectionName,
  query: PageQuery,
): Promise<RecordPage> {
  return api.get(COLLECTION_PATHS[collection], { query });
}

/** Every item of `records` belongs to `collection`. */
export function putRecords(
  api: ApiClient,
  collection: CollectionName,
  records: RecordWrite[],
): Promise<WriteResult> {
  // The compiler cannot relate the type of `records` to the path.
  return api.put(COLLECTION_PATHS[collection], { body: { records: records as never[] } });
}

/** A `recordCount` includes tombstones, as a full pull does. */
export function fetchCollectionStatuses(api: ApiClient): Promise<ApiSchemas['SyncStatus']> {
  return api.get('/sync/status');
}

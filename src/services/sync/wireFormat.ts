import type { CollectionName } from '../../domain/records';
import type { RecordResponse, RecordWrite } from '../api/records';
import type { PendingRecord, ServerRecord } from '../store/replica';
import { CONTENT_SCHEMAS, getIdentity, getRecordKey, type Identity } from '../store/storedRecord';

export function toRecordWrite(collection: CollectionName, record: PendingRecord): RecordWrite {
  // The compiler cannot relate the content's type to `collection`.
  return {
    ...(record.content ?? getIdentity(collection, record.key)),
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
    deletedAt: record.content ? null : record.updatedAt,
    writeId: record.pending.writeId,
    baseRevision: record.pending.baseRevision,
  } as RecordWrite;
}

export function toServerRecord(collection: CollectionName, response: RecordResponse): ServerRecord {
  return {
    key: getRecordKey(collection, response as Identity),
    content: response.deletedAt ? null : CONTENT_SCHEMAS[collection].parse(response),
    createdAt: new Date(response.createdAt).toISOString(),
    updatedAt: new Date(response.updatedAt).toISOString(),
    revision: response.revision,
    pending: null,
  };
}

import type { CollectionName } from '../../domain/records';
import type { RecordResponse, RecordWrite } from '../api/records';
import type { PendingRecord, ServerRecord } from '../store/replica';
import { CONTENT_SCHEMAS, getIdentity, getRecordKey, type Identity } from '../store/storedRecord';

/** Returns the one or two writes that send `record`, in the order in which they apply. */
export function toRecordWrites(collection: CollectionName, record: PendingRecord): RecordWrite[] {
  const { content, createdAt, updatedAt } = record;
  const { writeId, baseRevision, priorDeletion } = record.pending;
  const identity = getIdentity(collection, record.key);
  const deletedAt = content ? null : updatedAt;
  const write = { ...identity, ...content, createdAt, updatedAt, deletedAt, writeId, baseRevision };
  const deletion = priorDeletion && {
    ...identity,
    ...priorDeletion,
    createdAt: priorDeletion.deletedAt,
    updatedAt: priorDeletion.deletedAt,
  };
  // The compiler cannot relate the content's type to `collection`.
  return (deletion ? [deletion, write] : [write]) as RecordWrite[];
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

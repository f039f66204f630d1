import type { DateRange } from '../../domain/localDate';
import type { CollectionName } from '../../domain/records';
import { getLocalDate, type StoredRecord } from './storedRecord';

const RECORD_PREFIX = 'records/';
const MONTH_PATTERN = /\/(\d{4}-\d{2})(?:\/|$)/;

function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

export function getPartitionPrefix(collection: CollectionName): string {
  return `${RECORD_PREFIX}${collection}/`;
}

/**
 * Returns the storage key of the array that holds `record`. The month in the key lets a date range
 * be read alone. Notes and logs are split further, so that no value approaches the 2 MB limit.
 */
export function getPartitionKey(
  collection: CollectionName,
  record: Pick<StoredRecord, 'key' | 'content'>,
): string {
  const prefix = getPartitionPrefix(collection);
  switch (collection) {
    case 'checkIns':
      return prefix + getMonth(record.key);
    case 'habits':
      return `${prefix}all`;
    case 'habitLogs':
      // A log's key starts with its date. The tens digit of the day gives spans such as `1x`.
      return `${prefix}${getMonth(record.key)}/${record.key[8]}x`;
    case 'notes': {
      const localDate = getLocalDate(record);
      return `${prefix}${localDate ? getMonth(localDate) : 'deleted'}/${record.key}`;
    }
  }
}

/** Returns the bounds between which the keys of `range`'s months sort. `to` is exclusive. */
export function getPartitionKeyRange(
  collection: CollectionName,
  range: DateRange = { from: '0000-01-01', to: '9999-12-31' },
): { from: string; to: string } {
  const prefix = getPartitionPrefix(collection);
  // `~` sorts after the `/` that can follow a month.
  return { from: prefix + getMonth(range.from), to: `${prefix}${getMonth(range.to)}~` };
}

/** Returns the start of `partitionKey` through its third segment: a month or a fixed name. */
export function getGroupKey(partitionKey: string): string {
  const monthIndex = partitionKey.indexOf('/', RECORD_PREFIX.length) + 1;
  const endIndex = partitionKey.indexOf('/', monthIndex);
  return endIndex === -1 ? partitionKey : partitionKey.slice(0, endIndex);
}

/** Returns null for the partitions of habits and of deleted notes. */
export function getPartitionMonth(partitionKey: string): string | null {
  return MONTH_PATTERN.exec(partitionKey)?.[1] ?? null;
}

/** Returns the note id that ends the key of a note partition. */
export function getPartitionSuffix(partitionKey: string): string {
  return partitionKey.slice(partitionKey.lastIndexOf('/') + 1);
}

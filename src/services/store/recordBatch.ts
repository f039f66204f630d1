import type { CollectionName } from '../../domain/records';
import { getPartitionKey } from './partitions';
import type { StoredRecord } from './storedRecord';

/** Uncommitted edits to the loaded partitions of one collection. */
export class RecordBatch<Name extends CollectionName = CollectionName> {
  /** Whether an edit changes what screens show, as opposed to sync metadata only. */
  hasVisibleChanges = false;

  private readonly records = new Map<string, StoredRecord<Name>>();
  private readonly changedPartitionKeys = new Set<string>();

  constructor(
    readonly collection: Name,
    partitions: Map<string, readonly StoredRecord<Name>[]>,
  ) {
    for (const records of partitions.values()) {
      for (const record of records) this.records.set(record.key, record);
    }
  }

  get(key: string): StoredRecord<Name> | undefined {
    return this.records.get(key);
  }

  list(): StoredRecord<Name>[] {
    return [...this.records.values()];
  }

  put(record: StoredRecord<Name>): void {
    const previous = this.records.get(record.key);
    if (previous) this.markChanged(previous);
    this.markChanged(record);
    this.records.set(record.key, record);
    this.hasVisibleChanges ||= (previous?.content ?? null) !== record.content;
  }

  /** Forgets the record on this device only; a deletion is a `put` of a tombstone. */
  evict(record: StoredRecord<Name>): void {
    this.markChanged(record);
    this.records.delete(record.key);
    this.hasVisibleChanges = true;
  }

  getChangedPartitions(): Map<string, StoredRecord<Name>[]> {
    const partitions = new Map<string, StoredRecord<Name>[]>();
    for (const key of this.changedPartitionKeys) partitions.set(key, []);
    for (const record of this.records.values()) {
      partitions.get(getPartitionKey(this.collection, record))?.push(record);
    }
    return partitions;
  }

  private markChanged(record: StoredRecord<Name>): void {
    this.changedPartitionKeys.add(getPartitionKey(this.collection, record));
  }
}

import { z } from 'zod';

import type { CollectionName } from '../../domain/records';
import { mapInChunks } from '../chunking';
import { Emitter } from '../emitter';
import { createQuarantineEntry, type Database, type Entries } from './database';
import { parseJson } from './parseJson';
import { getGroupKey, getPartitionKey, getPartitionPrefix, getPartitionSuffix } from './partitions';
import { RecordBatch } from './recordBatch';
import { createRecoveryEntry } from './recovery';
import { RECORD_SCHEMAS, type StoredRecord } from './storedRecord';
import { StoreError } from './storeError';

/** The key `pending/<group key>` exists while a partition of that group holds a pending write. */
const PENDING_PREFIX = 'pending/';

const arraySchema = z.array(z.unknown());

/** Keyed by the result of `Database.listKeys`, since sync asks for it after each batch. */
const groupIndexCache = new WeakMap<readonly string[], Map<string, string[]>>();

function indexKeysByGroup(partitionKeys: readonly string[]): Map<string, string[]> {
  const keysByGroup = new Map<string, string[]>();
  for (const key of partitionKeys) {
    const groupKey = getGroupKey(key);
    const keys = keysByGroup.get(groupKey) ?? [];
    keysByGroup.set(groupKey, keys);
    keys.push(key);
  }
  return keysByGroup;
}

/** The partitions of one collection: validated when first read, then served from memory. */
export class RecordTable<Name extends CollectionName = CollectionName> {
  /** Emits when a read finds a partition that fails validation. */
  readonly corruptions = new Emitter();

  private readonly partitions = new Map<string, readonly StoredRecord<Name>[]>();
  private readonly unreadableTexts = new Map<string, string>();

  constructor(
    readonly collection: Name,
    private readonly database: Database,
  ) {}

  listPartitionKeys(): readonly string[] {
    return this.database.listKeys(getPartitionPrefix(this.collection));
  }

  /** Returns the keys of the partitions that can hold `recordKeys`. */
  locatePartitions(recordKeys: string[]): string[] {
    if (this.collection === 'notes') {
      const ids = new Set(recordKeys);
      return this.listPartitionKeys().filter(key => ids.has(getPartitionSuffix(key)));
    }
    const keys = recordKeys.map(key => getPartitionKey(this.collection, { key, content: null }));
    return [...new Set(keys)];
  }

  /**
   * Returns one consistent snapshot of the partitions that `selectKeys` names. A write during the
   * load can add or move partitions, so the selection is repeated until all of it is in memory.
   */
  async read(selectKeys: () => readonly string[]): Promise<StoredRecord<Name>[]> {
    let keys = selectKeys();
    while (keys.some(key => !this.isLoaded(key))) {
      await this.load(keys);
      keys = selectKeys();
    }
    return keys.flatMap(key => this.getPartition(key));
  }

  /** Skips unreadable partitions, so that they block no other write. */
  async readPending(): Promise<StoredRecord<Name>[]> {
    const markerKeys = this.database.listKeys(PENDING_PREFIX + getPartitionPrefix(this.collection));
    const keys = this.listGroupPartitionKeys(
      markerKeys.map(key => key.slice(PENDING_PREFIX.length)),
    );
    await this.load(keys);
    const pendingRecords: StoredRecord<Name>[] = [];
    for (const key of keys) {
      for (const record of this.partitions.get(key) ?? []) {
        if (record.pending) pendingRecords.push(record);
      }
    }
    return pendingRecords;
  }

  /** Loads `partitionKeys` for editing. Call it inside `Database.runExclusive`. */
  async openBatch(partitionKeys: readonly string[]): Promise<RecordBatch<Name>> {
    await this.load(partitionKeys);
    return new RecordBatch(
      this.collection,
      new Map(partitionKeys.map(key => [key, this.getPartition(key)])),
    );
  }

  /** Returns the storage entries of `batch`, and the function to call once they are written. */
  async prepareCommit(
    batch: RecordBatch<Name>,
  ): Promise<{ entries: Entries; updateCache(): void }> {
    const partitions = batch.getChangedPartitions();
    const entries = await this.createMarkerEntries(partitions);
    await mapInChunks([...partitions], ([key, records]) => {
      entries[key] = records.length > 0 ? JSON.stringify(records) : null;
    });
    return {
      entries,
      updateCache: () => partitions.forEach((records, key) => this.partitions.set(key, records)),
    };
  }

  /** Counts the loaded partitions that may hold a pending write and failed validation. */
  countUnreadablePending(): number {
    return [...this.unreadableTexts.keys()].filter(key => this.hasPendingMarker(key)).length;
  }

  hasUnreadablePartitions(): boolean {
    return this.unreadableTexts.size > 0;
  }

  /**
   * Moves each unreadable value to a quarantine key and keeps its valid records, in one write with
   * `extraEntries`. Call it inside `Database.runExclusive`.
   */
  async quarantineUnreadable(extraEntries: Entries): Promise<void> {
    const unreadableTexts = [...this.unreadableTexts];
    const entries = { ...extraEntries };
    const partitions = new Map<string, StoredRecord<Name>[]>();
    for (const [key, text] of unreadableTexts) {
      Object.assign(entries, createQuarantineEntry(key, text));
      const { records } = this.parsePartition(text);
      entries[key] = JSON.stringify(records);
      partitions.set(key, records);
      if (this.hasPendingMarker(key)) Object.assign(entries, createRecoveryEntry(key, text));
    }
    await this.database.write({ ...entries, ...(await this.createMarkerEntries(partitions)) });
    for (const [key] of unreadableTexts) this.unreadableTexts.delete(key);
  }

  async load(partitionKeys: readonly string[]): Promise<void> {
    const keys = partitionKeys.filter(key => !this.isLoaded(key));
    const texts = await this.database.readMany(keys);
    const wasReadable = !this.hasUnreadablePartitions();
    for (const key of keys) {
      // A write that finished during the read holds the newer value.
      if (this.isLoaded(key)) continue;
      const text = texts.get(key) ?? '[]';
      const { records, isValid } = this.parsePartition(text);
      if (isValid) this.partitions.set(key, records);
      else this.unreadableTexts.set(key, text);
    }
    if (wasReadable && this.hasUnreadablePartitions()) this.corruptions.emit();
  }

  private hasPendingMarker(key: string): boolean {
    return this.database.hasKey(PENDING_PREFIX + getGroupKey(key));
  }

  /** Returns the marker entries of the groups that `changedPartitions` belong to. */
  private async createMarkerEntries(
    changedPartitions: Map<string, StoredRecord<Name>[]>,
  ): Promise<Entries> {
    const groupKeys = new Set([...changedPartitions.keys()].map(getGroupKey));
    const markedGroupKeys = [...groupKeys].filter(key => this.hasPendingMarker(key));
    const unchangedKeys = this.listGroupPartitionKeys(markedGroupKeys).filter(
      key => !changedPartitions.has(key),
    );
    await this.load(unchangedKeys);

    const entries: Entries = {};
    for (const groupKey of groupKeys) entries[PENDING_PREFIX + groupKey] = null;
    for (const key of [...changedPartitions.keys(), ...unchangedKeys]) {
      const records = changedPartitions.get(key) ?? this.partitions.get(key);
      // An unreadable partition keeps the marker, so that its words are recovered.
      const mayBePending = !records || records.some(record => record.pending);
      if (mayBePending) entries[PENDING_PREFIX + getGroupKey(key)] = 'true';
    }
    return entries;
  }

  private listGroupPartitionKeys(groupKeys: string[]): string[] {
    if (groupKeys.length === 0) return [];
    const partitionKeys = this.listPartitionKeys();
    const keysByGroup = groupIndexCache.get(partitionKeys) ?? indexKeysByGroup(partitionKeys);
    groupIndexCache.set(partitionKeys, keysByGroup);
    return groupKeys.flatMap(groupKey => keysByGroup.get(groupKey) ?? []);
  }

  private isLoaded(key: string): boolean {
    return this.partitions.has(key) || this.unreadableTexts.has(key);
  }

  private getPartition(key: string): readonly StoredRecord<Name>[] {
    const records = this.partitions.get(key);
    if (!records) throw new StoreError('unreadable', `The value of "${key}" failed validation`);
    return records;
  }

  private parsePartition(text: string): { records: StoredRecord<Name>[]; isValid: boolean } {
    const items = parseJson(text, arraySchema);
    const schema = RECORD_SCHEMAS[this.collection] as z.ZodType<StoredRecord<Name>>;
    const records = (items ?? []).flatMap(item => schema.safeParse(item).data ?? []);
    return { records, isValid: records.length === items?.length };
  }
}

import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { CollectionName } from '../../domain/records';
import type { Entries } from './database';
import { parseJson } from './parseJson';
import type { RecordBatch } from './recordBatch';
import type { RecordTables } from './recordTables';
import { getIdentity, type PendingWrite, type StoredRecord } from './storedRecord';
import { createUploadEntry } from './uploadQueue';

export type PendingRecord = StoredRecord & { pending: PendingWrite };
export type ServerRecord = StoredRecord & { revision: number };

const RECONCILIATION_KEY = 'needsReconciliation';

const cursorSchema = z.object({
  /** The highest revision that has been pulled. */
  revision: z.number(),
  /** Whether a pull has reached the end of the collection at least once. */
  hasReachedEnd: z.boolean(),
});

export type Cursor = z.infer<typeof cursorSchema>;

function getCursorKey(collection: CollectionName): string {
  return `cursors/${collection}`;
}

function createCursorEntry(collection: CollectionName, cursor: Cursor): Entries {
  return { [getCursorKey(collection)]: JSON.stringify(cursor) };
}

/** Makes the next pull read the whole collection again. */
function createRewindEntry(collection: CollectionName): Entries {
  return createCursorEntry(collection, { revision: 0, hasReachedEnd: true });
}

/** Keeps the local content object if it is equal, so that screens do not render again. */
function putServerRecord(batch: RecordBatch, record: ServerRecord): void {
  const local = batch.get(record.key);
  const isEqual =
    local?.updatedAt === record.updatedAt &&
    local.createdAt === record.createdAt &&
    JSON.stringify(local.content) === JSON.stringify(record.content);
  batch.put(isEqual ? { ...record, content: local.content } : record);
}

/** Whether `server` neither is nor follows `local`, a version that the server once held. */
function isLostByServer(local: StoredRecord, server: ServerRecord | undefined): boolean {
  if (!server) return true;
  if (server.updatedAt === local.updatedAt) return false;
  return server.updatedAt < local.updatedAt || server.revision <= (local.revision ?? 0);
}

/** The sync engine's view of the records: pending writes, server versions and pull cursors. */
export class Replica {
  constructor(private readonly tables: RecordTables) {}

  /** Includes refused records. */
  readPending(collection: CollectionName): Promise<PendingRecord[]> {
    return this.tables.get(collection).readPending() as Promise<PendingRecord[]>;
  }

  /** Leaves out refused records, and the logs of a habit that the server has never accepted. */
  async readPushable(collection: CollectionName): Promise<PendingRecord[]> {
    const records = (await this.readPending(collection)).filter(({ pending }) => !pending.refusal);
    if (collection !== 'habitLogs') return records;
    const newHabits = (await this.readPending('habits')).filter(habit => habit.revision === null);
    const newHabitIds = new Set(newHabits.map(habit => habit.key));
    return records.filter(log => !newHabitIds.has(getIdentity(collection, log.key).habitId));
  }

  /** Replaces each record of `sentRecords` with the server's, unless it was edited meanwhile. */
  acknowledge(
    collection: CollectionName,
    sentRecords: PendingRecord[],
    serverRecords: ServerRecord[],
  ): Promise<void> {
    const sentWriteIds = new Set(sentRecords.map(record => record.pending.writeId));
    const keys = serverRecords.map(record => record.key);
    return this.tables.database.runExclusive(async () => {
      const batch = await this.tables.openBatch(collection, keys);
      for (const record of serverRecords) {
        const local = batch.get(record.key);
        if (!local?.pending) continue;
        if (sentWriteIds.has(local.pending.writeId)) putServerRecord(batch, record);
        else batch.put({ ...local, revision: record.revision });
      }
      await this.tables.commit([batch]);
    });
  }

  /** A null `refusal` queues the write again. Does nothing if the record was edited since. */
  setRefusal(
    collection: CollectionName,
    key: string,
    writeId: string,
    refusal: string | null,
  ): Promise<void> {
    return this.tables.database.runExclusive(async () => {
      const batch = await this.tables.openBatch(collection, [key]);
      const local = batch.get(key);
      if (local?.pending?.writeId !== writeId) return;
      batch.put({ ...local, pending: { ...local.pending, refusal } });
      // The server purges the recording of a note that it did not accept.
      await this.tables.commit([batch], refusal === null ? createUploadEntry(local) : {});
    });
  }

  /** Drops a pending write. The next pull restores the server's version, if there is one. */
  discard(collection: CollectionName, key: string, writeId: string): Promise<void> {
    return this.tables.database.runExclusive(async () => {
      const batch = await this.tables.openBatch(collection, [key]);
      const local = batch.get(key);
      if (local?.pending?.writeId !== writeId) return;
      batch.evict(local);
      const batches: RecordBatch[] = [batch];
      const entries = createRewindEntry(collection);
      if (collection === 'habits' && local.revision === null) {
        batches.push(await this.evictPendingLogs(key));
        Object.assign(entries, createRewindEntry('habitLogs'));
      }
      await this.tables.commit(batches, entries);
    });
  }

  async readCursor(collection: CollectionName): Promise<Cursor> {
    const text = await this.tables.database.read(getCursorKey(collection));
    return parseJson(text, cursorSchema) ?? { revision: 0, hasReachedEnd: false };
  }

  /**
   * Stores a pulled page, except over pending edits, and moves the cursor from `advance.from` to
   * `advance.to`. Returns false if the cursor was rewound instead, so that the pull must go on.
   */
  applyPage(
    collection: CollectionName,
    serverRecords: ServerRecord[],
    advance?: { from: Cursor; to: Cursor },
  ): Promise<boolean> {
    const table = this.tables.get(collection);
    return this.tables.database.runExclusive(async () => {
      const partitionKeys = table.locatePartitions(serverRecords.map(record => record.key));
      await table.load(partitionKeys);
      if (await this.quarantineUnreadable(collection)) return false;
      if (advance && (await this.readCursor(collection)).revision !== advance.from.revision) {
        return false;
      }

      const batch = await table.openBatch(partitionKeys);
      for (const record of serverRecords) {
        const local = batch.get(record.key);
        if (!local?.pending && local?.revision !== record.revision) putServerRecord(batch, record);
      }
      const hasMoved = advance && JSON.stringify(advance.from) !== JSON.stringify(advance.to);
      await this.tables.commit([batch], hasMoved ? createCursorEntry(collection, advance.to) : {});
      return true;
    });
  }

  /** Whether the server may have lost records that it acknowledged. It survives a restart. */
  needsReconciliation(): boolean {
    return this.tables.database.hasKey(RECONCILIATION_KEY);
  }

  requestReconciliation(): Promise<void> {
    const { database } = this.tables;
    return database.runExclusive(() => database.write({ [RECONCILIATION_KEY]: 'true' }));
  }

  completeReconciliation(): Promise<void> {
    const { database } = this.tables;
    return database.runExclusive(() => database.write({ [RECONCILIATION_KEY]: null }));
  }

  /**
   * Queues again each version that `serverRecords`, the whole collection, has lost, and rewinds
   * the cursor. A version keeps its `updatedAt`, so it never replaces a later edit.
   */
  requeueLostRecords(collection: CollectionName, serverRecords: ServerRecord[]): Promise<void> {
    const table = this.tables.get(collection);
    const serverRecordsByKey = new Map(serverRecords.map(record => [record.key, record]));
    return this.tables.database.runExclusive(async () => {
      const entries = createRewindEntry(collection);
      await table.load(table.listPartitionKeys());
      await this.quarantineUnreadable(collection);
      const batch = await table.openBatch(table.listPartitionKeys());
      for (const local of batch.list()) {
        if (local.pending || !isLostByServer(local, serverRecordsByKey.get(local.key))) continue;
        const pending = { writeId: createUuid(), baseRevision: null, refusal: null };
        batch.put({ ...local, revision: null, pending });
        Object.assign(entries, createUploadEntry(local));
      }
      await this.tables.commit([batch], entries);
    });
  }

  /** Returns whether `collection` had an unreadable partition, in which case it is rewound. */
  private async quarantineUnreadable(collection: CollectionName): Promise<boolean> {
    const table = this.tables.get(collection);
    if (!table.hasUnreadablePartitions()) return false;
    await table.quarantineUnreadable(createRewindEntry(collection));
    this.tables.changes.emit(collection);
    return true;
  }

  private async evictPendingLogs(habitId: string): Promise<RecordBatch> {
    const table = this.tables.get('habitLogs');
    const logs = (await table.readPending()).filter(
      log => getIdentity('habitLogs', log.key).habitId === habitId,
    );
    const batch = await this.tables.openBatch(
      'habitLogs',
      logs.map(log => log.key),
    );
    for (const log of logs) batch.evict(log);
    return batch;
  }
}

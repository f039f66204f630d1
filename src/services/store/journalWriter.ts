import type { CollectionName } from '../../domain/records';
import { removeUnstorableCharacters } from '../../domain/text';
import { mapInChunks, yieldToEventLoop } from '../chunking';
import { Emitter } from '../emitter';
import type { Entries } from './database';
import type { RecordBatch } from './recordBatch';
import type { RecordTables } from './recordTables';
import type { ServerClock } from './serverClock';
import { stampRecord } from './stampRecord';
import {
  COLLECTION_NAMES,
  type Content,
  CONTENT_SCHEMAS,
  getAudioKey,
  getRecordKey,
  type Identity,
} from './storedRecord';
import { createUploadEntry } from './uploadQueue';
import type { ValueStore } from './valueStore';

export type JournalChanges = { [Name in CollectionName]?: Content<Name>[] };
export type ImportedRecords = {
  [Name in CollectionName]?: (Content<Name> & { createdAt?: string })[];
};
export type RecordCounts = Record<CollectionName, number>;

export interface SaveOptions {
  /** The key of a draft to remove in the same atomic write. */
  dropDraft?: string;
  /**
   * The `updatedAt` of the record when its editor opened, or null if there was none. If another
   * device changed the record since, the server keeps that device's words as a conflict copy.
   */
  openedVersions?: { checkIn?: string | null; note?: string | null };
}

interface StampOptions {
  /** The ISO 8601 instant of the write, shared by all its records. */
  now: string;
  openedVersion?: string | null;
  createdAt?: string;
}

function cleanValue(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(cleanValue);
  return typeof value === 'string' ? removeUnstorableCharacters(value) : value;
}

/** Drops unknown fields and unstorable characters. Throws for content that could not be read back. */
function normalizeContent(collection: CollectionName, content: Content): Content {
  const fields: Record<string, unknown> = { ...content };
  for (const name of Object.keys(fields)) fields[name] = cleanValue(fields[name]);
  return CONTENT_SCHEMAS[collection].parse(fields);
}

function listRecordKeys(collection: CollectionName, contents: Content[]): string[] {
  return contents.map(content => getRecordKey(collection, content));
}

/** Adds `content` to `batch`, and its recording, if that is new, to `entries` for upload. */
function putContent(
  batch: RecordBatch,
  key: string,
  content: Content,
  entries: Entries,
  { now, openedVersion, createdAt }: StampOptions,
): void {
  const { collection } = batch;
  const previous = batch.get(key);
  const edit = { collection, key, content: normalizeContent(collection, content), openedVersion };
  const record = stampRecord(edit, previous, now);
  batch.put(createdAt ? { ...record, createdAt: new Date(createdAt).toISOString() } : record);
  if (getAudioKey(record) !== getAudioKey(previous)) {
    Object.assign(entries, createUploadEntry(record));
  }
}

/** Local edits. Each method is one atomic write, and rejects with a `StoreError` if that fails. */
export class JournalWriter {
  /** Emits after each committed edit. */
  readonly edits = new Emitter();

  constructor(
    private readonly tables: RecordTables,
    private readonly drafts: ValueStore,
    private readonly clock: ServerClock,
  ) {}

  save(changes: JournalChanges, { dropDraft, openedVersions }: SaveOptions = {}): Promise<void> {
    const openedVersionByCollection: Partial<Record<CollectionName, string | null>> = {
      checkIns: openedVersions?.checkIn,
      notes: openedVersions?.note,
    };
    return this.tables.database.runExclusive(async () => {
      const entries = dropDraft === undefined ? {} : this.drafts.createRemovalEntry(dropDraft);
      const now = this.getTimestamp();
      const batches: RecordBatch[] = [];
      for (const collection of COLLECTION_NAMES) {
        const contents: Content[] = changes[collection] ?? [];
        if (contents.length === 0) continue;
        const batch = await this.tables.openBatch(collection, listRecordKeys(collection, contents));
        for (const content of contents) {
          putContent(batch, getRecordKey(collection, content), content, entries, {
            now,
            openedVersion: openedVersionByCollection[collection],
          });
        }
        batches.push(batch);
      }
      await this.commit(batches, entries);
      if (dropDraft !== undefined) this.drafts.changes.emit(dropDraft);
    });
  }

  remove<Name extends CollectionName>(collection: Name, identity: Identity<Name>): Promise<void> {
    return this.tables.database.runExclusive(async () => {
      const key = getRecordKey(collection, identity);
      const batch = await this.tables.openBatch<CollectionName>(collection, [key]);
      const previous = batch.get(key);
      if (!previous?.content) return;
      batch.put(stampRecord({ collection, key, content: null }, previous, this.getTimestamp()));
      await this.commit([batch], {});
    });
  }

  /** Adds the records that are absent or deleted, and returns their counts. */
  importMissing(
    records: ImportedRecords,
    onProgress?: (fraction: number) => void,
  ): Promise<RecordCounts> {
    const totalCount = COLLECTION_NAMES.reduce(
      (sum, name) => sum + (records[name]?.length ?? 0),
      0,
    );
    return this.tables.database.runExclusive(async () => {
      const counts = { checkIns: 0, notes: 0, habits: 0, habitLogs: 0 };
      const entries: Entries = {};
      const batches: RecordBatch[] = [];
      const now = this.getTimestamp();
      let processedCount = 0;
      for (const collection of COLLECTION_NAMES) {
        const contents: (Content & { createdAt?: string })[] = records[collection] ?? [];
        const keys = listRecordKeys(collection, contents);
        const batch = await this.tables.openBatch(collection, keys);
        await mapInChunks(
          contents,
          (content, index) => {
            const key = keys[index]!;
            processedCount += 1;
            if (batch.get(key)?.content) return;
            putContent(batch, key, content, entries, { now, createdAt: content.createdAt });
            counts[collection] += 1;
          },
          () => onProgress?.(processedCount / totalCount),
        );
        batches.push(batch);
      }
      await this.tables.commit(batches, entries);
      // Screens reread the journal in this task, so sync starts on the backlog in the next.
      await yieldToEventLoop();
      this.edits.emit();
      onProgress?.(1);
      return counts;
    });
  }

  private getTimestamp(): string {
    return new Date(this.clock.now()).toISOString();
  }

  private async commit(batches: RecordBatch[], entries: Entries): Promise<void> {
    await this.tables.commit(batches, entries);
    this.edits.emit();
  }
}

import { v4 as createUuid } from 'uuid';

import type { KeyValueStorage } from '../../platform';
import { SerialQueue } from '../../platform/serialQueue';
import { StoreError } from './storeError';

export const FORMAT_VERSION = 1;
export const QUARANTINE_PREFIX = 'quarantine/';

const FORMAT_VERSION_KEY = 'formatVersion';

/** Storage cannot set and remove in one atomic call, so a removal first sets this value. */
const REMOVED_VALUE = '{"removed":true}';

/** A null value removes its key. */
export type Entries = Record<string, string | null>;

/** Returns the entry that preserves the unreadable `text` of `key` before `key` is overwritten. */
export function createQuarantineEntry(key: string, text: string): Entries {
  return { [`${QUARANTINE_PREFIX}${key}/${createUuid()}`]: text };
}

/** One user's key-value storage, with an in-memory key index, atomic writes and a writer lock. */
export class Database {
  private readonly writers = new SerialQueue();
  /** Results of `listKeys`, so that a read does not scan the thousands of keys of a long journal. */
  private readonly keysByPrefix = new Map<string, readonly string[]>();
  private isClosed = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly keys: Set<string>,
  ) {}

  static async open(storage: KeyValueStorage): Promise<Database> {
    const database = new Database(storage, new Set(await storage.getAllKeys()));
    const version = Number(await database.read(FORMAT_VERSION_KEY));
    if (version > FORMAT_VERSION) {
      throw new StoreError(
        'newer_format',
        `Stored format version ${version} is newer than supported version ${FORMAT_VERSION}`,
      );
    }
    return database;
  }

  hasKey(key: string): boolean {
    return this.keys.has(key);
  }

  /** Returns the same array until a key with `prefix` is added or removed. */
  listKeys(prefix: string): readonly string[] {
    const keys =
      this.keysByPrefix.get(prefix) ?? [...this.keys].filter(key => key.startsWith(prefix));
    this.keysByPrefix.set(prefix, keys);
    return keys;
  }

  async read(key: string): Promise<string | undefined> {
    return (await this.readMany([key])).get(key);
  }

  /** Absent keys are left out of the result. */
  async readMany(keys: readonly string[]): Promise<Map<string, string>> {
    const storedKeys = keys.filter(key => this.keys.has(key));
    const entries = storedKeys.length > 0 ? await this.storage.getMany(storedKeys) : {};
    const values = new Map<string, string>();
    for (const [key, text] of Object.entries(entries)) {
      if (text !== null && text !== REMOVED_VALUE) values.set(key, text);
    }
    return values;
  }

  /** Runs `operation` once all earlier writers have finished. It is not reentrant. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.writers.run(() => {
      if (this.isClosed) throw new StoreError('closed', 'The database is closed');
      return operation();
    });
  }

  /** Applies all of `entries` or none. Call it inside `runExclusive`. */
  async write(entries: Entries): Promise<void> {
    const values: Record<string, string> = {};
    const removedKeys: string[] = [];
    for (const [key, text] of Object.entries(entries)) {
      if (text === null && !this.keys.has(key)) continue;
      if (text === null) removedKeys.push(key);
      values[key] = text ?? REMOVED_VALUE;
    }
    if (Object.keys(values).length === 0) return;
    if (!this.keys.has(FORMAT_VERSION_KEY)) values[FORMAT_VERSION_KEY] = String(FORMAT_VERSION);

    try {
      await this.storage.setMany(values);
    } catch (error) {
      throw new StoreError('write_failed', 'The storage rejected a write', error);
    }
    this.updateKeyIndex(Object.keys(values), removedKeys);
    if (removedKeys.length > 0) this.queueKeyRemoval(removedKeys);
  }

  /** Waits for queued writers, and rejects later ones. */
  close(): Promise<void> {
    return this.writers.run(async () => {
      this.isClosed = true;
    });
  }

  /** No caller waits for this: a key that stays behind holds `REMOVED_VALUE` and reads as absent. */
  private queueKeyRemoval(removedKeys: string[]): void {
    this.runExclusive(() => {
      // A writer earlier in the queue can have set a key again.
      return this.storage.removeMany(removedKeys.filter(key => !this.keys.has(key)));
    }).catch(() => undefined);
  }

  private updateKeyIndex(writtenKeys: string[], removedKeys: string[]): void {
    const changedKeys = [...writtenKeys.filter(key => !this.keys.has(key)), ...removedKeys];
    for (const key of writtenKeys) this.keys.add(key);
    for (const key of removedKeys) this.keys.delete(key);
    for (const prefix of this.keysByPrefix.keys()) {
      if (changedKeys.some(key => key.startsWith(prefix))) this.keysByPrefix.delete(prefix);
    }
  }
}

import { z } from 'zod';

import type { Clock } from '../../platform';
import { Emitter } from '../emitter';
import { createQuarantineEntry, type Database, type Entries } from './database';
import { parseJson } from './parseJson';

const envelopeSchema = z.object({ updatedAt: z.string(), payload: z.unknown() });

export interface StoredValue<Value> {
  key: string;
  value: Value;
  updatedAt: string;
}

/** Device-only JSON values under one key prefix: a user's drafts, or their settings. */
export class ValueStore {
  /** Emits the key of each written or removed value. */
  readonly changes = new Emitter<string>();

  constructor(
    private readonly prefix: string,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const [storedValue] = await this.readMany(() => [this.prefix + key], schema);
    return storedValue?.value ?? null;
  }

  /** Returns the values whose key starts with `keyPrefix`, ordered by key. */
  list<Value>(keyPrefix: string, schema: z.ZodType<Value>): Promise<StoredValue<Value>[]> {
    return this.readMany(() => [...this.database.listKeys(this.prefix + keyPrefix)].sort(), schema);
  }

  /** Returns the stored JSON text of every value. */
  readAllTexts(): Promise<string[]> {
    return this.database.runExclusive(async () => [
      ...(await this.database.readMany(this.database.listKeys(this.prefix))).values(),
    ]);
  }

  write(key: string, payload: unknown): Promise<void> {
    const text = JSON.stringify({ updatedAt: new Date(this.clock.now()).toISOString(), payload });
    return this.commit(key, { [this.prefix + key]: text });
  }

  remove(key: string): Promise<void> {
    return this.commit(key, this.createRemovalEntry(key));
  }

  createRemovalEntry(key: string): Entries {
    return { [this.prefix + key]: null };
  }

  /** Moves a value that fails validation to a quarantine key, where no later write replaces it. */
  private readMany<Value>(
    selectStorageKeys: () => string[],
    schema: z.ZodType<Value>,
  ): Promise<StoredValue<Value>[]> {
    return this.database.runExclusive(async () => {
      const values: StoredValue<Value>[] = [];
      for (const [storageKey, text] of await this.database.readMany(selectStorageKeys())) {
        const envelope = parseJson(text, envelopeSchema);
        const result = schema.safeParse(envelope?.payload);
        if (envelope && result.success) {
          const key = storageKey.slice(this.prefix.length);
          values.push({ key, value: result.data, updatedAt: envelope.updatedAt });
        } else {
          await this.database.write({
            ...createQuarantineEntry(storageKey, text),
            [storageKey]: null,
          });
        }
      }
      return values;
    });
  }

  private async commit(key: string, entries: Entries): Promise<void> {
    await this.database.runExclusive(() => this.database.write(entries));
    this.changes.emit(key);
  }
}

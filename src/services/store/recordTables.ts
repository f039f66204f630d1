import type { CollectionName } from '../../domain/records';
import { Emitter } from '../emitter';
import type { Database, Entries } from './database';
import type { RecordBatch } from './recordBatch';
import { RecordTable } from './recordTable';

/** The four collections of one user, committed together. */
export class RecordTables {
  /** Emits a collection whose visible records changed, by a save or by sync. */
  readonly changes = new Emitter<CollectionName>();

  private readonly tables: { [Name in CollectionName]: RecordTable<Name> };

  constructor(readonly database: Database) {
    this.tables = {
      checkIns: new RecordTable('checkIns', database),
      notes: new RecordTable('notes', database),
      habits: new RecordTable('habits', database),
      habitLogs: new RecordTable('habitLogs', database),
    };
  }

  get<Name extends CollectionName>(collection: Name): RecordTable<Name> {
    return this.tables[collection];
  }

  /** Loads the records `recordKeys` for editing. Call it inside `Database.runExclusive`. */
  openBatch<Name extends CollectionName>(
    collection: Name,
    recordKeys: string[],
  ): Promise<RecordBatch<Name>> {
    const table = this.get(collection);
    return table.openBatch(table.locatePartitions(recordKeys));
  }

  /** Writes `batches` and `extraEntries` atomically. Call it inside `Database.runExclusive`. */
  async commit(batches: RecordBatch[], extraEntries: Entries = {}): Promise<void> {
    const commits = [];
    for (const batch of batches)
      commits.push(await this.get(batch.collection).prepareCommit(batch));
    const entries = { ...extraEntries };
    for (const commit of commits) Object.assign(entries, commit.entries);
    await this.database.write(entries);
    for (const commit of commits) commit.updateCache();
    for (const batch of batches) {
      if (batch.hasVisibleChanges) this.changes.emit(batch.collection);
    }
  }
}

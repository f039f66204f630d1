import type { Platform } from '../../platform';
import { Database } from './database';
import { JournalReader } from './journalReader';
import { JournalWriter } from './journalWriter';
import { RecordTables } from './recordTables';
import { Replica } from './replica';
import { ServerClock } from './serverClock';
import { UploadQueue } from './uploadQueue';
import { ValueStore } from './valueStore';

/** Everything that the device stores for one user, except recording files. */
export interface UserStore {
  userId: string;
  database: Database;
  tables: RecordTables;
  reader: JournalReader;
  writer: JournalWriter;
  replica: Replica;
  drafts: ValueStore;
  settings: ValueStore;
  uploads: UploadQueue;
  clock: ServerClock;
}

export function getUserStorageName(userId: string): string {
  return `user-${userId}`;
}

export async function openUserStore(
  platform: Pick<Platform, 'openStorage' | 'clock'>,
  userId: string,
): Promise<UserStore> {
  const database = await Database.open(platform.openStorage(getUserStorageName(userId)));
  const clock = await ServerClock.open(platform.clock, database);
  const tables = new RecordTables(database);
  const drafts = new ValueStore('drafts/', database, platform.clock);
  return {
    userId,
    database,
    tables,
    reader: new JournalReader(tables),
    writer: new JournalWriter(tables, drafts, clock),
    replica: new Replica(tables),
    drafts,
    settings: new ValueStore('settings/', database, platform.clock),
    uploads: new UploadQueue(database),
    clock,
  };
}

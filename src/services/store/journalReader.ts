import { type DateRange, isInRange, type LocalDate } from '../../domain/localDate';
import type { CollectionName, Journal, Note, Timestamps } from '../../domain/records';
import { mapInChunks } from '../chunking';
import { getPartitionKeyRange, getPartitionMonth } from './partitions';
import type { RecordTables } from './recordTables';
import type { Content, StoredRecord } from './storedRecord';

type DatedCollectionName = Exclude<CollectionName, 'habits'>;
type LiveRecord<Name extends CollectionName> = Content<Name> & Timestamps;

/** Keyed by content, so that an unchanged record keeps its object identity across reads. */
const liveRecordCache = new WeakMap<Content, Timestamps>();

async function toLiveRecords<Name extends CollectionName>(
  storedRecords: StoredRecord<Name>[],
): Promise<LiveRecord<Name>[]> {
  const liveRecords: LiveRecord<Name>[] = [];
  await mapInChunks(storedRecords, ({ content, createdAt, updatedAt }) => {
    if (!content) return;
    if (!liveRecordCache.has(content)) {
      liveRecordCache.set(content, { ...content, createdAt, updatedAt });
    }
    liveRecords.push(liveRecordCache.get(content) as LiveRecord<Name>);
  });
  return liveRecords;
}

function compareText(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/** Orders by date, then creation time, then id, so that every device shows the same order. */
function compareRecords(
  first: Timestamps & { localDate?: string; id?: string; habitId?: string },
  second: typeof first,
): number {
  return (
    compareText(first.localDate ?? '', second.localDate ?? '') ||
    compareText(first.createdAt, second.createdAt) ||
    compareText(first.id ?? first.habitId ?? '', second.id ?? second.habitId ?? '')
  );
}

/** Reads live records, in ascending order. Without a range, a method reads the whole collection. */
export class JournalReader {
  constructor(private readonly tables: RecordTables) {}

  readCheckIns(range?: DateRange): Promise<Journal['checkIns']> {
    return this.readDated('checkIns', range);
  }

  readNotes(range?: DateRange): Promise<Journal['notes']> {
    return this.readDated('notes', range);
  }

  async readNote(id: string): Promise<Note | null> {
    const table = this.tables.get('notes');
    const [note] = await toLiveRecords(await table.read(() => table.locatePartitions([id])));
    return note ?? null;
  }

  async readHabits(): Promise<Journal['habits']> {
    const table = this.tables.get('habits');
    const habits = await toLiveRecords(await table.read(() => table.listPartitionKeys()));
    return habits.sort(compareRecords);
  }

  /** Leaves out the logs of a deleted habit, whose tombstones the server writes. */
  async readHabitLogs(range?: DateRange): Promise<Journal['habitLogs']> {
    const logs = await this.readDated('habitLogs', range);
    const habitIds = new Set((await this.readHabits()).map(habit => habit.id));
    return logs.filter(log => habitIds.has(log.habitId));
  }

  async readAll(): Promise<Journal> {
    return {
      checkIns: await this.readCheckIns(),
      notes: await this.readNotes(),
      habits: await this.readHabits(),
      habitLogs: await this.readHabitLogs(),
    };
  }

  /** Loads only the oldest month that has a live record. */
  async readFirstRecordDate(): Promise<LocalDate | null> {
    const months = (['checkIns', 'notes', 'habitLogs'] as const)
      .flatMap(collection => this.tables.get(collection).listPartitionKeys())
      .flatMap(key => getPartitionMonth(key) ?? []);
    for (const month of [...new Set(months)].sort()) {
      const range = { from: `${month}-01`, to: `${month}-31` };
      const [firstDate] = [
        ...(await this.readCheckIns(range)),
        ...(await this.readNotes(range)),
        ...(await this.readHabitLogs(range)),
      ]
        .map(record => record.localDate)
        .sort();
      if (firstDate) return firstDate;
    }
    return null;
  }

  private async readDated<Name extends DatedCollectionName>(
    collection: Name,
    range: DateRange | undefined,
  ): Promise<LiveRecord<Name>[]> {
    const table = this.tables.get(collection);
    const keyRange = getPartitionKeyRange(collection, range);
    const storedRecords = await table.read(() =>
      table.listPartitionKeys().filter(key => key >= keyRange.from && key < keyRange.to),
    );
    return (await toLiveRecords(storedRecords))
      .filter(record => !range || isInRange(record.localDate, range))
      .sort(compareRecords);
  }
}

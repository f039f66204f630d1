import { getStartOfMonth, shiftMonth } from '../../domain/calendar';
import type { LocalDate } from '../../domain/localDate';
import type { Note } from '../../domain/records';
import type { JournalReader } from './journalReader';

/** The windows tried, in months before the current one, until one holds enough notes. */
const WINDOW_MONTH_COUNTS = [2, 6, 18, 54];
const MAX_DATE = '9999-12-31';

export interface RecentNotes {
  /** Newest first. */
  notes: Note[];
  /** False while older months have not been read. */
  isComplete: boolean;
}

/** Reads at least the newest `minCount` notes, without loading years that are not needed. */
export async function readRecentNotes(
  reader: Pick<JournalReader, 'readNotes'>,
  today: LocalDate,
  minCount: number,
): Promise<RecentNotes> {
  for (const monthCount of WINDOW_MONTH_COUNTS) {
    const from = shiftMonth(getStartOfMonth(today), -monthCount);
    const notes = await reader.readNotes({ from, to: MAX_DATE });
    if (notes.length >= minCount) return { notes: notes.reverse(), isComplete: false };
  }
  return { notes: (await reader.readNotes()).reverse(), isComplete: true };
}

import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserSession } from '../contexts/AuthContext';
import type { LocalSource } from '../contexts/JournalQueryProvider';
import { getMonthRange, getYearRange, type Month } from '../domain/calendar';
import { type JournalDay, listJournalDays } from '../domain/journalDays';
import { buildSearchIndex, type SearchEntry } from '../domain/journalSearch';
import type { CheckIn, Note } from '../domain/records';
import type { JournalReader } from '../services/store/journalReader';

/**
 * A local query that reruns only while its screen is focused, and keeps its previous data until the
 * next result is ready. Data that depends on `key` must therefore name the key it belongs to.
 */
function useFocusedQuery<Data>(
  key: readonly unknown[],
  sources: readonly LocalSource[],
  read: (reader: JournalReader) => Promise<Data>,
): UseQueryResult<Data> {
  const { reader } = useUserSession().store;
  return useQuery({
    queryKey: ['history', ...key],
    queryFn: () => read(reader),
    meta: { sources },
    staleTime: Infinity,
    structuralSharing: false,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

export interface MonthHistory {
  month: Month;
  /** Newest first. */
  days: JournalDay[];
}

export function useMonthHistory(month: Month): UseQueryResult<MonthHistory> {
  return useFocusedQuery(['month', month], ['checkIns', 'notes'], async reader => {
    const range = getMonthRange(month);
    const records = await Promise.all([reader.readCheckIns(range), reader.readNotes(range)]);
    return { month, days: listJournalDays(...records) };
  });
}

export interface YearHistory {
  year: number;
  checkIns: CheckIn[];
}

export function useYearHistory(year: number): UseQueryResult<YearHistory> {
  return useFocusedQuery(['year', year], ['checkIns'], async reader => ({
    year,
    checkIns: await reader.readCheckIns(getYearRange(year)),
  }));
}

/** Every note, newest first. */
export function useNoteHistory(): UseQueryResult<Note[]> {
  return useFocusedQuery(['notes'], ['notes'], async reader =>
    (await reader.readNotes()).reverse(),
  );
}

export function useSearchIndex(): UseQueryResult<SearchEntry[]> {
  return useFocusedQuery(['searchIndex'], ['checkIns', 'notes'], async reader =>
    buildSearchIndex(...(await Promise.all([reader.readCheckIns(), reader.readNotes()]))),
  );
}

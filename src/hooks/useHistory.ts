import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryMeta,
  queryOptions,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUserSession } from '../contexts/AuthContext';
import { getMonthRange, getYearRange, type Month, shiftMonth } from '../domain/calendar';
import { type JournalDay, listJournalDays } from '../domain/journalDays';
import { buildSearchIndex, type SearchEntry } from '../domain/journalSearch';
import type { CheckIn } from '../domain/records';
import type { JournalReader } from '../services/store/journalReader';
import { readRecentNotes, type RecentNotes } from '../services/store/recentNotes';
import { useToday } from './useToday';

/** Keeps a prefetch out of the frames that draw the current screen. */
const PREFETCH_DELAY_MS = 150;

/** A query keeps its previous data until the next is read, so the data names its month or year. */
function createQueryOptions<Data>(
  key: readonly unknown[],
  meta: QueryMeta,
  read: () => Promise<Data>,
) {
  return queryOptions({
    queryKey: ['history', ...key],
    queryFn: read,
    meta,
    staleTime: Infinity,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });
}

/** Reruns only while the screen is focused, and catches up when it regains focus. */
function useFocusedQuery<Data>(
  options: ReturnType<typeof createQueryOptions<Data>>,
): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

export interface MonthHistory {
  month: Month;
  /** Newest first. */
  days: JournalDay[];
}

function createMonthOptions(reader: JournalReader, month: Month) {
  const meta: QueryMeta = { sources: ['checkIns', 'notes'], isLowPriority: true };
  return createQueryOptions(['month', month], meta, async () => {
    const range = getMonthRange(month);
    const records = await Promise.all([reader.readCheckIns(range), reader.readNotes(range)]);
    return { month, days: listJournalDays(...records) };
  });
}

/** Loads `month` in the background, so that showing it later needs no storage read. */
function useMonthPrefetch(month: Month): void {
  const { reader } = useUserSession().store;
  const queryClient = useQueryClient();
  useEffect(() => {
    const timeoutId = setTimeout(
      () => void queryClient.prefetchQuery(createMonthOptions(reader, month)),
      PREFETCH_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [queryClient, reader, month]);
}

/** Stays current in an inactive tab, so that a switch to History has nothing to redraw. */
export function useMonthHistory(month: Month): UseQueryResult<MonthHistory> {
  const { reader } = useUserSession().store;
  useMonthPrefetch(shiftMonth(month, -1));
  return useQuery(createMonthOptions(reader, month));
}

export interface YearHistory {
  year: number;
  checkIns: CheckIn[];
}

export function useYearHistory(year: number): UseQueryResult<YearHistory> {
  const { reader } = useUserSession().store;
  return useFocusedQuery(
    createQueryOptions(['year', year], { sources: ['checkIns'] }, async () => ({
      year,
      checkIns: await reader.readCheckIns(getYearRange(year)),
    })),
  );
}

/** At least the newest `minCount` notes, or all of them if there are fewer. */
export function useRecentNotes(minCount: number): UseQueryResult<RecentNotes> {
  const { reader } = useUserSession().store;
  const today = useToday();
  return useFocusedQuery(
    createQueryOptions(['notes', minCount], { sources: ['notes'] }, () =>
      readRecentNotes(reader, today, minCount),
    ),
  );
}

export function useSearchIndex(): UseQueryResult<SearchEntry[]> {
  const { reader } = useUserSession().store;
  return useFocusedQuery(
    createQueryOptions(['searchIndex'], { sources: ['checkIns', 'notes'] }, async () =>
      buildSearchIndex(...(await Promise.all([reader.readCheckIns(), reader.readNotes()]))),
    ),
  );
}

import type { UseQueryResult } from '@tanstack/react-query';

import type { DateRange, LocalDate } from '../domain/localDate';
import type { CheckIn, Habit, HabitLog, Note } from '../domain/records';
import { shareRecords, useLocalQuery } from './useLocalQuery';

/** Ascending by date. Without `range`, every check-in. */
export function useCheckIns(range?: DateRange): UseQueryResult<CheckIn[]> {
  return useLocalQuery(
    ['checkIns', range],
    ['checkIns'],
    store => store.reader.readCheckIns(range),
    { structuralSharing: shareRecords },
  );
}

/** Ascending by date, then by creation time. Without `range`, every note. */
export function useNotes(range?: DateRange): UseQueryResult<Note[]> {
  return useLocalQuery(['notes', range], ['notes'], store => store.reader.readNotes(range), {
    structuralSharing: shareRecords,
  });
}

/** Ascending by creation time, archived habits included. */
export function useHabits(): UseQueryResult<Habit[]> {
  return useLocalQuery(['habits'], ['habits'], store => store.reader.readHabits(), {
    structuralSharing: shareRecords,
  });
}

/** Ascending by date. Without `range`, every log. */
export function useHabitLogs(range?: DateRange): UseQueryResult<HabitLog[]> {
  return useLocalQuery(
    ['habitLogs', range],
    ['habitLogs', 'habits'],
    store => store.reader.readHabitLogs(range),
    { structuralSharing: shareRecords },
  );
}

/** The earliest date with a check-in, note or habit log; null for an empty journal. */
export function useFirstRecordDate(): UseQueryResult<LocalDate | null> {
  return useLocalQuery(['firstRecordDate'], ['checkIns', 'notes', 'habits', 'habitLogs'], store =>
    store.reader.readFirstRecordDate(),
  );
}

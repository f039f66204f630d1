import type { UseQueryResult } from '@tanstack/react-query';

import { getSignalRange } from '../domain/usualRange';
import { computeWeekReview, getLastWeek } from '../domain/weekReview';
import type { WeekReview } from '../domain/weekReview';
import { useLocalQuery } from './useLocalQuery';
import { useToday } from './useToday';
import { useWeekStart } from './useWeekStart';

/** The data is null while last week has too few check-ins. */
export function useWeekReview(): UseQueryResult<WeekReview | null> {
  const today = useToday();
  const weekStart = useWeekStart();
  return useLocalQuery(
    ['weekReview', today, weekStart],
    ['checkIns', 'habits', 'habitLogs'],
    async ({ reader }) => {
      const source = {
        checkIns: await reader.readCheckIns(getSignalRange(today)),
        habits: await reader.readHabits(),
        habitLogs: await reader.readHabitLogs(getLastWeek(today, weekStart)),
      };
      return computeWeekReview(source, today, weekStart);
    },
    { isLowPriority: true },
  );
}

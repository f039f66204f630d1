import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useUserSession } from '../contexts/AuthContext';
import { useLocalTime } from '../contexts/LocalTimeContext';
import { getInsightWindow } from '../domain/insightPairs';
import type { InsightSource } from '../domain/insightPairs';
import { computeInsights, countInsightPairs } from '../domain/insights';
import type { Insight } from '../domain/insights';
import type { LocalDate } from '../domain/localDate';
import type { Habit } from '../domain/records';
import type { JournalReader } from '../services/store/journalReader';

/** Lets a screen paint first, and collapses a burst of changes into one computation. */
const DEBOUNCE_MS = 400;

export interface InsightResult {
  insights: Insight[];
  habits: readonly Habit[];
  /** Progress toward a first insight; null once `insights` has one. */
  pairCount: number | null;
}

async function readSource(reader: JournalReader, today: LocalDate): Promise<InsightSource> {
  const range = getInsightWindow(today);
  const habits = await reader.readHabits();
  // A habit created within `range`, as by an import, can have its first tick before `range`.
  const hasRecentHabit = habits.some(habit => habit.createdAt >= range.from);
  return {
    habits,
    checkIns: await reader.readCheckIns(range),
    habitLogs: await reader.readHabitLogs(hasRecentHabit ? undefined : range),
  };
}

/** Every caller shares one computation, and keeps the previous result while it reruns. */
export function useInsights(): UseQueryResult<InsightResult> {
  const { reader } = useUserSession().store;
  const { date: today, timeZone } = useLocalTime();
  return useQuery({
    queryKey: ['local', 'insights', today, timeZone],
    meta: { sources: ['checkIns', 'habits', 'habitLogs'] },
    staleTime: Infinity,
    async queryFn({ signal }) {
      await new Promise<void>(resolve => setTimeout(resolve, DEBOUNCE_MS));
      if (signal.aborted) throw new Error('The insights query was cancelled');
      const source = await readSource(reader, today);
      const insights = computeInsights(source, today, timeZone);
      const pairCount = insights.length > 0 ? null : countInsightPairs(source, today, timeZone);
      return { insights, habits: source.habits, pairCount };
    },
  });
}

import type { LocalDate } from '../../domain/localDate';
import type { CheckIn } from '../../domain/records';
import { getSignalRange } from '../../domain/usualRange';
import { useCheckIns } from '../../hooks/useRecords';

const DEFAULT_SLEEP_HOURS = 7;

function findLastSleepHours(checkIns: CheckIn[]): number | undefined {
  return checkIns.flatMap(checkIn => checkIn.sleepHours ?? []).pop();
}

/** Returns the last reported sleep. It reads the whole journal only if recent weeks have none. */
export function useLastSleepHours(localDate: LocalDate): number {
  const recentRange = getSignalRange(localDate);
  const { data: recentCheckIns } = useCheckIns(recentRange);
  const needsOlderCheckIns = recentCheckIns && findLastSleepHours(recentCheckIns) === undefined;
  const { data: checkIns = [] } = useCheckIns(needsOlderCheckIns ? undefined : recentRange);
  return findLastSleepHours(checkIns) ?? DEFAULT_SLEEP_HOURS;
}

import { getWeekStartByRegion } from 'weekstart';

import { usePlatform } from '../contexts/PlatformContext';
import { usePreferences } from '../contexts/PreferencesContext';
import type { Weekday } from '../domain/localDate';

const WEEKDAYS = { sunday: 0, monday: 1, saturday: 6 } as const;

export function useWeekStart(): Weekday {
  const { locale } = usePlatform();
  const { weekStart } = usePreferences();
  return weekStart === 'region' ? getWeekStartByRegion(locale.getRegion()) : WEEKDAYS[weekStart];
}

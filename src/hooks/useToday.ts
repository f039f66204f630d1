import { useLocalTime } from '../contexts/LocalTimeContext';
import type { LocalDate } from '../domain/localDate';

/** Returns the device's calendar date and re-renders when it changes. */
export function useToday(): LocalDate {
  return useLocalTime().date;
}

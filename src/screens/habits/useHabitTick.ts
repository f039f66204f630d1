import { useCallback } from 'react';

import { showErrorToast } from '../../components/showErrorToast';
import { usePlatform } from '../../contexts/PlatformContext';
import type { HabitLogContent } from '../../domain/records';
import { useJournal } from '../../hooks/useJournal';

/** Returns a function that saves a habit log with a haptic, and shows a toast if that fails. */
export function useHabitTick(): (log: HabitLogContent) => void {
  const { haptics } = usePlatform();
  const journal = useJournal();
  return useCallback(
    log => {
      haptics.tap();
      journal.save({ habitLogs: [log] }).catch(showErrorToast);
    },
    [haptics, journal],
  );
}

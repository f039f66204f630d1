import { useMemo } from 'react';

import { showErrorToast } from '../../components/showErrorToast';
import { showToast } from '../../components/Toast';
import { usePlatform } from '../../contexts/PlatformContext';
import type { HabitContent } from '../../domain/records';
import { useJournal } from '../../hooks/useJournal';

type HabitAction = (habit: HabitContent) => Promise<boolean>;

type HabitActions = Record<
  'addHabit' | 'archiveHabit' | 'restoreHabit' | 'deleteHabit',
  HabitAction
>;

async function reportOutcome(write: Promise<void>, successMessage: string): Promise<boolean> {
  try {
    await write;
    showToast(successMessage);
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

/** Each action shows its outcome in a toast, and resolves to whether it succeeded. */
export function useHabitActions(): HabitActions {
  const { clock } = usePlatform();
  const journal = useJournal();
  return useMemo(() => {
    const saveHabit = (habit: HabitContent, successMessage: string) =>
      reportOutcome(journal.save({ habits: [habit] }), successMessage);
    return {
      addHabit: habit => saveHabit(habit, 'Habit added'),
      archiveHabit: habit =>
        saveHabit({ ...habit, archivedAt: new Date(clock.now()).toISOString() }, 'Habit archived'),
      restoreHabit: habit => saveHabit({ ...habit, archivedAt: null }, 'Habit restored'),
      deleteHabit: ({ id }) => reportOutcome(journal.remove('habits', { id }), 'Habit deleted'),
    };
  }, [clock, journal]);
}
